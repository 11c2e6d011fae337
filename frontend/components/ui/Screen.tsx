import { router } from 'expo-router';
import { useRef, useState, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusedFieldScroll } from '../../hooks/useFocusedFieldScroll';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { IconButton } from './Button';
import { Heading, Text } from './Text';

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
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refreshContent = () => {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  };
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
          refreshControl={
            onRefresh && <RefreshControl refreshing={isRefreshing} onRefresh={refreshContent} />
          }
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

/** Goes back, or to the start if the screen was opened by a link. */
export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** An `IconButton` at the trailing edge. */
  action?: ReactNode;
}

export function StackHeader(props: HeaderProps & { onBack?: () => void }) {
  const { title, subtitle, action, onBack = navigateBack } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.stackHeader}>
      <IconButton label={t('actions.back')} icon="arrow-left" onPress={onBack} />
      <View style={styles.fill}>
        <Heading isCentered maxFontSizeMultiplier={1.5}>
          {title}
        </Heading>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary" isCentered maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

export function TabHeader({ title, subtitle, action }: HeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.tabHeader}>
      <View style={styles.fill}>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {subtitle}
          </Text>
        )}
        <Heading variant="title" maxFontSizeMultiplier={1.5}>
          {title}
        </Heading>
      </View>
      {action}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, touchSize }) => ({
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
  stackHeader: { flexDirection: 'row', alignItems: 'center', padding: spacing.md },
  action: { minWidth: touchSize },
  tabHeader: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
  },
}));
