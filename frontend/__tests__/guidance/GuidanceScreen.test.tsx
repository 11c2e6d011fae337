import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { echoId } from '../support/fakeApi';
import { buildItem } from '../support/fixtures';
import { renderMissions, TODAY } from './fixtures';

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function finishDeck() {
  await pressButton('Next');
  await pressButton('Done');
}

it('moves between cards with the buttons', async () => {
  await renderMissions([buildItem('fatigue', 1)], { initialUrl: '/mission/naps' });

  await pressButton('Next');
  expect(screen.getByRole('heading', { name: 'When to call' })).toBeOnTheScreen();
  await pressButton('Previous');

  expect(screen.getByRole('heading', { name: 'Rest' })).toBeOnTheScreen();
});

it('keeps "Done" on the phone while offline', async () => {
  await renderMissions([buildItem('fatigue', 1)]);
  await pressButton(/^Short naps/);

  await finishDeck();

  expect(await screen.findByText('Done. Waiting to sync')).toBeOnTheScreen();
});

it('dates a deck that is finished after midnight to the day it was opened', async () => {
  const { api } = await renderMissions([buildItem('fatigue', 1)], {
    now: new Date(2027, 0, 12, 23, 59, 30),
    api: { 'POST /missions': echoId },
  });
  await pressButton(/^Short naps/);
  await act(() => jest.advanceTimersByTimeAsync(31_000));

  await finishDeck();

  await waitFor(() =>
    expect(api.listBodies('POST /missions')).toMatchObject([
      { date: TODAY, guidanceId: 'naps', guidanceVersion: 1 },
    ]),
  );
});

describe('with full storage', () => {
  const { setItem } = jest.mocked(AsyncStorage);
  const workingImplementation = setItem.getMockImplementation();
  afterEach(() => setItem.mockImplementation(workingImplementation));

  it('says that "Done" was not saved', async () => {
    await renderMissions([buildItem('fatigue', 1)], { initialUrl: '/mission/naps' });
    setItem.mockRejectedValue(new Error('database or disk is full'));

    await finishDeck();

    expect(await screen.findByText(/This was not saved/)).toBeOnTheScreen();
  });
});

it('has a call button on a get-help deck', async () => {
  await renderMissions([buildItem('fatigue', 3)], { initialUrl: '/mission/fatigue-help' });

  expect(await screen.findByRole('button', { name: 'Call 020 7946 0123' })).toBeOnTheScreen();
});

it('does not open self-care for a symptom that now alerts', async () => {
  await renderMissions([buildItem('fatigue', 3)], { initialUrl: '/mission/naps' });

  expect(await screen.findByText("This is not one of today's missions")).toBeOnTheScreen();
});

it('points to the transcript when the video cannot be loaded', async () => {
  const mediaLoader = {
    prefetchImage: () => Promise.resolve(),
    resolveVideo: () => Promise.reject(new Error('offline')),
  };
  await renderMissions([buildItem('anxiety', 1)], {
    initialUrl: '/mission/breathing',
    adapters: { mediaLoader },
  });

  await pressButton('Play');

  expect(await screen.findByText("The video can't play right now.")).toBeOnTheScreen();
  expect(screen.getByText('Breathe out slowly.')).toBeOnTheScreen();
});
