import { useRef, type ReactNode, type RefObject } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedFieldScroll } from '../../hooks/useFocusedFieldScroll';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { createStyles, useTheme } from '../../hooks/useTheme';

interface ScreenProps {
  /** A `StackHeader` or a `TabHeader`. It stays put while the content scrolls. */
  header?: ReactNode;
  /** The screen's main actions, which stay above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the content is a list or a pager, which scrolls and pads itself. */
  isScrollable?: boolean;
  /** True above the tab bar, which already clears the home bar. */
  isTab?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: RefObject<ScrollView | null>;
  children: ReactNode;
}

export function Screen(props: ScreenProps) {
  const { header, footer, isScrollable = true, isTab, onRefresh, scrollRef, children } = props;
  const { spacing } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const defaultScrollRef = useRef<ScrollView>(null);
  const scrollViewRef = scrollRef ?? defaultScrollRef;
  const scrollViewProps = useFocusedFieldScroll(scrollViewRef);
  const refreshProps = usePullToRefresh(async () => onRefresh?.());
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, { paddingTop: insets.top }]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          {...scrollViewProps}
          ref={scrollViewRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) },
          ]}
          refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>{children}</View>
      )}
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: spacing.md + bottomInset }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
