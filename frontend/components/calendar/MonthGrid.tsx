import { formatDate, listDates, shiftDate, type IsoDate } from '@calendula/common';
import { useCalendars, Weekday } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import type { CalendarDays } from '../../utils/calendar';
import { Card, IconButton, LiveText, Text } from '../ui';
import { DayCell, GridContext } from './DayCell';

const KNOWN_SUNDAY = '2023-01-01';
/** Below this width the grid extends into the gutters, to keep each day 44 dp wide. */
const MIN_WIDTH_WITH_GUTTERS = 370;
const GRID_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const getMonthStart = (date: IsoDate) => `${date.slice(0, 7)}-01`;

interface Props {
  days?: CalendarDays;
  /** The grid shows this date's month. */
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function MonthGrid({ days, selectedDate, onSelect }: Props) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const today = useToday();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_WITH_GUTTERS;
  const firstDayIndex = (useCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
  const monthStart = getMonthStart(selectedDate);
  const showMonthOf = (date: IsoDate) => {
    const newStart = getMonthStart(date);
    if (newStart !== monthStart) onSelect(newStart === getMonthStart(today) ? today : newStart);
  };
  return (
    <Card style={[styles.card, isNarrow && styles.narrow]}>
      <View style={styles.header}>
        <IconButton
          label={t('month.previous')}
          icon="chevron-left"
          onPress={() => showMonthOf(shiftDate(monthStart, -1))}
        />
        <LiveText
          role="heading"
          variant="heading"
          isCentered
          maxFontSizeMultiplier={1.5}
          style={styles.fill}
        >
          {formatDate(monthStart, 'monthYear')}
        </LiveText>
        <IconButton
          label={t('month.next')}
          icon="chevron-right"
          onPress={() => showMonthOf(shiftDate(monthStart, 31))}
        />
      </View>
      <View aria-hidden style={styles.weekdays}>
        {listDates(shiftDate(KNOWN_SUNDAY, firstDayIndex), 7).map((date) => (
          <Text
            key={date}
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={1.2}
            style={styles.fill}
          >
            {formatDate(date, 'weekdayShort')}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={t('month.days')}>
        <GridContext value={{ days, today, selectedDate, onSelect }}>
          <Calendar
            // `initialDate` would follow the month too, but renders every cell twice on mount.
            key={monthStart}
            current={monthStart}
            firstDay={firstDayIndex}
            dayComponent={DayCell}
            hideExtraDays
            enableSwipeMonths
            onMonthChange={({ dateString }) => showMonthOf(dateString)}
            theme={GRID_THEME}
            // The library's header has English names only, so the one above replaces it.
            headerStyle={styles.hidden}
            style={styles.grid}
          />
        </GridContext>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: radius.tile,
  },
  narrow: { marginHorizontal: spacing.xs - spacing.xl, paddingHorizontal: 0 },
  header: { flexDirection: 'row', alignItems: 'center' },
  weekdays: { flexDirection: 'row' },
  fill: { flex: 1 },
  hidden: { display: 'none' },
  grid: { paddingLeft: 0, paddingRight: 0 },
}));
