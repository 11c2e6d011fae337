import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View, type ScrollView } from 'react-native';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { createStyles } from '../../hooks/useTheme';
import type { SurveyContent } from '../../services/survey/draft';
import { findAnswerLabel } from '../../utils/survey';
import { Button, Heading, Notice, ProgressBar, Screen, StackHeader, Text } from '../ui';
import { AnswerList } from './AnswerList';
import { AnswerScale } from './AnswerScale';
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
  const footer = (
    <>
      {form.hasStorageFailed && <Notice tone="danger" message={t('common:errors.storage')} />}
      {question ? (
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
      ) : (
        <SubmitButton
          hasAnswers={hasAnswers}
          isBusy={form.isSubmitting}
          onPress={form.submitAnswers}
        />
      )}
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
          <AnswerScale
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

interface SubmitButtonProps {
  hasAnswers: boolean;
  isBusy: boolean;
  onPress: () => void;
}

/** Submitting is final, and this button replaces "Next" under the thumb. */
function SubmitButton({ hasAnswers, isBusy, onPress }: SubmitButtonProps) {
  const { t } = useTranslation('survey');
  const isGuarded = useDoubleTapGuard();
  return (
    <Button
      label={t('review.submit')}
      isDisabled={!hasAnswers || isGuarded}
      isBusy={isBusy}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  progress: { paddingHorizontal: spacing.xl, paddingBottom: spacing.lg },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  bottomButton: { marginTop: 'auto' },
  mainButton: { flexGrow: 1 },
}));
