import { useTranslation } from 'react-i18next';
import { useSaveForm, type SaveFormOptions } from '../../ui';

/** A form with a Save button, for the site's settings or for one participant's details. */
export function useSiteForm<Values extends Record<string, unknown>>(
  options: Omit<SaveFormOptions<Values, unknown>, 'namespace' | 'successMessage'>,
) {
  const { t } = useTranslation(['site', 'common']);
  const { form, modalProps } = useSaveForm({
    ...options,
    namespace: 'site',
    successMessage: t('saved'),
  });
  return { form, modalProps: { ...modalProps, submitLabel: t('common:actions.save') } };
}
