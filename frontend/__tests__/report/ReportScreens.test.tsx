import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { CycleReportScreen } from '../../components/report/CycleReportScreen';
import { ReportEffects } from '../../components/report/ReportEffects';
import { ReportsScreen } from '../../components/report/ReportsScreen';
import type { PdfDocument } from '../../services/report/ports';
import { renderScreen } from '../support/renderScreen';
import { buildReport, FIRST_CYCLE } from './fixtures';

const report = buildReport({ 1: { nausea: 2 }, 2: {}, 9: { nausea: 1 } });

/** Jest's React Native starts with a font scale of 2. */
function setFontScale(fontScale: number) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}

beforeEach(() => setFontScale(1));

async function openReport(shown = report) {
  const sharePdf = jest.fn<Promise<void>, [PdfDocument]>().mockResolvedValue();
  await renderScreen(ReportsScreen, {
    api: { 'GET /reports': [shown] },
    adapters: { sharePdf },
    routes: { 'reports/[cycleId]': CycleReportScreen },
    initialUrl: '/reports/cycle-1',
  });
  await screen.findByText('Symptoms by day');
  return sharePdf;
}

it('says when the first report will appear', async () => {
  await renderScreen(ReportsScreen, { api: { 'GET /reports': [] } });

  expect(
    await screen.findByText('Your first report appears after your first cycle begins.'),
  ).toBeOnTheScreen();
});

it('does not show a failed request as an empty list', async () => {
  await renderScreen(ReportsScreen);
  await act(() => jest.advanceTimersByTimeAsync(2_000));

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

it('shows a report as finished when its cycle ends at midnight', async () => {
  const ScreenWithEffects = () => (
    <>
      <ReportsScreen />
      <ReportEffects />
    </>
  );
  const { api } = await renderScreen(ScreenWithEffects, {
    api: { 'GET /reports': [{ ...report, status: 'in_progress' }] },
    now: new Date(2027, 0, 7, 23, 59, 30),
  });
  await screen.findByRole('button', { name: /In progress/ });
  api.routes['GET /reports'] = [report];

  await act(() => jest.advanceTimersByTimeAsync(31_000));

  expect(await screen.findByRole('button', { name: /Finished/ })).toBeOnTheScreen();
});

it('tells a day with no symptom from a day with no record', async () => {
  await openReport();

  expect(
    screen.getByRole('img', { name: /^Nausea. Day 1: Grade 2. Day 2: Grade 0. Day 3: No record/ }),
  ).toBeOnTheScreen();
});

it('shows the chosen week of the grid', async () => {
  await openReport();

  fireEvent.press(screen.getByRole('radio', { name: 'Week 2' }));

  expect(screen.getByRole('img', { name: /Day 9: Grade 1/ })).toBeOnTheScreen();
});

it('steps through the weeks of a long cycle', async () => {
  await openReport(
    buildReport({ 9: { nausea: 1 } }, { cycle: { ...FIRST_CYCLE, lengthDays: 42 } }),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Week after' }));

  expect(screen.getByText('Week 2 of 6')).toBeOnTheScreen();
});

it('steps through the weeks when the text is too large for three segments', async () => {
  setFontScale(2);

  await openReport();

  expect(screen.getByText('Week 1 of 3')).toBeOnTheScreen();
});

it('shows no mean for a cycle with no entries', async () => {
  await openReport(buildReport({}));

  expect(screen.getByText('There are no records for this cycle.')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: '– average mood' })).toBeOnTheScreen();
});

it('escapes every name in the shared PDF', async () => {
  const name = '<img src=x> & "Co"';
  const symptoms = report.symptoms.map((symptom) => ({ ...symptom, name }));
  const sharePdf = await openReport({
    ...report,
    participantName: name,
    cycle: { ...FIRST_CYCLE, regimen: name },
    symptoms,
  });

  fireEvent.press(screen.getByRole('button', { name: 'Share as a PDF' }));

  await waitFor(() => expect(sharePdf).toHaveBeenCalled());
  const html = sharePdf.mock.lastCall?.[0].html;
  expect(html).toContain('&#60;img src=x&#62; &#38; &#34;Co&#34;');
  expect(html).not.toContain('<img');
});

it('says so when the PDF cannot be made', async () => {
  const sharePdf = await openReport();
  sharePdf.mockRejectedValue(new Error('No space left on device'));

  fireEvent.press(screen.getByRole('button', { name: 'Share as a PDF' }));

  expect(await screen.findByText("We couldn't make the PDF. Please try again.")).toBeOnTheScreen();
});
