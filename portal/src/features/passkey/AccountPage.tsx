import { formatDate, type Schema } from '@calendula/common';
import { Button, Group, Stack, Text, ThemeIcon } from '@mantine/core';
import { mdiFingerprint, mdiKeyVariant, mdiPlus } from '@mdi/js';
import { browserSupportsWebAuthn } from '@simplewebauthn/browser';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../services/account';
import { DetailList, EmptyState, FormModal, Icon, PageHeader, Panel, QueryView } from '../../ui';
import { useAddPasskey, usePasskeys, useRemovePasskey } from './hooks';
import { PasskeyError } from './PasskeyError';

export function AccountPage() {
  const { t } = useTranslation('passkey');
  const { name, email, site, isCoordinator } = useStaff();
  const details = [
    { label: t('account.name'), value: name },
    { label: t('account.email'), value: email },
    {
      label: t('account.role'),
      value: t(isCoordinator ? 'account.coordinator' : 'account.clinician'),
    },
    { label: t('account.site'), value: site.name },
  ];
  return (
    <Stack maw={760}>
      <PageHeader title={t('account.title')} subtitle={t('account.subtitle')} />
      <Panel title={t('account.details')}>
        <DetailList details={details} />
      </Panel>
      <PasskeysPanel />
    </Stack>
  );
}

function PasskeysPanel() {
  const { t } = useTranslation('passkey');
  const adding = useAddPasskey();
  const isSupported = browserSupportsWebAuthn();
  const addButton = isSupported && (
    <Button
      leftSection={<Icon path={mdiPlus} />}
      loading={adding.isPending}
      onClick={() => adding.mutate()}
    >
      {t('add')}
    </Button>
  );
  return (
    <Panel title={t('title')} aside={addButton}>
      <Stack>
        {!isSupported && <Text c="dimmed">{t('unsupported')}</Text>}
        <PasskeyError error={adding.error} />
        <QueryView query={usePasskeys()} skeletonHeights={[56]}>
          {(passkeys) =>
            passkeys.length === 0 ? (
              <EmptyState icon={mdiFingerprint} title={t('empty')} message={t('explanation')} />
            ) : (
              passkeys.map((passkey) => <PasskeyRow key={passkey.id} passkey={passkey} />)
            )
          }
        </QueryView>
      </Stack>
    </Panel>
  );
}

function PasskeyRow({
  passkey: { id, name, createdAt, lastUsedAt },
}: {
  passkey: Schema<'Passkey'>;
}) {
  const { t } = useTranslation('passkey');
  const [isConfirming, setIsConfirming] = useState(false);
  const removing = useRemovePasskey();
  const lastUse = lastUsedAt
    ? t('lastUsed', { date: formatDate(lastUsedAt, 'dateTime') })
    : t('neverUsed');
  return (
    <Group wrap="nowrap">
      <ThemeIcon size={44} radius="xl" variant="light">
        <Icon path={mdiKeyVariant} />
      </ThemeIcon>
      <Stack gap={0} flex={1}>
        <Text fw={700}>{name}</Text>
        <Text size="sm" c="dimmed">
          {t('created', { date: formatDate(createdAt, 'date') })} · {lastUse}
        </Text>
      </Stack>
      <Button
        variant="subtle"
        color="red"
        aria-label={t('remove.label', { name })}
        onClick={() => setIsConfirming(true)}
      >
        {t('remove.action')}
      </Button>
      {isConfirming && (
        <FormModal
          title={t('remove.title')}
          submitLabel={t('remove.confirm')}
          isDestructive
          mutation={removing}
          namespace="passkey"
          onSubmit={() => removing.mutate(id)}
          onClose={() => setIsConfirming(false)}
        >
          <Text>{t('remove.message', { name })}</Text>
        </FormModal>
      )}
    </Group>
  );
}
