import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Leaves room for the error that a field shows below itself. */
const MARGIN_BELOW_FIELD = 48;

/**
 * Returns the props with which a scroll view keeps its focused field in view. When the keyboard
 * opens, a screen's footer rises with it and can cover the field, and iOS does not scroll for that.
 */
export function useFocusedFieldScroll(
  scrollViewRef: RefObject<ScrollView | null>,
): ScrollViewProps {
  const contentRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // The measurement fails, and so does nothing, if the field is on another screen.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        contentRef.current,
        (_x, top, _width, height) => {
          const y = Math.min(top, top + height + MARGIN_BELOW_FIELD - viewport.current.height);
          if (y > viewport.current.offset) scrollViewRef.current?.scrollTo({ y });
        },
      );
    });
    return () => subscription.remove();
  }, [scrollViewRef]);

  return {
    innerViewRef: contentRef as RefObject<View>,
    scrollEventThrottle: 100,
    onLayout: ({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y),
  };
}
