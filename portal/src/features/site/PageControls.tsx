import { formatNumber } from '@calendula/common';
import { Button, Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

interface Props {
  page: number;
  pageCount: number;
  onChange: (page: number) => void;
}

export function PageControls({ page, pageCount, onChange }: Props) {
  const { t } = useTranslation('site');
  if (pageCount <= 1) return null;
  return (
    <Group justify="center">
      <Button variant="default" disabled={page === 1} onClick={() => onChange(page - 1)}>
        {t('paging.previous')}
      </Button>
      <Text size="sm" role="status">
        {t('paging.position', { page: formatNumber(page), pageCount: formatNumber(pageCount) })}
      </Text>
      <Button variant="default" disabled={page >= pageCount} onClick={() => onChange(page + 1)}>
        {t('paging.next')}
      </Button>
    </Group>
  );
}
