import type { Schema } from '@calendula/common';
import { TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { api } from '../../../services/api';
import { DetailList, FormModal } from '../../../ui';
import { EditablePanel } from '../EditablePanel';
import { useSiteForm } from '../useSiteForm';

const URGENT_FIELDS = [
  { name: 'urgentPhone', type: 'tel', maxLength: 32 },
  { name: 'emergencyPhone', type: 'tel', maxLength: 32 },
  { name: 'crisisPhone', type: 'tel', maxLength: 32 },
] as const;

const STAFF_FIELDS = [
  { name: 'staffName', type: 'text', maxLength: 120 },
  { name: 'staffPhone', type: 'tel', maxLength: 32 },
  { name: 'staffEmail', type: 'email', maxLength: 254 },
  { name: 'staffedHours', type: 'text', maxLength: 200 },
] as const;

export function ContactPanels({ settings: { contacts } }: { settings: Schema<'SiteSettings'> }) {
  const { t } = useTranslation('site');
  const sections = [
    { title: t('contacts.urgentTitle'), fields: URGENT_FIELDS },
    { title: t('contacts.staffTitle'), fields: STAFF_FIELDS },
  ];
  return sections.map(({ title, fields }) => (
    <EditablePanel
      key={title}
      title={title}
      renderModal={(onClose) => <ContactsModal contacts={contacts} onClose={onClose} />}
    >
      <DetailList
        details={fields.map(({ name }) => ({
          label: t(`contacts.fields.${name}.label`),
          value: contacts[name],
          hint: t(`contacts.fields.${name}.hint`),
        }))}
      />
    </EditablePanel>
  ));
}

function ContactsModal({
  contacts,
  onClose,
}: {
  contacts: Schema<'SiteContacts'>;
  onClose: () => void;
}) {
  const { t } = useTranslation('site');
  const { form, modalProps } = useSiteForm({
    initialValues: contacts,
    save: (body) => api.put('/site/contacts', { body }),
    event: 'site:changed',
    onClose,
  });
  return (
    <FormModal title={t('contacts.formTitle')} {...modalProps}>
      {[...URGENT_FIELDS, ...STAFF_FIELDS].map(({ name, type, maxLength }, index) => (
        <TextInput
          key={name}
          data-autofocus={index === 0 || undefined}
          label={t(`contacts.fields.${name}.label`)}
          type={type}
          maxLength={maxLength}
          autoComplete="off"
          {...form.getInputProps(name)}
        />
      ))}
    </FormModal>
  );
}
