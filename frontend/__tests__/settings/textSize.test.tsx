import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { TextSizeScreen } from '../../components/settings/SettingsPages';
import { Text, TextField } from '../../components/ui';
import { FontScaleStore, fontScaleStore, type TextSize } from '../../services/fontScale';
import { renderScreen } from '../support/renderScreen';

async function setScales(systemScale: number, textSize: TextSize) {
  const window = { ...Dimensions.get('window'), fontScale: systemScale };
  await act(() => {
    Dimensions.set({ window, screen: window });
    return fontScaleStore.setTextSize(textSize);
  });
}

beforeEach(() => setScales(1, 'standard'));

it.each([
  [1, 'larger', 1.5],
  [1.25, 'large', 1.5],
  [1.5, 'largest', 2],
  [3, 'largest', 3],
] as const)('combines a system scale of %d and %s text into %d', async (scale, size, expected) => {
  await setScales(scale, size);

  expect(fontScaleStore.getState().fontScale).toBe(expected);
});

it('follows a change of the system scale', async () => {
  await setScales(1, 'large');
  const window = { ...Dimensions.get('window'), fontScale: 1.25 };

  Dimensions.set({ window, screen: window });

  expect(fontScaleStore.getState().fontScale).toBe(1.5);
});

it('enlarges text only by what the system does not', async () => {
  await setScales(1.25, 'largest');

  render(<Text variant="body">Nausea</Text>);

  expect(screen.getByText('Nausea')).toHaveStyle({
    fontSize: expect.closeTo(27.2) as number,
    lineHeight: 40,
  });
});

it('enlarges text no further than maxFontSizeMultiplier', async () => {
  await setScales(1, 'largest');

  render(<Text maxFontSizeMultiplier={1.5}>Nausea</Text>);

  expect(screen.getByText('Nausea')).toHaveStyle({ fontSize: 25.5 });
});

it('does not enlarge text whose allowFontScaling is false', async () => {
  await setScales(1, 'largest');

  render(<Text allowFontScaling={false}>Nausea</Text>);

  expect(screen.getByText('Nausea')).toHaveStyle({ fontSize: 17 });
});

it('enlarges the value of a text field', async () => {
  await setScales(1, 'largest');

  render(<TextField label="Note" />);

  expect(screen.getByLabelText('Note')).toHaveStyle({ fontSize: 34 });
});

it('loads the chosen text size after a restart', async () => {
  await renderScreen(TextSizeScreen);
  fireEvent.press(screen.getByRole('radio', { name: 'Larger' }));

  const restartedStore = new FontScaleStore();
  await act(() => restartedStore.load());

  expect(restartedStore.getState().textSize).toBe('larger');
});

it('says so when the text size cannot be stored', async () => {
  await renderScreen(TextSizeScreen);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Storage is full'));

  fireEvent.press(screen.getByRole('radio', { name: 'Larger' }));

  expect(await screen.findByText(/space/)).toBeOnTheScreen();
});
