import { countDays, toIsoDate } from '@calendula/common';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  BluetoothError,
  type ConditionPorts,
  type GattCentral,
  type StepSource,
} from '../../services/condition/ports';
import { openSystemSettings, type PermissionState } from '../../services/permissions';
import { FAKE_MONITOR, FakeMonitorConnection, waitForRadio } from './fakeMonitor';
import { getScript } from './script';

const ADVERTISING_INTERVAL_MS = 600;
const OTHER_DEVICE = { id: '7A:10:22:9C:04:E1', name: 'Beurer BM85' };
const DEFAULT_STEP_TOTALS = [2340, 1860, 2210, 2980, 3620, 5480, 5930];

async function readPermission(name: string, isRefused: boolean): Promise<PermissionState> {
  if (!(await AsyncStorage.getItem(`dev/prompted/${name}`))) return 'undetermined';
  return isRefused ? 'denied' : 'granted';
}

const recordPrompt = (name: string) => AsyncStorage.setItem(`dev/prompted/${name}`, 'true');

const gattCentral: GattCentral = {
  get needsLocation() {
    return getScript().needsLocation ?? false;
  },
  getPermission: () =>
    readPermission('bluetooth', getScript().bluetoothProblem === 'permissionDenied'),
  async requestAccess() {
    await recordPrompt('bluetooth');
    const { bluetoothProblem } = getScript();
    if (bluetoothProblem) throw new BluetoothError(bluetoothProblem);
  },
  startScan(onDevice) {
    const timer = setInterval(() => {
      onDevice(OTHER_DEVICE);
      if (!getScript().isMonitorAsleep) onDevice(FAKE_MONITOR);
    }, ADVERTISING_INTERVAL_MS);
    return () => clearInterval(timer);
  },
  async connect(deviceId) {
    await waitForRadio();
    if (deviceId !== FAKE_MONITOR.id) throw new BluetoothError('linkFailed');
    return new FakeMonitorConnection();
  },
};

const stepSource: StepSource = {
  store: 'healthConnect',
  getPermission: () =>
    getScript().stepProblem === 'unavailable'
      ? Promise.resolve('unavailable')
      : readPermission('steps', getScript().refusesSteps ?? false),
  requestPermission: () => recordPrompt('steps'),
  readDailyTotal(date) {
    if (getScript().stepProblem === 'failed') return Promise.reject(new Error('Scripted failure'));
    const totals = getScript().stepTotals ?? DEFAULT_STEP_TOTALS;
    return Promise.resolve(totals[countDays(date, toIsoDate(new Date()))] ?? null);
  },
  openSettings: openSystemSettings,
};

export function createConditionStandIns(): ConditionPorts {
  return { gattCentral, stepSource };
}
