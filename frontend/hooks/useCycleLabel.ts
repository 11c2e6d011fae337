import { getCycleDay, type IsoDate } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { useCycles } from '../services/calendar/cycles';

/** Returns a label such as "Cycle 2, Day 5", or undefined if no cycle contains `date`. */
export function useCycleLabel(date: IsoDate): string | undefined {
  const { t } = useTranslation();
  const position = getCycleDay(useCycles().data ?? [], date);
  return position ? t('cycleDay', { cycle: position.cycle.number, day: position.day }) : undefined;
}
