import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { PETAL_PATH } from '@calendula/common';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { IconCircle, type IconName, type Tone } from './Icon';
import { Heading, Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The action to take next. */
  children?: ReactNode;
}

/** A picture, a sentence and an action, centred in the space that is left. */
export function EmptyState({ icon, tone = 'accent', title, message, children }: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.picture}>
        <Svg width={176} height={136} viewBox="0 0 176 136" style={styles.scenery}>
          <Circle cx={88} cy={68} r={66} fill={colors.surface} stroke={colors.border} />
          <Path
            d={PETAL_PATH}
            fill={colors.text}
            transform="translate(38 124) rotate(-22) scale(46)"
          />
          <Path
            d={PETAL_PATH}
            fill={colors.primary}
            transform="translate(38 124) rotate(-72) scale(38)"
          />
          <Circle cx={148} cy={30} r={11} fill={colors.accent} />
          <Circle cx={165} cy={54} r={4} fill={colors.accentLight} />
        </Svg>
        <IconCircle name={icon} tone={tone} size={88} />
      </View>
      <Heading isCentered>{title}</Heading>
      {!!message && (
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
  picture: {
    alignSelf: 'center',
    width: 176,
    height: 136,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
  },
  scenery: { position: 'absolute' },
  actions: { gap: spacing.sm, marginTop: spacing.sm },
}));
