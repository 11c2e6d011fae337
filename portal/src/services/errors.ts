import { ApiError } from '@calendula/common';
import type { FlatNamespace } from 'i18next';
import { useTranslation } from 'react-i18next';

/**
 * Returns a function that words an error for staff. A problem's code is looked up under `errors`
 * in `namespace`, then in the common namespace; wording may quote the server's `{{detail}}`.
 */
export function useErrorMessage(namespace: FlatNamespace = 'common') {
  const { t } = useTranslation();
  return (error: unknown): string => {
    if (!(error instanceof ApiError)) return t('errors.unknown');
    const detail = error.message;
    return t(`errors.${error.code}`, t('errors.refused', { detail }), {
      ns: [namespace, 'common'],
      detail,
    });
  };
}
