import { formatDate, listDates, shiftDate } from '@calendula/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { useReadings, useStepTotals } from '../../services/condition/queries';
import { computeDailyMeans } from '../../utils/readings';
import { TrendChart } from '../chart/TrendChart';
import { Card, Heading, QueryView, SegmentedControl } from '../ui';

const DAY_COUNT = 7;
const TRENDS = ['pressure', 'pulse', 'steps'] as const;
const SKELETON_HEIGHTS = [200];

export function TrendsCard() {
  const { t } = useTranslation('condition');
  const [trend, setTrend] = useState<(typeof TRENDS)[number]>('pressure');
  const readingsQuery = useReadings();
  const stepsQuery = useStepTotals();
  const dates = listDates(shiftDate(useToday(), 1 - DAY_COUNT), DAY_COUNT);
  const chart = {
    title: t(`trends.chart.${trend}`),
    points: dates.map((date) => ({
      label: formatDate(date, 'weekdayDayMonth'),
      tick: formatDate(date, 'weekdayShort'),
    })),
  };
  const fields = trend === 'pulse' ? (['pulse'] as const) : (['systolic', 'diastolic'] as const);
  return (
    <Card>
      <Heading>{t('trends.title')}</Heading>
      <SegmentedControl
        label={t('trends.label')}
        options={TRENDS.map((value) => ({ value, label: t(`trends.${value}`) }))}
        value={trend}
        onChange={setTrend}
      />
      {trend === 'steps' ? (
        <QueryView query={stepsQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(totals) => (
            <TrendChart
              {...chart}
              kind="bar"
              series={[
                { name: t('trends.steps'), values: dates.map((date) => totals.get(date) ?? null) },
              ]}
            />
          )}
        </QueryView>
      ) : (
        <QueryView query={readingsQuery} skeletonHeights={SKELETON_HEIGHTS}>
          {(readings) => (
            <TrendChart
              {...chart}
              key={trend}
              kind="line"
              unit={t(trend === 'pulse' ? 'trends.pulseUnit' : 'pressure.unit')}
              series={fields.map((field) => ({
                name: t(`trends.${field}`),
                values: computeDailyMeans(readings, dates, field),
              }))}
            />
          )}
        </QueryView>
      )}
    </Card>
  );
}
