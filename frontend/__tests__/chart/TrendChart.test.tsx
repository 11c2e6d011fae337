import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { TrendChart } from '../../components/chart/TrendChart';
import '../../i18n';

const points = [{ label: 'Monday' }, { label: 'Tuesday' }, { label: 'Wednesday' }];

function renderChart(values: (number | null)[]) {
  return renderAsync(
    <TrendChart kind="line" title="Pulse" points={points} series={[{ name: 'Resting', values }]} />,
  );
}

it('describes its range without counting a gap as zero', async () => {
  await renderChart([72, null, 80]);

  expect(screen.getByRole('img', { name: 'Pulse. Resting: from 72 to 80.' })).toBeOnTheScreen();
});

it('names each gap in its table', async () => {
  await renderChart([72, null, 80]);

  await fireEventAsync.press(screen.getByRole('button', { name: 'Show as a table: Pulse' }));

  expect(screen.getAllByText('No record')).toHaveLength(1);
});

it('says so when it has no values', async () => {
  await renderChart([null, null, null]);

  expect(screen.getByText('Nothing to show for these days.')).toBeOnTheScreen();
});
