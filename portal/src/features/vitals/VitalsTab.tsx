import { Group, SegmentedControl, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../ui';
import { useVitals } from './queries';
import { ReadingsPanel } from './ReadingsPanel';
import { VitalsCharts } from './VitalsCharts';

const DAY_COUNTS = [7, 21, 90];
const DEFAULT_DAY_COUNT = 21;

export function VitalsTab({ participantId }: { participantId: string }) {
  // The key keeps one participant's charts from standing in while another's load.
  return <ParticipantVitals key={participantId} participantId={participantId} />;
}

function ParticipantVitals({ participantId }: { participantId: string }) {
  const { t } = useTranslation('vitals');
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);
  const vitals = useVitals(participantId, dayCount);
  return (
    <Stack>
      <Group justify="space-between">
        <SegmentedControl
          aria-label={t('period')}
          value={String(dayCount)}
          onChange={(value) => setDayCount(Number(value))}
          data={DAY_COUNTS.map((count) => ({
            value: String(count),
            label: t('dayCount', { count }),
          }))}
        />
        <Text size="sm" c="dimmed">
          {t('means')}
        </Text>
      </Group>
      <QueryView query={vitals} skeletonHeights={[240, 320]}>
        {({ days, timeZone }) => (
          <>
            <VitalsCharts days={days} />
            <ReadingsPanel participantId={participantId} timeZone={timeZone} />
          </>
        )}
      </QueryView>
    </Stack>
  );
}
