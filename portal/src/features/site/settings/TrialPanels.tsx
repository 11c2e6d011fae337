import { formatDate, type Schema } from '@calendula/common';
import { Anchor } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { DetailList } from '../../../ui';
import { EditablePanel } from '../EditablePanel';
import { ContentApprovalModal, SiteDetailsModal, TrialModal } from './TrialModals';

export function TrialPanels({ settings }: { settings: Schema<'SiteSettings'> }) {
  const { t } = useTranslation('site');
  const { trial, details, contentApproval, isLeadSite } = settings;
  return (
    <>
      <EditablePanel
        title={t('trial.title')}
        note={t(isLeadSite ? 'trial.sharedNote' : 'trial.readOnlyNote')}
        isReadOnly={!isLeadSite}
        renderModal={(onClose) => <TrialModal trial={trial} onClose={onClose} />}
      >
        <DetailList
          details={[
            { label: t('trial.registryId'), value: trial.registryId },
            { label: t('trial.trialTitle'), value: trial.title },
            { label: t('trial.overallStatus'), value: t(`trial.statuses.${trial.overallStatus}`) },
          ]}
        />
      </EditablePanel>
      <EditablePanel
        title={t('approval.title')}
        note={t('approval.note')}
        actionLabel={contentApproval ? undefined : t('approval.record')}
        renderModal={(onClose) => (
          <ContentApprovalModal approval={contentApproval} onClose={onClose} />
        )}
      >
        <DetailList
          details={[
            { label: t('approval.approverName'), value: contentApproval?.approverName },
            {
              label: t('approval.approvedOn'),
              value: contentApproval && formatDate(contentApproval.approvedOn, 'date'),
            },
          ]}
        />
        <Anchor component={Link} to="/content" size="sm" fw={600} w="fit-content">
          {t('approval.review')}
        </Anchor>
      </EditablePanel>
      <EditablePanel
        title={t('details.title')}
        renderModal={(onClose) => <SiteDetailsModal details={details} onClose={onClose} />}
      >
        <DetailList
          details={[
            { label: t('details.name'), value: details.name },
            { label: t('details.timeZone'), value: details.timeZone },
          ]}
        />
      </EditablePanel>
    </>
  );
}
