import { renderHook } from '@testing-library/react-native';
import type { RefObject } from 'react';
import {
  DeviceEventEmitter,
  TextInput,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { useFocusedFieldScroll } from '../../hooks/useFocusedFieldScroll';

const VIEWPORT_HEIGHT = 300;

/** Opens the keyboard on `field`, and returns the offsets that the scroll view is sent to. */
function openKeyboard(field: { top: number; height: number } | null, offset = 0) {
  const offsets: number[] = [];
  const scrollView = { scrollTo: ({ y }: { y: number }) => offsets.push(y) };
  const scrollViewRef = { current: scrollView as unknown as ScrollView };
  const props = renderHook(() => useFocusedFieldScroll(scrollViewRef)).result.current;
  (props.innerViewRef as RefObject<unknown>).current = {};
  props.onLayout?.({ nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } } as LayoutChangeEvent);
  props.onScroll?.({
    nativeEvent: { contentOffset: { y: offset } },
  } as NativeSyntheticEvent<NativeScrollEvent>);
  const input = field && {
    measureLayout: (_parent: unknown, onSuccess: (...frame: number[]) => void) =>
      onSuccess(0, field.top, 342, field.height),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as never);

  DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } });
  return offsets;
}

it('scrolls a covered field into view, with room for its error', () => {
  expect(openKeyboard({ top: 400, height: 56 })).toEqual([204]);
});

it('shows the top of a field that is taller than the viewport', () => {
  expect(openKeyboard({ top: 400, height: 500 })).toEqual([400]);
});

it('does not scroll to a field that is already in view', () => {
  expect(openKeyboard({ top: 400, height: 56 }, 250)).toEqual([]);
});

it('does not scroll without a focused field', () => {
  expect(openKeyboard(null)).toEqual([]);
});
