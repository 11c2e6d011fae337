import type { Schema } from '@calendula/common';
import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View, type ScrollView } from 'react-native';
import { createStyles } from '../../hooks/useTheme';
import type { SurveyContent } from '../../services/survey/draft';
import { findAnswerLabel } from '../../utils/survey';
import { Button, Choice, Heading, Notice, ProgressBar, Screen, StackHeader, Text } from '../ui';
import { AnswerList } from './AnswerList';
import { useSurveyForm, type SurveyFormProps } from './useSurveyForm';

/** Returns the page after the last answered question. The review page follows the last question. */
function findResumeIndex({ questionSet: { questions }, answers }: SurveyContent): number {
  const answeredIndexes = answers.map(({ questionId }) =>
    questions.findIndex(({ id }) => id === questionId),
  );
  return Math.max(-1, ...answeredIndexes) + 1;
}

/** One question a page, then a page to check and submit the answers. */
export function SurveyForm(props: SurveyFormProps) {
  const { content } = props;
  const { questions, introduction } = content.questionSet;
  const { t } = useTranslation(['survey', 'common']);
  const styles = useStyles();
  const form = useSurveyForm(props);
  const scrollRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(() => findResumeIndex(content));
  const [isEditingFromReview, setIsEditingFromReview] = useState(false);
  const question = questions[pageIndex];
  const hasAnswers = content.answers.length > 0;

  const showPage = (index: number, isFromReview = false) => {
    setPageIndex(index);
    setIsEditingFromReview(isFromReview);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    AccessibilityInfo.announceForAccessibility(questions[index]?.text ?? t('review.title'));
  };

  const progress = question
    ? t('progress', { number: pageIndex + 1, total: questions.length })
    : t('review.progress');
  const header = (
    <>
      <StackHeader title={t('title')} subtitle={progress} />
      <View style={styles.progress}>
        <ProgressBar
          label={progress}
          value={Math.min(pageIndex, questions.length) + 1}
          max={questions.length + 1}
        />
      </View>
    </>
  );
  const isAnswered = question && findAnswerLabel(question, content.answers) !== undefined;
  const storageNotice = form.hasStorageFailed && (
    <Notice tone="danger" message={t('common:errors.storage')} />
  );
  const footer = question && (
    <>
      {storageNotice}
      <View style={styles.buttons}>
        {pageIndex > 0 && (
          <Button
            label={t('previous')}
            variant="secondary"
            onPress={() => showPage(pageIndex - 1)}
          />
        )}
        <Button
          label={t(isAnswered ? 'common:actions.next' : 'skip')}
          variant={isAnswered ? 'primary' : 'secondary'}
          trailingIcon="arrow-right"
          onPress={() => showPage(isEditingFromReview ? questions.length : pageIndex + 1)}
          style={styles.mainButton}
        />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer} scrollRef={scrollRef}>
      {question ? (
        <>
          <Heading>{question.text}</Heading>
          {!!introduction && (
            <Text variant="caption" color="textSecondary">
              {introduction}
            </Text>
          )}
          <Scale
            question={question}
            answers={content.answers}
            onChange={(value) => form.answerQuestion(question.id, value)}
          />
        </>
      ) : (
        <>
          <Heading>{t('review.title')}</Heading>
          <Text color="textSecondary">{t('review.message')}</Text>
          <Notice message={t(hasAnswers ? 'review.notUrgent' : 'review.noAnswers')} />
          <AnswerList content={content} onEdit={(index) => showPage(index, true)} />
          {storageNotice}
          {/* Submitting is final. In the footer, a double tap on "Next" would press this. */}
          <Button
            label={t('review.submit')}
            isDisabled={!hasAnswers}
            isBusy={form.isSubmitting}
            onPress={form.submitAnswers}
          />
        </>
      )}
      <Button
        label={t('saveForLater')}
        variant="plain"
        onPress={() => router.dismissTo('/')}
        style={styles.bottomButton}
      />
    </Screen>
  );
}

interface ScaleProps {
  question: Schema<'SurveyQuestion'>;
  answers: Schema<'SurveyAnswer'>[];
  /** Null withdraws the answer. */
  onChange: (value: number | null) => void;
}

function Scale({ question, answers, onChange }: ScaleProps) {
  const { t } = useTranslation('survey');
  const styles = useStyles();
  const chosenLabel = findAnswerLabel(question, answers);
  return (
    <>
      <View role="radiogroup" aria-label={question.text} style={styles.choices}>
        {question.labels.map((label, value) => (
          <Choice
            key={label}
            role="radio"
            label={label}
            isSelected={label === chosenLabel}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
      {chosenLabel !== undefined && (
        <Button label={t('clear')} variant="plain" onPress={() => onChange(null)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  choices: { gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  bottomButton: { marginTop: 'auto' },
  mainButton: { flexGrow: 1 },
}));
