import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Icon, Text } from '../ui';
import { MARK_NAMES, MARKS } from './marks';

/** Keeps the selected day's items near the grid. */
const MAX_TEXT_SCALE = 1.4;

/** Explains the grid's marks. Screen readers skip it, since each day's label names its own. */
export function Legend({ hasHardDays }: { hasHardDays: boolean }) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.item}>
        <View style={styles.recorded} />
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {t('marks.recorded')}
        </Text>
      </View>
      {MARK_NAMES.filter((name) => hasHardDays || name !== 'hardDay').map((name) => (
        <View key={name} style={styles.item}>
          <Icon name={MARKS[name].icon} color={MARKS[name].color} size={16} />
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {t(`marks.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  recorded: {
    width: 14,
    height: 14,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentLight,
  },
}));
