import { formatDate, type Schema } from '@calendula/common';
import type { TFunction } from 'i18next';
import type { PlotProps } from '../../chart/Plot';
import { getPulseRange } from '../../chart/pulseRange';

export type Report = Schema<'CycleReport'>;

export const NO_VALUE = '–';
const DAYS_PER_WEEK = 7;

/** Returns null for a day with no entry, and 0 for a symptom that the day's entry does not list. */
export function getGrade(day: Schema<'ReportDay'>, symptomId: string): number | null {
  return day.isRecorded ? (day.grades[symptomId] ?? 0) : null;
}

export function hasEntries({ days }: Report): boolean {
  return days.some(({ isRecorded }) => isRecorded);
}

export const CHART_NAMES = ['emotion', 'steps', 'pressure', 'pulse'] as const;

export function buildChart(
  { days }: Report,
  name: (typeof CHART_NAMES)[number],
  t: TFunction<'report'>,
): PlotProps {
  const points = days.map(({ day, date }) => ({
    label: t('dayAndDate', { day, date: formatDate(date, 'dayMonthShort') }),
    tick: day === 1 || day % DAYS_PER_WEEK === 0 ? String(day) : undefined,
  }));
  const buildSeries = (field: 'emotionTemp' | 'steps' | 'systolic' | 'diastolic' | 'pulse') => ({
    name: t(`series.${field}`),
    values: days.map((day) => day[field] ?? null),
  });
  switch (name) {
    case 'emotion':
      return { kind: 'line', points, series: [buildSeries('emotionTemp')], range: [0, 100] };
    case 'steps':
      return { kind: 'bar', points, series: [buildSeries('steps')] };
    case 'pressure':
      return { kind: 'line', points, series: [buildSeries('systolic'), buildSeries('diastolic')] };
    case 'pulse':
      return { kind: 'line', points, series: [buildSeries('pulse')], range: getPulseRange(days) };
  }
}
