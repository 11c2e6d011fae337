import type { Colors } from '@calendula/common';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof Colors;
}

/** A decorative icon. The control or text beside it carries the meaning. */
export function Icon({ name, size = 24, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

/** The fill and foreground colour of each tone. */
export const TONES = {
  neutral: { fill: 'surfaceMuted', foreground: 'primary' },
  accent: { fill: 'accentSoft', foreground: 'accentText' },
  highlight: { fill: 'accent', foreground: 'onAccent' },
  success: { fill: 'successSoft', foreground: 'success' },
  danger: { fill: 'dangerSoft', foreground: 'danger' },
} as const;

export type Tone = keyof typeof TONES;

interface IconCircleProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ name, tone = 'neutral', size = 44 }: IconCircleProps) {
  const { colors, radius } = useTheme();
  const { fill, foreground } = TONES[tone];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.pill,
        backgroundColor: colors[fill],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}
