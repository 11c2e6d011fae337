import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { MeasureScreen } from '../../components/condition/MeasureScreen';
import { MonitorScreen } from '../../components/condition/MonitorScreen';
import type { ConditionScript, FakeMeasurement } from '../../dev/condition/script';
import {
  advanceTime,
  failNextWrite,
  pressButton,
  renderCondition,
  storePairedMonitor,
} from './renderCondition';

const TRANSFER_MS = 3_000;
const EARLIER: FakeMeasurement = { values: [124, 79, 74], localTime: '2027-01-12T08:00:00' };
const LATER: FakeMeasurement = { values: [118, 76, 71], localTime: '2027-01-12T09:59:00' };

async function renderPaired(script: ConditionScript) {
  await storePairedMonitor();
  const { api } = await renderCondition(MeasureScreen, script);
  return () => api.listBodies('POST /readings');
}

async function importAgain() {
  await pressButton('Measure again');
  await pressButton('Get my reading', TRANSFER_MS);
}

describe('pairing', () => {
  it('lists only the approved model', async () => {
    await renderCondition(MonitorScreen);

    await pressButton('Find my monitor', 2_000);

    expect(screen.getAllByRole('button', { name: /Ends in/ })).toHaveLength(1);
  });

  it('stores the serial without its padding', async () => {
    await renderCondition(MonitorScreen);
    await pressButton('Find my monitor', 2_000);

    await pressButton(/A&D UA-651BLE/, 1_000);

    expect(screen.getByText('Serial number 5181000124 Not synced yet')).toBeOnTheScreen();
  });

  it('offers retry and help after 20 s without a monitor', async () => {
    await renderCondition(MonitorScreen, { isMonitorAsleep: true });
    await pressButton('Find my monitor', 19_000);
    expect(screen.getByText('Looking for your monitor')).toBeOnTheScreen();

    await advanceTime(1_100);

    expect(screen.getByText('Things to try')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it.each([
    [{ bluetoothProblem: 'bluetoothOff' }, 'Bluetooth is off'],
    [{ bluetoothProblem: 'locationOff' }, 'Location is off'],
    [{ bluetoothProblem: 'permissionDenied' }, 'Bluetooth is not allowed'],
    [{ bluetoothProblem: 'permissionDenied', needsLocation: true }, 'Location is not allowed'],
  ] as const)('explains %j', async (script, title) => {
    await renderCondition(MonitorScreen, { ...script });

    await pressButton('Find my monitor');

    expect(screen.getByText(title)).toBeOnTheScreen();
  });

  it('returns to the instructions after unpairing', async () => {
    await storePairedMonitor();
    await renderCondition(MonitorScreen);

    await pressButton('Unpair monitor');
    await pressButton('Unpair');

    expect(screen.getByText('Get your monitor ready')).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('uploads each reading with its serial and monitor time', async () => {
    const listUploads = await renderPaired({ measurements: [EARLIER, LATER] });

    await pressButton('Get my reading', TRANSFER_MS);

    expect(listUploads()).toMatchObject([
      { systolic: 124, pulse: 74, deviceSerial: '5181000124', deviceTime: '2027-01-12T08:00:00' },
      { systolic: 118, pulse: 71, deviceSerial: '5181000124', deviceTime: '2027-01-12T09:59:00' },
    ]);
  });

  it('has a reading on disk before the transfer ends', async () => {
    await storePairedMonitor();
    const script = { measurements: [EARLIER, LATER], latencyMs: 1_000 };
    const { api } = await renderCondition(MeasureScreen, script);
    delete api.routes['POST /readings'];

    await pressButton('Get my reading', 5_300);

    const keys = await AsyncStorage.getAllKeys();
    expect(screen.getByText('Getting your readings')).toBeOnTheScreen();
    expect(keys.filter((key) => key.includes('/queue/'))).toHaveLength(1);
  });

  it('keeps what arrived before a drop, and gets the rest next time', async () => {
    const listUploads = await renderPaired({ measurements: [EARLIER, LATER], dropAfterCount: 1 });
    await pressButton('Get my reading', TRANSFER_MS);
    expect(listUploads()).toHaveLength(1);

    await importAgain();

    expect(listUploads()).toMatchObject([{ systolic: 124 }, { systolic: 118 }]);
  });

  it("reports a dropped link when the monitor's 5 s limit passes", async () => {
    const script = { measurements: [EARLIER], latencyMs: 3_000 };
    await renderPaired(script);

    await pressButton('Get my reading', 12_000);

    expect(screen.getByText('The connection dropped')).toBeOnTheScreen();
    expect(script.measurements).toHaveLength(1);
  });

  it('ignores a reading that is repeated in one transfer', async () => {
    const listUploads = await renderPaired({ measurements: [EARLIER, EARLIER] });

    await pressButton('Get my reading', TRANSFER_MS);

    expect(listUploads()).toHaveLength(1);
  });

  it('ignores a reading that is still waiting to sync', async () => {
    await storePairedMonitor();
    const { api } = await renderCondition(MeasureScreen, {
      measurements: [EARLIER],
      repeatsMeasurements: true,
    });
    delete api.routes['POST /readings'];
    await pressButton('Get my reading', TRANSFER_MS);

    await importAgain();

    expect(screen.getByText(/Already saved/)).toBeOnTheScreen();
  });

  it('keeps equal readings from a monitor whose clock is unset', async () => {
    const untimed = { ...EARLIER, localTime: null };
    const listUploads = await renderPaired({ measurements: [untimed, untimed] });

    await pressButton('Get my reading', TRANSFER_MS);

    expect(listUploads()).toHaveLength(2);
    expect(screen.getAllByText(/Time estimated/)).toHaveLength(2);
  });

  it('gives no urgent advice for a failed measurement', async () => {
    const listUploads = await renderPaired({ measurements: [{ ...LATER, values: null }] });

    await pressButton('Get my reading', TRANSFER_MS);

    expect(screen.getByText('A measurement did not work')).toBeOnTheScreen();
    expect(screen.queryByText('Contact your care team now')).toBeNull();
    expect(listUploads()).toEqual([]);
  });

  it('gives urgent advice for 261/120 without saving it', async () => {
    const listUploads = await renderPaired({
      measurements: [{ ...LATER, values: [261, 120, 88] }],
    });

    await pressButton('Get my reading', TRANSFER_MS);

    expect(screen.getByText(/Your reading was 261\/120/)).toBeOnTheScreen();
    expect(screen.getByText(/Your team does not have this record/)).toBeOnTheScreen();
    expect(listUploads()).toEqual([]);
  });

  it('gives urgent advice for a stored reading that a normal one follows', async () => {
    await renderPaired({ measurements: [{ ...EARLIER, values: [85, 55, 70] }, LATER] });

    await pressButton('Get my reading', TRANSFER_MS);

    expect(screen.getByText(/85\/55, which is low/)).toBeOnTheScreen();
  });

  it('saves on retry a reading that the disk refused', async () => {
    const listUploads = await renderPaired({ measurements: [LATER] });
    failNextWrite();
    await pressButton('Get my reading', TRANSFER_MS);

    await pressButton('Try saving again');

    expect(listUploads()).toMatchObject([{ systolic: 118 }]);
  });
});
