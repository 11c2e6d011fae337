import { formatNumber, type ChartData, type ChartSeries } from '@calendula/common';
import { Anchor, Box, Stack, Table, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiChartLineVariant } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { createLazyComponent, Icon } from '../ui';
import type { PlotProps } from './Plot';

// recharts is large, and the pages that show alerts must not wait for it.
const Plot = createLazyComponent('Plot', () => import('./Plot'), '100%');

interface Props extends PlotProps {
  /** Names the chart for screen readers. It is not drawn. */
  title: string;
  height?: number;
}

function listValues({ values }: ChartSeries) {
  return values.filter((value) => value !== null);
}

/** A line or bar chart that leaves a gap for each missing value, and can be read as a table. */
export function TrendChart({ title, height = 160, ...plot }: Props) {
  const { t } = useTranslation('report');
  const [isTable, { toggle: toggleTable }] = useDisclosure();
  const summaries = plot.series
    .filter((series) => listValues(series).length > 0)
    .map((series) =>
      t('chart.summary', {
        name: series.name,
        lowest: formatNumber(Math.min(...listValues(series))),
        highest: formatNumber(Math.max(...listValues(series))),
      }),
    );
  if (summaries.length === 0) {
    return (
      <Stack h={height} align="center" justify="center" gap={4} c="dimmed">
        <Icon path={mdiChartLineVariant} size={28} />
        <Text size="sm">{t('chart.empty')}</Text>
      </Stack>
    );
  }

  const toggleText = t(isTable ? 'chart.showChart' : 'chart.showTable');
  return (
    <div>
      {isTable ? (
        <ChartTable title={title} {...plot} />
      ) : (
        <Box h={height} role="img" aria-label={[`${title}.`, ...summaries].join(' ')}>
          <Plot {...plot} />
        </Box>
      )}
      <Anchor
        component="button"
        type="button"
        size="xs"
        fw={600}
        mih={24}
        aria-label={`${toggleText}: ${title}`}
        data-print="hidden"
        onClick={toggleTable}
      >
        {toggleText}
      </Anchor>
    </div>
  );
}

function ChartTable({ title, points, series, unit }: ChartData & { title: string }) {
  const { t } = useTranslation('report');
  return (
    <Table aria-label={title} verticalSpacing={4} mb="xs">
      <Table.Thead>
        <Table.Tr>
          <Table.Th>{t('chart.when')}</Table.Th>
          {series.map(({ name }) => (
            <Table.Th key={name}>{unit ? `${name} (${unit})` : name}</Table.Th>
          ))}
        </Table.Tr>
      </Table.Thead>
      <Table.Tbody>
        {points.map(({ label }, index) => (
          <Table.Tr key={index}>
            <Table.Th scope="row">{label}</Table.Th>
            {series.map(({ name, values }) => {
              const value = values[index] ?? null;
              return (
                <Table.Td key={name}>
                  {value === null ? t('chart.noValue') : formatNumber(value)}
                </Table.Td>
              );
            })}
          </Table.Tr>
        ))}
      </Table.Tbody>
    </Table>
  );
}
