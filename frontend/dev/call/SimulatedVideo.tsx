import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Text } from '../../components/ui';
import { themes } from '../../constants/theme';
import { createStyles } from '../../hooks/useTheme';
import type { CallVideoProps } from '../../services/call/ports';

const FRAME_INTERVAL_MS = 125;

/** A moving test picture that stands in for a camera. Like one, it ignores the theme. */
export function SimulatedVideo({ isLocal, isMirrored }: CallVideoProps) {
  const { colors } = themes.light;
  const styles = useStyles();
  const [frameIndex, setFrameIndex] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setFrameIndex((index) => index + 1), FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const offset = Math.sin(frameIndex / 6) * (isMirrored ? -4 : 4);
  return (
    <View style={styles.picture}>
      <Svg width="100%" height="100%" viewBox="0 0 120 160" preserveAspectRatio="xMidYMid slice">
        <Rect width={120} height={160} fill={isLocal ? colors.accentSoft : colors.selected} />
        <G transform={`translate(${offset} 0)`}>
          <Path d="M12 160c0-40 20-56 48-56s48 16 48 56Z" fill={colors.primary} />
          <Circle cx={60} cy={72} r={25} fill={colors.accentLight} />
        </G>
      </Svg>
      <Text variant="captionStrong" color="onHero" maxFontSizeMultiplier={1} style={styles.label}>
        {isLocal ? 'Simulated' : 'Simulated video'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  picture: { flex: 1 },
  label: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.heroEnd,
  },
}));
