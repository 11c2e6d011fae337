import type { ComponentProps } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Heading, Text } from '../ui';
import { MonitorPicture } from './MonitorPicture';

interface Props extends Pick<ComponentProps<typeof MonitorPicture>, 'display'> {
  title: string;
  message: string;
}

/** Shown while the phone scans for the monitor or talks to it. */
export function MonitorActivity({ title, message, display }: Props) {
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <View aria-live="polite" style={useStyles().container}>
      <MonitorPicture display={display} emphasis="radio" />
      <Heading isCentered>{title}</Heading>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
}));
