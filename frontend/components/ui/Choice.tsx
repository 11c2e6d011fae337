import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** One option of a question. Put radios in a view with the role `radiogroup`. */
export function Choice({ role, label, description, leading, isSelected, onPress, style }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={description ? `${label}, ${description}` : label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.choice, isSelected && styles.selected, style]}
    >
      {leading}
      <View style={styles.texts}>
        <Text variant="label" style={!description && !isSelected && styles.regular}>
          {label}
        </Text>
        {!!description && (
          <Text color={isSelected ? 'text' : 'textSecondary'} style={styles.description}>
            {description}
          </Text>
        )}
      </View>
      <View style={styles.mark}>
        {isSelected && <Icon name={role === 'radio' ? 'check-circle' : 'checkbox-marked'} />}
        {!isSelected && role === 'checkbox' && (
          <Icon name="checkbox-blank-outline" color="inputBorder" />
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  choice: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.row,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.selected },
  texts: { flex: 1 },
  regular: { fontWeight: '500' },
  description: { lineHeight: 22 },
  mark: { width: 24 },
}));
