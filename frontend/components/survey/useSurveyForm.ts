import type { Schema } from '@calendula/common';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { playSuccessHaptic } from '../../services/haptics';
import type { SurveyContent } from '../../services/survey/draft';
import { useEnqueueSurvey } from '../../services/survey/writes';
import { setAnswer, type LocalSurvey } from '../../utils/survey';

export interface SurveyFormProps {
  survey: LocalSurvey;
  content: SurveyContent;
  saveAnswers: (answers: Schema<'SurveyAnswer'>[]) => Promise<void>;
}

/** Stores each answer on the phone at once, and queues the draft for the server when the form closes. */
export function useSurveyForm({ survey, content, saveAnswers }: SurveyFormProps) {
  const enqueueSurvey = useEnqueueSurvey(survey);
  const [hasStorageFailed, setHasStorageFailed] = useState(false);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const hasUnqueuedAnswers = useRef(false);

  const enqueueDraft = useEffectEvent(() => {
    // The draft is already on disk, so a failure here loses nothing.
    if (hasUnqueuedAnswers.current)
      enqueueSurvey(content, { isSubmitted: false }).catch(console.warn);
  });
  useEffect(() => () => enqueueDraft(), []);

  const answerQuestion = (questionId: string, value: number | null) => {
    hasUnqueuedAnswers.current = true;
    saveAnswers(setAnswer(content.answers, questionId, value)).then(
      () => setHasStorageFailed(false),
      () => setHasStorageFailed(true),
    );
  };

  // On success the survey is no longer open, so the form unmounts.
  const submitAnswers = () => {
    hasUnqueuedAnswers.current = false;
    setIsSubmitting(true);
    enqueueSurvey(content, { isSubmitted: true }).then(playSuccessHaptic, () => {
      setHasStorageFailed(true);
      setIsSubmitting(false);
    });
  };

  return { answerQuestion, submitAnswers, isSubmitting, hasStorageFailed };
}
