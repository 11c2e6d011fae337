import { formatDate, type Schema } from '@calendula/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../context/AdaptersContext';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useAddPasskey, usePasskeys, useRemovePasskey } from '../../services/passkey/hooks';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  IconButton,
  ListRow,
  Notice,
  QueryView,
  Text,
} from '../ui';
import { usePasskeyErrorMessage } from './usePasskeyErrorMessage';

export function PasskeySettings() {
  const { t } = useTranslation('passkey');
  return (
    <QueryView query={usePasskeys()} skeletonHeights={[50, 72]}>
      {(passkeys) => (
        <>
          {passkeys.length === 0 ? (
            <EmptyState icon="fingerprint" title={t('empty')} message={t('explanation')} />
          ) : (
            <Text color="textSecondary">{t('explanation')}</Text>
          )}
          <PasskeyList passkeys={passkeys} />
          <AddPasskeyButton isFirst={passkeys.length === 0} />
        </>
      )}
    </QueryView>
  );
}

function PasskeyList({ passkeys }: { passkeys: Schema<'Passkey'>[] }) {
  const { t } = useTranslation('passkey');
  const getErrorMessage = useErrorMessage('passkey');
  const removing = useRemovePasskey();
  const [selectedId, setSelectedId] = useState<string>();
  const closeSheet = () => {
    setSelectedId(undefined);
    removing.reset();
  };
  return (
    <>
      {passkeys.map(({ id, name, createdAt, lastUsedAt }) => (
        <ListRow
          key={id}
          title={name}
          subtitle={t(lastUsedAt ? 'lastUsed' : 'created', {
            date: formatDate(lastUsedAt ?? createdAt, 'date'),
          })}
          icon="key-variant"
          trailing={
            <IconButton
              label={t('remove.label', { name })}
              icon="trash-can-outline"
              onPress={() => setSelectedId(id)}
            />
          }
        />
      ))}
      <ConfirmSheet
        isVisible={selectedId !== undefined}
        title={t('remove.title')}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        isDestructive
        isBusy={removing.isPending}
        onConfirm={() => selectedId && removing.mutate(selectedId, { onSuccess: closeSheet })}
        onClose={closeSheet}
      >
        {removing.error && <Notice tone="danger" message={getErrorMessage(removing.error)} />}
      </ConfirmSheet>
    </>
  );
}

function AddPasskeyButton({ isFirst }: { isFirst: boolean }) {
  const { t } = useTranslation('passkey');
  const getErrorMessage = usePasskeyErrorMessage('create');
  const adding = useAddPasskey();
  if (!useAdapters().passkeys.isSupported()) return <Notice message={t('unsupported')} />;
  return (
    <>
      {adding.error && <Notice tone="danger" message={getErrorMessage(adding.error)} />}
      <Button
        label={t(isFirst ? 'add' : 'addAnother')}
        variant={isFirst ? 'primary' : 'secondary'}
        icon="fingerprint"
        isBusy={adding.isPending}
        onPress={() => adding.mutate()}
      />
    </>
  );
}
