import { TextInput, type TextInputProps } from '@mantine/core';
import { useTranslation } from 'react-i18next';

/** The field in which an audited change gets its reason. */
export function ReasonInput(props: TextInputProps) {
  const { t } = useTranslation();
  return <TextInput label={t('reason')} description={t('reasonHint')} maxLength={500} {...props} />;
}
