import { act, fireEvent, screen } from '@testing-library/react-native';
import { TodayScreen } from '../../components/today/TodayScreen';
import { buildEntry } from '../support/fixtures';
import { renderScreen } from '../support/renderScreen';

const cycle = { id: 'cycle-2', number: 2, startDate: '2027-01-08', lengthDays: 21, regimen: 'AC' };

it('shows the current cycle and day', async () => {
  await renderScreen(TodayScreen, { api: { 'GET /cycles': [cycle] } });

  expect(await screen.findByText('Cycle 2, Day 5')).toBeOnTheScreen();
});

it('counts only the days recorded in this cycle', async () => {
  const entries = ['2027-01-07', '2027-01-08', '2027-01-10'].map((date) => buildEntry(date));
  await renderScreen(TodayScreen, { api: { 'GET /cycles': [cycle], 'GET /entries': entries } });

  expect(await screen.findByText('2 days recorded.')).toBeOnTheScreen();
});

it('says so between two cycles', async () => {
  const cycles = [
    { ...cycle, startDate: '2026-12-18' },
    { ...cycle, id: 'cycle-3', number: 3, startDate: '2027-01-15' },
  ];
  await renderScreen(TodayScreen, { api: { 'GET /cycles': cycles } });

  expect(await screen.findByText('Between cycles')).toBeOnTheScreen();
});

it('moves to the next day at midnight', async () => {
  const now = new Date(2027, 0, 12, 23, 59, 30);
  await renderScreen(TodayScreen, { api: { 'GET /cycles': [cycle] }, now });
  await screen.findByText('Cycle 2, Day 5');

  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(screen.getByText('Cycle 2, Day 6')).toBeOnTheScreen();
});

it("opens the site's numbers from the banner", async () => {
  await renderScreen(TodayScreen);

  fireEvent.press(await screen.findByRole('button', { name: /Not a medical device/ }));

  expect(await screen.findByRole('button', { name: /020 7946 0123/ })).toBeOnTheScreen();
});

it('changes the greeting while it stays open', async () => {
  await renderScreen(TodayScreen, { now: new Date(2027, 0, 12, 11, 59, 30) });
  await screen.findByText('Good morning');

  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(screen.getByText('Good afternoon')).toBeOnTheScreen();
});
