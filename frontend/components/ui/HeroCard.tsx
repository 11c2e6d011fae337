import { LinearGradient } from 'expo-linear-gradient';
import type { ViewProps } from 'react-native';
import { createStyles, useTheme } from '../../hooks/useTheme';

/** The navy card that leads a screen. Its text takes the colour `onHero`. */
export function HeroCard({ style, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      {...props}
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[useStyles().card, style]}
    />
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: { padding: spacing.lg, borderRadius: radius.tile, backgroundColor: colors.heroEnd },
}));
