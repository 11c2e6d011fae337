import { screen } from '@testing-library/react-native';
import { ProblemResponse } from '../support/fakeApi';
import { buildEntry, buildItem } from '../support/fixtures';
import { buildGuidance, NAPS, renderMissions, TODAY } from './fixtures';

const GREAT_WORK = 'No missions today. Great work.';

it("lists the guidance for today's grade", async () => {
  await renderMissions([buildItem('fatigue', 2)]);

  expect(
    await screen.findByRole('button', { name: 'Short naps, Tiredness · Moderate, 2 cards' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Too tired')).toBeNull();
});

it('shows the empty state for a day with no symptoms', async () => {
  await renderMissions([]);

  expect(await screen.findByText(GREAT_WORK)).toBeOnTheScreen();
});

it('asks for a record when today has none', async () => {
  await renderMissions(null);

  expect(await screen.findByRole('button', { name: "Start today's record" })).toBeOnTheScreen();
});

it('tells her to call when an alerting symptom has no guidance', async () => {
  await renderMissions([buildItem('fever', 1)]);

  expect(await screen.findByRole('button', { name: 'Call 020 7946 0123' })).toBeOnTheScreen();
  expect(screen.queryByText(GREAT_WORK)).toBeNull();
});

it('tells her to call when the library cannot be loaded', async () => {
  await renderMissions([buildItem('chest_pain', 1)], {
    api: { 'GET /guidance': new ProblemResponse(500, 'internal_error') },
  });

  expect(await screen.findByRole('button', { name: 'Call 999' })).toBeOnTheScreen();
});

it('gives no self-care until the catalogue can say what alerts', async () => {
  await renderMissions([buildItem('fatigue', 2)], {
    api: { 'GET /catalogue': new ProblemResponse(404, 'not_found') },
  });

  expect(await screen.findByText("We couldn't load this")).toBeOnTheScreen();
  expect(screen.queryByText('Short naps')).toBeNull();
});

it('does not say "Great work" after an alert that an edit removed', async () => {
  await renderMissions([], {
    api: { 'GET /entries': [{ ...buildEntry(TODAY), alertStatus: 'open' }] },
  });

  expect(await screen.findByText('No missions right now')).toBeOnTheScreen();
});

it('shows a completed mission in the version that was seen', async () => {
  await renderMissions([buildItem('fatigue', 1)], {
    api: {
      'GET /guidance': [{ ...buildGuidance('naps', { title: 'Long naps' }), version: 2 }],
      'GET /missions': [{ date: TODAY, guidance: NAPS, doneAt: `${TODAY}T09:00:00Z` }],
    },
  });

  expect(await screen.findByRole('button', { name: /^Short naps.*Done$/ })).toBeOnTheScreen();
});

it("does not count yesterday's completion on the tile", async () => {
  await renderMissions([buildItem('fatigue', 1)], {
    initialUrl: '/',
    api: {
      'GET /missions': [{ date: '2027-01-11', guidance: NAPS, doneAt: '2027-01-11T09:00:00Z' }],
    },
  });

  expect(await screen.findByRole('button', { name: 'Mission, 0 of 1 done' })).toBeOnTheScreen();
});
