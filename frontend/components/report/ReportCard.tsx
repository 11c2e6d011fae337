import { getGradeColors } from '@calendula/common';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { formatPeriod, getMaxGrade, listFigures, type Report } from '../../utils/report';
import { Card, Icon, Text, Touchable } from '../ui';
import { FigureRow } from './FigureRow';

const BAR_HEIGHT_PER_GRADE = 9;

export function ReportCard({ report }: { report: Report }) {
  const { t } = useTranslation('report');
  const styles = useStyles();
  const { cycle, status } = report;
  const title = t('cycle', { number: cycle.number });
  const period = formatPeriod(cycle, t);
  const figures = listFigures(report, t).slice(0, 3);
  const figureTexts = figures.map(({ value, label }) => `${value} ${label}`);
  return (
    <Touchable
      label={[title, t(`status.${status}`), period, ...figureTexts].join(', ')}
      onPress={() => router.push(`/reports/${cycle.id}`)}
    >
      <Card aria-hidden style={styles.card}>
        <View style={styles.header}>
          <View style={styles.texts}>
            <View style={styles.titleRow}>
              <Text variant="heading">{title}</Text>
              <View style={[styles.status, styles[status]]}>
                <Text variant="captionStrong">{t(`status.${status}`)}</Text>
              </View>
            </View>
            <Text variant="caption" color="textSecondary">
              {period} · {cycle.regimen}
            </Text>
          </View>
          <Icon name="chevron-right" />
        </View>
        <GradeBars report={report} />
        <FigureRow figures={figures} />
      </Card>
    </Touchable>
  );
}

/** One bar for each cycle day, as tall as the day's worst grade. */
function GradeBars({ report }: { report: Report }) {
  const { t } = useTranslation('report');
  const { scheme } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.chart}>
      <View style={styles.bars}>
        {report.days.slice(0, report.cycle.lengthDays).map((day) => {
          const grade = getMaxGrade(day);
          const appearance = grade !== null && {
            height: (grade + 1) * BAR_HEIGHT_PER_GRADE,
            backgroundColor: getGradeColors(grade, scheme).fill,
          };
          return <View key={day.day} style={[styles.bar, appearance]} />;
        })}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('barsCaption')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: { borderRadius: radius.tile },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  status: { paddingHorizontal: spacing.md, paddingVertical: 2, borderRadius: radius.pill },
  in_progress: { backgroundColor: colors.accentSoft },
  issued: { backgroundColor: colors.surfaceMuted },
  chart: { gap: spacing.xs },
  bars: {
    minHeight: 3 * BAR_HEIGHT_PER_GRADE,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  bar: { flex: 1, height: 2, borderRadius: spacing.xs, backgroundColor: colors.border },
}));
