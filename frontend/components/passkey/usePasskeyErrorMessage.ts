import { ApiError } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage';

/** Words the server's refusal, or else the phone's failure to create or get a passkey. */
export function usePasskeyErrorMessage(operation: 'create' | 'get') {
  const { t } = useTranslation('passkey');
  const getErrorMessage = useErrorMessage('passkey');
  return (error: unknown) =>
    error instanceof ApiError ? getErrorMessage(error) : t(`deviceErrors.${operation}`);
}
