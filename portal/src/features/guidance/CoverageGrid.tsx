import type { Schema } from '@calendula/common';
import { Anchor, Badge, Button, Group, Switch, Table, Text } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { GradeCell, Icon, Panel } from '../../ui';
import { countGaps, getCoverage, GUIDED_GRADES } from './coverage';
import type { Library } from './queries';
import { useGradeNames } from './useGradeOptions';

export function CoverageGrid({ library: { catalogue, published } }: { library: Library }) {
  const { t } = useTranslation('guidance');
  const gradeNames = useGradeNames();
  const [showsOnlyGaps, setShowsOnlyGaps] = useState(false);
  const symptoms = catalogue.symptoms.filter(
    (symptom) => !showsOnlyGaps || countGaps(symptom, published) > 0,
  );
  return (
    <Panel
      title={t('grid.title')}
      aside={
        <Switch
          label={t('grid.onlyGaps')}
          checked={showsOnlyGaps}
          onChange={(event) => setShowsOnlyGaps(event.currentTarget.checked)}
        />
      }
    >
      <Text size="sm" c="dimmed" mb="sm">
        {t('grid.help')}
      </Text>
      <Table.ScrollContainer minWidth={680} type="native">
        <Table highlightOnHover verticalSpacing={8}>
          <Table.Thead>
            <Table.Tr>
              <Table.Th>{t('grid.symptom')}</Table.Th>
              {GUIDED_GRADES.map((grade) => (
                <Table.Th key={grade}>
                  <Group gap={8} wrap="nowrap">
                    <GradeCell grade={grade} />
                    {gradeNames[grade]}
                  </Group>
                </Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {symptoms.map((symptom) => (
              <Table.Tr key={symptom.id}>
                <Table.Th scope="row">
                  <Anchor
                    component={Link}
                    to={`/content/symptoms/${symptom.id}`}
                    size="sm"
                    fw={700}
                  >
                    {symptom.name}
                  </Anchor>
                </Table.Th>
                {GUIDED_GRADES.map((grade) => (
                  <Table.Td key={grade}>
                    <CoverageBadges symptom={symptom} grade={grade} published={published} />
                  </Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
      {symptoms.length === 0 && (
        <Text ta="center" c="dimmed" py="xl">
          {t('grid.noGaps')}
        </Text>
      )}
    </Panel>
  );
}

interface BadgesProps {
  symptom: Schema<'Symptom'>;
  grade: number;
  published: Schema<'Guidance'>[];
}

/** One badge for each purpose that a grade needs. A gap links to a new item that would fill it. */
export function CoverageBadges({ symptom, grade, published }: BadgesProps) {
  const { t } = useTranslation('guidance');
  return (
    <Group gap={6}>
      {getCoverage(symptom, grade, published).map(({ purpose, count }) =>
        count > 0 ? (
          <Badge key={purpose} variant="light" color={purpose === 'get_help' ? 'yellow' : 'blue'}>
            {t('grid.count', { purpose: t(`purposes.${purpose}`), count })}
          </Badge>
        ) : (
          <Button
            key={purpose}
            component={Link}
            to={`/content/items/new?symptomId=${symptom.id}&grade=${grade}&purpose=${purpose}`}
            aria-label={t('grid.fillGap', {
              gap: t(`grid.gap.${purpose}`),
              symptom: symptom.name,
              grade,
            })}
            size="compact-xs"
            h={24}
            radius="xl"
            color="red"
            variant="outline"
            leftSection={<Icon path={mdiPlus} size={14} />}
          >
            {t(`grid.gap.${purpose}`)}
          </Button>
        ),
      )}
    </Group>
  );
}
