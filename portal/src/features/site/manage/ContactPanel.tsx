import { formatDate, type Schema } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { DetailList, FormModal } from '../../../ui';
import { ContactFields } from '../ContactFields';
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
      <ContactFields getInputProps={form.getInputProps} />
    </FormModal>
  );
}
