import { formatNumber, type ChartData } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { Text } from '../ui';

/** A chart's values as text, one row for each point. */
export function ChartTable({ points, series, unit }: ChartData) {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const formatValues = (index: number) => {
    const values = series.flatMap(({ values }) => values[index] ?? []);
    if (values.length === 0) return t('chart.noValue');
    return [values.map((value) => formatNumber(value)).join(' / '), unit].join(' ').trim();
  };
  return (
    <View>
      {points.map(({ label }, index) => (
        <View key={index} accessible style={styles.row}>
          <Text color="textSecondary">{label}</Text>
          <Text>{formatValues(index)}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
