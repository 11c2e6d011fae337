import { toIsoDate } from '@calendula/common';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { usePersonalEventWrites } from '../../services/calendar/events';
import { playSuccessHaptic } from '../../services/haptics';
import {
  MAX_NOTE_LENGTH,
  MAX_TITLE_LENGTH,
  moveStart,
  toContent,
  validateDraft,
  type PlanDraft,
} from '../../utils/planDraft';
import {
  Button,
  DiscardGuard,
  ErrorText,
  Notice,
  Screen,
  StackHeader,
  Text,
  TextField,
} from '../ui';
import { PickerField } from './PickerField';

interface Props {
  title: string;
  eventId: string;
  initialDraft: PlanDraft;
}

export function PlanForm({ title, eventId, initialDraft }: Props) {
  const { t } = useTranslation(['calendar', 'common']);
  const { saveEvent } = usePersonalEventWrites();
  const titleRef = useRef<TextInput>(null);
  const [draft, setDraft] = useState(initialDraft);
  const [isDirty, setIsDirty] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const errors = validateDraft(draft);
  const save = useMutation({
    mutationFn: () => saveEvent(eventId, toContent(draft)),
    onSuccess: playSuccessHaptic,
  });

  // Navigating in an effect lets DiscardGuard see the save first.
  const savedDate = save.isSuccess ? toIsoDate(draft.start) : undefined;
  useEffect(() => {
    if (savedDate) router.dismissTo(`/calendar?date=${savedDate}`);
  }, [savedDate]);

  const changeDraft = (newDraft: PlanDraft) => {
    setDraft(newDraft);
    setIsDirty(true);
  };
  const submitForm = () => {
    setIsSubmitted(true);
    if (errors.title) titleRef.current?.focus();
    else if (!errors.period) save.mutate();
  };
  const footer = (
    <>
      {save.isError && <Notice tone="danger" message={t('common:errors.storage')} />}
      <Button
        label={t('form.save')}
        isBusy={save.isPending || save.isSuccess}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen header={<StackHeader title={title} />} footer={footer}>
      <TextField
        ref={titleRef}
        label={t('form.title')}
        hint={t('form.titleExample')}
        value={draft.title}
        maxLength={MAX_TITLE_LENGTH}
        error={isSubmitted && errors.title ? t(`form.errors.${errors.title}`) : undefined}
        onChangeText={(text) => changeDraft({ ...draft, title: text })}
      />
      <InstantFields
        name="start"
        value={draft.start}
        onChange={(start) => changeDraft(moveStart(draft, start))}
      />
      <InstantFields
        name="end"
        value={draft.end}
        error={errors.period && t(`form.errors.${errors.period}`)}
        onChange={(end) => changeDraft({ ...draft, end })}
      />
      <TextField
        label={t('form.note')}
        multiline
        value={draft.note}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={(note) => changeDraft({ ...draft, note })}
      />
      <Notice icon="lock-outline" message={t('event.private')} />
      <DiscardGuard
        hasUnsavedChanges={isDirty && !save.isSuccess}
        message={t('form.discardMessage')}
      />
    </Screen>
  );
}

interface InstantFieldsProps {
  name: 'start' | 'end';
  value: Date;
  error?: string;
  onChange: (value: Date) => void;
}

function InstantFields({ name, value, error, onChange }: InstantFieldsProps) {
  const { t } = useTranslation('calendar');
  const styles = useStyles();
  const shared = { value, onChange, isInvalid: !!error };
  return (
    <View style={styles.group}>
      <Text variant="label">{t(`form.${name}.label`)}</Text>
      <View style={styles.fields}>
        <PickerField mode="date" label={t(`form.${name}.date`)} {...shared} />
        <PickerField mode="time" label={t(`form.${name}.time`)} {...shared} />
      </View>
      {!!error && <ErrorText message={error} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  group: { gap: spacing.sm },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
