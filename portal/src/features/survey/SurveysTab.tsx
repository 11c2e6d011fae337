import { formatDate, formatNumber, type Schema } from '@calendula/common';
import { Anchor, Badge, SimpleGrid, Stack, Table, Text } from '@mantine/core';
import { mdiClipboardTextOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TrendChart } from '../../chart/TrendChart';
import { EmptyPanel, Panel, QueryView, TableHead } from '../../ui';
import { useParticipantSurveys } from './queries';
import { SurveyAnswers } from './SurveyAnswers';

type Survey = Schema<'Survey'>;

const COLUMNS = ['cycle', 'window', 'status', 'score'] as const;
const STATUS_COLORS = {
  scheduled: 'gray',
  due: 'yellow',
  draft: 'yellow',
  submitted: 'green',
  missed: 'red',
};

export function SurveysTab({ participantId }: { participantId: string }) {
  const { t } = useTranslation('survey');
  const [chosenCycleId, setChosenCycleId] = useState<string>();
  return (
    <QueryView query={useParticipantSurveys(participantId)} skeletonHeights={[280, 320]}>
      {({ surveys, questionSets }) => {
        if (surveys.length === 0) {
          return (
            <EmptyPanel
              icon={mdiClipboardTextOutline}
              title={t('empty.title')}
              message={t('empty.message')}
            />
          );
        }
        const submitted = surveys.filter(({ result }) => result);
        const chosen =
          submitted.find(({ cycleId }) => cycleId === chosenCycleId) ?? submitted.at(-1);
        const questionSet = questionSets.find(
          ({ version }) => version === chosen?.questionSetVersion,
        );
        return (
          <Stack gap="sm">
            <SimpleGrid cols={{ base: 1, lg: 2 }} spacing="sm">
              <SurveyTable surveys={surveys} chosen={chosen} onChoose={setChosenCycleId} />
              <ScorePanel surveys={surveys} />
            </SimpleGrid>
            {chosen?.result && questionSet && (
              <SurveyAnswers survey={chosen} result={chosen.result} questionSet={questionSet} />
            )}
          </Stack>
        );
      }}
    </QueryView>
  );
}

interface SurveyTableProps {
  surveys: Survey[];
  chosen: Survey | undefined;
  onChoose: (cycleId: string) => void;
}

function SurveyTable({ surveys, chosen, onChoose }: SurveyTableProps) {
  const { t } = useTranslation('survey');
  return (
    <Panel title={t('list.title')}>
      <Table horizontalSpacing={6}>
        <TableHead columns={COLUMNS.map((column) => t(`columns.${column}`))} />
        <Table.Tbody>
          {surveys.map((survey) => {
            const { cycleId, cycleNumber, dueDate, lastDate, status, result } = survey;
            return (
              <Table.Tr
                key={cycleId}
                bg={survey === chosen ? 'var(--color-background)' : undefined}
              >
                <Table.Td fw={700}>{cycleNumber}</Table.Td>
                <Table.Td>
                  {t('list.window', {
                    start: formatDate(dueDate, 'dayMonthShort'),
                    end: formatDate(lastDate, 'dayMonthShort'),
                  })}
                </Table.Td>
                <Table.Td>
                  <Badge variant="light" color={STATUS_COLORS[status]}>
                    {t(`status.${status}`)}
                  </Badge>
                </Table.Td>
                <Table.Td>
                  {result && (
                    <Anchor
                      component="button"
                      size="sm"
                      fw={600}
                      aria-pressed={survey === chosen}
                      onClick={() => onChoose(cycleId)}
                    >
                      {t('list.showAnswers', { score: formatNumber(result.score) })}
                    </Anchor>
                  )}
                </Table.Td>
              </Table.Tr>
            );
          })}
        </Table.Tbody>
      </Table>
    </Panel>
  );
}

function ScorePanel({ surveys }: { surveys: Survey[] }) {
  const { t } = useTranslation('survey');
  const versions = new Set(surveys.flatMap(({ questionSetVersion }) => questionSetVersion ?? []));
  const points = surveys.map(({ cycleNumber }) => ({
    label: t('cycle', { number: cycleNumber }),
    tick: String(cycleNumber),
  }));
  const values = surveys.map(({ result }) => result?.score ?? null);
  return (
    <Panel title={t('scores.title')}>
      {versions.size === 0 ? (
        <Text c="dimmed">{t('scores.none')}</Text>
      ) : (
        <TrendChart
          kind="line"
          title={t('scores.title')}
          points={points}
          series={[{ name: t('columns.score'), values }]}
          range={[0, 100]}
        />
      )}
      <Text size="xs" c="dimmed" mt="xs">
        {t('scoring')} {versions.size > 1 && <b>{t('scores.mixedVersions')}</b>}
      </Text>
    </Panel>
  );
}
