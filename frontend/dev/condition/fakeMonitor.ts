/** An A&D UA-651BLE as a GATT client sees it. It shares no code with the app's protocol or parser. */
import { lightFormat } from 'date-fns/lightFormat';
import {
  BluetoothError,
  type GattAddress,
  type GattConnection,
} from '../../services/condition/ports';
import { getScript, type FakeMeasurement } from './script';

export const FAKE_MONITOR = { id: '5C:31:3E:00:A1:7C', name: 'A&D_UA-651BLE_00A17C' };

const SERIAL_TEXT = '5181000124 \0';
const SETUP_TIMEOUT_MS = 5_000;
const DEFAULT_LATENCY_MS = 120;
const SFLOAT_NAN = 0x07ff;
const HOUR_MS = 3_600_000;

/** Their times change only each hour, so a reloaded preview is sent the same two again. */
function buildDefaultMeasurements(): FakeMeasurement[] {
  const hourStartMs = Date.now() - (Date.now() % HOUR_MS);
  const formatTime = (ms: number) => lightFormat(ms, "yyyy-MM-dd'T'HH:mm:ss");
  return [
    { values: [124, 79, 74], localTime: formatTime(hourStartMs - 180_000) },
    { values: [118, 76, 71], localTime: formatTime(hourStartMs) },
  ];
}

const encodeWord = (word: number) => [word & 0xff, word >> 8];

function encodeMeasurement({ values, localTime }: FakeMeasurement): Uint8Array {
  const [systolic, diastolic, pulse] = values ?? [SFLOAT_NAN, SFLOAT_NAN, SFLOAT_NAN];
  const meanPressure = Math.round((systolic + 2 * diastolic) / 3);
  const [year, ...monthToSecond] = localTime?.split(/\D/).map(Number) ?? [];
  return Uint8Array.from([
    year ? 0x16 : 0x14,
    ...[systolic, diastolic, meanPressure].flatMap(encodeWord),
    ...(year ? [...encodeWord(year), ...monthToSecond] : []),
    ...encodeWord(pulse),
    ...encodeWord(0),
  ]);
}

export class FakeMonitorConnection implements GattConnection {
  private isConnected = true;
  private isClockSet = false;
  private readonly setupTimer = setTimeout(() => void this.disconnect(), SETUP_TIMEOUT_MS);

  async read(address: GattAddress) {
    await this.startOperation(address, '180a/2a25');
    return Uint8Array.from(SERIAL_TEXT, (character) => character.charCodeAt(0));
  }

  async write(address: GattAddress, value: Uint8Array) {
    await this.startOperation(address, '1810/2a08');
    this.isClockSet = value.length === 7;
  }

  async subscribe(address: GattAddress, onValue: (value: Uint8Array) => void) {
    await this.startOperation(address, '1810/2a35');
    if (this.isClockSet) {
      clearTimeout(this.setupTimer);
      await this.sendMemory(onValue);
    }
    await this.disconnect();
  }

  disconnect() {
    this.isConnected = false;
    clearTimeout(this.setupTimer);
    return Promise.resolve();
  }

  private async sendMemory(onValue: (value: Uint8Array) => void) {
    const script = getScript();
    const memory = (script.measurements ??= buildDefaultMeasurements());
    for (const measurement of memory.slice(0, script.dropAfterCount)) {
      await waitForRadio();
      if (!this.isConnected) return;
      if (!script.repeatsMeasurements) memory.shift();
      onValue(encodeMeasurement(measurement));
    }
  }

  private async startOperation({ service, characteristic }: GattAddress, expectedIds: string) {
    await waitForRadio();
    const shortIds = `${service.slice(4, 8)}/${characteristic.slice(4, 8)}`;
    if (!this.isConnected || shortIds !== expectedIds) throw new BluetoothError('linkFailed');
  }
}

export function waitForRadio() {
  return new Promise((resolve) => setTimeout(resolve, getScript().latencyMs ?? DEFAULT_LATENCY_MS));
}
