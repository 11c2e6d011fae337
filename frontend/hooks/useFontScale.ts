import { useSyncExternalStore } from 'react';
import { StyleSheet, type StyleProp, type TextProps, type TextStyle } from 'react-native';
import { fontScaleStore } from '../services/fontScale';

const MAX_REGULAR_FONT_SCALE = 1.3;

export function useFontScaleState() {
  return useSyncExternalStore(fontScaleStore.subscribe, fontScaleStore.getState);
}

/** Returns how much text is enlarged, by the phone's setting and the app's together. */
export function useFontScale(): number {
  return useFontScaleState().fontScale;
}

/** Whether text needs the full width, so that columns stack and decorative icons are left out. */
export function useIsTextLarge(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}

type ScalingProps = Pick<TextProps, 'allowFontScaling' | 'maxFontSizeMultiplier'>;

/** Returns `style` enlarged by the part of the font scale that React Native does not apply. */
export function useScaledTextStyle(
  style: StyleProp<TextStyle>,
  { allowFontScaling = true, maxFontSizeMultiplier }: ScalingProps,
): StyleProp<TextStyle> {
  const { fontScale, systemScale } = useFontScaleState();
  const limit = maxFontSizeMultiplier || Infinity;
  const factor = Math.min(fontScale, limit) / Math.min(systemScale, limit);
  if (!allowFontScaling || factor === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize && fontSize * factor, lineHeight: lineHeight && lineHeight * factor },
  ];
}
