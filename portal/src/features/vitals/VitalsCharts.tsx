import { formatDate, type Schema } from '@calendula/common';
import { SimpleGrid } from '@mantine/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { getPulseRange } from '../../chart/pulseRange';
import { TrendChart } from '../../chart/TrendChart';
import { Panel } from '../../ui';

const MAX_TICK_COUNT = 4;

/** Memoised, because recharts lays out the whole chart again on each render. */
export const VitalsCharts = memo(function VitalsCharts({ days }: { days: Schema<'VitalsDay'>[] }) {
  const { t } = useTranslation('vitals');
  const tickInterval = Math.ceil(days.length / MAX_TICK_COUNT);
  const points = days.map(({ date }, index) => ({
    label: formatDate(date, 'date'),
    tick: index % tickInterval === 0 ? formatDate(date, 'dayMonthShort') : undefined,
  }));
  const charts = [
    { name: 'pressure', kind: 'line', unit: t('pressureUnit'), fields: ['systolic', 'diastolic'] },
    { name: 'pulse', kind: 'line', unit: t('pulseUnit'), fields: ['pulse'] },
    { name: 'steps', kind: 'bar', unit: undefined, fields: ['steps'] },
  ] as const;
  return (
    <SimpleGrid cols={{ base: 1, md: 3 }}>
      {charts.map(({ name, kind, unit, fields }) => (
        <Panel key={name} title={t(name)}>
          <TrendChart
            title={t(name)}
            kind={kind}
            unit={unit}
            range={name === 'pulse' ? getPulseRange(days) : undefined}
            height={180}
            points={points}
            series={fields.map((field) => ({
              name: t(field),
              values: days.map((day) => day[field] ?? null),
            }))}
          />
        </Panel>
      ))}
    </SimpleGrid>
  );
});
