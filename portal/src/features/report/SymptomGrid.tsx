import { formatDate, formatNumber, type Schema } from '@calendula/common';
import { Box, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { getGrade, hasEntries, NO_VALUE, type Report } from './report';
import classes from './SymptomGrid.module.css';

type ReportSymptom = Schema<'ReportSymptom'>;

const FIGURE_FORMATTERS = {
  max: ({ maxGrade }: ReportSymptom) => String(maxGrade),
  mean: ({ meanGrade }: ReportSymptom) => formatNumber(meanGrade, 1),
  days: ({ presentDayCount }: ReportSymptom) => String(presentDayCount),
  previousMax: ({ previous }: ReportSymptom) => String(previous?.maxGrade ?? NO_VALUE),
  previousMean: ({ previous }: ReportSymptom) =>
    previous ? formatNumber(previous.meanGrade, 1) : NO_VALUE,
};

export type FigureColumn = keyof typeof FIGURE_FORMATTERS;

interface Props {
  report: Report;
  days: Schema<'ReportDay'>[];
  symptoms: ReportSymptom[];
  figureColumns?: FigureColumn[];
}

/** A table with a row for each symptom, a column for each day, and then the chosen figures. */
export function SymptomGrid({ report, days, symptoms, figureColumns = [] }: Props) {
  const { t } = useTranslation('report');
  if (symptoms.length === 0) {
    return <Text c="dimmed">{t(hasEntries(report) ? 'grid.noSymptoms' : 'grid.noEntries')}</Text>;
  }
  return (
    <Box
      role="group"
      aria-label={t('grid.title')}
      tabIndex={0}
      className={classes.scroller}
      style={{ '--day-count': days.length, '--figure-count': figureColumns.length }}
    >
      <table className={classes.grid}>
        <thead>
          <tr>
            <th scope="col" className={classes.name}>
              {t('grid.day')}
            </th>
            {days.map(({ day, date }) => (
              <th
                key={day}
                scope="col"
                title={formatDate(date, 'date')}
                className={day > report.cycle.lengthDays ? classes.gapDay : undefined}
              >
                {day}
              </th>
            ))}
            {figureColumns.map((column) => (
              <th key={column} scope="col" className={classes.figure}>
                {t(`grid.columns.${column}`, { number: report.previous?.cycle.number })}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {symptoms.map((symptom) => (
            <tr key={symptom.symptomId}>
              <th scope="row" className={classes.name}>
                {symptom.name}
              </th>
              {days.map((day) =>
                day.day > report.elapsedDayCount ? (
                  <td key={day.day} />
                ) : (
                  <DayCell key={day.day} grade={getGrade(day, symptom.symptomId)} />
                ),
              )}
              {figureColumns.map((column) => (
                <Text
                  key={column}
                  component="td"
                  size="xs"
                  fw={column === 'max' ? 800 : 500}
                  c={column.startsWith('previous') ? 'dimmed' : undefined}
                >
                  {FIGURE_FORMATTERS[column](symptom)}
                </Text>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </Box>
  );
}

function DayCell({ grade }: { grade: number | null }) {
  const { t } = useTranslation();
  if (grade === null)
    return <td aria-label={t('noRecord')} className={`${classes.cell} ${classes.noRecord}`} />;
  return (
    <Box
      component="td"
      className={classes.cell}
      bg={`var(--grade-${grade}-fill)`}
      c={`var(--grade-${grade}-text)`}
    >
      {grade}
    </Box>
  );
}
