/** The protocol of the A&D UA-651BLE blood pressure monitor. docs/readings.md describes it. */
import { encodeDateTime } from '../../utils/bloodPressure';
import { BluetoothError, type GattAddress, type GattCentral, type GattDevice } from './ports';

// Other monitors offer the same service with other byte layouts, so the name decides.
const NAME_PREFIX = 'A&D_UA-651BLE_';
const SCAN_TIMEOUT_MS = 20_000;
/** The monitor ends a transfer by disconnecting. This ends one that stalls instead. */
const IDLE_TIMEOUT_MS = 15_000;
/** The pause that A&D's own sample makes before each step of a transfer. */
const SETTLE_DELAY_MS = 100;

function buildAddress(service: string, characteristic: string): GattAddress {
  const expandUuid = (shortId: string) => `0000${shortId}-0000-1000-8000-00805f9b34fb`;
  return { service: expandUuid(service), characteristic: expandUuid(characteristic) };
}

const MEASUREMENT = buildAddress('1810', '2a35');
const DATE_TIME = buildAddress('1810', '2a08');
const SERIAL_NUMBER = buildAddress('180a', '2a25');

export interface PairedMonitor {
  name: string;
  serial: string;
}

/** Returns the six hex digits that tell two monitors apart before pairing. */
export function getMonitorCode(name: string): string {
  return name.slice(NAME_PREFIX.length);
}

/** Reports each monitor once, until 20 s have passed, `signal` aborts or `onMonitor` calls `stop`. */
export async function scanForMonitors(
  central: GattCentral,
  signal: AbortSignal,
  onMonitor: (device: GattDevice, stop: () => void) => void,
): Promise<void> {
  await central.requestAccess();
  if (signal.aborted) return;
  const seenIds = new Set<string>();
  let releaseScan: (() => void) | undefined;
  await new Promise<void>((resolve, reject) => {
    const stop = () => resolve();
    const timer = setTimeout(stop, SCAN_TIMEOUT_MS);
    signal.addEventListener('abort', stop);
    const stopScan = central.startScan((device) => {
      if (!device.name.startsWith(NAME_PREFIX) || seenIds.has(device.id)) return;
      seenIds.add(device.id);
      onMonitor(device, stop);
    }, reject);
    releaseScan = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', stop);
      stopScan();
    };
  }).finally(() => releaseScan?.());
}

/** Resolves with the paired monitor, or with undefined if the scan ends without it. */
export async function findMonitor(central: GattCentral, name: string, signal: AbortSignal) {
  let monitor: GattDevice | undefined;
  await scanForMonitors(central, signal, (device, stop) => {
    if (device.name !== name) return;
    monitor = device;
    stop();
  });
  return monitor;
}

/** Bonds with a monitor that shows `Pr`. The serial is read now, as a transfer has no time for it. */
export async function pairMonitor(
  central: GattCentral,
  device: GattDevice,
): Promise<PairedMonitor> {
  const connection = await central.connect(device.id);
  try {
    const serialBytes = await connection.read(SERIAL_NUMBER);
    const serial = String.fromCharCode(...serialBytes.filter((byte) => byte !== 0)).trim();
    if (serial === '') throw new BluetoothError('linkFailed');
    await connection.write(DATE_TIME, encodeDateTime(new Date()));
    return { name: device.name, serial };
  } finally {
    await connection.disconnect();
  }
}

/**
 * Passes each stored measurement to `onValue`, oldest first, and resolves when the link ends. The
 * monitor erases what it sends, and disconnects unless it has the time and a subscriber within 5 s.
 */
export async function receiveMeasurements(
  central: GattCentral,
  device: GattDevice,
  onValue: (value: Uint8Array) => void,
): Promise<void> {
  const connection = await central.connect(device.id);
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  const restartIdleTimer = () => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => void connection.disconnect(), IDLE_TIMEOUT_MS);
  };
  try {
    restartIdleTimer();
    await waitToSettle();
    await connection.write(DATE_TIME, encodeDateTime(new Date()));
    await waitToSettle();
    await connection.subscribe(MEASUREMENT, (value) => {
      restartIdleTimer();
      onValue(value);
    });
  } finally {
    clearTimeout(idleTimer);
    await connection.disconnect();
  }
}

function waitToSettle() {
  return new Promise((resolve) => setTimeout(resolve, SETTLE_DELAY_MS));
}
