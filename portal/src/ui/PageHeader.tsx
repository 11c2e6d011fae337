import { Box, Group, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTitlePart } from '../services/documentTitle';

interface Props {
  title: string;
  subtitle?: ReactNode;
  /** The browser tab's title, if `title` names a person: browsers keep titles in their history. */
  documentTitle?: string;
  /** The page's actions. */
  children?: ReactNode;
}

export function PageHeader({ title, subtitle, documentTitle = title, children }: Props) {
  useTitlePart('page', documentTitle);
  return (
    <Group justify="space-between">
      <Box flex="1 1 320px" miw={0}>
        <Title order={1}>{title}</Title>
        {subtitle && <Text c="dimmed">{subtitle}</Text>}
      </Box>
      {children && (
        <Group gap="sm" data-print="hidden">
          {children}
        </Group>
      )}
    </Group>
  );
}
