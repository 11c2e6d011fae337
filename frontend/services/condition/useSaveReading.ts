import type { Schema } from '@calendula/common';
import { useTranslation } from 'react-i18next';
import { useEnrolment } from '../../context/AccountContext';
import { needsUrgentAdvice, validateReading, type ReadingValues } from '../../utils/readingRules';
import { useEnqueueWrite } from '../sync/hooks';
import { useUrgentReading } from './storedValues';

export type ReadingOrigin = Pick<Schema<'ReadingWrite'>, 'source' | 'deviceSerial' | 'deviceTime'>;

export type SaveOutcome = 'saved' | 'invalid' | 'storageFailed';

/**
 * Returns a function that queues a valid reading, and never rejects. It opens the urgent advice
 * whenever the values call for it, whether or not they were saved.
 */
export function useSaveReading() {
  const { t } = useTranslation('condition');
  const { thresholds } = useEnrolment().site;
  const enqueueWrite = useEnqueueWrite();
  const [, setUrgentReading] = useUrgentReading();

  return async (values: ReadingValues, origin: ReadingOrigin): Promise<SaveOutcome> => {
    const { systolic, diastolic, pulse } = values;
    const isAlerting = needsUrgentAdvice(values, thresholds);
    let writeId: string | undefined;
    try {
      if (!validateReading(values).ok) return 'invalid';
      writeId = await enqueueWrite({
        path: '/readings',
        body: { ...origin, systolic, diastolic, pulse: pulse ?? undefined },
        resourceKey: 'readings',
        title: t('pressure.writeTitle'),
        summary: t(pulse === null ? 'pressure.summary' : 'pressure.summaryWithPulse', {
          systolic,
          diastolic,
          pulse,
        }),
        isAlerting,
      });
      return 'saved';
    } catch {
      return 'storageFailed';
    } finally {
      if (isAlerting) {
        setUrgentReading({ values: { systolic, diastolic, pulse }, writeId }).catch(console.warn);
      }
    }
  };
}
