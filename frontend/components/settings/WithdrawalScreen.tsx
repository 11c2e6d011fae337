import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnrolment } from '../../context/AccountContext';
import { useEnqueueWrite, useLocalWrites } from '../../services/sync/hooks';
import { ContactButton } from '../help/ContactList';
import {
  Button,
  ConfirmSheet,
  DiscardGuard,
  EmptyState,
  Heading,
  Notice,
  Screen,
  StackHeader,
  Text,
  TextField,
} from '../ui';

const MAX_NOTE_LENGTH = 2000;

export function WithdrawalScreen() {
  const { t } = useTranslation(['settings', 'common']);
  const { participant } = useEnrolment();
  const enqueueWrite = useEnqueueWrite();
  const localRequests = useLocalWrites('/withdrawal-requests');
  const [note, setNote] = useState('');
  const [isConfirming, setIsConfirming] = useState(false);
  const requesting = useMutation({
    mutationFn: () =>
      enqueueWrite({
        path: '/withdrawal-requests',
        body: { note },
        resourceKey: 'withdrawal',
        title: t('withdrawal.writeTitle'),
        summary: note,
      }),
    onSettled: () => setIsConfirming(false),
  });
  const isRequested = participant.withdrawalRequestedAt !== undefined || localRequests.length > 0;

  return (
    <Screen
      header={<StackHeader title={t('withdrawal.title')} action={<ContactButton />} />}
      footer={
        !isRequested && (
          <Button label={t('withdrawal.submit')} onPress={() => setIsConfirming(true)} />
        )
      }
    >
      {isRequested ? (
        <EmptyState
          icon="email-check-outline"
          title={t('withdrawal.requestedTitle')}
          message={t('withdrawal.requested')}
        >
          {localRequests.some(({ isWaiting }) => isWaiting) && (
            <Notice
              tone="accent"
              title={`${t('common:waitingToSync')}.`}
              message={t('withdrawal.waiting')}
            />
          )}
        </EmptyState>
      ) : (
        <>
          <Heading variant="title">{t('withdrawal.heading')}</Heading>
          <Text>{t('withdrawal.explanation')}</Text>
          <Notice icon="archive-outline" message={t('withdrawal.recordsKept')} />
          <TextField
            label={t('withdrawal.note')}
            multiline
            maxLength={MAX_NOTE_LENGTH}
            value={note}
            onChangeText={setNote}
          />
          {requesting.isError && <Notice tone="danger" message={t('common:errors.storage')} />}
        </>
      )}
      <DiscardGuard
        hasUnsavedChanges={!isRequested && note.trim() !== ''}
        message={t('withdrawal.discardMessage')}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('withdrawal.confirmTitle')}
        message={t('withdrawal.confirmMessage')}
        confirmLabel={t('withdrawal.confirm')}
        isBusy={requesting.isPending}
        onConfirm={() => requesting.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
