import { formatDate } from '@calendula/common';
import { Stack } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoredDraft } from '../../services/record/draft';
import { useCatalogue } from '../../services/record/queries';
import { ContactButton } from '../help/ContactList';
import { Button, Card, EmptyState, QueryView, Screen, StackHeader, Text } from '../ui';
import { AlertNotice } from './AlertNotice';
import { RecordFormProvider, useRecordForm } from './RecordFormContext';
import { useEntryWording } from './useEntryWording';

export function RecordLayout() {
  const { t } = useTranslation('record');
  const catalogue = useCatalogue();
  const [storedDraft, storeDraft] = useStoredDraft();
  if (!catalogue.data || storedDraft === undefined) {
    return (
      <Screen header={<StackHeader title={t('title')} action={<ContactButton />} />}>
        <QueryView query={catalogue}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <RecordFormProvider
      catalogue={catalogue.data}
      storedDraft={storedDraft}
      storeDraft={storeDraft}
    >
      <RecordPages />
    </RecordFormProvider>
  );
}

/** Memoised, so that a change to the draft does not render the navigator again. */
const RecordStack = memo(function RecordStack() {
  return <Stack screenOptions={{ headerShown: false }} />;
});

function RecordPages() {
  const { t } = useTranslation('record');
  const { describeItems } = useEntryWording();
  const { draft, items, symptoms, isFromEarlierDay, moveDraftToToday, discardDraft } =
    useRecordForm();
  if (!isFromEarlierDay) return <RecordStack />;
  return (
    <Screen
      header={<StackHeader title={t('title')} action={<ContactButton />} />}
      footer={
        <>
          <Button label={t('earlierDraft.keep')} onPress={moveDraftToToday} />
          <Button label={t('earlierDraft.discard')} variant="secondary" onPress={discardDraft} />
        </>
      }
    >
      <AlertNotice />
      <EmptyState
        icon="weather-sunset-up"
        title={t('earlierDraft.title')}
        message={t('earlierDraft.message', { date: formatDate(draft.date, 'weekdayDayMonth') })}
      >
        {items.length > 0 && (
          <Card>
            <Text>{describeItems(items, symptoms)}</Text>
          </Card>
        )}
      </EmptyState>
    </Screen>
  );
}
