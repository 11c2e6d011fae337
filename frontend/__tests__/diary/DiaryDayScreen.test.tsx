import type { Schema } from '@calendula/common';
import { screen } from '@testing-library/react-native';
import { DiaryDayScreen } from '../../components/diary/DiaryDayScreen';
import { buildEntry, buildItem } from '../support/fixtures';
import { renderScreen } from '../support/renderScreen';

const MILD_FEVER_ANCHOR = 'Up to 39 °C (102.2 °F), or I felt shivery';
const GRADE_NOT_CHOSEN = 'You did not choose how bad it was.';

function renderDay(item: Schema<'SymptomItem'>) {
  return renderScreen(() => null, {
    routes: { 'diary/[date]': DiaryDayScreen },
    initialUrl: '/diary/2027-01-11',
    api: { 'GET /entries': [buildEntry('2027-01-11', [item])] },
  });
}

it('describes a grade that she chose in the words that she chose', async () => {
  await renderDay(buildItem('fever', 1));

  expect(await screen.findByText(MILD_FEVER_ANCHOR)).toBeOnTheScreen();
  expect(screen.queryByText(GRADE_NOT_CHOSEN)).not.toBeOnTheScreen();
});

it('says that she did not choose a derived grade', async () => {
  await renderDay({ ...buildItem('fever', 1), isGradeDerived: true });

  expect(await screen.findByText(GRADE_NOT_CHOSEN)).toBeOnTheScreen();
  expect(screen.queryByText(MILD_FEVER_ANCHOR)).not.toBeOnTheScreen();
});
