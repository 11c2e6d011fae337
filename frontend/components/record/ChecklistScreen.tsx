import { shiftDate, type Schema } from '@calendula/common';
import { router } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCycleLabel } from '../../hooks/useCycleLabel';
import { useEntry } from '../../services/record/queries';
import { EMPTY_ITEM, listSelectedSymptoms } from '../../utils/recordDraft';
import { Button, Heading, ListRow, Notice, Screen, StackHeader } from '../ui';
import { MistakeSheet } from './MistakeSheet';
import { useRecordForm } from './RecordFormContext';
import { SymptomGrid } from './SymptomGrid';

const GROUPS = ['urgent', 'digestion', 'body', 'skin', 'mind', 'other'] as const;
/** The sections that fill a tall phone. The others mount after the first frame. */
const INITIAL_SECTION_COUNT = 3;

export function ChecklistScreen() {
  const { t } = useTranslation('record');
  const { draft, setDraft, symptoms, savedEntry, getSavedGrade } = useRecordForm();
  const yesterdayItems = useEntry(shiftDate(draft.date, -1))?.items ?? [];
  const [pendingChange, setPendingChange] = useState<() => void>();
  const selected = listSelectedSymptoms(draft, symptoms);

  const hasContent = (symptomId: string) => {
    const { grade = 0, answers, photoIds } = draft.items[symptomId] ?? EMPTY_ITEM;
    return getSavedGrade(symptomId) > 0 || grade > 0 || answers.length + photoIds.length > 0;
  };
  const removeSymptoms = (symptomIds: string[], onRemoved?: () => void) => {
    const applyChange = () => {
      const remaining = Object.entries(draft.items).filter(([id]) => !symptomIds.includes(id));
      setDraft({ ...draft, items: Object.fromEntries(remaining) });
      onRemoved?.();
    };
    if (symptomIds.some(hasContent)) setPendingChange(() => applyChange);
    else applyChange();
  };
  const toggleSymptom = (symptomId: string) => {
    if (symptomId in draft.items) removeSymptoms([symptomId]);
    else setDraft({ ...draft, items: { ...draft.items, [symptomId]: EMPTY_ITEM } });
  };

  const wasPresentYesterday = ({ id }: Schema<'Symptom'>) =>
    yesterdayItems.some((item) => item.symptomId === id && item.grade > 0);
  const sections = [
    { title: t('groups.yesterday'), symptoms: symptoms.filter(wasPresentYesterday) },
    ...GROUPS.map((group) => ({
      title: t(`groups.${group}`),
      symptoms: symptoms.filter(
        (symptom) => symptom.group === group && !wasPresentYesterday(symptom),
      ),
    })),
  ].filter((section) => section.symptoms.length > 0);
  const sectionCount = useDeferredValue(Infinity, INITIAL_SECTION_COUNT);

  return (
    <Screen
      header={<StackHeader title={t('title')} subtitle={useCycleLabel(draft.date)} />}
      footer={
        <Button
          label={t('continueWith', { count: selected.length })}
          isDisabled={selected.length === 0}
          onPress={() => router.push(`/record/symptom/${selected[0]?.id}`)}
        />
      }
    >
      <Heading variant="title">{t('checklistQuestion')}</Heading>
      {savedEntry && <Notice icon="pencil-outline" message={t('editing')} />}
      <ListRow
        title={t('noSymptomsToday')}
        icon="white-balance-sunny"
        tone="accent"
        onPress={() => removeSymptoms(Object.keys(draft.items), () => router.push('/record/mood'))}
      />
      {sections.slice(0, sectionCount).map((section) => (
        <SymptomGrid
          key={section.title}
          {...section}
          selectedIds={Object.keys(draft.items)}
          onToggle={toggleSymptom}
        />
      ))}
      <MistakeSheet applyChange={pendingChange} onClose={() => setPendingChange(undefined)} />
    </Screen>
  );
}
