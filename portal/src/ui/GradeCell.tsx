import { Center } from '@mantine/core';
import { useTranslation } from 'react-i18next';

interface Props {
  /** Null is a day with no record, drawn as a gap. */
  grade: number | null;
  size?: number;
  /** Names the day or the symptom, for the tooltip and for screen readers. */
  context?: string;
}

export function GradeCell({ grade, size = 26, context }: Props) {
  const { t } = useTranslation();
  const value = grade === null ? t('noRecord') : t('grade', { grade });
  const label = context ? `${context}: ${value}` : value;
  const appearance =
    grade === null
      ? { bd: '1px dashed var(--color-inputBorder)' }
      : { bg: `var(--grade-${grade}-fill)`, c: `var(--grade-${grade}-text)` };
  return (
    <Center
      role="img"
      aria-label={label}
      title={label}
      w={size}
      h={size}
      flex="none"
      bdrs="sm"
      fz={size > 30 ? 'md' : 'xs'}
      fw={700}
      {...appearance}
    >
      {grade}
    </Center>
  );
}
