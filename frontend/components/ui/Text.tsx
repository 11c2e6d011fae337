import type { Colors } from '@calendula/common';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useScaledTextStyle } from '../../hooks/useFontScale';
import { useTheme } from '../../hooks/useTheme';

type Variant = keyof Theme['typography'];

/** Type that starts large grows less, as in the system's own apps, so that long words fit a line. */
const MAX_FONT_SCALES: Partial<Record<Variant, number>> = {
  display: 1.4,
  title: 1.5,
  heading: 1.8,
};

interface Props extends TextProps {
  variant?: Variant;
  color?: keyof Colors;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...rest }: Props) {
  const { colors, typography } = useTheme();
  const props = { maxFontSizeMultiplier: MAX_FONT_SCALES[variant], ...rest };
  const textAlign = isCentered ? 'center' : undefined;
  const scaledStyle = useScaledTextStyle(
    [typography[variant], { color: colors[color], textAlign }, style],
    props,
  );
  return <NativeText {...props} style={scaledStyle} />;
}

export function Heading({ variant = 'heading', ...props }: Props) {
  return <Text role="heading" variant={variant} {...props} />;
}
