import { Select, Text } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../services/api';

const SEARCH_DELAY_MS = 250;

interface Props {
  value: string | undefined;
  isApproved: boolean;
  onChange: (participantCode: string | undefined) => void;
}

/** Chooses a participant code, searching the server by code or name. */
export function ParticipantSelect({ value, isApproved, onChange }: Props) {
  const { t } = useTranslation(['dataExport', 'common']);
  const [text, setText] = useState('');
  const [search] = useDebouncedValue(text === value ? '' : text, SEARCH_DELAY_MS);
  const query = useQuery({
    queryKey: ['audit', 'participants', { search, isApproved }],
    queryFn: () => api.get('/audit/participants', { query: { search, isApproved } }),
    placeholderData: keepPreviousData,
  });
  const namesByCode = new Map(query.data?.map((match) => [match.participantCode, match.name]));
  const emptyMessage = query.isFetching ? t('common:loading') : t('scope.noMatch');
  return (
    <Select
      label={t('scope.participant')}
      placeholder={t('scope.everyone')}
      searchable
      clearable
      clearButtonProps={{ 'aria-label': t('scope.clearParticipant') }}
      maxLength={120}
      // Select shows a value only if `data` holds it.
      data={[...new Set([...namesByCode.keys(), ...(value ? [value] : [])])]}
      filter={() => [...namesByCode.keys()].map((code) => ({ value: code, label: code }))}
      renderOption={({ option }) => (
        <Text size="sm">
          <b>{option.value}</b> {namesByCode.get(option.value)}
        </Text>
      )}
      comboboxProps={{ width: 300, position: 'bottom-start' }}
      nothingFoundMessage={query.isError ? t('common:loadFailed') : emptyMessage}
      value={value ?? null}
      onChange={(code) => onChange(code ?? undefined)}
      searchValue={text}
      onSearchChange={setText}
    />
  );
}
