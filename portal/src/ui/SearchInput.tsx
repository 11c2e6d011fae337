import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { mdiMagnify } from '@mdi/js';
import { Icon } from './Icon';

const SEARCH_DELAY_MS = 250;

export function SearchInput({
  label,
  onSearch,
}: {
  label: string;
  onSearch: (text: string) => void;
}) {
  const searchAfterDelay = useDebouncedCallback(onSearch, SEARCH_DELAY_MS);
  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      leftSection={<Icon path={mdiMagnify} />}
      maxLength={120}
      w={290}
      onChange={(event) => searchAfterDelay(event.currentTarget.value.trim())}
    />
  );
}
