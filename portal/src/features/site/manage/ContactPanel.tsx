import { formatDate, type Schema } from '@calendula/common';
import { TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { DetailList, FormModal } from '../../../ui';
import { EditablePanel } from '../EditablePanel';
import { useSiteForm } from '../useSiteForm';

interface Props {
  enrolment: Schema<'Enrolment'>;
}

export function ContactPanel({ enrolment }: Props) {
  const { t } = useTranslation('site');
  return (
    <EditablePanel
      title={t('contact.title')}
      renderModal={(onClose) => <ContactModal enrolment={enrolment} onClose={onClose} />}
    >
      <DetailList
        details={[
          { label: t('contact.name'), value: enrolment.name },
          { label: t('contact.phone'), value: enrolment.phone },
          { label: t('contact.email'), value: enrolment.email },
          { label: t('contact.birthDate'), value: formatDate(enrolment.birthDate, 'date') },
        ]}
      />
    </EditablePanel>
  );
}

function ContactModal({ enrolment, onClose }: Props & { onClose: () => void }) {
  const { t } = useTranslation('site');
  const { participantId, name, phone } = enrolment;
  const { form, modalProps } = useSiteForm({
    initialValues: { name, phone },
    save: (body) =>
      api.put('/participants/{participantId}/contact', { path: { participantId }, body }),
    event: 'participant:changed',
    onClose,
  });
  return (
    <FormModal title={t('contact.title')} {...modalProps}>
      <TextInput
        label={t('contact.name')}
        maxLength={120}
        autoComplete="off"
        data-autofocus
        {...form.getInputProps('name')}
      />
      <TextInput
        label={t('contact.phone')}
        description={t('contact.phoneHint')}
        type="tel"
        maxLength={32}
        autoComplete="off"
        {...form.getInputProps('phone')}
      />
    </FormModal>
  );
}
