import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { EnrolmentForm } from '../../components/enrolment/EnrolmentForm';
import { ProblemResponse } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';

it('clears a refusal when the keyboard opens for a correction', async () => {
  await renderScreen(() => <EnrolmentForm onSubmitted={jest.fn()} />, {
    api: { 'POST /enrol': new ProblemResponse(422, 'roster_mismatch') },
  });
  fireEvent.changeText(await screen.findByLabelText('Participant code'), 'LDN-0201');
  fireEvent.changeText(screen.getByLabelText('Day'), '14');
  fireEvent.changeText(screen.getByLabelText('Month'), '3');
  fireEvent.changeText(screen.getByLabelText('Year'), '1961');
  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent.press(screen.getByRole('button', { name: 'Ask to join' }));
  await screen.findByText(/We couldn't match/);

  act(() => void DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }));

  await waitFor(() => expect(screen.queryByText(/We couldn't match/)).toBeNull());
});
