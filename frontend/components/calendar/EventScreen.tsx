import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvents, usePersonalEventWrites } from '../../services/calendar/events';
import type { CalendarEvent } from '../../utils/calendar';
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
  const { events, query } = useEvents();
  const { deleteEvent } = usePersonalEventWrites();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: (event: CalendarEvent) => deleteEvent(event),
    onSuccess: () => setIsConfirming(false),
  });
  // A deleted event stays on screen until the sheet has closed.
  const event = deletion.variables ?? events.find(({ id }) => id === eventId);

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
              <Button label={t('event.missing.action')} onPress={() => router.dismissTo('/calendar')} />
            </EmptyState>
          )}
        </QueryView>
      </Screen>
    );
  }
  const footer = event.type === 'personal' && (
    <>
      <Button
        label={t('event.edit')}
        icon="pencil-outline"
        onPress={() => router.push(`/event/${event.id}/edit`)}
      />
      <Button label={t('event.delete')} variant="plain" onPress={() => setIsConfirming(true)} />
    </>
  );
  return (
    <Screen header={<StackHeader title={t(`event.types.${event.type}`)} />} footer={footer}>
      <EventDetails event={event} />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('event.deletion.title')}
        message={t('event.deletion.message', { title: event.title })}
        confirmLabel={t('event.deletion.confirm')}
        cancelLabel={t('event.deletion.cancel')}
        isDestructive
        isBusy={deletion.isPending}
        onClose={() => setIsConfirming(false)}
        onHidden={() => (deletion.isSuccess ? navigateBack() : deletion.reset())}
        onConfirm={() => deletion.mutate(event)}
      >
        {deletion.isError && <Notice tone="danger" message={t('common:errors.storage')} />}
      </ConfirmSheet>
    </Screen>
  );
}
