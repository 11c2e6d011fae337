import type { Colors } from '@calendula/common';
import { Text as NativeText, type TextProps } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useScaledTextStyle } from '../../hooks/useFontScale';
import { useTheme } from '../../hooks/useTheme';

interface Props extends TextProps {
  variant?: keyof Theme['typography'];
  color?: keyof Colors;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color = 'text', isCentered, style, ...props }: Props) {
  const { colors, typography } = useTheme();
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
