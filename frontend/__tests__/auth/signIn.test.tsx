import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { SignInScreen } from '../../components/auth/SignInScreen';
import { ProblemResponse, type FakeRoutes } from '../support/fakeApi';
import { buildAccount } from '../support/fixtures';
import { renderScreen } from '../support/renderScreen';

async function submitEmail(api: FakeRoutes) {
  const rendered = await renderScreen(SignInScreen, { account: null, api });
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'patient@example.org');
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  return rendered;
}

it('stores the token as soon as six digits are pasted', async () => {
  const { adapters } = await submitEmail({
    'POST /auth/code': '',
    'POST /auth/verify': { token: 'new-token', account: buildAccount() },
  });

  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123 456');

  await waitFor(async () => expect(await adapters.tokenStore.read()).toBe('new-token'));
});

it('explains a wrong code', async () => {
  await submitEmail({
    'POST /auth/code': '',
    'POST /auth/verify': new ProblemResponse(422, 'wrong_code'),
  });

  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '123456');

  expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
});

it('explains that the server is unreachable', async () => {
  await submitEmail({});

  expect(await screen.findByText(/We can't reach Calendula/)).toBeOnTheScreen();
});
