import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { PagerProps } from '../../services/guidance/ports';

export function NativePager({ pageIndex, onPageChange, children }: PagerProps) {
  const pagerRef = useRef<PagerView>(null);
  const selectedIndexRef = useRef(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (pageIndex === selectedIndexRef.current) return;
    if (isMotionReduced) pagerRef.current?.setPageWithoutAnimation(pageIndex);
    else pagerRef.current?.setPage(pageIndex);
  }, [pageIndex, isMotionReduced]);
  return (
    <PagerView
      ref={pagerRef}
      style={styles.pager}
      onPageSelected={({ nativeEvent: { position } }) => {
        selectedIndexRef.current = position;
        onPageChange(position);
      }}
    >
      {children.map((page) => (
        <View key={page.key} collapsable={false}>
          {page}
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
