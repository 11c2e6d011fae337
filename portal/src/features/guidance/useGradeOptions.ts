import { useTranslation } from 'react-i18next';

export function useGradeNames(): string[] {
  return useTranslation('guidance').t('gradeNames', { returnObjects: true });
}

/** Returns the options of a select for `grades`, such as "2 · Moderate". */
export function useGradeOptions(grades: readonly number[]) {
  const { t } = useTranslation('guidance');
  const names = useGradeNames();
  return grades.map((grade) => ({
    value: String(grade),
    label: t('gradeOption', { grade, name: names[grade] }),
  }));
}
