import { screen } from '@testing-library/react-native';
import { PatternNote } from '../../components/report/PatternNote';
import { buildEntry } from '../support/fixtures';
import { renderScreen } from '../support/renderScreen';
import { buildReport, FIRST_CYCLE, SECOND_CYCLE } from './fixtures';

const report = buildReport({
  6: { nausea: 1 },
  7: { nausea: 1, fatigue: 2 },
  8: {},
  9: { nausea: 3 },
});

const renderNote = (entries: unknown[]) =>
  renderScreen(PatternNote, {
    api: {
      'GET /cycles': [FIRST_CYCLE, SECOND_CYCLE],
      'GET /reports': [report],
      'GET /entries': entries,
    },
  });

it("says how the next three days went once today's entry is saved", async () => {
  await renderNote([buildEntry('2027-01-12')]);

  expect(
    await screen.findByText(
      'Last cycle, the worst you recorded for days 6 to 8 was moderate: tiredness.',
    ),
  ).toBeOnTheScreen();
});

it("is hidden until today's entry is saved", async () => {
  await renderNote([buildEntry('2027-01-11')]);

  expect(screen.queryByText(/Last cycle/)).toBeNull();
});

it("is hidden while today's entry is partial", async () => {
  await renderNote([{ ...buildEntry('2027-01-12'), emotionTemp: undefined }]);

  expect(screen.queryByText(/Last cycle/)).toBeNull();
});
