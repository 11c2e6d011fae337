import type { IsoDate } from '@calendula/common';
import type { PermissionState } from '../permissions';

export type BluetoothProblem =
  'permissionDenied' | 'bluetoothOff' | 'locationOff' | 'unsupported' | 'linkFailed';

export class BluetoothError extends Error {
  constructor(
    readonly problem: BluetoothProblem,
    options?: ErrorOptions,
  ) {
    super(`Bluetooth operation failed: ${problem}`, options);
    this.name = 'BluetoothError';
  }
}

export interface GattDevice {
  id: string;
  name: string;
}

/** A characteristic, by full UUIDs. */
export interface GattAddress {
  service: string;
  characteristic: string;
}

export interface GattConnection {
  read: (address: GattAddress) => Promise<Uint8Array>;
  /** Writes with response. */
  write: (address: GattAddress, value: Uint8Array) => Promise<void>;
  /** Enables indications. Resolves when the link ends, and rejects if they cannot be enabled. */
  subscribe: (address: GattAddress, onValue: (value: Uint8Array) => void) => Promise<void>;
  /** Never rejects, even if the link has already ended. */
  disconnect: () => Promise<void>;
}

/** The phone's Bluetooth Low Energy radio. Every failure is a `BluetoothError`. */
export interface GattCentral {
  /** True where the system allows a scan only with the location permission. */
  needsLocation: boolean;
  /** Never prompts. */
  getPermission: () => Promise<PermissionState>;
  /** Prompts for permission if needed, and resolves once the radio is ready to scan. */
  requestAccess: () => Promise<void>;
  /** Reports named devices, possibly more than once. Returns a function that stops the scan. */
  startScan: (
    onDevice: (device: GattDevice) => void,
    onError: (error: BluetoothError) => void,
  ) => () => void;
  /** Connects and discovers the device's services. */
  connect: (deviceId: string) => Promise<GattConnection>;
}

/** The phone's health store. */
export interface StepSource {
  store: 'healthConnect' | 'appleHealth';
  /** Never prompts. */
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<void>;
  /** Returns the total of a local date, or null if the store has no data for it. */
  readDailyTotal: (date: IsoDate) => Promise<number | null>;
  openSettings: () => void;
}

export interface ConditionPorts {
  gattCentral: GattCentral;
  stepSource: StepSource;
}
