import { TextInput, type TextInputProps } from '@mantine/core';
import { useTranslation } from 'react-i18next';

interface Props {
  getInputProps: (field: 'name' | 'phone') => TextInputProps;
}

/** A participant's name and phone number. */
export function ContactFields({ getInputProps }: Props) {
  const { t } = useTranslation('site');
  return (
    <>
      <TextInput
        label={t('contact.name')}
        maxLength={120}
        autoComplete="off"
        data-autofocus
        {...getInputProps('name')}
      />
      <TextInput
        label={t('contact.phone')}
        description={t('contact.phoneHint')}
        type="tel"
        maxLength={32}
        autoComplete="off"
        {...getInputProps('phone')}
      />
    </>
  );
}
