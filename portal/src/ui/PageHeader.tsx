import { Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** The browser tab's title, if `title` names a person: browsers keep titles in their history. */
  documentTitle?: string;
  /** The page's actions. */
  children?: ReactNode;
}

export function PageHeader({ title, subtitle, documentTitle = title, children }: Props) {
  const { t } = useTranslation();
  useDocumentTitle(`${documentTitle} · ${t('appName')}`);
  return (
    <Group justify="space-between">
      <div>
        <Title order={1}>{title}</Title>
        {subtitle && <Text c="dimmed">{subtitle}</Text>}
      </div>
      {children && (
        <Group gap="sm" data-print="hidden">
          {children}
        </Group>
      )}
    </Group>
  );
}
