/** The design tokens of the app and the portal. LOOK.md says where each is used. */

const lightColors = {
  text: '#1B3C53',
  textSecondary: '#4F6879',
  primary: '#456882',
  /** Primary buttons fade from `actionStart` to `actionEnd`, under `onAction`. */
  actionStart: '#456882',
  actionEnd: '#1B3C53',
  onAction: '#FFFFFF',
  heroStart: '#456882',
  heroEnd: '#1B3C53',
  onHero: '#FFFFFF',
  accent: '#E9A43D',
  onAccent: '#1B3C53',
  accentLight: '#F2BF6B',
  accentSoft: '#FBEBD2',
  accentText: '#8F5400',
  background: '#F9F3EF',
  surface: '#FFFFFF',
  surfaceMuted: '#E6EEF4',
  selected: '#C8E0F0',
  border: '#DFE4E7',
  inputBorder: '#74899A',
  success: '#1F7A4D',
  successSoft: '#E9F5EE',
  danger: '#B4472A',
  dangerSoft: '#FBEDE8',
  onDanger: '#FFFFFF',
  backdrop: '#0E2230',
  live: '#7FD1A4',
};

export type Colors = typeof lightColors;

const darkColors: Colors = {
  text: '#EAF1F6',
  textSecondary: '#A9BDCB',
  primary: '#9CC3DE',
  actionStart: '#C8E0F0',
  actionEnd: '#9CC3DE',
  onAction: '#10222F',
  heroStart: '#35566F',
  heroEnd: '#1B3C53',
  onHero: '#FFFFFF',
  accent: '#E9A43D',
  onAccent: '#10222F',
  accentLight: '#F2BF6B',
  accentSoft: '#3D3120',
  accentText: '#F2BF6B',
  background: '#0E1B25',
  surface: '#172936',
  surfaceMuted: '#213746',
  selected: '#2A4A61',
  border: '#2C4353',
  inputBorder: '#7C95A7',
  success: '#7FD1A4',
  successSoft: '#17362B',
  danger: '#F2A08A',
  dangerSoft: '#42241E',
  onDanger: '#2A100A',
  backdrop: '#000000',
  live: '#7FD1A4',
};

export type ColorScheme = 'light' | 'dark';

export const colorsByScheme: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const GRADES = [0, 1, 2, 3, 4] as const;

const gradeFills = {
  light: ['#E6EEF4', '#C8E0F0', '#F6D9A8', '#B4472A', '#7A2418'],
  dark: ['#2C4353', '#3B6482', '#F6D9A8', '#B4472A', '#8E2417'],
};

/** Returns the colours of a grade's badge, which always shows the digit as well. */
export function getGradeColors(grade: number, scheme: ColorScheme) {
  const hasLightFill = grade === 2 || (scheme === 'light' && grade < 2);
  return { fill: gradeFills[scheme][grade], text: hasLightFill ? lightColors.text : '#FFFFFF' };
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { cell: 8, input: 12, row: 16, tile: 24, pill: 999 } as const;

/** One petal of the calendula mark as an SVG path: it points up from the origin and is 1 long. */
export const PETAL_PATH = 'M0 0C-0.32 -0.24 -0.32 -0.72 0 -1C0.32 -0.72 0.32 -0.24 0 0Z';
