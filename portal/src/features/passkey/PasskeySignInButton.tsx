import { Button, Divider } from '@mantine/core';
import { mdiFingerprint } from '@mdi/js';
import { browserSupportsWebAuthn } from '@simplewebauthn/browser';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../ui';
import { signInWithPasskey } from './ceremonies';
import { PasskeyError } from './PasskeyError';
import { offerPasskeyAfterSignIn } from './PasskeyOffer';

export function PasskeySignInButton() {
  const { t } = useTranslation('passkey');
  const signingIn = useMutation({ mutationFn: signInWithPasskey });
  useEffect(() => offerPasskeyAfterSignIn(), []);
  if (!browserSupportsWebAuthn()) return null;
  return (
    <>
      <Divider label={t('or')} color="var(--color-border)" />
      <Button
        variant="default"
        size="md"
        leftSection={<Icon path={mdiFingerprint} />}
        loading={signingIn.isPending}
        onClick={() => signingIn.mutate()}
      >
        {t('signIn')}
      </Button>
      <PasskeyError error={signingIn.error} />
    </>
  );
}
