import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { CalendarEffects } from '../../components/calendar/CalendarEffects';
import { UnsentReminderOffer } from '../../components/sync/UnsentReminderOffer';
import { createNotifierStandIn } from '../../dev/calendar/notifier';
import type { PermissionState } from '../../services/permissions';
import { useEnqueueWrite } from '../../services/sync/hooks';
import { renderScreen } from '../support/renderScreen';

const OFFER = { name: /^Remind me until it is sent/ };

/** Renders the offer with one write that cannot be sent. */
async function renderOffer(permission: PermissionState, isAlerting: boolean) {
  function Home() {
    const enqueueWrite = useEnqueueWrite();
    useEffect(() => {
      void enqueueWrite({
        path: '/withdrawal-requests',
        body: { note: '' },
        resourceKey: 'write',
        title: 'Write',
        summary: '',
        isAlerting,
      });
    }, [enqueueWrite]);
    return (
      <>
        <UnsentReminderOffer />
        <CalendarEffects />
      </>
    );
  }
  const notifier = createNotifierStandIn({ permission });
  await renderScreen(Home, { adapters: { notifier } });
  await act(() => jest.advanceTimersByTimeAsync(100));
  return notifier;
}

it('does not prompt until the offer is pressed', async () => {
  const notifier = await renderOffer('undetermined', true);

  expect(screen.queryByRole('button', OFFER)).toBeOnTheScreen();
  expect(await notifier.getPermission()).toBe('undetermined');
});

it('schedules the notifications as soon as they are allowed', async () => {
  const notifier = await renderOffer('undetermined', true);

  fireEvent.press(screen.getByRole('button', OFFER));

  await waitFor(() => expect(notifier.scheduled.has('unsent/5')).toBe(true));
  expect(screen.queryByRole('button', OFFER)).toBeNull();
});

it.each([
  ['granted', true],
  ['denied', true],
  ['undetermined', false],
] as const)('is absent if the permission is %s and isAlerting is %s', async (state, isAlerting) => {
  await renderOffer(state, isAlerting);

  expect(screen.queryByRole('button', OFFER)).toBeNull();
});
