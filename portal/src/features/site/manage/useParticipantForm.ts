import { useTranslation } from 'react-i18next';
import { useSaveForm, type SaveFormOptions } from '../useSaveForm';

/** A form that saves a change to one participant. */
export function useParticipantForm<Values extends Record<string, unknown>>(
  options: Pick<
    SaveFormOptions<Values, unknown>,
    'initialValues' | 'validate' | 'save' | 'onClose'
  >,
) {
  const { t } = useTranslation(['site', 'common']);
  const { form, modalProps } = useSaveForm({
    ...options,
    namespace: 'site',
    event: 'participant:changed',
    successMessage: t('saved'),
  });
  return { form, modalProps: { ...modalProps, submitLabel: t('common:actions.save') } };
}
