import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ContactList } from '../../components/help/ContactList';
import { renderScreen } from '../support/renderScreen';

it('says which number to dial on a device without a dialler', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No app handles tel:'));
  await renderScreen(ContactList);

  fireEvent.press(await screen.findByRole('button', { name: /^24-hour line/ }));

  expect(await screen.findByText(/Dial 020 7946 0123 on a phone/)).toBeOnTheScreen();
});
