import { Group, Paper, Title, type PaperProps } from '@mantine/core';
import type { ReactNode } from 'react';

interface Props extends PaperProps {
  title?: string;
  /** Shown at the end of the title's line. */
  aside?: ReactNode;
  children: ReactNode;
}

/** A white card. With a title it is a labelled region. For a table, pass `p={0}`. */
export function Panel({ title, aside, children, ...props }: Props) {
  return (
    <Paper
      component="section"
      aria-label={title}
      radius="lg"
      p={18}
      miw={0}
      bd="1px solid var(--color-border)"
      {...props}
    >
      {title && (
        <Group justify="space-between" gap="xs" mb="sm">
          <Title order={2} size="h3">
            {title}
          </Title>
          {aside}
        </Group>
      )}
      {children}
    </Paper>
  );
}
