/** Runs the adapter on the real react-native-health-connect. Only its native module is replaced. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';
import type * as ReactNative from 'react-native';
import { healthConnectSteps } from '../../adapters/condition/healthConnectSteps';

// The library chooses its native module, by platform, when it is imported.
jest.mock('react-native-health-connect', () => {
  const { NativeModules: modules, Platform } =
    jest.requireActual<typeof ReactNative>('react-native');
  modules.HealthConnect = {};
  const select = jest.spyOn(Platform, 'select').mockImplementation((options) => options.android);
  const library = jest.requireActual<object>('react-native-health-connect');
  select.mockRestore();
  return library;
});

const READ_STEPS = { accessType: 'read', recordType: 'Steps' };

const native = {
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  getGrantedPermissions: jest.fn(),
  requestPermission: jest.fn(),
  aggregateRecord: jest.fn(),
};
Object.assign(NativeModules.HealthConnect as object, native);

beforeEach(async () => {
  native.getSdkStatus.mockResolvedValue(3);
  native.initialize.mockResolvedValue(true);
  native.getGrantedPermissions.mockResolvedValue([]);
  await AsyncStorage.clear();
});

it.each([1, 2])('is unavailable at SDK status %i', async (status) => {
  native.getSdkStatus.mockResolvedValue(status);

  expect(await healthConnectSteps.getPermission()).toBe('unavailable');
});

it('asks only to read steps', async () => {
  await healthConnectSteps.requestPermission();

  expect(native.requestPermission).toHaveBeenLastCalledWith([READ_STEPS]);
});

it('is granted when the grants list steps', async () => {
  native.getGrantedPermissions.mockResolvedValue([READ_STEPS]);

  expect(await healthConnectSteps.getPermission()).toBe('granted');
});

it('is denied only after a prompt', async () => {
  expect(await healthConnectSteps.getPermission()).toBe('undetermined');

  await healthConnectSteps.requestPermission();

  expect(await healthConnectSteps.getPermission()).toBe('denied');
});

it('aggregates from local midnight to the next', async () => {
  native.aggregateRecord.mockResolvedValue({
    COUNT_TOTAL: 2340,
    dataOrigins: ['com.example.watch'],
  });

  expect(await healthConnectSteps.readDailyTotal('2027-03-28')).toBe(2340);
  expect(native.aggregateRecord).toHaveBeenLastCalledWith({
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: new Date(2027, 2, 28).toISOString(),
      endTime: new Date(2027, 2, 29).toISOString(),
    },
  });
});

it.each([
  [[], null],
  [['com.example.watch'], 0],
])('reads a total of 0 from the origins %j as %s', async (dataOrigins, expected) => {
  native.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 0, dataOrigins });

  expect(await healthConnectSteps.readDailyTotal('2027-01-12')).toBe(expected);
});
