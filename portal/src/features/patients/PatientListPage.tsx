import { Button, Chip, Group } from '@mantine/core';
import { mdiAccountGroupOutline, mdiAccountSearchOutline } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import { useStaff } from '../../services/account';
import { useRefetchAtMidnight } from '../../services/time';
import { EmptyPanel, PageControls, PageHeader, QueryView, SearchInput } from '../../ui';
import { CaseloadTiles } from './CaseloadTiles';
import { PatientTable } from './PatientTable';
import { PAGE_SIZE, usePatientList } from './queries';

const FILTER_NAMES = ['isUnreviewed', 'hasTreatmentThisWeek'] as const;

export function PatientListPage() {
  const { t } = useTranslation('patients');
  // The filters are in the URL, so that Back restores them. The search may be a name, so it is not.
  const [searchParams, setSearchParams] = useSearchParams();
  const [search, setSearch] = useState('');
  // As the search field's key, it empties the field when the filters are cleared.
  const [clearCount, setClearCount] = useState(0);
  const [page, setPage] = useState(1);
  const offset = (page - 1) * PAGE_SIZE;
  const activeFilters = searchParams.getAll('filter');
  const filters = {
    search,
    isUnreviewed: activeFilters.includes('isUnreviewed'),
    hasTreatmentThisWeek: activeFilters.includes('hasTreatmentThisWeek'),
  };
  const list = usePatientList(filters, offset);
  useRefetchAtMidnight(useStaff().site.timeZone);

  const changeSearch = (text: string) => {
    setSearch(text);
    setPage(1);
  };
  const changeFilters = (names: string[]) => {
    setSearchParams({ filter: names }, { replace: true });
    setPage(1);
  };
  const clearFilters = () => {
    setClearCount(clearCount + 1);
    changeSearch('');
    changeFilters([]);
  };
  const isNarrowed = Object.values(filters).some(Boolean) || page > 1;

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <SearchInput key={clearCount} label={t('search')} onSearch={changeSearch} />
      </PageHeader>
      <CaseloadTiles />
      <Chip.Group multiple value={activeFilters} onChange={changeFilters}>
        <Group gap="xs" role="group" aria-label={t('filters.label')}>
          {FILTER_NAMES.map((name) => (
            <Chip key={name} value={name} variant="outline">
              {t(`filters.${name}`)}
            </Chip>
          ))}
        </Group>
      </Chip.Group>
      <QueryView query={list} skeletonHeights={[44, 56, 56, 56, 56, 56]}>
        {({ items, hasMore }) => {
          if (items.length === 0) {
            return isNarrowed ? <NoMatch onClear={clearFilters} /> : <NoPatients />;
          }
          return (
            <>
              <PatientTable rows={items} />
              <PageControls
                page={page}
                pageCount={hasMore ? page + 1 : page}
                summary={t('pageRange', { first: offset + 1, last: offset + items.length })}
                onChange={setPage}
              />
            </>
          );
        }}
      </QueryView>
    </>
  );
}

function NoMatch({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation('patients');
  return (
    <EmptyPanel
      icon={mdiAccountSearchOutline}
      title={t('noMatch.title')}
      message={t('noMatch.message')}
    >
      <Button variant="default" onClick={onClear}>
        {t('filters.clear')}
      </Button>
    </EmptyPanel>
  );
}

function NoPatients() {
  const { t } = useTranslation('patients');
  const { isCoordinator } = useStaff();
  return (
    <EmptyPanel
      icon={mdiAccountGroupOutline}
      title={t('empty.title')}
      message={t(isCoordinator ? 'empty.coordinator' : 'empty.clinician')}
    >
      {isCoordinator && (
        <Button component={Link} to="/enrolment">
          {t('empty.action')}
        </Button>
      )}
    </EmptyPanel>
  );
}
