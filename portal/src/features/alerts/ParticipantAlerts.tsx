import { formatDate } from '@calendula/common';
import { Stack, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Panel, QueryView, ShowMoreButton } from '../../ui';
import { AlertList } from './AlertList';
import { AlertOutcome, AlertTitle } from './AlertParts';
import { useAlerts } from './queries';

const PAST_PAGE_SIZE = 5;

export function OpenAlerts({ participantId }: { participantId: string }) {
  const query = useAlerts({ status: 'open', participantId });
  // Most patients have no open alert, so a skeleton would only make the page jump.
  if (query.isPending) return null;
  return (
    <>
      <QueryView query={query}>{(alerts) => <AlertList alerts={alerts} />}</QueryView>
      <ShowMoreButton query={query} />
    </>
  );
}

export function PastAlerts({ participantId }: { participantId: string }) {
  const { t } = useTranslation('alerts');
  const query = useAlerts({ status: 'acknowledged', participantId, limit: PAST_PAGE_SIZE });
  return (
    <Panel title={t('past.title')}>
      <Stack>
        <QueryView query={query} skeletonHeights={[48]}>
          {(alerts) =>
            alerts.length === 0 ? (
              <Text size="sm" c="dimmed">
                {t('past.empty')}
              </Text>
            ) : (
              alerts.map((alert) => (
                <div key={alert.id}>
                  <AlertTitle alert={alert} size="sm" />
                  <Text size="xs" c="dimmed">
                    {t('openedAt', { time: formatDate(alert.openedAt, 'dateTime') })}
                  </Text>
                  {alert.acknowledgement && (
                    <AlertOutcome acknowledgement={alert.acknowledgement} />
                  )}
                </div>
              ))
            )
          }
        </QueryView>
        <ShowMoreButton query={query} />
      </Stack>
    </Panel>
  );
}
