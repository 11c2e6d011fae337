import { Stack, Text, ThemeIcon, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Panel } from './Panel';

interface Props {
  icon: string;
  title: string;
  message?: string;
  /** A failure must not look like an empty list. */
  isFailure?: boolean;
  /** The action to take next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, isFailure, children }: Props) {
  return (
    <Stack align="center" ta="center" gap="xs" py={48} px="md">
      <ThemeIcon size={72} radius={72} color={isFailure ? 'red' : 'yellow'} variant="light" mb="xs">
        <Icon path={icon} size={36} />
      </ThemeIcon>
      <Title order={2}>{title}</Title>
      {message && (
        <Text c="dimmed" maw={440} mb="xs" style={{ textWrap: 'balance' }}>
          {message}
        </Text>
      )}
      {children}
    </Stack>
  );
}

/** An empty state in a card of its own. */
export function EmptyPanel(props: Props) {
  return (
    <Panel>
      <EmptyState {...props} />
    </Panel>
  );
}
