import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { View } from 'react-native';
import { SessionProvider, useSessionState } from '../../context/SessionContext';
import { SheetQueueProvider } from '../../context/SheetQueueContext';
import { useTheme } from '../../hooks/useTheme';
import { fontScaleStore } from '../../services/fontScale';
import { getDestination } from '../../utils/destination';

export function RootLayout() {
  const { scheme, colors } = useTheme();
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  useEffect(() => void fontScaleStore.load().catch(console.warn), []);
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.background } }}>
      <StatusBar style="auto" />
      {/* This colour shows between the splash screen and the first screen. */}
      <View style={{ flex: 1, backgroundColor: colors.background }}>
        <SessionProvider>
          <SheetQueueProvider>
            <RootStack />
          </SheetQueueProvider>
        </SessionProvider>
      </View>
    </ThemeProvider>
  );
}

function RootStack() {
  const destination = getDestination(useSessionState());
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={destination === 'home'}>
        <Stack.Screen name="(patient)" />
      </Stack.Protected>
      <Stack.Protected guard={destination === 'applicant'}>
        <Stack.Screen name="enrolment" />
      </Stack.Protected>
      <Stack.Protected guard={destination === 'closed'}>
        <Stack.Screen name="closed" />
      </Stack.Protected>
      <Stack.Protected guard={destination === 'welcome'}>
        <Stack.Screen name="(public)" />
      </Stack.Protected>
    </Stack>
  );
}
