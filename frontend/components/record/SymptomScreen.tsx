import type { Schema } from '@calendula/common';
import { useMutation } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View, type ScrollView } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import { useUrgency } from '../../services/record/urgency';
import {
  buildProvisionalItem,
  EMPTY_ITEM,
  findAnswerError,
  listQuestions,
  listSelectedSymptoms,
  replaceAnswer,
  type DraftItem,
} from '../../utils/recordDraft';
import { Button, ErrorText, ProgressBar, Screen, StackHeader } from '../ui';
import { EntryUrgentSheet } from './EntryUrgentSheet';
import { GradeField } from './GradeField';
import { PhotoField } from './PhotoField';
import { QuestionField } from './QuestionField';
import { useRecordForm } from './RecordFormContext';

export function SymptomScreen() {
  const { symptomId } = useLocalSearchParams<{ symptomId: string }>();
  const { draft, symptoms } = useRecordForm();
  const selected = listSelectedSymptoms(draft, symptoms);
  const index = selected.findIndex(({ id }) => id === symptomId);
  const symptom = selected[index];
  if (!symptom) return <Redirect href="/record" />;
  return (
    <SymptomPage
      symptom={symptom}
      next={selected[index + 1]}
      position={index + 1}
      count={selected.length}
    />
  );
}

/** A temperature that is asked at every grade comes first, because the anchors refer to it. */
function isAskedFirst({ type, fromGrade }: Schema<'Question'>): boolean {
  return type === 'number' && fromGrade === 0;
}

interface Props {
  symptom: Schema<'Symptom'>;
  next: Schema<'Symptom'> | undefined;
  position: number;
  count: number;
}

function SymptomPage({ symptom, next, position, count }: Props) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const { draft, setDraft, saveRevision } = useRecordForm();
  const [showsErrors, setShowsErrors] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const fieldsRef = useRef<View>(null);
  const firstErrorRef = useRef<View>(null);

  const item = draft.items[symptom.id] ?? EMPTY_ITEM;
  const setItem = (newItem: DraftItem) =>
    setDraft({ ...draft, items: { ...draft.items, [symptom.id]: newItem } });
  const questions = listQuestions(symptom, item);
  const { causes } = useUrgency([buildProvisionalItem(symptom, item)]);
  const isAlerting = causes.length > 0;

  // No answer holds back an alert. A mistyped temperature keeps the page open: it may be a fever.
  const blockingQuestion = questions.find((question) => {
    const error = findAnswerError(question, item);
    return error === 'invalid' || (error === 'missing' && !isAlerting);
  });
  const isComplete = item.grade !== undefined && !blockingQuestion;

  const partialSave = useMutation({
    mutationFn: () => saveRevision(true),
    onSettled: () => setIsSheetVisible(true),
  });
  const openNextPage = () => router.push(next ? `/record/symptom/${next.id}` : '/record/mood');
  const showErrors = () => {
    setShowsErrors(true);
    if (!fieldsRef.current) return;
    firstErrorRef.current?.measureLayout(fieldsRef.current, (_, y) =>
      scrollRef.current?.scrollTo({ y }),
    );
  };
  const confirmPage = () => {
    Keyboard.dismiss();
    if (!isComplete) showErrors();
    if (isAlerting) partialSave.mutate();
    else if (isComplete) openNextPage();
  };

  const renderQuestion = (question: Schema<'Question'>) => (
    <View key={question.id} ref={question === blockingQuestion ? firstErrorRef : undefined}>
      <QuestionField
        question={question}
        answer={item.answers.find(({ questionId }) => questionId === question.id)}
        error={showsErrors && !isComplete ? findAnswerError(question, item) : undefined}
        onChange={(answer) => setItem(replaceAnswer(item, question.id, answer))}
      />
    </View>
  );

  const progressLabel = t('symptomPosition', { position, count });
  const nextLabel = next ? t('nextSymptom', { symptom: next.name }) : t('nextMood');
  const errorMessage = t(blockingQuestion ? 'checkAnswers' : 'gradeMissing');
  const footerMessage = showsErrors && !isComplete ? errorMessage : isAlerting && t('needsCall');
  return (
    <Screen
      header={<StackHeader title={symptom.name} subtitle={progressLabel} />}
      scrollRef={scrollRef}
      footer={
        <>
          {!!footerMessage && <ErrorText isCentered message={footerMessage} />}
          <Button
            label={isAlerting ? t('tellTeam') : nextLabel}
            variant={isAlerting ? 'danger' : 'primary'}
            trailingIcon="arrow-right"
            isBusy={partialSave.isPending}
            onPress={confirmPage}
          />
        </>
      }
    >
      <ProgressBar label={progressLabel} value={position} max={count + 1} />
      <View ref={fieldsRef} style={styles.fields}>
        {questions.filter(isAskedFirst).map(renderQuestion)}
        <View ref={blockingQuestion ? undefined : firstErrorRef}>
          <GradeField
            symptom={symptom}
            value={item.grade}
            onChange={(grade) => setItem({ ...item, grade })}
          />
        </View>
        {questions.filter((question) => !isAskedFirst(question)).map(renderQuestion)}
        <PhotoField symptomId={symptom.id} />
      </View>
      <EntryUrgentSheet
        isVisible={isSheetVisible}
        causes={causes}
        revisionId={partialSave.data}
        onClose={() => setIsSheetVisible(false)}
        onHidden={isComplete ? openNextPage : undefined}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({ fields: { gap: spacing.lg } }));
