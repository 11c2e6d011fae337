import { Box } from '@mantine/core';
import type { ReactNode } from 'react';

const TONES = {
  emergency: { bg: 'var(--grade-4-fill)', c: 'var(--grade-4-text)' },
  urgent: { bg: 'var(--grade-3-fill)', c: 'var(--grade-3-text)' },
  warning: { bg: 'var(--color-accentSoft)', c: 'var(--color-accentText)' },
  success: { bg: 'var(--color-successSoft)', c: 'var(--color-success)' },
  neutral: { bg: 'var(--color-surfaceMuted)', c: 'var(--color-text)' },
};

/** A badge whose text wraps. Mantine's truncates, which could hide an alert's cause. */
export function Flag({ tone, children }: { tone: keyof typeof TONES; children: ReactNode }) {
  return (
    <Box
      component="span"
      display="inline-block"
      px={10}
      py={3}
      bdrs="md"
      fz="xs"
      fw={700}
      lh={1.35}
      {...TONES[tone]}
    >
      {children}
    </Box>
  );
}
