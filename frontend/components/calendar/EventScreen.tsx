import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnrolment } from '../../context/AccountContext';
import { useEvents, usePersonalEventWrites } from '../../services/calendar/events';
import type { CalendarEvent } from '../../utils/calendar';
import { CallButton } from '../help/CallButton';
import {
  Button,
  ConfirmSheet,
  EmptyState,
  navigateBack,
  Notice,
  QueryView,
  Screen,
  StackHeader,
} from '../ui';
import { EventDetails } from './EventDetails';

export function EventScreen() {
  const { t } = useTranslation(['calendar', 'common']);
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { staffPhone } = useEnrolment().site.contacts;
  const { events, query } = useEvents();
  const { deleteEvent } = usePersonalEventWrites();
  const [sheetState, setSheetState] = useState<'closed' | 'open' | 'deleted'>('closed');
  // The event is kept while the sheet is up, so that it stays on screen after its deletion.
  const [keptEvent, setKeptEvent] = useState<CalendarEvent>();
  const deletion = useMutation({
    mutationFn: deleteEvent,
    onSuccess: () => setSheetState('deleted'),
  });
  const event = sheetState === 'closed' ? events.find(({ id }) => id === eventId) : keptEvent;

  if (!event) {
    return (
      <Screen header={<StackHeader title={t('common:tabs.calendar')} />}>
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="calendar-remove-outline"
              title={t('event.missing.title')}
              message={t('event.missing.message')}
            >
              <Button
                label={t('event.missing.action')}
                onPress={() => router.dismissTo('/calendar')}
              />
            </EmptyState>
          )}
        </QueryView>
      </Screen>
    );
  }
  const openSheet = () => {
    deletion.reset();
    setKeptEvent(event);
    setSheetState('open');
  };
  const footer =
    event.type !== 'personal' ? (
      !!staffPhone && <CallButton number={staffPhone} variant="secondary" />
    ) : (
      <>
        <Button
          label={t('event.edit')}
          icon="pencil-outline"
          onPress={() => router.push(`/event/${event.id}/edit`)}
        />
        <Button label={t('event.delete')} variant="plain" onPress={openSheet} />
      </>
    );
  return (
    <Screen header={<StackHeader title={t(`event.types.${event.type}`)} />} footer={footer}>
      <EventDetails event={event} />
      <ConfirmSheet
        isVisible={sheetState === 'open'}
        title={t('event.deletion.title')}
        message={t('event.deletion.message', { title: event.title })}
        confirmLabel={t('event.deletion.confirm')}
        cancelLabel={t('event.deletion.cancel')}
        isDestructive
        isBusy={deletion.isPending}
        onClose={() => sheetState === 'open' && setSheetState('closed')}
        onHidden={() => sheetState === 'deleted' && navigateBack()}
        onConfirm={() => deletion.mutate(event)}
      >
        {deletion.isError && <Notice tone="danger" message={t('common:errors.storage')} />}
      </ConfirmSheet>
    </Screen>
  );
}
