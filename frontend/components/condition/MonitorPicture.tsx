import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Icon, Text } from '../ui';

const WIDTH = 260;
const HEIGHT = 160;

interface Props {
  /** The text on the monitor's screen. Without it, the screen shows a heart. */
  display?: 'Pr' | 'End';
  /** `press` rings the START button, and `radio` draws its signal. */
  emphasis?: 'press' | 'radio';
}

/** The monitor and its cuff. */
export function MonitorPicture({ display, emphasis }: Props) {
  const { t } = useTranslation('condition');
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle cx={138} cy={80} r={78} fill={colors.accentSoft} />
        <Path
          d="M44 104c0 42 30 44 54 26"
          fill="none"
          stroke={colors.primary}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path d="M12 42v54c0 16 62 16 62 0V42z" fill={colors.primary} />
        <Path d="M12 64c0 16 62 16 62 0v12c0 16-62 16-62 0z" fill={colors.accent} />
        <Ellipse
          cx={43}
          cy={42}
          rx={29.5}
          ry={11}
          fill={colors.selected}
          stroke={colors.primary}
          strokeWidth={3}
        />
        <Rect
          x={94}
          y={14}
          width={104}
          height={134}
          rx={22}
          fill={colors.surface}
          stroke={colors.text}
          strokeWidth={3}
        />
        {emphasis === 'press' && (
          <>
            <Rect
              x={106}
              y={95}
              width={80}
              height={42}
              rx={21}
              fill="none"
              stroke={colors.accent}
              strokeWidth={2}
            />
            <Path
              d="M246 116h-36m11-11-11 11 11 11"
              fill="none"
              stroke={colors.text}
              strokeWidth={4}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </>
        )}
        {emphasis === 'radio' && (
          <Path
            d="M212 44a18 18 0 0 1 0 24m12-34a33 33 0 0 1 0 44m12-54a48 48 0 0 1 0 64"
            fill="none"
            stroke={colors.primary}
            strokeWidth={4}
            strokeLinecap="round"
          />
        )}
      </Svg>
      <View style={styles.display}>
        {display ? (
          <Text variant="title" allowFontScaling={false}>
            {display}
          </Text>
        ) : (
          <Icon name="heart-pulse" size={36} />
        )}
      </View>
      <View style={styles.button}>
        <Text variant="captionStrong" color="onAccent" allowFontScaling={false}>
          {t('monitor.startButton')}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => {
  const centered = {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return {
    picture: { alignSelf: 'center', width: WIDTH, height: HEIGHT },
    display: {
      ...centered,
      left: 108,
      top: 28,
      width: 76,
      height: 56,
      borderRadius: radius.input,
      backgroundColor: colors.selected,
    },
    button: {
      ...centered,
      left: 112,
      top: 101,
      width: 68,
      height: 30,
      borderRadius: radius.pill,
      backgroundColor: colors.accent,
    },
  };
});
