import { parseIso, shiftDate } from '@calendula/common';
import {
  aggregateRecord,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { StepSource } from '../../services/condition/ports';
import { hasPrompted, recordPrompt } from './promptHistory';

async function initializeIfAvailable(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize());
}

export const healthConnectSteps: StepSource = {
  store: 'healthConnect',

  async getPermission() {
    if (!(await initializeIfAvailable())) return 'unavailable';
    const grants = await getGrantedPermissions();
    if (grants.some((grant) => grant.recordType === 'Steps' && grant.accessType === 'read')) {
      return 'granted';
    }
    return (await hasPrompted('steps')) ? 'denied' : 'undetermined';
  },

  async requestPermission() {
    if (!(await initializeIfAvailable())) return;
    await requestPermission([{ accessType: 'read', recordType: 'Steps' }]);
    await recordPrompt('steps');
  },

  async readDailyTotal(date) {
    // The aggregate counts once the steps that a phone and a watch both recorded.
    const { COUNT_TOTAL, dataOrigins } = await aggregateRecord({
      recordType: 'Steps',
      timeRangeFilter: {
        operator: 'between',
        startTime: parseIso(date).toISOString(),
        endTime: parseIso(shiftDate(date, 1)).toISOString(),
      },
    });
    return COUNT_TOTAL === 0 && dataOrigins.length === 0 ? null : COUNT_TOTAL;
  },

  openSettings: openHealthConnectSettings,
};
