import { countDays, formatDate, formatNumber, parseIso, toIsoDate } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';

interface Pressure {
  systolic: number;
  diastolic: number;
}

export function useConditionLabels() {
  const { t } = useTranslation('condition');
  const today = useToday();
  return {
    /** Such as "Yesterday, 08:12". */
    formatMoment: (instant: string) => {
      const time = formatDate(instant, 'time');
      const daysAgo = countDays(toIsoDate(parseIso(instant)), today);
      if (daysAgo === 0) return t('moment.today', { time });
      if (daysAgo === 1) return t('moment.yesterday', { time });
      return t('moment.earlier', { date: formatDate(instant, 'dayMonthShort'), time });
    },
    formatPressure: ({ systolic, diastolic }: Pressure) =>
      t('pressure.value', { systolic, diastolic }),
    speakPressure: ({ systolic, diastolic }: Pressure) =>
      t('pressure.spoken', { systolic, diastolic }),
    formatPulse: (pulse?: number | null) =>
      pulse ? t('pressure.pulse', { pulse }) : t('pressure.noPulse'),
    formatSteps: (count: number) => t('steps.count', { count, formatted: formatNumber(count) }),
  };
}
