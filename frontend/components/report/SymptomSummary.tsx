import { formatNumber } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import type { Report } from '../../utils/report';
import { Card, GradeBadge, Heading, Text } from '../ui';

/** Each symptom's maximum and mean grade, with the previous cycle's. */
export function SymptomSummary({ report }: { report: Report }) {
  const { t } = useTranslation('report');
  const styles = useStyles();
  if (report.symptoms.length === 0) return null;
  return (
    <Card>
      <View>
        <Heading>{t('symptoms.title')}</Heading>
        <Text variant="caption" color="textSecondary">
          {t('symptoms.caption')}
        </Text>
      </View>
      {report.symptoms.map(
        ({ symptomId, name, maxGrade, meanGrade, presentDayCount, previous }) => (
          <View key={symptomId} style={styles.row}>
            <GradeBadge grade={maxGrade} />
            <View accessible style={styles.texts}>
              <Text variant="label">{name}</Text>
              <Text variant="caption">
                {t('symptoms.figures', {
                  count: presentDayCount,
                  mean: formatNumber(meanGrade, 1),
                })}
              </Text>
              {previous && (
                <Text variant="caption" color="textSecondary">
                  {t(previous.maxGrade > 0 ? 'symptoms.previous' : 'symptoms.notBefore', {
                    number: report.previous?.cycle.number,
                    max: previous.maxGrade,
                    mean: formatNumber(previous.meanGrade, 1),
                  })}
                </Text>
              )}
            </View>
          </View>
        ),
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
