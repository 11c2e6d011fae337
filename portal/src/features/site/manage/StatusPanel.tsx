import type { Schema } from '@calendula/common';
import { Group } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../../ui';
import { DecisionButtons } from '../../enrolment/DecisionButtons';
import { DecisionModal } from '../../enrolment/DecisionModal';
import { StatusSummary } from '../../enrolment/StatusSummary';

export function StatusPanel({ enrolment }: { enrolment: Schema<'Enrolment'> }) {
  const { t } = useTranslation('site');
  const [action, setAction] = useState<Schema<'EnrolmentAction'>>();
  return (
    <Panel title={t('status.title')}>
      <StatusSummary enrolment={enrolment} />
      {enrolment.actions.length > 0 && (
        <Group gap="xs" mt="sm">
          <DecisionButtons actions={enrolment.actions} onSelect={setAction} />
        </Group>
      )}
      {action && (
        <DecisionModal enrolment={enrolment} action={action} onClose={() => setAction(undefined)} />
      )}
    </Panel>
  );
}
