import { Stack } from 'expo-router';

/** A stack inside the Reports tab, so that a cycle's report keeps the tab bar. */
export function ReportsLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
