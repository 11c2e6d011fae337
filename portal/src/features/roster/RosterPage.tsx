import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiPlus, mdiTrayArrowUp } from '@mdi/js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, PageHeader, SearchInput } from '../../ui';
import { ImportModal } from './ImportModal';
import { RosterList } from './RosterList';
import { RosterRowModal } from './RosterRowModal';

export function RosterPage() {
  const { t } = useTranslation('roster');
  const [search, setSearch] = useState('');
  const [isAdding, addition] = useDisclosure();
  const [isImporting, importer] = useDisclosure();
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <SearchInput label={t('search')} onSearch={setSearch} />
        <Button variant="default" leftSection={<Icon path={mdiPlus} />} onClick={addition.open}>
          {t('row.add')}
        </Button>
        <Button leftSection={<Icon path={mdiTrayArrowUp} />} onClick={importer.open}>
          {t('import.open')}
        </Button>
      </PageHeader>
      <RosterList key={search} search={search} />
      {isAdding && <RosterRowModal onClose={addition.close} />}
      {isImporting && <ImportModal onClose={importer.close} />}
    </>
  );
}
