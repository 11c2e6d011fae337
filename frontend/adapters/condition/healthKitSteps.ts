import { listDates, parseIso, shiftDate, toIsoDate, type IsoDate } from '@calendula/common';
import { Linking, NativeModules } from 'react-native';
import type { AppleHealthKit, HealthPermission } from 'react-native-health';
import type { StepSource } from '../../services/condition/ports';
import { openSystemSettings } from '../../services/permissions';
import { hasPrompted, recordPrompt } from './promptHistory';

const HEALTH_APP_URL = 'x-apple-health://';
const PROBED_DAY_COUNT = 7;

// On the New Architecture, react-native-health's default export is a copy of this module that has
// lost its methods (the library's issues 395 and 399).
const getHealthKit = () => NativeModules.AppleHealthKit as AppleHealthKit;

function isHealthKitAvailable(): Promise<boolean> {
  return new Promise((resolve) => {
    getHealthKit().isAvailable((error, isAvailable) => resolve(!error && isAvailable));
  });
}

/** HealthKit reports no data as 0 or as an error, depending on the phone's language. */
function readDailyTotal(date: IsoDate): Promise<number | null> {
  return new Promise((resolve) => {
    getHealthKit().getStepCount({ date: parseIso(date).toISOString() }, (error, result) => {
      const steps = error ? 0 : Math.round(result.value);
      resolve(steps > 0 ? steps : null);
    });
  });
}

export const healthKitSteps: StepSource = {
  store: 'appleHealth',

  // iOS never reveals a refused read permission, so only recent steps prove that it was granted.
  async getPermission() {
    if (!(await isHealthKitAvailable())) return 'unavailable';
    if (!(await hasPrompted('steps'))) return 'undetermined';
    const firstDate = shiftDate(toIsoDate(new Date()), 1 - PROBED_DAY_COUNT);
    const totals = await Promise.all(listDates(firstDate, PROBED_DAY_COUNT).map(readDailyTotal));
    return totals.some((steps) => steps !== null) ? 'granted' : 'denied';
  },

  async requestPermission() {
    const permissions = { read: ['StepCount' as HealthPermission], write: [] };
    await new Promise<void>((resolve, reject) => {
      getHealthKit().initHealthKit({ permissions }, (error) =>
        error ? reject(new Error('initHealthKit failed', { cause: error })) : resolve(),
      );
    });
    await recordPrompt('steps');
  },

  readDailyTotal,

  openSettings: () => void Linking.openURL(HEALTH_APP_URL).catch(openSystemSettings),
};
