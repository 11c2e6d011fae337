import { Text } from '@mantine/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { TrendChart } from '../../chart/TrendChart';
import { Panel } from '../../ui';
import { buildChart, type CHART_NAMES, type Report } from './report';

/** Memoised, because recharts lays out the whole chart again on each render. */
export const ChartPanel = memo(function ChartPanel({
  report,
  name,
}: {
  report: Report;
  name: (typeof CHART_NAMES)[number];
}) {
  const { t } = useTranslation('report');
  const title = t(`charts.${name}.title`);
  const caption = (
    <Text size="xs" c="dimmed">
      {t(`charts.${name}.caption`)}
    </Text>
  );
  return (
    <Panel title={title} aside={caption} pb="sm">
      <TrendChart title={title} height={150} {...buildChart(report, name, t)} />
    </Panel>
  );
});
