import { formatNumber, type ChartData, type ChartSeries } from '@calendula/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { divideAxis, fitAxis } from '../../utils/chartAxis';
import { Icon, Text, Touchable } from '../ui';
import { ChartTable } from './ChartTable';
import { Plot, SERIES_STYLES } from './Plot';

interface Props extends ChartData {
  kind: 'line' | 'bar';
  /** Names the chart for screen readers. It is not drawn. */
  title: string;
  /** The ends of the y axis. By default it fits the values. */
  range?: [number, number];
  height?: number;
}

function listValues({ values }: ChartSeries) {
  return values.filter((value) => value !== null);
}

/** A line or bar chart that leaves a gap for each missing value, and can be read as a table. */
export function TrendChart({ kind, title, range, height = 120, ...data }: Props) {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const [isTable, setIsTable] = useState(false);
  const values = data.series.flatMap(listValues);
  if (values.length === 0) return <Text color="textSecondary">{t('chart.empty')}</Text>;

  const axis = range ? divideAxis(...range) : fitAxis(kind === 'bar' ? [0, ...values] : values);
  const summaries = data.series
    .filter((series) => listValues(series).length > 0)
    .map((series) =>
      t('chart.summary', {
        name: series.name,
        lowest: formatNumber(Math.min(...listValues(series))),
        highest: formatNumber(Math.max(...listValues(series))),
      }),
    );
  const toggleText = t(isTable ? 'chart.showChart' : 'chart.showTable');
  return (
    <View>
      {isTable ? (
        <ChartTable {...data} />
      ) : (
        <View accessible role="img" aria-label={[`${title}.`, ...summaries].join(' ')}>
          {data.series.length > 1 && <Legend series={data.series} />}
          <Plot kind={kind} axis={axis} height={height} {...data} />
        </View>
      )}
      <Touchable
        label={`${toggleText}: ${title}`}
        onPress={() => setIsTable(!isTable)}
        style={styles.toggle}
      >
        <Icon name={isTable ? 'chart-line' : 'table'} size={18} color="primary" />
        <Text variant="captionStrong" color="primary">
          {toggleText}
        </Text>
      </Touchable>
    </View>
  );
}

function Legend({ series }: Pick<ChartData, 'series'>) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.legend}>
      {series.map(({ name }, index) => {
        const { color, shape } = SERIES_STYLES[index === 0 ? 0 : 1];
        return (
          <View key={name} style={styles.legendItem}>
            <View style={[styles[shape], { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="textSecondary">
              {name}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing, touchSize }) => ({
  toggle: {
    minHeight: touchSize,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    marginBottom: -spacing.md,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginBottom: spacing.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  circular: { width: 10, height: 10, borderRadius: radius.pill },
  rectangular: { width: 10, height: 10 },
}));
