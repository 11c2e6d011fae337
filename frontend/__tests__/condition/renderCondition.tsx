import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { ConditionEffects } from '../../components/condition/ConditionEffects';
import { ConditionScreen } from '../../components/condition/ConditionScreen';
import { ManualReadingScreen } from '../../components/condition/ManualReadingScreen';
import { FAKE_MONITOR } from '../../dev/condition/fakeMonitor';
import type { ConditionScript } from '../../dev/condition/script';
import { echoId } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';

type Options = Parameters<typeof renderScreen>[1];

/** Renders `Screen` with ConditionEffects, a server that has no data, and scripted stand-ins. */
export function renderCondition(
  Screen: ComponentType = ConditionScreen,
  script: ConditionScript = {},
  options: Options = {},
) {
  globalThis.calendulaCondition = script;
  const Root = () => (
    <>
      <Screen />
      <ConditionEffects />
    </>
  );
  const api = {
    'GET /readings': { items: [] },
    'GET /readings/steps': [],
    'POST /readings': echoId,
    'POST /readings/steps': echoId,
    ...options.api,
  };
  return renderScreen(Root, { ...options, api, routes: { 'readings/new': ManualReadingScreen } });
}

export function storePairedMonitor() {
  const monitor = { name: FAKE_MONITOR.name, serial: '5181000124' };
  return AsyncStorage.setItem('account/account-1/values/monitor', JSON.stringify(monitor));
}

export const advanceTime = (durationMs: number) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Presses a button, and lets `durationMs` pass. */
export async function pressButton(name: string | RegExp, durationMs = 50) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(durationMs);
}

/** Makes the sync queue's next write to disk fail. */
export function failNextWrite() {
  const { setItem } = jest.mocked(AsyncStorage);
  const storeItem = (key: string, value: string) => AsyncStorage.multiSet([[key, value]]);
  setItem.mockImplementation((key, value) => {
    if (!key.includes('/queue/')) return storeItem(key, value);
    setItem.mockImplementation(storeItem);
    return Promise.reject(new Error('The disk is full'));
  });
}
