import { colorsByScheme, radius, spacing, type ColorScheme } from '@calendula/common';
import type { TextStyle } from 'react-native';

const typography = {
  display: { fontSize: 36, lineHeight: 42, fontWeight: '900' },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '900' },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '800' },
  label: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 17, lineHeight: 25, fontWeight: '400' },
  captionStrong: { fontSize: 14, lineHeight: 19, fontWeight: '700' },
  caption: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
} satisfies Record<string, TextStyle>;

function buildTheme(scheme: ColorScheme) {
  return { scheme, colors: colorsByScheme[scheme], spacing, radius, typography, touchSize: 48 };
}

export type Theme = ReturnType<typeof buildTheme>;

export const themes = { light: buildTheme('light'), dark: buildTheme('dark') };
