import type { Schema } from '@calendula/common';
import { SegmentedControl } from '@mantine/core';
import { mdiBellCheckOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyPanel, PageHeader, QueryView, ShowMoreButton } from '../../ui';
import { AlertList } from './AlertList';
import { NotificationPrompt } from './NotificationPrompt';
import { useInbox } from './queries';

const STATUSES: Schema<'AlertStatus'>[] = ['open', 'acknowledged'];

export function AlertsPage() {
  const { t } = useTranslation('alerts');
  const [status, setStatus] = useState<Schema<'AlertStatus'>>('open');
  const query = useInbox(status);
  return (
    <>
      <PageHeader title={t('title')} subtitle={t(`subtitle.${status}`)}>
        <SegmentedControl
          aria-label={t('statusFilter')}
          value={status}
          onChange={setStatus}
          data={STATUSES.map((value) => ({ value, label: t(`status.${value}`) }))}
        />
      </PageHeader>
      <NotificationPrompt />
      <QueryView query={query} skeletonHeights={[120, 120, 120]}>
        {(alerts) => (
          <>
            <AlertList alerts={alerts} isInbox />
            {alerts.length === 0 && (
              <EmptyPanel
                icon={mdiBellCheckOutline}
                title={t(`empty.${status}.title`)}
                message={t(`empty.${status}.message`)}
              />
            )}
          </>
        )}
      </QueryView>
      <ShowMoreButton query={query} />
    </>
  );
}
