import type { Schema } from '@calendula/common';
import { useTranslation } from 'react-i18next';

interface Props {
  cycle: Schema<'ParticipantCycleDay'> | undefined;
  showsLength?: boolean;
}

export function CycleDayText({ cycle, showsLength }: Props) {
  const { t } = useTranslation(['patients', 'common']);
  if (!cycle) return t('cycle.none');
  const { number, day, lengthDays } = cycle;
  if (day > lengthDays) return t('cycle.ended', { number });
  return showsLength
    ? t('cycle.detail', { number, day, lengthDays })
    : t('common:cycleDay', { cycle: number, day });
}
