import type { Schema } from '@calendula/common';
import { NativeSelect, Textarea, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { FormModal, useRequiredRule } from '../../../ui';
import { useSiteForm } from '../useSiteForm';

interface ModalProps {
  onClose: () => void;
}

export function TrialModal({ trial, onClose }: ModalProps & { trial: Schema<'SiteTrial'> }) {
  const { t } = useTranslation('site');
  const { form, modalProps } = useSiteForm({
    initialValues: trial,
    save: (body) => api.put('/site/trial', { body }),
    event: 'site:changed',
    onClose,
  });
  const statuses = Object.entries(t('trial.statuses', { returnObjects: true }));
  return (
    <FormModal title={t('trial.title')} {...modalProps}>
      <TextInput
        label={t('trial.registryId')}
        maxLength={32}
        data-autofocus
        {...form.getInputProps('registryId')}
      />
      <Textarea
        label={t('trial.trialTitle')}
        rows={3}
        maxLength={600}
        {...form.getInputProps('title')}
      />
      <NativeSelect
        label={t('trial.overallStatus')}
        data={statuses.map(([value, label]) => ({ value, label }))}
        {...form.getInputProps('overallStatus')}
      />
    </FormModal>
  );
}

export function SiteDetailsModal({
  details,
  onClose,
}: ModalProps & { details: Schema<'SiteDetails'> }) {
  const { t } = useTranslation('site');
  const { form, modalProps } = useSiteForm({
    initialValues: details,
    save: (body) => api.put('/site/details', { body }),
    event: 'site:changed',
    onClose,
  });
  // A browser may know the stored zone by another name.
  const timeZones = [...new Set([details.timeZone, ...Intl.supportedValuesOf('timeZone')])].sort();
  return (
    <FormModal title={t('details.title')} {...modalProps}>
      <TextInput
        label={t('details.name')}
        maxLength={120}
        data-autofocus
        {...form.getInputProps('name')}
      />
      <NativeSelect
        label={t('details.timeZone')}
        data={timeZones}
        {...form.getInputProps('timeZone')}
      />
    </FormModal>
  );
}

export function ContentApprovalModal({
  approval,
  onClose,
}: ModalProps & { approval?: Schema<'SiteContentApproval'> }) {
  const { t } = useTranslation('site');
  const requireText = useRequiredRule();
  const { form, modalProps } = useSiteForm({
    initialValues: approval ?? { approverName: '', approvedOn: '' },
    validate: { approverName: requireText, approvedOn: requireText },
    save: (body) => api.put('/site/content-approval', { body }),
    event: 'site:changed',
    onClose,
  });
  return (
    <FormModal title={t('approval.title')} {...modalProps}>
      <TextInput
        label={t('approval.approverName')}
        maxLength={120}
        data-autofocus
        {...form.getInputProps('approverName')}
      />
      <TextInput
        label={t('approval.approvedOn')}
        type="date"
        {...form.getInputProps('approvedOn')}
      />
    </FormModal>
  );
}
