import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { WithdrawalScreen } from '../../components/settings/WithdrawalScreen';
import { renderScreen } from '../support/renderScreen';

it('asks before a typed note is lost', async () => {
  await renderScreen(() => null, { routes: { 'settings/withdrawal': WithdrawalScreen } });
  act(() => router.push('/settings/withdrawal'));
  fireEvent.changeText(await screen.findByLabelText(/Anything you'd like to tell/), 'Too tired');

  fireEvent.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
});
