import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useSession } from '../../context/SessionContext';
import { useRequest } from '../../hooks/useRequest';
import { signInWithPasskey } from '../../services/passkey/signIn';
import { Button, Notice } from '../ui';
import { usePasskeyErrorMessage } from './usePasskeyErrorMessage';

export function PasskeySignInButton() {
  const { t } = useTranslation('passkey');
  const { passkeys } = useAdapters();
  const session = useSession();
  const getErrorMessage = usePasskeyErrorMessage('get');
  const { isPending, error, runRequest } = useRequest();
  if (!passkeys.isSupported()) return null;
  return (
    <>
      <Button
        label={t('signIn')}
        icon="fingerprint"
        variant="secondary"
        isBusy={isPending}
        onPress={() => runRequest(() => signInWithPasskey(session, passkeys))}
      />
      {!!error && <Notice tone="danger" message={getErrorMessage(error)} />}
    </>
  );
}
