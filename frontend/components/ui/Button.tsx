import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useIsTextLarge } from '../../hooks/useFontScale';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_HEIGHT = 56;

const FOREGROUNDS = {
  primary: 'onAction',
  secondary: 'text',
  danger: 'onDanger',
  plain: 'primary',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof FOREGROUNDS;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, trailingIcon, isDisabled, isBusy } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const color = FOREGROUNDS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, isTextLarge && styles.compact, styles[variant], props.style]}
    >
      {variant === 'primary' && (
        <LinearGradient
          colors={[colors.actionStart, colors.actionEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && !isTextLarge && <Icon name={icon} size={22} color={color} />}
      <Text variant="label" color={color} isCentered style={styles.label}>
        {label}
      </Text>
      {trailingIcon && !isTextLarge && <Icon name={trailingIcon} size={22} color={color} />}
    </Touchable>
  );
}

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ label, icon, onPress, isOutlined, isDisabled }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.iconButton, isOutlined && styles.outlined]}
    >
      <Icon name={icon} color={isOutlined ? 'primary' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing, touchSize }) => ({
  button: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: MIN_HEIGHT / 2,
    overflow: 'hidden',
  },
  compact: { paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.actionEnd },
  secondary: { borderWidth: 2, borderColor: colors.text },
  danger: { backgroundColor: colors.danger },
  plain: { minHeight: touchSize, paddingHorizontal: spacing.md },
  label: { flexShrink: 1, fontWeight: '800' },
  iconButton: {
    width: touchSize,
    height: touchSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outlined: { borderWidth: 2, borderColor: colors.primary, backgroundColor: colors.surface },
}));
