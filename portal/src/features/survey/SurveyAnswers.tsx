import { formatDate, formatNumber, type Schema } from '@calendula/common';
import { Alert, Progress, SimpleGrid, Stack, Table, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useStaff } from '../../services/account';
import { Panel } from '../../ui';
import { DOMAINS } from './questionSetForm';
import { ValidationBadge } from './ValidationBadge';

const MAX_CLOCK_SKEW_SECONDS = 10 * 60;

interface Props {
  survey: Schema<'Survey'>;
  result: Schema<'SurveyResult'>;
  questionSet: Schema<'SurveyQuestionSet'>;
}

/** A submitted survey: its score in each domain, and every answer. */
export function SurveyAnswers({ survey, result, questionSet }: Props) {
  const { t } = useTranslation('survey');
  const { site } = useStaff();
  const { title, version, questions, isValidated, attribution } = questionSet;
  const facts = [
    t('answers.source', { title, version }),
    t('answers.count', { answered: survey.answers.length, total: questions.length }),
    survey.recordedAt &&
      t('answers.submitted', { time: formatDate(survey.recordedAt, 'dateTime', site.timeZone) }),
    result.isLate && t('answers.late'),
    attribution,
  ];
  return (
    <Panel
      title={t('answers.title', { number: survey.cycleNumber })}
      aside={<ValidationBadge isValidated={isValidated} />}
    >
      <Stack>
        <Text size="sm" c="dimmed">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {Math.abs(result.clockSkewSeconds) > MAX_CLOCK_SKEW_SECONDS && (
          <Alert color="yellow">{t('answers.clockSkew')}</Alert>
        )}
        <SimpleGrid cols={{ base: 2, md: 4 }}>
          {DOMAINS.map((domain) => {
            const score = result.domainScores[domain];
            return (
              score !== undefined && (
                <div key={domain}>
                  <Text size="sm" mb={4}>
                    {t(`domains.${domain}`)} <b>{formatNumber(score)}</b>
                  </Text>
                  <Progress
                    value={score}
                    color="var(--color-primary)"
                    aria-label={t(`domains.${domain}`)}
                  />
                </div>
              )
            );
          })}
        </SimpleGrid>
        <Table>
          <Table.Thead>
            <Table.Tr>
              <Table.Th>{t('columns.question')}</Table.Th>
              <Table.Th w="32%">{t('columns.answer')}</Table.Th>
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {questions.map((question) => (
              <Table.Tr key={question.id}>
                <Table.Td>{question.text}</Table.Td>
                <Table.Td>
                  <Answer
                    question={question}
                    answer={survey.answers.find(({ questionId }) => questionId === question.id)}
                  />
                </Table.Td>
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Stack>
    </Panel>
  );
}

function Answer({
  question,
  answer,
}: {
  question: Schema<'SurveyQuestion'>;
  answer?: Schema<'SurveyAnswer'>;
}) {
  const { t } = useTranslation('survey');
  if (!answer) {
    return (
      <Text size="sm" c="dimmed">
        {t('answers.skipped')}
      </Text>
    );
  }
  const label = question.labels[answer.value];
  const isWorst = answer.value === (question.isReversed ? question.labels.length - 1 : 0);
  return (
    <Text size="sm" fw={600} c={isWorst ? 'var(--color-danger)' : undefined}>
      {isWorst ? t('answers.worst', { label }) : label}
    </Text>
  );
}
