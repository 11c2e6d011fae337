import { formatNumber } from '@calendula/common';
import { Alert, Button, SimpleGrid } from '@mantine/core';
import { mdiInformationOutline, mdiPlus } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Icon, PageHeader, StatTile } from '../../ui';
import { countGaps } from './coverage';
import { CoverageGrid } from './CoverageGrid';
import { hasUnpublishedWork, isUnreviewed } from './itemState';
import type { Library } from './queries';
import { ReviewNotice } from './ReviewNotice';

export function OverviewPage({ library }: { library: Library }) {
  const { t } = useTranslation('guidance');
  const { catalogue, items, published } = library;
  const gapCount = catalogue.symptoms.reduce(
    (sum, symptom) => sum + countGaps(symptom, published),
    0,
  );
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button component={Link} to="/content/items/new" leftSection={<Icon path={mdiPlus} />}>
          {t('newItem')}
        </Button>
      </PageHeader>
      <ReviewNotice items={items} />
      {published.length === 0 && (
        <Alert
          role="status"
          title={t('emptyLibrary.title')}
          icon={<Icon path={mdiInformationOutline} />}
        >
          {t('emptyLibrary.message')}
        </Alert>
      )}
      <SimpleGrid cols={{ base: 2, sm: 4 }}>
        <StatTile value={formatNumber(published.length)} label={t('stats.published')} />
        <StatTile
          value={formatNumber(items.filter(hasUnpublishedWork).length)}
          label={t('stats.drafts')}
        />
        <StatTile
          value={formatNumber(items.filter(isUnreviewed).length)}
          label={t('stats.unreviewed')}
        />
        <StatTile
          value={formatNumber(gapCount)}
          label={t('stats.gaps')}
          isAlarming={gapCount > 0}
        />
      </SimpleGrid>
      <CoverageGrid library={library} />
    </>
  );
}
