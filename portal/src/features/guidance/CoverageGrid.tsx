import { Anchor, Group, Switch, Table, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { GradeCell, Panel } from '../../ui';
import { countGaps, GUIDED_GRADES } from './coverage';
import { CoverageBadges } from './CoverageBadges';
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
