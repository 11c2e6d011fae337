import { formatNumber, type Schema } from '@calendula/common';
import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../ui';
import { NO_VALUE, type Report } from './report';
import classes from './ReportSheet.module.css';

const FIGURE_NAMES = ['recorded', 'emotion', 'steps', 'pressure', 'pulse'] as const;

function formatFigures({ cycle, figures }: Schema<'ReportComparison'>) {
  const formatMean = (mean: number | null) => (mean === null ? NO_VALUE : formatNumber(mean));
  const { meanSystolic, meanDiastolic } = figures;
  return {
    recorded: `${figures.recordedDayCount}/${cycle.lengthDays}`,
    emotion: formatMean(figures.meanEmotionTemp),
    steps: formatMean(figures.meanSteps),
    pressure:
      meanSystolic === null ? NO_VALUE : `${formatMean(meanSystolic)}/${formatMean(meanDiastolic)}`,
    pulse: formatMean(figures.meanPulse),
  };
}

/** The summary figures, each over the previous cycle's. */
export function FigureTiles({ report }: { report: Report }) {
  const { t } = useTranslation('report');
  const { previous } = report;
  const figures = formatFigures(report);
  return (
    <div className={classes.figures}>
      {FIGURE_NAMES.map((name) => (
        <Panel key={name} py="sm">
          <div role="group" aria-label={t(`figures.${name}`)}>
            <Text fz={28} fw={900} lh={1.15}>
              {figures[name]}
            </Text>
            <Text size="sm" lh={1.3}>
              {t(`figures.${name}`)}
            </Text>
            {previous && (
              <Text size="xs" c="dimmed" mt={2}>
                {t('cycle', { number: previous.cycle.number })}: {formatFigures(previous)[name]}
              </Text>
            )}
          </div>
        </Panel>
      ))}
    </div>
  );
}
