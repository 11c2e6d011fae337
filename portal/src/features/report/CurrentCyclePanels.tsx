import { Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Panel, QueryView } from '../../ui';
import { ChartPanel } from './ChartPanel';
import { useReport, useReportCycles } from './queries';
import type { Report } from './report';
import { SymptomGrid } from './SymptomGrid';

const SKELETON_HEIGHTS = [196, 210];
/** The column is narrow, so its grid shows the latest days only. */
const MAX_DAY_COUNT = 14;
const MIN_DAY_COUNT = 7;

/** The latest cycle's symptom grid and emotional temperature, beside the timeline. */
export function CurrentCyclePanels({ participantId }: { participantId: string }) {
  const { t } = useTranslation('report');
  const query = useReportCycles(participantId);
  return (
    <Stack gap="sm" miw={0}>
      <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {([latest]) =>
          latest ? (
            <LatestCycle participantId={participantId} cycleId={latest.id} />
          ) : (
            <Panel title={t('current.noCycleTitle')}>
              <Text c="dimmed">{t('current.noCycle')}</Text>
            </Panel>
          )
        }
      </QueryView>
    </Stack>
  );
}

function LatestCycle({ participantId, cycleId }: { participantId: string; cycleId: string }) {
  const query = useReport(participantId, cycleId);
  return (
    <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {(report) => (
        <>
          <RecentDays report={report} />
          <ChartPanel report={report} name="emotion" />
        </>
      )}
    </QueryView>
  );
}

function RecentDays({ report }: { report: Report }) {
  const { t } = useTranslation('report');
  const lastDay = report.elapsedDayCount;
  const firstDay = Math.max(1, lastDay - MAX_DAY_COUNT + 1);
  const title = t(`current.${report.status}`, {
    count: lastDay,
    firstDay,
    number: report.cycle.number,
  });
  return (
    <Panel title={title}>
      <SymptomGrid
        report={report}
        days={report.days.slice(firstDay - 1, Math.max(lastDay, MIN_DAY_COUNT))}
        symptoms={report.symptoms.filter(({ maxGrade }) => maxGrade > 0)}
      />
    </Panel>
  );
}
