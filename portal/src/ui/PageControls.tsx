import { formatNumber } from '@calendula/common';
import { Button, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

interface Props {
  /** Counts from 1. */
  page: number;
  pageCount: number;
  /** Replaces "Page 2 of 5", for a list whose length is unknown. */
  summary?: string;
  onChange: (page: number) => void;
}

export function PageControls({ page, pageCount, summary, onChange }: Props) {
  const { t } = useTranslation();
  if (pageCount <= 1) return null;
  return (
    <Group component="nav" aria-label={t('paging.label')} gap="sm">
      <Text size="sm" c="dimmed" flex={1} role="status">
        {summary ??
          t('paging.position', { page: formatNumber(page), pageCount: formatNumber(pageCount) })}
      </Text>
      <Button variant="default" disabled={page === 1} onClick={() => onChange(page - 1)}>
        {t('paging.previous')}
      </Button>
      <Button variant="default" disabled={page >= pageCount} onClick={() => onChange(page + 1)}>
        {t('paging.next')}
      </Button>
    </Group>
  );
}
