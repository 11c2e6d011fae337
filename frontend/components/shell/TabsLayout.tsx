import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Tabs } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, useTheme } from '../../hooks/useTheme';
import { Icon, Text, Touchable } from '../ui';

const TABS = [
  { route: 'index', label: 'today', icon: 'home-variant-outline', activeIcon: 'home-variant' },
  {
    route: 'calendar',
    label: 'calendar',
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
  },
  { route: 'condition', label: 'condition', icon: 'heart-pulse', activeIcon: 'heart-pulse' },
  { route: 'reports', label: 'reports', icon: 'chart-box-outline', activeIcon: 'chart-box' },
] as const;

export function TabsLayout() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const styles = useStyles();
  // A stack in the active tab answers this event by returning to its first screen.
  const selectTab = (name: string) => {
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (target !== state.routes[state.index]?.key) navigation.navigate(name);
  };
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {TABS.map(({ route, label, icon, activeIcon }) => {
        const isActive = state.routes[state.index]?.name === route;
        return (
          <Touchable
            key={route}
            role="tab"
            label={t(`tabs.${label}`)}
            aria-selected={isActive}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <View style={[styles.pill, isActive && styles.activePill]}>
              <Icon
                name={isActive ? activeIcon : icon}
                color={isActive ? 'onAccent' : 'textSecondary'}
              />
            </View>
            <Text
              variant={isActive ? 'captionStrong' : 'caption'}
              color={isActive ? 'text' : 'textSecondary'}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${label}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  pill: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, borderRadius: radius.pill },
  activePill: { backgroundColor: colors.accentLight },
}));
