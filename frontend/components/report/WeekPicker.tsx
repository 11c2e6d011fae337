import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsTextLarge } from '../../hooks/useFontScale';
import { createStyles } from '../../hooks/useTheme';
import { IconButton, LiveText, SegmentedControl } from '../ui';

const MAX_SEGMENT_COUNT = 3;

interface Props {
  weekCount: number;
  weekIndex: number;
  onChange: (weekIndex: number) => void;
}

export function WeekPicker({ weekCount, weekIndex, onChange }: Props) {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  if (weekCount === 1) return null;
  if (weekCount <= MAX_SEGMENT_COUNT && !isTextLarge) {
    const options = Array.from({ length: weekCount }, (_, index) => ({
      value: index,
      label: t('grid.week', { number: index + 1 }),
    }));
    return (
      <SegmentedControl
        label={t('grid.weeks')}
        options={options}
        value={weekIndex}
        onChange={onChange}
      />
    );
  }
  return (
    <View style={styles.stepper}>
      <IconButton
        label={t('grid.previousWeek')}
        icon="chevron-left"
        isDisabled={weekIndex === 0}
        onPress={() => onChange(weekIndex - 1)}
      />
      <LiveText variant="label" isCentered style={styles.label}>
        {t('grid.weekOf', { number: weekIndex + 1, total: weekCount })}
      </LiveText>
      <IconButton
        label={t('grid.nextWeek')}
        icon="chevron-right"
        isDisabled={weekIndex === weekCount - 1}
        onPress={() => onChange(weekIndex + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  label: { flex: 1 },
}));
