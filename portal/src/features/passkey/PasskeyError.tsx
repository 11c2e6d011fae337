import { ApiError } from '@calendula/common';
import { Alert } from '@mantine/core';
import { mdiKeyAlertOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { ErrorAlert, Icon } from '../../ui';

/** Shows the server's refusal or the browser's. Browsers do not say whether the user cancelled. */
export function PasskeyError({ error }: { error: Error | null }) {
  const { t } = useTranslation('passkey');
  if (!error || error instanceof ApiError) return <ErrorAlert error={error} namespace="passkey" />;
  return (
    <Alert color="yellow" icon={<Icon path={mdiKeyAlertOutline} />}>
      {t(error.name === 'InvalidStateError' ? 'errors.passkey_exists' : 'notCompleted')}
    </Alert>
  );
}
