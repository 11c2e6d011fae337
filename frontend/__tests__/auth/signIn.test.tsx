import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Platform } from 'react-native';
import { IntroductionScreen } from '../../components/auth/IntroductionScreen';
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

it('announces an error itself only on iOS, which has no live regions', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions').mockClear();

  await submitEmail({});
  await screen.findByText(/We can't reach Calendula/);

  expect(announce).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

describe('with an earlier screen on the stack', () => {
  async function openRoute(href: '/sign-in' | '/introduction') {
    await renderScreen(() => null, {
      account: null,
      api: { 'POST /auth/code': '' },
      routes: { 'sign-in': SignInScreen, introduction: IntroductionScreen },
    });
    act(() => router.push(href));
  }

  it('goes back from the code to the typed address', async () => {
    await openRoute('/sign-in');
    fireEvent.changeText(await screen.findByLabelText('E-mail address'), 'patient@example.org');
    fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
    await screen.findByLabelText('Six-digit code');

    act(() => router.back());

    expect(await screen.findByDisplayValue('patient@example.org')).toBeOnTheScreen();
  });

  it('goes back one page of the introduction', async () => {
    await openRoute('/introduction');
    fireEvent.press(await screen.findByRole('button', { name: 'Next' }));

    act(() => router.back());

    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  });

  it('skips from a later page of the introduction', async () => {
    await openRoute('/introduction');
    fireEvent.press(await screen.findByRole('button', { name: 'Next' }));

    fireEvent.press(screen.getByRole('button', { name: 'Skip' }));

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });
});
