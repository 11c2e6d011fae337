import { formatDate, formatNumber, type IsoDate } from '@calendula/common';
import { createContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { useRequiredContext } from '../../context/useRequiredContext';
import { createStyles } from '../../hooks/useTheme';
import type { CalendarDays } from '../../utils/calendar';
import { Icon, Text, Touchable } from '../ui';
import { listMarks, MARKS } from './marks';

const MAX_MARK_COUNT = 3;
const MARK_SIZE = 14;

interface GridState {
  days?: CalendarDays;
  today: IsoDate;
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

/** The calendar library creates the cells, so their data arrives through a context. */
export const GridContext = createContext<GridState | null>(null);

export function DayCell({ date: dateData }: { date?: DateData }) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const { days, today, selectedDate, onSelect } = useRequiredContext(GridContext, 'GridContext');
  if (!dateData) return null;
  const date = dateData.dateString;
  const day = days?.get(date);
  const marks = listMarks(day);
  const isToday = date === today;
  const isSelected = date === selectedDate;
  const labelParts = [
    formatDate(date, 'weekdayDayMonth'),
    isToday && t('today'),
    day?.isRecorded && t('marks.recorded'),
    ...marks.map((name) => t(`marks.${name}`)),
  ];
  return (
    <Touchable
      role="radio"
      label={labelParts.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={() => onSelect(date)}
      style={[styles.cell, isSelected && styles.selected]}
    >
      <View style={[styles.circle, day?.isRecorded && styles.recorded, isToday && styles.today]}>
        <Text
          variant={isToday || isSelected ? 'label' : 'body'}
          color={isToday ? 'onAction' : day?.isRecorded ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.2}
        >
          {formatNumber(dateData.day)}
        </Text>
      </View>
      <View style={styles.marks}>
        {marks.slice(0, MAX_MARK_COUNT).map((name) => (
          <Icon key={name} name={MARKS[name].icon} color={MARKS[name].color} size={MARK_SIZE} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: 1,
    gap: 1,
    borderRadius: radius.input,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.text, backgroundColor: colors.selected },
  circle: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderColor: colors.accent,
  },
  recorded: { borderWidth: 2, backgroundColor: colors.accentLight },
  today: { backgroundColor: colors.actionEnd },
  marks: { height: MARK_SIZE + 1, flexDirection: 'row' },
}));
