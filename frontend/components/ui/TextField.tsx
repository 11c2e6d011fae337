import { useState, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useScaledTextStyle } from '../../hooks/useFontScale';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

const MAX_LARGE_FONT_SCALE = 1.5;

interface Props extends TextInputProps {
  label: string;
  /** `captionStrong` suits one field of a labelled group. */
  labelVariant?: 'label' | 'captionStrong';
  hint?: string;
  error?: string;
  /** Marks the field without a message, for a group that shows one error. */
  isInvalid?: boolean;
  /** Shows the value in large type, for numbers and codes. */
  isLarge?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  labelVariant = 'label',
  hint,
  error,
  isInvalid = !!error,
  isLarge,
  containerStyle,
  style,
  ...props
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const scaling = { maxFontSizeMultiplier: isLarge ? MAX_LARGE_FONT_SCALE : undefined };
  const inputStyle = useScaledTextStyle(
    [
      styles.input,
      isLarge && styles.large,
      props.multiline && styles.multiline,
      isFocused && styles.focused,
      isInvalid && styles.invalid,
      style,
    ],
    scaling,
  );
  return (
    <View style={[styles.field, containerStyle]}>
      <Text variant={labelVariant}>{label}</Text>
      {!!hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textSecondary}
        {...scaling}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={inputStyle}
      />
      {!!error && <ErrorText message={error} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, typography }) => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  large: { fontSize: typography.title.fontSize, fontWeight: '800' },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.danger },
}));
