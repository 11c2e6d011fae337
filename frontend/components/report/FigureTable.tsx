import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { listFigures, type Report } from '../../utils/report';
import { Card, Heading, Text } from '../ui';

/** Every summary figure, beside the previous cycle's if there is one. */
export function FigureTable({ report }: { report: Report }) {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const { previous } = report;
  const earlierFigures = previous ? listFigures(previous, t) : [];
  const number = previous?.cycle.number;
  return (
    <Card>
      <Heading>{previous ? t('comparison.title', { number }) : t('comparison.firstTitle')}</Heading>
      {listFigures(report, t).map(({ label, value }, index) => {
        const earlier = earlierFigures[index];
        return (
          <View key={label} accessible style={styles.row}>
            <Text style={styles.label}>{label.charAt(0).toUpperCase() + label.slice(1)}</Text>
            <View style={styles.values}>
              <Text variant="label">{value}</Text>
              {earlier && (
                <Text variant="caption" color="textSecondary">
                  {t('cycle', { number })}: {earlier.value}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  label: { flex: 1 },
  values: { maxWidth: '55%', alignItems: 'flex-end' },
}));
