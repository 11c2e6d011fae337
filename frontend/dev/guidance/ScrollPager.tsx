import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { PagerProps } from '../../services/guidance/ports';

const SETTLED_TOLERANCE_PIXELS = 2;

/** Stands in for react-native-pager-view, which has no browser build. */
export function ScrollPager({ pageIndex, onPageChange, children }: PagerProps) {
  const scrollRef = useRef<ScrollView>(null);
  const [size, setSize] = useState({ width: 0, height: 0 });
  useEffect(
    () => scrollRef.current?.scrollTo({ x: pageIndex * size.width, animated: false }),
    [pageIndex, size.width],
  );
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      style={{ flex: 1 }}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        const nearestIndex = Math.round(contentOffset.x / size.width);
        const distance = Math.abs(contentOffset.x - nearestIndex * size.width);
        const isResizing = Math.abs(layoutMeasurement.width - size.width) >= 1;
        if (!isResizing && distance < SETTLED_TOLERANCE_PIXELS) onPageChange(nearestIndex);
      }}
    >
      {children.map((page) => (
        <View key={page.key} style={{ width: size.width, height: size.height }}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}
