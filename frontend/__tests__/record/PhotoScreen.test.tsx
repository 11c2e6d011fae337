import { fireEvent, screen } from '@testing-library/react-native';
import { DiaryDayScreen } from '../../components/diary/DiaryDayScreen';
import { PhotoScreen } from '../../components/record/PhotoScreen';
import { buildEntry, buildItem } from '../support/fixtures';
import { renderScreen } from '../support/renderScreen';

const FIRST_PHOTO_ID = '0b8f6c1e-5d0a-4c57-9a55-000000000001';
const SECOND_PHOTO_ID = '0b8f6c1e-5d0a-4c57-9a55-000000000002';
const PHOTO_LABEL = 'Your photo of this symptom';

function renderRoute(initialUrl: string) {
  const item = { ...buildItem('hair_loss', 1), photoIds: [FIRST_PHOTO_ID, SECOND_PHOTO_ID] };
  return renderScreen(() => null, {
    routes: { 'diary/[date]': DiaryDayScreen, 'photo/[photoId]': PhotoScreen },
    initialUrl,
    api: { 'GET /entries': [buildEntry('2027-01-11', [item])] },
  });
}

it('enlarges the photo that she taps in the diary', async () => {
  await renderRoute('/diary/2027-01-11');

  fireEvent.press(await screen.findByRole('button', { name: 'Enlarge photo 2' }));

  expect(screen.getByLabelText(PHOTO_LABEL)).toHaveProp('source', [
    {
      uri: `http://127.0.0.1/photos/${SECOND_PHOTO_ID}`,
      headers: { Authorization: 'Bearer token' },
    },
  ]);
});

it('shows progress until the photo has loaded', async () => {
  await renderRoute(`/photo/${FIRST_PHOTO_ID}`);
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();

  fireEvent(screen.getByLabelText(PHOTO_LABEL), 'load', { nativeEvent: {} });

  expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen();
});

it('loads a failed photo again on request', async () => {
  await renderRoute(`/photo/${FIRST_PHOTO_ID}`);
  fireEvent(screen.getByLabelText(PHOTO_LABEL), 'error', { nativeEvent: {} });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByLabelText(PHOTO_LABEL)).toBeOnTheScreen();
});

it('loads nothing for a link whose photo id is not a UUID', async () => {
  await renderRoute('/photo/..%2Fme');

  expect(screen.getByRole('heading', { name: "This page isn't here" })).toBeOnTheScreen();
  expect(screen.queryByLabelText(PHOTO_LABEL)).not.toBeOnTheScreen();
});
