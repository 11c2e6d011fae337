import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useCycleLabel } from '../../hooks/useCycleLabel';
import { playSuccessHaptic } from '../../services/haptics';
import { Button, Heading, Notice, Screen, StackHeader, Text } from '../ui';
import { MoodScale } from './MoodScale';
import { useRecordForm } from './RecordFormContext';

export function MoodScreen() {
  const { t } = useTranslation(['record', 'common']);
  const { draft, setDraft, saveRevision } = useRecordForm();
  const saving = useMutation({
    mutationFn: () => saveRevision(false),
    onSuccess: () => {
      playSuccessHaptic();
      router.replace('/mission');
    },
  });
  return (
    <Screen
      header={<StackHeader title={t('title')} subtitle={useCycleLabel(draft.date)} />}
      footer={
        <>
          {saving.isError && <Notice tone="danger" message={t('common:errors.storage')} />}
          <Button
            label={t('save')}
            icon="check"
            isDisabled={draft.emotionTemp === undefined}
            isBusy={saving.isPending || saving.isSuccess}
            onPress={() => saving.mutate()}
          />
        </>
      }
    >
      <Heading variant="title">{t('mood.question')}</Heading>
      <Text color="textSecondary">{t('mood.explanation')}</Text>
      <MoodScale
        value={draft.emotionTemp}
        onChange={(emotionTemp) => setDraft({ ...draft, emotionTemp })}
      />
    </Screen>
  );
}
