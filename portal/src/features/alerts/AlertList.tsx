import type { Schema } from '@calendula/common';
import { useState } from 'react';
import { useNow } from '../../services/time';
import { AcknowledgeDialog } from './AcknowledgeDialog';
import { AlertCard } from './AlertCard';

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
