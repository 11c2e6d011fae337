import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Calendula',
  slug: 'calendula',
  scheme: 'calendula',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'org.calendula.app' },
  android: { package: 'org.calendula.app', allowBackup: false },
  plugins: ['expo-router', 'expo-localization'],
};

export default config;
