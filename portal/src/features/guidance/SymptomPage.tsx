import type { Schema } from '@calendula/common';
import { Button, Divider, Grid, Group, Stack, Text } from '@mantine/core';
import { mdiCardsOutline, mdiPencilOutline, mdiPlus } from '@mdi/js';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useParams } from 'react-router';
import { api } from '../../services/api';
import { NotFoundPage } from '../../shell/ErrorPages';
import { EmptyState, ErrorAlert, GradeCell, Icon, MoveButtons, PageHeader, Panel } from '../../ui';
import { BackLink } from './BackLink';
import { countGaps } from './coverage';
import { CoverageBadges } from './CoverageBadges';
import { ItemRow } from './ItemRow';
import { useLibraryMutation, type Library } from './queries';
import { ReviewNotice } from './ReviewNotice';

export function SymptomPage({ library }: { library: Library }) {
  const { t } = useTranslation('guidance');
  const { symptomId } = useParams();
  const reordering = useLibraryMutation((guidanceIds: string[]) =>
    api.put('/guidance/order', { body: { guidanceIds } }),
  );
  const symptom = library.catalogue.symptoms.find(({ id }) => id === symptomId);
  if (!symptom) return <NotFoundPage />;

  const items = library.items.filter(({ content }) => content.symptomId === symptom.id);
  const moveItem = (index: number, targetIndex: number) => {
    const ids = items.map(({ id }) => id);
    ids.splice(targetIndex, 0, ...ids.splice(index, 1));
    reordering.mutate(ids);
  };
  const isOnlyCover = (itemId: string) =>
    countGaps(
      symptom,
      library.published.filter(({ id }) => id !== itemId),
    ) > countGaps(symptom, library.published);

  return (
    <>
      <BackLink to="/content" label={t('title')} />
      <PageHeader title={symptom.name} subtitle={t('symptom.subtitle')}>
        <Button
          component={Link}
          to={`/content/symptoms/${symptom.id}/edit`}
          variant="default"
          leftSection={<Icon path={mdiPencilOutline} />}
        >
          {t('symptom.edit')}
        </Button>
        <Button
          component={Link}
          to={`/content/items/new?symptomId=${symptom.id}`}
          leftSection={<Icon path={mdiPlus} />}
        >
          {t('newItem')}
        </Button>
      </PageHeader>
      <ReviewNotice items={items} />
      <ErrorAlert error={reordering.error} namespace="guidance" />
      <Grid>
        <Grid.Col span={{ base: 12, lg: 8 }}>
          <Panel title={t('symptom.items')}>
            {items.length === 0 && (
              <EmptyState
                icon={mdiCardsOutline}
                title={t('symptom.noItemsTitle')}
                message={t('symptom.noItemsMessage')}
              />
            )}
            {items.map((item, index) => (
              <Fragment key={item.id}>
                {index > 0 && <Divider my="sm" color="var(--color-border)" />}
                <ItemRow
                  item={item}
                  symptomName={symptom.name}
                  leavesGapIfRetired={isOnlyCover(item.id)}
                >
                  <MoveButtons
                    name={item.content.title}
                    index={index}
                    count={items.length}
                    onMove={(targetIndex) => moveItem(index, targetIndex)}
                  />
                </ItemRow>
              </Fragment>
            ))}
          </Panel>
        </Grid.Col>
        <Grid.Col span={{ base: 12, lg: 4 }}>
          <RulesPanel symptom={symptom} library={library} />
        </Grid.Col>
      </Grid>
    </>
  );
}

function RulesPanel({ symptom, library }: { symptom: Schema<'Symptom'>; library: Library }) {
  const { t } = useTranslation('guidance');
  const questionCount = symptom.questions.filter(({ isRetired }) => !isRetired).length;
  return (
    <Panel title={t('symptom.rules')}>
      <Stack gap="md">
        {symptom.gradeAnchors.map((anchor, grade) => (
          <Group key={grade} gap="sm" wrap="nowrap" align="flex-start">
            <GradeCell grade={grade} />
            <Stack gap={4}>
              <Text size="sm">{anchor}</Text>
              {grade >= symptom.alertGrade && (
                <Text size="xs" fw={700} c="var(--color-danger)">
                  {t(`symptom.urgency.${grade >= symptom.emergencyGrade ? 'emergency' : 'urgent'}`)}
                </Text>
              )}
              {grade > 0 && (
                <CoverageBadges symptom={symptom} grade={grade} published={library.published} />
              )}
            </Stack>
          </Group>
        ))}
        <Text size="xs" c="dimmed">
          {t('symptom.questionCount', { count: questionCount })}{' '}
          {t('symptom.catalogueVersion', { version: library.catalogue.version })}
        </Text>
      </Stack>
    </Panel>
  );
}
