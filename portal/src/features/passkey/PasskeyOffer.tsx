import { Button, Group, Stack, Text, ThemeIcon } from '@mantine/core';
import { useLocalStorage } from '@mantine/hooks';
import { mdiFingerprint } from '@mdi/js';
import { browserSupportsWebAuthn } from '@simplewebauthn/browser';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../services/account';
import { Icon, Panel, showSuccessToast } from '../../ui';
import { useAddPasskey, usePasskeys } from './hooks';
import { PasskeyError } from './PasskeyError';

let hasShownSignIn = false;

/** The sign-in page calls this. A session restored from its cookie gets no offer. */
export function offerPasskeyAfterSignIn() {
  hasShownSignIn = true;
}

export function PasskeyOffer() {
  return hasShownSignIn && browserSupportsWebAuthn() ? <OfferPanel /> : null;
}

function OfferPanel() {
  const { t } = useTranslation('passkey');
  const [isDismissed, setIsDismissed] = useLocalStorage({
    key: `account/${useStaff().id}/isPasskeyOfferDismissed`,
    defaultValue: false,
  });
  const hasNoPasskey = usePasskeys().data?.length === 0;
  const adding = useAddPasskey();
  if (isDismissed || !hasNoPasskey) return null;
  const confirmAdded = () => {
    setIsDismissed(true);
    showSuccessToast(t('added'));
  };
  return (
    <Panel data-print="hidden">
      <Stack>
        <Group>
          <ThemeIcon size={44} radius="xl" color="yellow" variant="light">
            <Icon path={mdiFingerprint} size={24} />
          </ThemeIcon>
          <Stack gap={0} flex="1 1 260px">
            <Text fw={700}>{t('offer.title')}</Text>
            <Text size="sm" c="dimmed">
              {t('explanation')}
            </Text>
          </Stack>
          <Button variant="default" onClick={() => setIsDismissed(true)}>
            {t('offer.dismiss')}
          </Button>
          <Button
            loading={adding.isPending}
            onClick={() => adding.mutate(undefined, { onSuccess: confirmAdded })}
          >
            {t('offer.accept')}
          </Button>
        </Group>
        <PasskeyError error={adding.error} />
      </Stack>
    </Panel>
  );
}
