import { formatDate } from '@calendula/common';
import { Button, Group, NativeSelect, Stack } from '@mantine/core';
import { mdiChartBoxOutline, mdiPrinterOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { EmptyPanel, Icon, QueryView } from '../../ui';
import { useReport, useReportCycles } from './queries';
import { ReportSheet } from './ReportSheet';

const SKELETON_HEIGHTS = [96, 220, 220];

export function ReportsTab({ participantId }: { participantId: string }) {
  const { t } = useTranslation('report');
  const query = useReportCycles(participantId);
  const [searchParams, setSearchParams] = useSearchParams();
  return (
    <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {(cycles) => {
        const chosen = cycles.find(({ id }) => id === searchParams.get('cycle')) ?? cycles[0];
        if (!chosen) {
          return (
            <EmptyPanel
              icon={mdiChartBoxOutline}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          );
        }
        return (
          <Stack gap="sm">
            <Group justify="space-between">
              <NativeSelect
                aria-label={t('chooseCycle')}
                value={chosen.id}
                data={cycles.map(({ id, number, startDate }) => ({
                  value: id,
                  label: t('cycleOption', { number, date: formatDate(startDate, 'date') }),
                }))}
                onChange={(event) =>
                  setSearchParams({ cycle: event.currentTarget.value }, { replace: true })
                }
              />
              <Button
                variant="default"
                leftSection={<Icon path={mdiPrinterOutline} />}
                onClick={() => window.print()}
              >
                {t('print')}
              </Button>
            </Group>
            <ChosenReport participantId={participantId} cycleId={chosen.id} />
          </Stack>
        );
      }}
    </QueryView>
  );
}

function ChosenReport({ participantId, cycleId }: { participantId: string; cycleId: string }) {
  return (
    <QueryView query={useReport(participantId, cycleId)} skeletonHeights={SKELETON_HEIGHTS}>
      {(report) => <ReportSheet report={report} />}
    </QueryView>
  );
}
