import { fromByteArray, toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import { BleError, BleErrorCode, BleManager, State } from 'react-native-ble-plx';
import {
  BluetoothError,
  type BluetoothProblem,
  type GattCentral,
  type GattConnection,
} from '../../services/condition/ports';
import type { PermissionState } from '../../services/permissions';
import { hasPrompted, recordPrompt } from './promptHistory';

const CONNECT_TIMEOUT_MS = 15_000;
const ANDROID_12_API_LEVEL = 31;

const PROBLEMS_BY_CODE: Partial<Record<BleErrorCode, BluetoothProblem>> = {
  [BleErrorCode.BluetoothUnsupported]: 'unsupported',
  [BleErrorCode.BluetoothUnauthorized]: 'permissionDenied',
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

const PROBLEMS_BY_STATE: Partial<Record<State, BluetoothProblem>> = {
  [State.Unsupported]: 'unsupported',
  [State.Unauthorized]: 'permissionDenied',
  [State.PoweredOff]: 'bluetoothOff',
};

/** The errors with which a subscription ends when either side disconnects. */
const LINK_END_CODES = [BleErrorCode.DeviceDisconnected, BleErrorCode.OperationCancelled];

function toBluetoothError(cause: unknown): BluetoothError {
  const problem = cause instanceof BleError ? PROBLEMS_BY_CODE[cause.errorCode] : undefined;
  return new BluetoothError(problem ?? 'linkFailed', { cause });
}

function throwBluetoothError(cause: unknown): never {
  throw toBluetoothError(cause);
}

/** Lists the permissions to ask for at run time. iOS prompts by itself. */
function listAndroidPermissions(): Permission[] {
  if (Platform.OS !== 'android') return [];
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

/** Resolves with the radio's state once it is known. On iOS that follows the answer to the prompt. */
function waitForKnownState(manager: BleManager): Promise<State> {
  return new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state === State.Unknown || state === State.Resetting) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

function createConnection(manager: BleManager, deviceId: string): GattConnection {
  return {
    async read({ service, characteristic }) {
      const { value } = await manager
        .readCharacteristicForDevice(deviceId, service, characteristic)
        .catch(throwBluetoothError);
      return toByteArray(value ?? '');
    },
    async write({ service, characteristic }, value) {
      await manager
        .writeCharacteristicWithResponseForDevice(
          deviceId,
          service,
          characteristic,
          fromByteArray(value),
        )
        .catch(throwBluetoothError);
    },
    subscribe: ({ service, characteristic }, onValue) =>
      new Promise((resolve, reject) => {
        // The native side may complete a subscription without an error, and so without a callback.
        const disconnection = manager.onDeviceDisconnected(deviceId, () => {
          disconnection.remove();
          resolve();
        });
        manager.monitorCharacteristicForDevice(
          deviceId,
          service,
          characteristic,
          (error, update) => {
            if (update?.value) onValue(toByteArray(update.value));
            if (!error) return;
            disconnection.remove();
            if (LINK_END_CODES.includes(error.errorCode)) resolve();
            else reject(toBluetoothError(error));
          },
        );
      }),
    async disconnect() {
      // The library rejects if the device has already disconnected, which is how a transfer ends.
      await Promise.allSettled([manager.cancelDeviceConnection(deviceId)]);
    },
  };
}

export function createBleCentral(): GattCentral {
  const androidPermissions = listAndroidPermissions();
  // Creating the manager shows the prompt on iOS, so it waits until the patient asks to scan.
  let manager: BleManager | undefined;
  const getManager = () => (manager ??= new BleManager());

  return {
    needsLocation: androidPermissions.includes('android.permission.ACCESS_FINE_LOCATION'),

    async getPermission(): Promise<PermissionState> {
      if (Platform.OS === 'android') {
        const grants = await Promise.all(
          androidPermissions.map((name) => PermissionsAndroid.check(name)),
        );
        if (grants.every(Boolean)) return 'granted';
        return (await hasPrompted('bluetooth')) ? 'denied' : 'undetermined';
      }
      if (!(await hasPrompted('bluetooth'))) return 'undetermined';
      const state = await waitForKnownState(getManager());
      if (state === State.Unsupported) return 'unavailable';
      return state === State.Unauthorized ? 'denied' : 'granted';
    },

    async requestAccess() {
      if (Platform.OS === 'android') {
        const results = await PermissionsAndroid.requestMultiple(androidPermissions);
        if (androidPermissions.some((name) => results[name] !== 'granted')) {
          await recordPrompt('bluetooth');
          throw new BluetoothError('permissionDenied');
        }
      }
      const problem = PROBLEMS_BY_STATE[await waitForKnownState(getManager())];
      await recordPrompt('bluetooth');
      if (problem) throw new BluetoothError(problem);
    },

    startScan(onDevice, onError) {
      const reportError = (error: unknown) => onError(toBluetoothError(error));
      getManager()
        .startDeviceScan(null, null, (error, device) => {
          const name = device?.localName ?? device?.name;
          if (error) reportError(error);
          else if (device && name) onDevice({ id: device.id, name });
        })
        .catch(reportError);
      return () => void getManager().stopDeviceScan().catch(console.warn);
    },

    async connect(deviceId) {
      const connection = createConnection(getManager(), deviceId);
      try {
        await getManager().connectToDevice(deviceId, { timeout: CONNECT_TIMEOUT_MS });
        await getManager().discoverAllServicesAndCharacteristicsForDevice(deviceId);
        return connection;
      } catch (error) {
        await connection.disconnect();
        throw toBluetoothError(error);
      }
    },
  };
}
