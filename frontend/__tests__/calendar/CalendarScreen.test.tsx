import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CalendarScreen } from '../../components/calendar/CalendarScreen';
import { EventScreen } from '../../components/calendar/EventScreen';
import { NextEventCard } from '../../components/calendar/NextEventCard';
import { EditPlanScreen, NewPlanScreen } from '../../components/calendar/PlanScreens';
import { echoId, type FakeRoutes } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';
import { buildEvent } from './fixtures';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: {},
  notificationAsync: () => Promise.resolve(),
}));

let mockFirstWeekday = 2;
jest.mock('expo-localization', () => ({
  ...jest.requireActual<object>('expo-localization'),
  useCalendars: () => [{ firstWeekday: mockFirstWeekday }],
}));

const { setItem } = jest.mocked(AsyncStorage);
const storeItem = setItem.getMockImplementation();
afterEach(() => setItem.mockImplementation(storeItem));

const plan = buildEvent('personal', 'Tea', new Date(2027, 0, 12, 15));
const visit = buildEvent('visit', 'Blood test', new Date(2027, 0, 13, 10, 30));

function renderCalendar(
  api: FakeRoutes = {},
  { initialUrl = '/calendar', now = new Date(2027, 0, 12, 10) } = {},
) {
  return renderScreen(NextEventCard, {
    api: { 'GET /events': [], 'GET /recorded-dates': [], ...api },
    routes: {
      calendar: CalendarScreen,
      'event/new': NewPlanScreen,
      'event/[eventId]/index': EventScreen,
      'event/[eventId]/edit': EditPlanScreen,
      'diary/[date]': () => null,
    },
    initialUrl,
    now,
  });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('offers to add a plan when there are no events', async () => {
  await renderCalendar();

  expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add your first plan' })).toBeOnTheScreen();
});

it("names a day's marks for a screen reader", async () => {
  const cycle = {
    id: 'cycle-1',
    number: 1,
    startDate: '2027-01-13',
    lengthDays: 21,
    regimen: 'AC',
  };
  await renderCalendar({ 'GET /events': [visit], 'GET /cycles': [cycle] });

  expect(
    await screen.findByRole('radio', { name: /13.*Cycle starts, Hospital visit/ }),
  ).toBeOnTheScreen();
});

it.each([
  [1, 'Sun'],
  [2, 'Mon'],
])("starts the week on the phone's first weekday, %i", async (firstWeekday, expectedName) => {
  mockFirstWeekday = firstWeekday;
  await renderCalendar();

  const names = await screen.findAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });

  expect(names[0]).toHaveTextContent(expectedName);
});

it('opens a recorded day that is older than the cached diary', async () => {
  const { view } = await renderCalendar(
    { 'GET /recorded-dates': ['2026-07-03'] },
    { initialUrl: '/calendar?date=2026-07-03' },
  );

  await pressButton(/Your record/);

  expect(view.getPathname()).toBe('/diary/2026-07-03');
});

it('moves to the new day and month at midnight', async () => {
  await renderCalendar({}, { now: new Date(2027, 0, 31, 23, 59, 30) });
  await screen.findByText('January 2027');

  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(screen.getByRole('radio', { name: /February.*Today/, checked: true })).toBeOnTheScreen();
});

it('shows an offline edit as waiting', async () => {
  await renderCalendar({ 'GET /events': [plan] });
  await pressButton(/Tea/);
  await pressButton('Edit plan');

  fireEvent.changeText(await screen.findByLabelText('What is it?'), 'Lunch');
  await pressButton('Save plan');

  expect(await screen.findByRole('button', { name: /Lunch.*Waiting to sync/ })).toBeOnTheScreen();
});

it('hides a plan that was deleted offline', async () => {
  await renderCalendar({ 'GET /events': [plan] });
  await pressButton(/Tea/);

  await pressButton('Delete plan');
  await pressButton('Yes, delete it');

  expect(await screen.findByText('No events yet', {}, { timeout: 5000 })).toBeOnTheScreen();
});

it('sends a new plan on the selected date', async () => {
  const { api } = await renderCalendar(
    { 'POST /events': echoId },
    { initialUrl: '/calendar?date=2027-01-20' },
  );
  await pressButton('Add a plan');

  fireEvent.changeText(await screen.findByLabelText('What is it?'), ' Choir ');
  await pressButton('Save plan');

  const content = { title: 'Choir', start: new Date(2027, 0, 20, 10).toISOString() };
  await waitFor(() => expect(api.listBodies('POST /events')).toMatchObject([{ content }]));
});

it('asks for a name', async () => {
  await renderCalendar({}, { initialUrl: '/event/new' });

  await pressButton('Save plan');

  expect(screen.getByText('Give your plan a name.')).toBeOnTheScreen();
});

it('keeps the form when the phone cannot store the plan', async () => {
  await renderCalendar({}, { initialUrl: '/event/new' });
  fireEvent.changeText(await screen.findByLabelText('What is it?'), 'Choir');
  setItem.mockRejectedValue(new Error('database or disk is full'));

  await pressButton('Save plan');

  expect(await screen.findByText(/This was not saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Choir')).toBeOnTheScreen();
});

it('opens no form for a visit, even by a link', async () => {
  await renderCalendar({ 'GET /events': [visit] }, { initialUrl: '/event/visit-1/edit' });

  expect(await screen.findByText(/Your care team added this/)).toBeOnTheScreen();
});

it('says so when a linked event has been cancelled', async () => {
  await renderCalendar({}, { initialUrl: '/event/visit-1' });

  expect(await screen.findByText('This is no longer in your calendar')).toBeOnTheScreen();
});

it("relabels tomorrow's visit on Today at midnight", async () => {
  await renderCalendar(
    { 'GET /events': [visit] },
    { initialUrl: '/', now: new Date(2027, 0, 12, 23, 59, 30) },
  );
  await screen.findByText(/Next · Tomorrow/);

  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(screen.getByText(/Next · Today/)).toBeOnTheScreen();
});
