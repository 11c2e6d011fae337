/** Runs the adapter on a native module that is typed by react-native-health's own interface. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';
import type { AppleHealthKit, HealthValue } from 'react-native-health';
import { healthKitSteps } from '../../adapters/condition/healthKitSteps';

/** The native module passes null for no error, though the library's types say string. */
const NO_ERROR = null as unknown as string;

function installHealthKit(result: number | { error: string }) {
  const methods = {
    isAvailable: jest.fn<void, Parameters<AppleHealthKit['isAvailable']>>((callback) =>
      callback(NO_ERROR, true),
    ),
    initHealthKit: jest.fn<void, Parameters<AppleHealthKit['initHealthKit']>>((_, callback) =>
      callback(NO_ERROR, {} as HealthValue),
    ),
    getStepCount: jest.fn<void, Parameters<AppleHealthKit['getStepCount']>>((_, callback) => {
      if (typeof result === 'number') callback(NO_ERROR, { value: result } as HealthValue);
      else callback(result.error, undefined as unknown as HealthValue);
    }),
  };
  // As on the New Architecture, the methods are on the prototype, where a copy loses them.
  NativeModules.AppleHealthKit = Object.create(methods) as object;
  return methods;
}

beforeEach(() => AsyncStorage.clear());

it('shows no prompt to read the permission', async () => {
  const { initHealthKit } = installHealthKit(2340);

  expect(await healthKitSteps.getPermission()).toBe('undetermined');
  expect(initHealthKit).not.toHaveBeenCalled();
});

it('asks only to read steps', async () => {
  const { initHealthKit } = installHealthKit(0);

  await healthKitSteps.requestPermission();

  expect(initHealthKit.mock.calls[0]?.[0]).toEqual({
    permissions: { read: ['StepCount'], write: [] },
  });
});

it.each([
  [0, 'denied'],
  [2340, 'granted'],
])('infers from %i recent steps that the permission is %s', async (steps, expected) => {
  installHealthKit(steps);

  await healthKitSteps.requestPermission();

  expect(await healthKitSteps.getPermission()).toBe(expected);
});

it('asks for a date with milliseconds, and rounds the total', async () => {
  const { getStepCount } = installHealthKit(2339.6);

  expect(await healthKitSteps.readDailyTotal('2027-01-12')).toBe(2340);
  expect(getStepCount.mock.calls[0]?.[0]).toEqual({ date: new Date(2027, 0, 12).toISOString() });
});

it.each([0, { error: 'Keine Daten verfügbar' }])('reads %j as no data', async (result) => {
  installHealthKit(result);

  expect(await healthKitSteps.readDailyTotal('2027-01-12')).toBeNull();
});
