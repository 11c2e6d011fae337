import { toIsoDate } from '@calendula/common';
import { randomUUID } from 'expo-crypto';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEvents } from '../../services/calendar/events';
import { parseDateParameter } from '../../utils/calendar';
import { createDraft, toDraft } from '../../utils/planDraft';
import { PlanForm } from './PlanForm';

export function NewPlanScreen() {
  const { t } = useTranslation('calendar');
  const date = parseDateParameter(useLocalSearchParams().date);
  const [eventId] = useState(() => randomUUID());
  const [draft] = useState(() => createDraft(date ?? toIsoDate(new Date()), new Date()));
  return <PlanForm title={t('form.newTitle')} eventId={eventId} initialDraft={draft} />;
}

export function EditPlanScreen() {
  const { t } = useTranslation('calendar');
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { events } = useEvents();
  // Read once, so that a deletion on another phone cannot close the form while she types.
  const [event] = useState(() => events.find(({ id }) => id === eventId));
  if (event?.type !== 'personal') return <Redirect href={`/event/${eventId}`} />;
  return <PlanForm title={t('form.editTitle')} eventId={eventId} initialDraft={toDraft(event)} />;
}
