import { rem } from '@mantine/core';
import { t } from 'i18next';
import classes from './GradeCell.module.css';

interface Props {
  /** Null is a day with no record, drawn as a gap. */
  grade: number | null;
  size?: number;
  /** Names the day or the symptom, for the tooltip and for screen readers. */
  context?: string;
}

/** The patient list draws 175 of these, so it is a plain element with no hooks. */
export function GradeCell({ grade, size = 26, context }: Props) {
  const value = grade === null ? t('noRecord') : t('grade', { grade });
  const label = context ? `${context}: ${value}` : value;
  const colors =
    grade === null
      ? undefined
      : { background: `var(--grade-${grade}-fill)`, color: `var(--grade-${grade}-text)` };
  return (
    <div
      role="img"
      aria-label={label}
      title={label}
      className={classes.cell}
      data-large={size > 30}
      style={{ width: rem(size), height: rem(size), ...colors }}
    >
      {grade}
    </div>
  );
}
