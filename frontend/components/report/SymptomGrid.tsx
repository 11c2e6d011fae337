import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { createStyles } from '../../hooks/useTheme';
import {
  getGrade,
  hasEntries,
  listPresentSymptoms,
  splitDays,
  type Report,
  type ReportDay,
} from '../../utils/report';
import { Card, Heading, Text } from '../ui';
import { DayCell } from './DayCell';
import { WeekPicker } from './WeekPicker';

/** Below this width, in units of the text size, each name goes above its row of grades. */
const MIN_WIDTH_FOR_NAME_COLUMN = 370;
const WEEK_COLUMNS = [0, 1, 2, 3, 4, 5, 6];

export function SymptomGrid({ report }: { report: Report }) {
  const { t } = useTranslation('report');
  const weeks = splitDays(report.days);
  const begunWeekCount = splitDays(report.days.slice(0, report.elapsedDayCount)).length;
  const [chosenIndex, setWeekIndex] = useState(report.status === 'issued' ? 0 : begunWeekCount - 1);
  const weekIndex = Math.min(chosenIndex, weeks.length - 1);
  const [worst] = listPresentSymptoms(report);
  const worstDay =
    worst && report.days.find((day) => getGrade(day, worst.symptomId) === worst.maxGrade);
  return (
    <Card>
      <Heading>{t('grid.title')}</Heading>
      {worstDay ? (
        <>
          <WeekPicker weekCount={weeks.length} weekIndex={weekIndex} onChange={setWeekIndex} />
          <Week report={report} days={weeks[weekIndex] ?? []} />
          <Text variant="caption" color="textSecondary">
            {t('grid.worst', { name: worst.name, day: worstDay.day })} {t('grid.scale')}{' '}
            {t('grid.gap')}
          </Text>
        </>
      ) : (
        <Text color="textSecondary">
          {t(hasEntries(report) ? 'grid.noSymptoms' : 'grid.noEntries')}
        </Text>
      )}
    </Card>
  );
}

function Week({ report, days }: { report: Report; days: ReportDay[] }) {
  const { t } = useTranslation(['report', 'common']);
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const hasNameColumn = width / fontScale >= MIN_WIDTH_FOR_NAME_COLUMN;
  const begunDays = days.filter(({ day }) => day <= report.elapsedDayCount);
  const describeRow = (name: string, symptomId: string) => {
    const descriptions = begunDays.map((day) => {
      const grade = getGrade(day, symptomId);
      const value = grade === null ? t('chart.noValue') : t('common:grade', { grade });
      return t('grid.cell', { day: day.day, value });
    });
    return [name, ...descriptions].join('. ');
  };
  return (
    <View style={styles.week}>
      <View aria-hidden style={hasNameColumn && styles.row}>
        <Text variant="caption" color="textSecondary" style={hasNameColumn && styles.name}>
          {t('grid.day')}
        </Text>
        <View style={[styles.cells, hasNameColumn && styles.fill]}>
          {WEEK_COLUMNS.map((column) => (
            <Text
              key={column}
              variant="caption"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={1.5}
              style={styles.fill}
            >
              {days[column]?.day}
            </Text>
          ))}
        </View>
      </View>
      {listPresentSymptoms(report).map(({ symptomId, name }) => (
        <View
          key={symptomId}
          accessible
          role="img"
          aria-label={describeRow(name, symptomId)}
          style={hasNameColumn && styles.row}
        >
          <Text variant="captionStrong" style={hasNameColumn && styles.name}>
            {name}
          </Text>
          <View style={[styles.cells, hasNameColumn && styles.fill]}>
            {WEEK_COLUMNS.map((column) => {
              const day = begunDays[column];
              return <DayCell key={column} grade={day && getGrade(day, symptomId)} />;
            })}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  week: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { width: '30%' },
  cells: { flexDirection: 'row', gap: spacing.xs },
  fill: { flex: 1 },
}));
