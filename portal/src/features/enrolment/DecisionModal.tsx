import type { Schema } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';
import { ReasonModal } from '../../ui';
import { ApprovalModal } from './ApprovalModal';

export interface Decision {
  enrolment: Schema<'Enrolment'>;
  action: Schema<'EnrolmentAction'>;
}

const DESTRUCTIVE_ACTIONS: Schema<'EnrolmentAction'>[] = ['reject', 'suspend', 'withdraw'];

export function DecisionModal({ enrolment, action, onClose }: Decision & { onClose: () => void }) {
  const { t } = useTranslation('enrolment');
  if (action === 'approve') return <ApprovalModal enrolment={enrolment} onClose={onClose} />;
  const { participantId, participantCode: code, approvedAt } = enrolment;
  const returnsToQueue = action === 'reinstate' && !approvedAt;
  return (
    <ReasonModal
      title={t(`actions.${action}.title`, { code })}
      consequence={t(
        returnsToQueue ? 'actions.reinstate.applicantConsequence' : `actions.${action}.consequence`,
      )}
      reasonHint={action === 'reject' ? t('actions.reject.reasonHint') : undefined}
      submitLabel={t(`actions.${action}.label`)}
      successMessage={t(`actions.${action}.done`, { code })}
      isDestructive={DESTRUCTIVE_ACTIONS.includes(action)}
      namespace="enrolment"
      event="participant:changed"
      save={({ reason }) =>
        api.post('/participants/{participantId}/status-changes', {
          path: { participantId },
          body: { action, reason },
        })
      }
      onClose={onClose}
    />
  );
}
