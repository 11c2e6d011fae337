import { MultiSelect } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../services/errors';
import { useParticipantSearch } from './queries';

const SEARCH_DELAY_MS = 200;
const MAX_SEARCH_LENGTH = 120;
const MAX_PARTICIPANT_COUNT = 100;

interface Props {
  error?: ReactNode;
  onChange: (participantIds: string[]) => void;
}

/** Chooses active participants, searching on the server by name or code. */
export function ParticipantSelect({ error, onChange }: Props) {
  const { t } = useTranslation(['schedule', 'common']);
  const getErrorMessage = useErrorMessage();
  const [search, setSearch] = useState('');
  const [debouncedSearch] = useDebouncedValue(search.trim(), SEARCH_DELAY_MS);
  const query = useParticipantSearch(debouncedSearch);
  // The chosen options are kept, so that their labels outlive the search that found them.
  const [chosen, setChosen] = useState<{ value: string; label: string }[]>([]);
  const matches = (query.data?.items ?? [])
    .filter(({ id, status }) => status === 'active' && !chosen.some(({ value }) => value === id))
    .map(({ id, name, participantCode }) => ({ value: id, label: `${name} · ${participantCode}` }));
  const options = [...chosen, ...matches];
  return (
    <MultiSelect
      label={t('eventForm.participants')}
      placeholder={t('eventForm.search')}
      searchable
      hidePickedOptions
      maxLength={MAX_SEARCH_LENGTH}
      maxValues={MAX_PARTICIPANT_COUNT}
      data={options}
      value={chosen.map(({ value }) => value)}
      searchValue={search}
      nothingFoundMessage={t(query.isFetching ? 'common:loading' : 'eventForm.noMatch')}
      error={query.error ? getErrorMessage(query.error) : error}
      onSearchChange={setSearch}
      onChange={(participantIds) => {
        setChosen(options.filter(({ value }) => participantIds.includes(value)));
        onChange(participantIds);
      }}
    />
  );
}
