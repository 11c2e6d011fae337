import {
  formatDate,
  formatNumber,
  shiftDate,
  type ChartData,
  type Schema,
} from '@calendula/common';
import type { TFunction } from 'i18next';

export type Report = Schema<'CycleReport'>;
export type ReportDay = Schema<'ReportDay'>;
type Translate = TFunction<'report'>;

export const NO_VALUE = '–';
const DAYS_PER_WEEK = 7;
const MAX_WEEKLY_TICK_COUNT = 6;

export function formatMean(mean: number | null): string {
  return mean === null ? NO_VALUE : formatNumber(mean);
}

export function formatPeriod({ startDate, lengthDays }: Schema<'Cycle'>, t: Translate): string {
  return t('period', {
    start: formatDate(startDate, 'dayMonth'),
    end: formatDate(shiftDate(startDate, lengthDays - 1), 'dayMonth'),
  });
}

/** Returns null for a day with no entry, and 0 for a symptom that the day's entry does not list. */
export function getGrade(day: ReportDay, symptomId: string): number | null {
  return day.isRecorded ? (day.grades[symptomId] ?? 0) : null;
}

export function getMaxGrade(day: ReportDay): number | null {
  return day.isRecorded ? Math.max(0, ...Object.values(day.grades)) : null;
}

/** Returns the symptoms that occurred in this cycle, worst first. */
export function listPresentSymptoms({ symptoms }: Report) {
  return symptoms.filter(({ maxGrade }) => maxGrade > 0);
}

export function hasEntries({ days }: Report): boolean {
  return days.some(({ isRecorded }) => isRecorded);
}

export function splitDays(days: ReportDay[], dayCount = DAYS_PER_WEEK): ReportDay[][] {
  return Array.from({ length: Math.ceil(days.length / dayCount) }, (_, index) =>
    days.slice(index * dayCount, (index + 1) * dayCount),
  );
}

export interface Figure {
  label: string;
  value: string;
}

/** Returns a cycle's summary figures as text, always in the same order. */
export function listFigures(
  { cycle, figures }: Schema<'ReportComparison'>,
  t: Translate,
): Figure[] {
  const { recordedDayCount, meanSystolic, meanDiastolic } = figures;
  const pressure =
    meanSystolic === null ? NO_VALUE : `${formatMean(meanSystolic)}/${formatMean(meanDiastolic)}`;
  return [
    { label: t('figures.recorded'), value: `${recordedDayCount}/${cycle.lengthDays}` },
    { label: t('figures.emotion'), value: formatMean(figures.meanEmotionTemp) },
    { label: t('figures.steps'), value: formatMean(figures.meanSteps) },
    { label: t('figures.pressure'), value: pressure },
    { label: t('figures.pulse'), value: formatMean(figures.meanPulse) },
  ];
}

export interface ReportChart extends ChartData {
  kind: 'line' | 'bar';
  title: string;
  caption: string;
  range?: [number, number];
}

export function hasValues({ series }: ChartData): boolean {
  return series.some(({ values }) => values.some((value) => value !== null));
}

/** Returns the charts of a report, for the screen and the PDF. */
export function listCharts({ days }: Report, t: Translate): ReportChart[] {
  const tickInterval =
    DAYS_PER_WEEK * Math.ceil(days.length / DAYS_PER_WEEK / MAX_WEEKLY_TICK_COUNT);
  const points = days.map(({ day, date }) => ({
    label: t('dayAndDate', { day, date: formatDate(date, 'dayMonthShort') }),
    tick: day === 1 || day % tickInterval === 0 ? String(day) : undefined,
  }));
  const buildSeries = (field: 'emotionTemp' | 'steps' | 'systolic' | 'diastolic' | 'pulse') => ({
    name: t(`series.${field}`),
    values: days.map((day) => day[field] ?? null),
  });
  const buildChart = (name: 'emotion' | 'steps' | 'pressure' | 'pulse') => ({
    kind: 'line' as const,
    title: t(`charts.${name}.title`),
    caption: t(`charts.${name}.caption`),
    points,
  });
  return [
    { ...buildChart('emotion'), series: [buildSeries('emotionTemp')], range: [0, 100] },
    { ...buildChart('steps'), series: [buildSeries('steps')], kind: 'bar' },
    { ...buildChart('pressure'), series: [buildSeries('systolic'), buildSeries('diastolic')] },
    { ...buildChart('pulse'), series: [buildSeries('pulse')] },
  ];
}
