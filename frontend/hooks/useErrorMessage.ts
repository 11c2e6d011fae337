import { ApiError } from '@calendula/common';
import type { FlatNamespace } from 'i18next';
import { useTranslation } from 'react-i18next';

/**
 * Returns a function that words an error for the patient. A problem's code is looked up under
 * `errors` in `namespace`, then in the common namespace.
 */
export function useErrorMessage(namespace: FlatNamespace = 'common') {
  const { t } = useTranslation();
  return (error: unknown): string => {
    const key = `errors.${error instanceof ApiError ? error.code : 'unknown'}`;
    return t(key, t('errors.unknown'), { ns: [namespace, 'common'] });
  };
}
