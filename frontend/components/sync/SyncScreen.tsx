import { formatDate } from '@calendula/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountServices } from '../../context/AccountContext';
import { useAdapters } from '../../context/AdaptersContext';
import { useQueuedPhotos, useQueuedWrites } from '../../services/sync/hooks';
import { ContactButton } from '../help/ContactList';
import { UrgentLineRow } from '../help/UrgentLineRow';
import {
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  Heading,
  ListGroup,
  ListRow,
  Notice,
  RowContent,
  Screen,
  StackHeader,
  Text,
} from '../ui';
import { SendNowButton } from './SendNowButton';
import { useSyncSummary } from './useSyncSummary';

export function SyncScreen() {
  const { t } = useTranslation('sync');
  const { syncQueue, photoQueue } = useAccountServices();
  const { photoFiles } = useAdapters();
  const [pendingRemoval, setPendingRemoval] = useState<() => Promise<unknown>>();
  const writes = useQueuedWrites().map(({ payload: { title, summary, body }, ...item }) => ({
    ...item,
    title,
    summary,
    time: formatDate(body.recordedAt, 'dateTime'),
    remove: () => syncQueue.remove(item.id),
  }));
  const photos = useQueuedPhotos().map(({ payload, ...item }) => ({
    ...item,
    title: t('photo'),
    summary: '',
    time: formatDate(payload.queuedAt, 'dateTime'),
    remove: () => Promise.all([photoQueue.remove(item.id), photoFiles.remove(item.id)]),
  }));
  const waiting = [...writes, ...photos].filter(({ status }) => status === 'waiting');
  const refused = [...writes, ...photos].filter(({ status }) => status === 'refused');
  const { hasUnsentAlert } = useSyncSummary();

  return (
    <Screen
      header={<StackHeader title={t('title')} action={<ContactButton />} />}
      footer={waiting.length > 0 && <SendNowButton />}
    >
      {hasUnsentAlert && (
        <>
          <Notice
            tone="danger"
            icon="cloud-off-outline"
            title={t('notice.alertTitle')}
            message={t('notice.alert')}
          />
          <UrgentLineRow />
        </>
      )}
      {waiting.length + refused.length === 0 && (
        <EmptyState
          icon="cloud-check-outline"
          tone="success"
          title={t('allSentTitle')}
          message={t('allSent')}
        />
      )}
      {refused.length > 0 && <Heading>{t('refusedTitle')}</Heading>}
      {refused.map(({ id, title, time, summary, refusalCode, remove }) => (
        <Card key={id}>
          <RowContent title={title} subtitle={time} />
          {!!summary && <Text selectable>{summary}</Text>}
          <Notice
            tone="danger"
            message={t(`refusals.${refusalCode}`, t('refusals.other', { code: refusalCode }))}
          />
          <Button
            label={t('remove.action')}
            variant="plain"
            icon="trash-can-outline"
            onPress={() => setPendingRemoval(() => remove)}
          />
        </Card>
      ))}
      {waiting.length > 0 && (
        <>
          <Heading>{t('waitingTitle')}</Heading>
          <Text color="textSecondary">{t('waiting')}</Text>
          <ListGroup>
            {waiting.map(({ id, title, time }) => (
              <ListRow
                key={id}
                title={title}
                subtitle={time}
                icon="cloud-off-outline"
                tone="accent"
              />
            ))}
          </ListGroup>
        </>
      )}
      <ConfirmSheet
        isVisible={pendingRemoval !== undefined}
        title={t('remove.title')}
        message={t('remove.message')}
        confirmLabel={t('remove.confirm')}
        isDestructive
        onConfirm={() => {
          pendingRemoval?.().catch(console.warn);
          setPendingRemoval(undefined);
        }}
        onClose={() => setPendingRemoval(undefined)}
      />
    </Screen>
  );
}
