import { Button, Chip, Group, Text, TextInput } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { mdiAccountGroupOutline, mdiAccountSearchOutline, mdiMagnify } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useSearchParams } from 'react-router';
import { useStaff } from '../../services/account';
import { EmptyState, Icon, PageHeader, Panel, QueryView } from '../../ui';
import { CaseloadTiles } from './CaseloadTiles';
import { PatientTable } from './PatientTable';
import { PAGE_SIZE, usePatientList } from './queries';
import { useRefetchAtMidnight } from './time';

const SEARCH_DELAY_MS = 200;
const FILTER_NAMES = ['isUnreviewed', 'hasTreatmentThisWeek'] as const;

export function PatientListPage() {
  const { t } = useTranslation('patients');
  // The filters are in the URL, so that Back restores them. The search may be a name, so it is not.
  const [searchParams, setSearchParams] = useSearchParams();
  const [search, setSearch] = useState('');
  const [pageIndex, setPageIndex] = useState(0);
  const [debouncedSearch] = useDebouncedValue(search.trim(), SEARCH_DELAY_MS);
  const activeFilters = searchParams.getAll('filter');
  const filters = {
    search: debouncedSearch,
    isUnreviewed: activeFilters.includes('isUnreviewed'),
    hasTreatmentThisWeek: activeFilters.includes('hasTreatmentThisWeek'),
  };
  const list = usePatientList(filters, pageIndex);
  useRefetchAtMidnight(useStaff().site.timeZone);

  const changeSearch = (text: string) => {
    setSearch(text);
    setPageIndex(0);
  };
  const changeFilters = (names: string[]) => {
    setSearchParams({ filter: names }, { replace: true });
    setPageIndex(0);
  };
  const clearFilters = () => {
    changeSearch('');
    changeFilters([]);
  };
  const isNarrowed = Object.values(filters).some(Boolean) || pageIndex > 0;

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <TextInput
          type="search"
          size="md"
          w={300}
          maxLength={120}
          aria-label={t('search')}
          placeholder={t('search')}
          leftSection={<Icon path={mdiMagnify} />}
          value={search}
          onChange={(event) => changeSearch(event.currentTarget.value)}
        />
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
      <QueryView query={list} skeletonHeights={[420]}>
        {({ items, hasMore }) => {
          if (items.length === 0) {
            return (
              <Panel>{isNarrowed ? <NoMatch onClear={clearFilters} /> : <NoPatients />}</Panel>
            );
          }
          return (
            <>
              <PatientTable rows={items} />
              <Pager
                pageIndex={pageIndex}
                rowCount={items.length}
                hasMore={hasMore}
                onChange={setPageIndex}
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
    <EmptyState
      icon={mdiAccountSearchOutline}
      title={t('noMatch.title')}
      message={t('noMatch.message')}
    >
      <Button variant="default" onClick={onClear}>
        {t('filters.clear')}
      </Button>
    </EmptyState>
  );
}

function NoPatients() {
  const { t } = useTranslation('patients');
  const { isCoordinator } = useStaff();
  return (
    <EmptyState
      icon={mdiAccountGroupOutline}
      title={t('empty.title')}
      message={t(isCoordinator ? 'empty.coordinator' : 'empty.clinician')}
    >
      {isCoordinator && (
        <Button component={Link} to="/enrolment">
          {t('empty.action')}
        </Button>
      )}
    </EmptyState>
  );
}

interface PagerProps {
  pageIndex: number;
  rowCount: number;
  hasMore: boolean;
  onChange: (pageIndex: number) => void;
}

function Pager({ pageIndex, rowCount, hasMore, onChange }: PagerProps) {
  const { t } = useTranslation('patients');
  if (pageIndex === 0 && !hasMore) return null;
  const offset = pageIndex * PAGE_SIZE;
  return (
    <Group component="nav" aria-label={t('paging.label')} gap="sm">
      <Text size="sm" c="dimmed" flex={1} aria-live="polite">
        {t('paging.range', { first: offset + 1, last: offset + rowCount })}
      </Text>
      <Button variant="default" disabled={pageIndex === 0} onClick={() => onChange(pageIndex - 1)}>
        {t('paging.previous')}
      </Button>
      <Button variant="default" disabled={!hasMore} onClick={() => onChange(pageIndex + 1)}>
        {t('paging.next')}
      </Button>
    </Group>
  );
}
