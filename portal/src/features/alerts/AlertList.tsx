import type { Schema } from '@calendula/common';
import { Button } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../patients/time';
import { AcknowledgeDialog } from './AcknowledgeDialog';
import { AlertCard } from './AlertCard';
import type { useAlerts } from './queries';

/** Owns the dialog, so that a typed note survives when its alert leaves the list. */
export function AlertList({ alerts, isInbox }: { alerts: Schema<'Alert'>[]; isInbox?: boolean }) {
  const now = useNow();
  const [selected, setSelected] = useState<Schema<'Alert'> | null>(null);
  return (
    <>
      {alerts.map((alert) => (
        <AlertCard
          key={alert.id}
          alert={alert}
          now={now}
          isInbox={isInbox}
          onAcknowledge={() => setSelected(alert)}
        />
      ))}
      {selected && <AcknowledgeDialog initialAlert={selected} onClose={() => setSelected(null)} />}
    </>
  );
}

export function ShowMoreButton({ query }: { query: ReturnType<typeof useAlerts> }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="default"
      loading={query.isFetchingNextPage}
      onClick={() => void query.fetchNextPage()}
    >
      {t('actions.showMore')}
    </Button>
  );
}
