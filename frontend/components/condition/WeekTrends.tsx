import { formatDate, listDates, shiftDate } from '@calendula/common';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { createStyles } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useToday';
import { useReadings, useStepTotals } from '../../services/condition/queries';
import type { ReadingField } from '../../utils/readingRules';
import { computeDailyMeans } from '../../utils/readings';
import { TrendChart } from '../chart/TrendChart';
import { Card, Heading, QueryView } from '../ui';

const DAY_COUNT = 7;
/** The screen width, in dp at normal text size, from which seven names such as "Wed" fit an axis. */
const MIN_WIDTH_FOR_DAY_NAMES = 350;

/** Spans at least 40 to 120, since an axis fitted to the data makes normal variation look alarming. */
function getPulseRange(values: (number | null)[]): [number, number] {
  const pulses = values.filter((value) => value !== null);
  return [Math.min(...pulses) < 40 ? 0 : 40, Math.ceil(Math.max(120, ...pulses) / 40) * 40];
}

export function WeekTrends() {
  const { t } = useTranslation('condition');
  const styles = useStyles();
  const readingsQuery = useReadings();
  const stepsQuery = useStepTotals();
  const today = useToday();
  const fitsDayNames = useWindowDimensions().width / useFontScale() >= MIN_WIDTH_FOR_DAY_NAMES;
  const dates = listDates(shiftDate(today, 1 - DAY_COUNT), DAY_COUNT);
  const points = dates.map((date) => ({
    label: formatDate(date, 'weekdayDayMonth'),
    tick: formatDate(date, fitsDayNames ? 'weekdayShort' : 'weekdayInitial'),
  }));
  const query = {
    data: readingsQuery.data &&
      stepsQuery.data && { readings: readingsQuery.data, totals: stepsQuery.data },
    error: readingsQuery.error ?? stepsQuery.error,
    refetch: () => Promise.all([readingsQuery.refetch(), stepsQuery.refetch()]),
  };
  if (query.data?.readings.length === 0 && query.data.totals.size === 0) return null;
  return (
    <>
      <Heading style={styles.heading}>{t('trends.title')}</Heading>
      <QueryView query={query} skeletonHeights={[220]}>
        {({ readings, totals }) => {
          const buildSeries = (field: ReadingField) => ({
            name: t(`trends.${field}`),
            values: computeDailyMeans(readings, dates, field),
          });
          const pulse = buildSeries('pulse');
          return (
            <>
              <TrendCard
                title={t('trends.chart.pressure')}
                kind="line"
                unit={t('pressure.unit')}
                points={points}
                series={[buildSeries('systolic'), buildSeries('diastolic')]}
              />
              <TrendCard
                title={t('trends.chart.pulse')}
                kind="line"
                unit={t('trends.pulseUnit')}
                points={points}
                series={[pulse]}
                range={getPulseRange(pulse.values)}
              />
              <TrendCard
                title={t('trends.chart.steps')}
                kind="bar"
                points={points}
                series={[
                  { name: t('steps.title'), values: dates.map((date) => totals.get(date) ?? null) },
                ]}
              />
            </>
          );
        }}
      </QueryView>
    </>
  );
}

function TrendCard(props: ComponentProps<typeof TrendChart>) {
  return (
    <Card>
      <Heading variant="label">{props.title}</Heading>
      <TrendChart {...props} />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ heading: { marginTop: spacing.md } }));
