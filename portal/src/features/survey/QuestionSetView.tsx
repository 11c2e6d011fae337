import { formatDate, type Schema } from '@calendula/common';
import { Table, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { Panel } from '../../ui';
import { ValidationBadge } from './ValidationBadge';

export function QuestionSetView({ questionSet }: { questionSet: Schema<'SurveyQuestionSet'> }) {
  const { t } = useTranslation('survey');
  const {
    title,
    version,
    introduction,
    attribution,
    isValidated,
    questions,
    createdAt,
    authorName,
  } = questionSet;
  return (
    <Panel
      title={title}
      aside={<ValidationBadge isValidated={isValidated} />}
      style={{ overflowWrap: 'anywhere' }}
    >
      <Text size="sm" c="dimmed">
        {createdAt
          ? t('page.published', { version, name: authorName, date: formatDate(createdAt, 'date') })
          : t('page.builtIn')}
      </Text>
      {attribution && (
        <Text size="sm" c="dimmed">
          {attribution}
        </Text>
      )}
      {introduction && <Text mt="sm">{introduction}</Text>}
      <Table mt="sm" verticalSpacing="xs">
        <Table.Thead>
          <Table.Tr>
            <Table.Th>{t('columns.question')}</Table.Th>
            <Table.Th w={110}>{t('columns.domain')}</Table.Th>
            <Table.Th w="18%">{t('columns.bestAnswer')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {questions.map(({ id, text, domain, labels, isReversed }, index) => (
            <Table.Tr key={id}>
              <Table.Td>
                <Text size="sm" fw={600}>
                  {index + 1}. {text}
                </Text>
                <Text size="xs" c="dimmed">
                  {labels.join(' · ')}
                </Text>
              </Table.Td>
              <Table.Td>{t(`domains.${domain}`)}</Table.Td>
              <Table.Td>{labels.at(isReversed ? 0 : -1)}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </Panel>
  );
}
