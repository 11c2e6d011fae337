import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { CalendarEffects } from '../../components/calendar/CalendarEffects';
import { ReminderOffer } from '../../components/calendar/ReminderOffer';
import { ReminderSettings } from '../../components/calendar/ReminderSettings';
import { Button } from '../../components/ui';
import { useSession } from '../../context/SessionContext';
import { createNotifierStandIn, type NotifierStandIn } from '../../dev/calendar/notifier';
import { useEnqueueWrite } from '../../services/sync/hooks';
import { echoId, ProblemResponse, type FakeRoutes } from '../support/fakeApi';
import { buildEntry } from '../support/fixtures';
import { renderScreen } from '../support/renderScreen';
import { buildEvent } from './fixtures';

let mockTimeZone = 'Europe/London';
jest.mock('../../services/timeZone', () => ({ getTimeZone: () => mockTimeZone }));
beforeEach(() => {
  mockTimeZone = 'Europe/London';
  jest.mocked(AppState).addEventListener.mockClear();
});

function Harness() {
  const session = useSession();
  const enqueueWrite = useEnqueueWrite();
  const saveRecord = (isAlerting: boolean) =>
    void enqueueWrite({
      path: '/entries',
      body: {
        date: '2027-01-12',
        catalogueVersion: 1,
        isPartial: false,
        emotionTemp: 50,
        items: [],
      },
      resourceKey: 'entry/2027-01-12',
      title: 'Daily record',
      summary: '',
      isAlerting,
    });
  return (
    <>
      <CalendarEffects />
      <ReminderOffer />
      <ReminderSettings />
      <Button label="Save record" onPress={() => saveRecord(false)} />
      <Button label="Save alert" onPress={() => saveRecord(true)} />
      <Button label="Sign out" onPress={() => void session.signOut()} />
    </>
  );
}

function renderHarness(notifier: NotifierStandIn, api: FakeRoutes = {}) {
  return renderScreen(Harness, {
    adapters: { notifier },
    api: { 'GET /events': [], 'GET /recorded-dates': [], ...api },
    routes: { survey: () => null },
    now: new Date('2027-01-12T02:00Z'),
  });
}

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(100));

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await flushUpdates();
}

async function toggleSwitch(label: string, isOn = true) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
  await flushUpdates();
}

async function returnToForeground() {
  const { calls } = jest.mocked(AppState).addEventListener.mock;
  act(() => [...calls].forEach(([, listener]) => listener('active')));
  await flushUpdates();
}

it('asks for no permission until a reminder is switched on', async () => {
  const notifier = createNotifierStandIn();
  await renderHarness(notifier);
  expect(await notifier.getPermission()).toBe('undetermined');

  await toggleSwitch('Daily record reminder');

  expect(await notifier.getPermission()).toBe('granted');
});

it("cancels today's reminder when the day is recorded offline", async () => {
  const notifier = createNotifierStandIn();
  await renderHarness(notifier);
  await toggleSwitch('Daily record reminder');
  expect(notifier.scheduled.has('reminder/record/2027-01-12')).toBe(true);

  await pressButton('Save record');

  expect(notifier.scheduled.has('reminder/record/2027-01-12')).toBe(false);
});

it('cancels the reminders that are switched off', async () => {
  const notifier = createNotifierStandIn();
  await renderHarness(notifier);
  await toggleSwitch('Daily record reminder');

  await toggleSwitch('Daily record reminder', false);

  expect(notifier.scheduled.size).toBe(0);
});

it('moves the reminders to Los Angeles time at the first foreground after a flight from Auckland', async () => {
  const notifier = createNotifierStandIn();
  const getFireAt = () => notifier.scheduled.get('reminder/record/2027-01-12')?.fireAt;
  mockTimeZone = 'Pacific/Auckland';
  await renderHarness(notifier);
  await toggleSwitch('Daily record reminder');
  expect(getFireAt()).toEqual(new Date('2027-01-12T06:00Z'));

  mockTimeZone = 'America/Los_Angeles';
  await returnToForeground();

  expect(getFireAt()).toEqual(new Date('2027-01-13T03:00Z'));
});

it("keeps a visit's title out of its reminders", async () => {
  const notifier = createNotifierStandIn();
  await renderHarness(notifier, {
    'GET /events': [buildEvent('visit', 'Chemotherapy', new Date('2027-01-14T10:30Z'))],
  });

  await toggleSwitch('Visit reminder');

  expect(notifier.scheduled.size).toBe(2);
  expect(JSON.stringify([...notifier.scheduled.values()])).not.toContain('Chemotherapy');
});

it('cancels everything at sign-out', async () => {
  const notifier = createNotifierStandIn();
  await renderHarness(notifier, { 'POST /auth/sign-out': {} });
  await toggleSwitch('Daily record reminder');
  await pressButton('Save alert');

  await pressButton('Sign out');

  await waitFor(() => expect(notifier.scheduled.size).toBe(0));
});

it('keeps the reminders when the app unmounts while signed in', async () => {
  const notifier = createNotifierStandIn();
  const { view } = await renderHarness(notifier);
  await toggleSwitch('Daily record reminder');

  view.unmount();
  await jest.advanceTimersByTimeAsync(100);

  expect(notifier.scheduled.size).toBe(28);
});

it('repeats a notification about an unsent alert, with reminders off', async () => {
  const notifier = createNotifierStandIn({ permission: 'granted' });
  await renderHarness(notifier);

  await pressButton('Save alert');

  expect([...notifier.scheduled.keys()]).toEqual([
    'unsent/5',
    'unsent/15',
    'unsent/30',
    'unsent/60',
  ]);
  expect(notifier.scheduled.get('unsent/60')?.repeatsHourly).toBe(true);
});

it('schedules that notification as soon as the permission is granted', async () => {
  const notifier = createNotifierStandIn();
  await renderHarness(notifier);
  await pressButton('Save alert');

  await toggleSwitch('Survey reminder');

  expect(notifier.scheduled.has('unsent/5')).toBe(true);
});

it('stops that notification once the alert is sent', async () => {
  const notifier = createNotifierStandIn({ permission: 'granted' });
  const { api } = await renderHarness(notifier);
  await pressButton('Save alert');

  api.routes['POST /entries'] = echoId;
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(notifier.scheduled.size).toBe(0);
});

it('keeps that notification when the session expires before the alert is sent', async () => {
  const notifier = createNotifierStandIn({ permission: 'granted' });
  const { api, adapters } = await renderHarness(notifier);
  await pressButton('Save alert');

  api.routes['POST /entries'] = new ProblemResponse(401, 'unauthenticated');
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await flushUpdates();

  expect(await adapters.tokenStore.read()).toBeNull();
  expect(notifier.scheduled.size).toBe(4);
});

it('opens the route of the tap that started the app', async () => {
  const notifier = createNotifierStandIn({ permission: 'granted' });
  await notifier.show({
    id: 'survey',
    channel: 'reminders',
    title: '',
    body: '',
    route: '/survey',
  });
  notifier.tap('survey');

  const { view } = await renderHarness(notifier);

  await waitFor(() => expect(view.getPathname()).toBe('/survey'));
});

it('offers reminders only after the first record', async () => {
  await renderHarness(createNotifierStandIn());
  await flushUpdates();
  expect(screen.queryByText('Would a reminder help?')).toBeNull();

  await pressButton('Save record');

  expect(screen.getByText('Would a reminder help?')).toBeOnTheScreen();
});

it('dismisses the offer without a prompt', async () => {
  const notifier = createNotifierStandIn();
  await renderHarness(notifier, { 'GET /entries': [buildEntry('2027-01-11')] });

  await pressButton('No, thank you');

  expect(screen.queryByText('Would a reminder help?')).toBeNull();
  expect(await notifier.getPermission()).toBe('undetermined');
});
