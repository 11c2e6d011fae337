import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { ConditionPermissions } from '../../components/condition/ConditionPermissions';
import { ConditionScreen } from '../../components/condition/ConditionScreen';
import { createConditionStandIns } from '../../dev/condition';
import { advanceTime, pressButton, renderCondition } from './renderCondition';

async function returnToForeground() {
  const { calls } = jest.mocked(AppState).addEventListener.mock;
  act(() => calls.forEach(([, listener]) => listener('active')));
  await advanceTime(50);
}

beforeEach(() => jest.mocked(AppState).addEventListener.mockClear());

async function connectSteps(stepTotals: (number | null)[]) {
  const { api } = await renderCondition(ConditionScreen, { stepTotals });
  await pressButton('Connect steps');
  return () => api.listBodies('POST /readings/steps');
}

it('uploads the last 7 days, except those with no data or an impossible total', async () => {
  const listUploads = await connectSteps([2340, null, 100_001, null, null, null, 5930, 8000]);

  expect(listUploads()).toMatchObject([
    {
      firstSignInDate: '2027-01-12',
      totals: [
        { date: '2027-01-06', steps: 5930 },
        { date: '2027-01-12', steps: 2340 },
      ],
    },
  ]);
});

it('uploads only the changed total on foreground', async () => {
  const listUploads = await connectSteps([2340, 1860]);
  globalThis.calendulaCondition = { stepTotals: [2900, 1860] };

  await returnToForeground();

  expect(listUploads()[1]).toMatchObject({ totals: [{ date: '2027-01-12', steps: 2900 }] });
});

it('shows no number for a day with no data', async () => {
  const listUploads = await connectSteps([]);

  expect(screen.getByText('No steps yet')).toBeOnTheScreen();
  expect(listUploads()).toEqual([]);
});

it('shows "Not connected" once the permission is revoked', async () => {
  await connectSteps([2340]);
  globalThis.calendulaCondition = { refusesSteps: true };

  await returnToForeground();

  expect(screen.getByText('Not connected')).toBeOnTheScreen();
});

it('says when the health store cannot be read', async () => {
  const { stepSource } = createConditionStandIns();
  const readDailyTotal = () => Promise.reject(new Error('The store is busy'));
  await renderCondition(
    ConditionScreen,
    {},
    { adapters: { stepSource: { ...stepSource, readDailyTotal } } },
  );

  await pressButton('Connect steps');

  expect(screen.getByText("We couldn't update your steps from Health Connect.")).toBeOnTheScreen();
});

it('prompts for nothing at launch or in the list of permissions', async () => {
  await renderCondition(ConditionPermissions);

  await returnToForeground();

  expect(screen.getAllByText(/Not asked yet/)).toHaveLength(2);
});
