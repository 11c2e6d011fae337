import type { Schema } from '@calendula/common';
import { Badge, Button, Group } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Icon } from '../../ui';
import { getCoverage } from './coverage';

interface Props {
  symptom: Schema<'Symptom'>;
  grade: number;
  published: Schema<'Guidance'>[];
}

/** One badge for each purpose that a grade needs. A gap links to a new item that would fill it. */
export function CoverageBadges({ symptom, grade, published }: Props) {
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
