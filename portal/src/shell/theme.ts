import {
  colorsByScheme,
  GRADES,
  getGradeColors,
  radius,
  type ColorScheme,
} from '@calendula/common';
import {
  Checkbox,
  createTheme,
  Modal,
  Notification,
  SegmentedControl,
  Tabs,
  type CSSVariablesResolver,
} from '@mantine/core';

export const theme = createTheme({
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif',
  headings: {
    fontWeight: '800',
    sizes: {
      h1: { fontSize: '28px', fontWeight: '900', lineHeight: '1.2' },
      h2: { fontSize: '18px' },
      h3: { fontSize: '16px' },
    },
  },
  fontSizes: { xs: '13px', sm: '15px', md: '16px', lg: '18px', xl: '20px' },
  radius: {
    xs: '4px',
    sm: `${radius.cell}px`,
    md: `${radius.input}px`,
    lg: `${radius.row}px`,
    xl: `${radius.tile}px`,
  },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Checkbox: Checkbox.extend({ defaultProps: { radius: 'xs' } }),
    SegmentedControl: SegmentedControl.extend({
      defaultProps: { bg: 'var(--color-surfaceMuted)' },
    }),
    Tabs: Tabs.extend({ defaultProps: { color: 'var(--color-accent)' } }),
    Modal: Modal.extend({
      defaultProps: {
        centered: true,
        radius: 'lg',
        padding: 'lg',
        overlayProps: { bg: 'color-mix(in srgb, var(--color-backdrop) 62%, transparent)' },
      },
    }),
    Notification: Notification.extend({ defaultProps: { radius: 'lg', withBorder: true } }),
  },
});

/** Exposes each token as `--color-<name>`, and points Mantine's own colours at the tokens. */
function buildVariables(scheme: ColorScheme) {
  const colors = colorsByScheme[scheme];
  // Mantine draws white on every filled control, so fills are dark in both schemes.
  const fills = colorsByScheme.light;
  const primaryFill = scheme === 'dark' ? fills.primary : fills.text;
  const tokens = Object.entries(colors).map(([name, value]) => [`--color-${name}`, value] as const);
  const grades = GRADES.flatMap((grade) => {
    const { fill, text } = getGradeColors(grade, scheme);
    return [
      [`--grade-${grade}-fill`, fill],
      [`--grade-${grade}-text`, text],
    ] as const;
  });
  const buildPalette = (name: string, filled: string, soft: string, text: string) => ({
    [`--mantine-color-${name}-filled`]: filled,
    [`--mantine-color-${name}-filled-hover`]: `color-mix(in srgb, ${filled} 85%, ${colors.backdrop})`,
    [`--mantine-color-${name}-light`]: soft,
    [`--mantine-color-${name}-light-hover`]: `color-mix(in srgb, ${soft} 94%, ${text})`,
    [`--mantine-color-${name}-light-color`]: text,
    [`--mantine-color-${name}-outline`]: text,
    [`--mantine-color-${name}-outline-hover`]: soft,
    [`--mantine-color-${name}-text`]: text,
  });
  return {
    ...Object.fromEntries([...tokens, ...grades]),
    ...buildPalette('blue', primaryFill, colors.surfaceMuted, colors.text),
    ...buildPalette('gray', fills.textSecondary, colors.surfaceMuted, colors.text),
    ...buildPalette('red', fills.danger, colors.dangerSoft, colors.danger),
    ...buildPalette('yellow', fills.accentText, colors.accentSoft, colors.accentText),
    ...buildPalette('green', fills.success, colors.successSoft, colors.success),
    '--mantine-color-black': fills.text,
    '--mantine-color-body': colors.surface,
    '--mantine-color-text': colors.text,
    '--mantine-color-dimmed': colors.textSecondary,
    '--mantine-color-placeholder': colors.textSecondary,
    '--mantine-color-error': colors.danger,
    '--mantine-color-anchor': colors.primary,
    '--mantine-color-default': colors.surface,
    '--mantine-color-default-hover': colors.surfaceMuted,
    '--mantine-color-default-color': colors.text,
    '--mantine-color-default-border': colors.inputBorder,
    '--mantine-color-gray-3': colors.border,
    '--mantine-color-gray-4': colors.inputBorder,
    '--mantine-color-dark-0': colors.text,
    '--mantine-color-dark-4': colors.inputBorder,
    '--mantine-color-dark-5': colors.surfaceMuted,
    '--mantine-color-dark-6': colors.surface,
  };
}

export const resolveCssVariables: CSSVariablesResolver = () => ({
  variables: {},
  light: buildVariables('light'),
  dark: buildVariables('dark'),
});
