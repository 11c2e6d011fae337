import { formatNumber, type ChartData } from '@calendula/common';
import { Bar, CartesianGrid, ComposedChart, Legend, Line, Tooltip, XAxis, YAxis } from 'recharts';

const SERIES_COLORS = ['var(--color-accentText)', 'var(--color-primary)'];
/** The second series is dashed, so that colour is not all that tells them apart. */
const SERIES_DASHES = [undefined, '5 3'];
const LINE_PADDING = { left: 12, right: 12 };
const AXIS_STYLE = {
  axisLine: false,
  tickLine: false,
  tick: { fill: 'var(--color-textSecondary)', fontSize: 12 },
};
const TOOLTIP_STYLE = {
  background: 'var(--color-surface)',
  border: '1px solid var(--color-border)',
  borderRadius: 'var(--mantine-radius-sm)',
};

export interface PlotProps extends ChartData {
  kind: 'line' | 'bar';
  /** The ends of the y axis. By default it fits the values. */
  range?: [number, number];
}

/** The drawing of a TrendChart. It fills its parent. */
export function Plot({ kind, points, series, unit, range }: PlotProps) {
  const rows = points.map((_, index) => ({ index }));
  const ticks = points.flatMap(({ tick }, index) => (tick ? [index] : []));
  const buildSeriesProps = (seriesIndex: number) => ({
    name: series[seriesIndex]?.name,
    dataKey: ({ index }: { index: number }) => series[seriesIndex]?.values[index],
    isAnimationActive: false,
  });
  return (
    <ComposedChart
      responsive
      data={rows}
      accessibilityLayer={false}
      margin={{ top: 8, right: 8, bottom: 0, left: 0 }}
      style={{ width: '100%', height: '100%' }}
    >
      <CartesianGrid vertical={false} stroke="var(--color-border)" strokeDasharray="3 4" />
      <XAxis
        {...AXIS_STYLE}
        dataKey="index"
        padding={kind === 'line' ? LINE_PADDING : undefined}
        height={22}
        ticks={ticks}
        tickFormatter={(index: number) => points[index]?.tick ?? ''}
      />
      <YAxis
        {...AXIS_STYLE}
        width="auto"
        domain={range ?? [kind === 'bar' ? 0 : 'auto', 'auto']}
        ticks={range && [range[0], (range[0] + range[1]) / 2, range[1]]}
        tickCount={4}
        interval={0}
        allowDecimals={false}
        tickFormatter={(value: number) => formatNumber(value)}
      />
      <Tooltip
        isAnimationActive={false}
        contentStyle={TOOLTIP_STYLE}
        itemSorter={({ value }) => -Number(value)}
        labelFormatter={(index) => points[Number(index)]?.label}
        formatter={(value) => [formatNumber(Number(value)), unit].join(' ')}
      />
      {series.length > 1 && (
        <Legend iconType="plainline" itemSorter={null} wrapperStyle={{ fontSize: 13 }} />
      )}
      {kind === 'bar' ? (
        <Bar
          {...buildSeriesProps(0)}
          fill="var(--color-primary)"
          radius={[3, 3, 0, 0]}
          maxBarSize={36}
        />
      ) : (
        series.map(({ name }, index) => (
          <Line
            key={name}
            {...buildSeriesProps(index)}
            stroke={SERIES_COLORS[index]}
            strokeWidth={2.5}
            strokeDasharray={SERIES_DASHES[index]}
            dot={{ r: 3.5, strokeWidth: 2, strokeDasharray: '0', fill: 'var(--color-surface)' }}
          />
        ))
      )}
    </ComposedChart>
  );
}
