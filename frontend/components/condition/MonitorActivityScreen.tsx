import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Button, Heading, Screen, Text } from '../ui';
import { MonitorPicture } from './MonitorPicture';

interface Props extends Pick<ComponentProps<typeof MonitorPicture>, 'display'> {
  header: ReactNode;
  title: string;
  message: string;
  /** Absent once the work can no longer be cancelled. */
  onCancel?: () => void;
}

/** Shown while the phone scans for the monitor or talks to it. */
export function MonitorActivityScreen({ header, title, message, display, onCancel }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <Screen
      header={header}
      footer={
        onCancel && <Button label={t('actions.cancel')} variant="secondary" onPress={onCancel} />
      }
    >
      <View aria-live="polite" style={styles.container}>
        <MonitorPicture display={display} emphasis="radio" />
        <Heading isCentered>{title}</Heading>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
}));
