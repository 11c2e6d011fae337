/** Runs the adapter on the real react-native-ble-plx. Only its native module is replaced. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { createBleCentral } from '../../adapters/condition/bleCentral';

// The library reads its native module when it is imported.
jest.mock('react-native-ble-plx', () => {
  const modules = jest.requireActual<{ NativeModules: Record<string, object> }>(
    'react-native',
  ).NativeModules;
  modules.BlePlx = {};
  return jest.requireActual<object>('react-native-ble-plx');
});

const ADDRESS = { service: 'service-uuid', characteristic: 'characteristic-uuid' };
const DEVICE = { id: 'device-1', name: 'A&D_UA-651BLE_00A17C' };

const buildNativeError = (errorCode: number) => new Error(JSON.stringify({ errorCode }));

function buildNativeModule() {
  return {
    ScanEvent: 'ScanEvent',
    ReadEvent: 'ReadEvent',
    StateChangeEvent: 'StateChangeEvent',
    DisconnectionEvent: 'DisconnectionEvent',
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createClient: jest.fn(),
    destroyClient: jest.fn(),
    state: jest.fn().mockResolvedValue('PoweredOn'),
    startDeviceScan: jest.fn(),
    stopDeviceScan: jest.fn(),
    connectToDevice: jest.fn().mockResolvedValue(DEVICE),
    discoverAllServicesAndCharacteristicsForDevice: jest.fn().mockResolvedValue(DEVICE),
    servicesForDevice: jest.fn().mockResolvedValue([]),
    cancelDeviceConnection: jest.fn().mockResolvedValue(DEVICE),
    readCharacteristicForDevice: jest.fn().mockResolvedValue({ value: 'NTE4' }),
    writeCharacteristicForDevice: jest.fn().mockResolvedValue({}),
    monitorCharacteristicForDevice: jest.fn<Promise<void>, string[]>(() => new Promise(() => {})),
  };
}

let native: ReturnType<typeof buildNativeModule>;

beforeEach(async () => {
  native = buildNativeModule();
  Object.assign(NativeModules.BlePlx as object, native);
  await AsyncStorage.clear();
});

afterEach(async () => {
  jest.restoreAllMocks();
  await new BleManager().destroy();
});

describe('access on iOS', () => {
  it('creates no manager, and so shows no prompt, to read the permission', async () => {
    expect(await createBleCentral().getPermission()).toBe('undetermined');
    expect(native.createClient).not.toHaveBeenCalled();
  });

  it.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'permissionDenied'],
    ['Unsupported', 'unsupported'],
  ])('reports the state %s as %s', async (state, problem) => {
    native.state.mockResolvedValue(state);

    await expect(createBleCentral().requestAccess()).rejects.toMatchObject({ problem });
  });

  it('waits while the state is unknown', async () => {
    native.state.mockResolvedValue('Unknown');
    const access = createBleCentral().requestAccess();
    await new Promise(setImmediate);

    DeviceEventEmitter.emit('StateChangeEvent', 'Unauthorized');

    await expect(access).rejects.toMatchObject({ problem: 'permissionDenied' });
  });
});

describe('access on Android', () => {
  function setApiLevel(apiLevel: number) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    return jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({} as never);
  }

  it.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('asks at API level %i for %j', async (apiLevel, expected) => {
    const requestMultiple = setApiLevel(apiLevel);

    await expect(createBleCentral().requestAccess()).rejects.toThrow('permissionDenied');

    expect(requestMultiple).toHaveBeenCalledWith(expected);
  });

  it('reports the permission as denied only after a prompt', async () => {
    setApiLevel(31);
    const central = createBleCentral();
    expect(await central.getPermission()).toBe('undetermined');

    await expect(central.requestAccess()).rejects.toThrow();

    expect(await central.getPermission()).toBe('denied');
  });
});

describe('scan', () => {
  it('reports only devices that have a name', () => {
    const onDevice = jest.fn();
    createBleCentral().startScan(onDevice, jest.fn());

    DeviceEventEmitter.emit('ScanEvent', [null, { id: 'device-0', name: null, localName: null }]);
    DeviceEventEmitter.emit('ScanEvent', [null, DEVICE]);

    expect(onDevice.mock.calls).toEqual([[DEVICE]]);
  });

  it('reports that location is off', () => {
    const onError = jest.fn();
    createBleCentral().startScan(jest.fn(), onError);

    DeviceEventEmitter.emit('ScanEvent', [buildNativeError(601).message, null]);

    expect(onError.mock.calls).toMatchObject([[{ problem: 'locationOff' }]]);
  });
});

describe('connection', () => {
  const connectDevice = () => createBleCentral().connect(DEVICE.id);

  it('disconnects if discovery fails', async () => {
    native.discoverAllServicesAndCharacteristicsForDevice.mockRejectedValue(buildNativeError(300));

    await expect(connectDevice()).rejects.toMatchObject({ problem: 'linkFailed' });
    expect(native.cancelDeviceConnection).toHaveBeenCalledWith('device-1');
  });

  it('decodes a read value from base64', async () => {
    expect(await (await connectDevice()).read(ADDRESS)).toEqual(Uint8Array.of(53, 49, 56));
  });

  it('writes base64 with response', async () => {
    await (await connectDevice()).write(ADDRESS, Uint8Array.of(0xeb, 0x07));

    expect(native.writeCharacteristicForDevice).toHaveBeenCalledWith(
      'device-1',
      'service-uuid',
      'characteristic-uuid',
      '6wc=',
      true,
      expect.any(String),
    );
  });

  it('delivers indications until the device disconnects', async () => {
    const onValue = jest.fn();
    const subscription = (await connectDevice()).subscribe(ADDRESS, onValue);
    const transactionId = native.monitorCharacteristicForDevice.mock.calls[0]?.[3];

    DeviceEventEmitter.emit('ReadEvent', [null, { value: null }, transactionId]);
    DeviceEventEmitter.emit('ReadEvent', [null, { value: 'AHg=' }, transactionId]);
    DeviceEventEmitter.emit('DisconnectionEvent', [null, DEVICE]);
    await subscription;

    expect(onValue.mock.calls).toEqual([[Uint8Array.of(0x00, 0x78)]]);
  });

  it('treats the "disconnected" error as the end of a transfer', async () => {
    native.monitorCharacteristicForDevice.mockRejectedValue(buildNativeError(201));

    await expect((await connectDevice()).subscribe(ADDRESS, jest.fn())).resolves.toBeUndefined();
  });

  it('rejects if indications cannot be enabled', async () => {
    native.monitorCharacteristicForDevice.mockRejectedValue(buildNativeError(403));

    await expect((await connectDevice()).subscribe(ADDRESS, jest.fn())).rejects.toThrow(
      'linkFailed',
    );
  });

  it('disconnects from a device that has already gone', async () => {
    native.cancelDeviceConnection.mockRejectedValue(buildNativeError(205));

    await expect((await connectDevice()).disconnect()).resolves.toBeUndefined();
  });
});
