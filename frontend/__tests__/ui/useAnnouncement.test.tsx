import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
const listMessages = () => announce.mock.calls.map(([message]) => message);

beforeEach(() => announce.mockClear());

it('announces each new message once on iOS, and leaves Android to aria-live', () => {
  const { rerender } = renderHook(useAnnouncement, { initialProps: 'Saved' });

  rerender('Saved');
  rerender('Sent');

  expect(listMessages()).toEqual(Platform.select({ ios: ['Saved', 'Sent'], android: [] }));
});

it('announces nothing without a message', () => {
  renderHook(() => useAnnouncement(undefined));

  expect(listMessages()).toEqual([]);
});
