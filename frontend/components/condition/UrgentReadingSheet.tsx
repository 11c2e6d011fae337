import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEnrolment } from '../../context/AccountContext';
import { useUrgentReading, type UrgentReading } from '../../services/condition/storedValues';
import {
  findReadingCauses,
  validateReading,
  type ReadingCause,
  type ReadingValues,
} from '../../utils/readingRules';
import { UrgentSheet } from '../help/UrgentSheet';
import { useDelivery } from '../help/useDelivery';

const ADVICE_KEYS = {
  'pressure:high': 'advice.high',
  'pressure:low': 'advice.low',
  'pulse:high': 'advice.fastPulse',
} as const satisfies Record<ReadingCause, string>;

/** Shows the urgent advice over any screen, because a transfer can outlast its own. */
export function UrgentReadingSheet() {
  const { t } = useTranslation('condition');
  const { thresholds } = useEnrolment().site;
  const [urgentReading, setUrgentReading] = useUrgentReading();
  // The sheet keeps its text while it slides away.
  const [closedReading, setClosedReading] = useState<UrgentReading>();
  const shownReading = urgentReading ?? closedReading;
  const delivery = useDelivery(shownReading?.writeId);
  if (!shownReading) return null;

  const describeCause = (values: ReadingValues) => {
    if (!validateReading(values).ok) {
      const key = values.pulse === null ? 'pressure.summary' : 'pressure.summaryWithPulse';
      return t('advice.beyondRange', { reading: t(key, { ...values }) });
    }
    return findReadingCauses(values, thresholds)
      .map((cause) => t(ADVICE_KEYS[cause], { ...values }))
      .join(' ');
  };

  return (
    <UrgentSheet
      isVisible={!!urgentReading}
      cause={describeCause(shownReading.values)}
      delivery={delivery}
      onClose={() => {
        setClosedReading(shownReading);
        setUrgentReading(null).catch(console.warn);
      }}
    />
  );
}
