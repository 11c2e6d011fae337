import { PETAL_PATH } from '@calendula/common';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../hooks/useTheme';

const PETAL_INDEXES = Array.from({ length: 12 }, (_, index) => index);

/** The calendula mark on its stem, in a ring. */
export function Flower({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-122 -122 244 244">
        <Defs>
          <LinearGradient id="ring" x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.border} />
            <Stop offset="1" stopColor={colors.accentLight} stopOpacity={0.6} />
          </LinearGradient>
        </Defs>
        <Circle r={122} fill="url(#ring)" />
        <Circle r={110} fill={colors.surface} />
        <Path d="M0 30V110" stroke={colors.text} strokeWidth={5} />
        <Path d={PETAL_PATH} fill={colors.text} transform="translate(1 78) rotate(54) scale(42)" />
        <Path
          d={PETAL_PATH}
          fill={colors.primary}
          transform="translate(-1 92) rotate(-54) scale(42)"
        />
        {PETAL_INDEXES.map((index) => (
          <Path
            key={index}
            d={PETAL_PATH}
            fill={index % 2 === 0 ? colors.accent : colors.accentLight}
            transform={`translate(0 -19) rotate(${index * 30}) translate(0 -21) scale(42)`}
          />
        ))}
        <Circle cy={-19} r={17} fill={colors.primary} />
      </Svg>
    </View>
  );
}
