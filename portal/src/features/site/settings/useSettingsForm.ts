import { useTranslation } from 'react-i18next';
import { useSaveForm, type SaveFormOptions } from '../useSaveForm';

/** A form that saves one section of the site's settings. */
export function useSettingsForm<Values extends Record<string, unknown>>(
  options: Pick<SaveFormOptions<Values, void>, 'initialValues' | 'validate' | 'save' | 'onClose'>,
) {
  const { t } = useTranslation(['site', 'common']);
  const { form, modalProps } = useSaveForm({
    ...options,
    namespace: 'site',
    event: 'site:changed',
    successMessage: t('saved'),
  });
  return { form, modalProps: { ...modalProps, submitLabel: t('common:actions.save') } };
}
