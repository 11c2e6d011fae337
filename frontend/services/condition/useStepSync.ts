import {
  formatDate,
  formatNumber,
  listDates,
  shiftDate,
  toIsoDate,
  type IsoDate,
  type Schema,
} from '@calendula/common';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { useAdapters } from '../../context/AdaptersContext';
import { useStoredValue } from '../preferences';
import { useEnqueueWrite } from '../sync/hooks';
import type { StepSource } from './ports';

const SYNCED_DAY_COUNT = 7;
const MAX_DAILY_STEPS = 100_000;

const stateSchema = v.object({
  firstSignInDate: v.string(),
  /** The health store's permission, or `failed` if the last sync did not finish. */
  status: v.picklist(['granted', 'denied', 'undetermined', 'unavailable', 'failed']),
  syncedAt: v.optional(v.string()),
  /** The totals that the last sync read and queued. An unchanged total is not queued again. */
  totals: v.array(v.object({ date: v.string(), steps: v.number() })),
});

export type StepSyncState = v.InferOutput<typeof stateSchema>;

/** Leaves out days with no data, and totals that the server would refuse. */
async function readRecentTotals(
  source: StepSource,
  today: IsoDate,
): Promise<Schema<'StepTotal'>[]> {
  const dates = listDates(shiftDate(today, 1 - SYNCED_DAY_COUNT), SYNCED_DAY_COUNT);
  const totals = await Promise.all(
    dates.map(async (date) => {
      const steps = await source.readDailyTotal(date);
      return steps !== null && steps >= 0 && steps <= MAX_DAILY_STEPS ? [{ date, steps }] : [];
    }),
  );
  return totals.flat();
}

/** `state` is undefined while it loads, and null before the first sync. No function rejects. */
export function useStepSync() {
  const { t } = useTranslation('condition');
  const { stepSource } = useAdapters();
  const enqueueWrite = useEnqueueWrite();
  const [state, setState] = useStoredValue('stepSync', stateSchema);

  const queueChanges = async (previous: StepSyncState, totals: Schema<'StepTotal'>[]) => {
    const changes = totals.filter(
      ({ date, steps }) => !previous.totals.some((old) => old.date === date && old.steps === steps),
    );
    if (changes.length === 0) return;
    await enqueueWrite({
      path: '/readings/steps',
      body: { firstSignInDate: previous.firstSignInDate, totals: changes },
      resourceKey: 'steps',
      title: t('steps.title'),
      summary: changes
        .map(({ date, steps }) => `${formatDate(date, 'dayMonthShort')}: ${formatNumber(steps)}`)
        .join('\n'),
    });
  };

  const syncSteps = async () => {
    if (state === undefined) return;
    const now = new Date();
    const today = toIsoDate(now);
    const previous: StepSyncState = state ?? {
      firstSignInDate: today,
      status: 'undetermined',
      totals: [],
    };
    let next: StepSyncState;
    try {
      next = { ...previous, status: await stepSource.getPermission() };
      if (next.status === 'granted') {
        const totals = await readRecentTotals(stepSource, today);
        await queueChanges(previous, totals);
        next = { ...next, totals, syncedAt: now.toISOString() };
      }
    } catch {
      next = { ...previous, status: 'failed' };
    }
    await setState(next).catch(console.warn);
  };

  const connectSteps = async () => {
    // The sync that follows reports the outcome, whatever became of the prompt.
    await stepSource.requestPermission().catch(console.warn);
    await syncSteps();
  };

  return { state, syncSteps, connectSteps };
}
