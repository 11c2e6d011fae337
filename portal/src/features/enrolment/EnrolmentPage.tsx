import { formatNumber, type Schema } from '@calendula/common';
import { Stack, Tabs, Text } from '@mantine/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigate, useParams } from 'react-router';
import { PageHeader, SearchInput } from '../../ui';
import { EnrolmentList } from './EnrolmentList';
import { useEnrolmentCounts } from './queries';

const GROUPS: Schema<'EnrolmentGroup'>[] = [
  'waiting',
  'active',
  'suspended',
  'withdrawn',
  'completed',
  'rejected',
];

export function EnrolmentPage() {
  const { t } = useTranslation('enrolment');
  const navigate = useNavigate();
  const { '*': subpath } = useParams();
  const group = GROUPS.find((candidate) => candidate === subpath) ?? 'waiting';
  const [search, setSearch] = useState('');
  const counts = useEnrolmentCounts().data;
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <SearchInput label={t('search')} onSearch={setSearch} />
      </PageHeader>
      <Tabs value={group} onChange={(next) => void navigate(`/enrolment/${next}`)}>
        <Tabs.List>
          {GROUPS.map((name) => (
            <Tabs.Tab key={name} value={name}>
              {t(`groups.${name}`)}{' '}
              <Text span inherit fw={400} ml={4}>
                {counts && formatNumber(counts[name])}
              </Text>
            </Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={group} pt="md">
          <Stack>
            <EnrolmentList key={`${group}/${search}`} group={group} search={search} />
          </Stack>
        </Tabs.Panel>
      </Tabs>
    </>
  );
}
