import { formatDate } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import type { LocalSurvey } from '../../utils/survey';
import { EmptyState, Notice } from '../ui';

/** Explains why there is nothing to answer: the survey is submitted, missed, ahead or absent. */
export function SurveyState({ survey }: { survey: LocalSurvey | undefined }) {
  const { t } = useTranslation(['survey', 'common']);
  if (!survey) {
    return (
      <EmptyState
        icon="clipboard-text-outline"
        title={t('none.title')}
        message={t('none.message')}
      />
    );
  }
  const number = survey.cycleNumber;
  if (survey.status === 'submitted') {
    return (
      <EmptyState
        icon="clipboard-check-outline"
        tone="success"
        title={t('submitted.title')}
        message={survey.isWaiting ? undefined : t('submitted.message', { number })}
      >
        {survey.isWaiting && (
          <Notice
            tone="accent"
            title={`${t('common:waitingToSync')}.`}
            message={t('submitted.waiting')}
          />
        )}
      </EmptyState>
    );
  }
  if (survey.status === 'missed') {
    const message = t('missed.message', { date: formatDate(survey.lastDate, 'dayMonth') });
    return (
      <EmptyState
        icon="clipboard-clock-outline"
        tone="neutral"
        title={t('missed.title')}
        message={message}
      />
    );
  }
  const message = t('scheduled.message', {
    date: formatDate(survey.dueDate, 'weekdayDayMonth'),
    number,
  });
  return (
    <EmptyState icon="calendar-clock-outline" title={t('scheduled.title')} message={message} />
  );
}
