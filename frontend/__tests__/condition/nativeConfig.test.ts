/** Checks the manifest and Info.plist that Expo generates from app.config.ts and every plugin. */
import { colorsByScheme } from '@calendula/common';
import { execFileSync } from 'node:child_process';
import path from 'node:path';

interface Element {
  $: Record<string, string>;
}

interface Introspection {
  plugins: unknown[];
  _internal: {
    modResults: {
      android: {
        manifest: {
          manifest: Record<'uses-permission' | 'uses-permission-sdk-23' | 'application', Element[]>;
        };
        gradleProperties: { key?: string; value?: string }[];
      };
      ios: Record<'infoPlist' | 'entitlements', Record<string, unknown>>;
    };
  };
}

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  cwd: path.join(__dirname, '../..'),
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://diary.example.org:8443',
  },
  encoding: 'utf8',
});
const config = JSON.parse(output) as Introspection;
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const permissions = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']].map(
  ({ $ }) => ({
    name: $['android:name']?.replace('android.permission.', ''),
    maxApiLevel: $['android:maxSdkVersion'],
    flags: $['android:usesPermissionFlags'],
    isRemoved: $['tools:node'] === 'remove',
  }),
);

describe('Android', () => {
  it('declares only the permissions that a feature needs', () => {
    const declared = permissions
      .filter(({ isRemoved }) => !isRemoved)
      .map(({ name, maxApiLevel }) => (maxApiLevel ? `${name} <= ${maxApiLevel}` : name));

    expect(declared.sort()).toEqual([
      'ACCESS_COARSE_LOCATION <= 30',
      'ACCESS_FINE_LOCATION <= 30',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH <= 30',
      'BLUETOOTH_ADMIN <= 30',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE <= 28',
      'health.READ_STEPS',
    ]);
  });

  it('removes the permissions that libraries would merge in', () => {
    expect(permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name)).toEqual([
      'ACCESS_NOTIFICATION_POLICY',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('derives no location from a scan', () => {
    expect(permissions.find(({ name }) => name === 'BLUETOOTH_SCAN')?.flags).toBe(
      'neverForLocation',
    );
  });

  it('keeps the diary out of cloud backups', () => {
    expect(manifest.application[0]?.$['android:allowBackup']).toBe('false');
  });

  it("builds for Health Connect's minimum API level", () => {
    expect(android.gradleProperties.find(({ key }) => key === 'android.minSdkVersion')?.value).toBe(
      '26',
    );
  });
});

describe('iOS', () => {
  // expo-dev-client adds the local network text, and strips it from release builds.
  const usageKeys = Object.keys(ios.infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  it('describes only the permissions that a feature needs', () => {
    expect(usageKeys.sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(usageKeys)("replaces the library's default for %s", (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Calendula /);
  });

  it('runs in the background only for calls', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['voip']);
  });

  it("associates passkeys with the server's host", () => {
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'webcredentials:diary.example.org',
    ]);
  });

  it('has the HealthKit entitlement', () => {
    expect(ios.entitlements['com.apple.developer.healthkit']).toBe(true);
  });
});

it("gives the splash screen each theme's background", () => {
  const splashScreen = config.plugins.find(
    (plugin) => Array.isArray(plugin) && plugin[0] === 'expo-splash-screen',
  );

  expect(splashScreen).toMatchObject([
    'expo-splash-screen',
    {
      backgroundColor: colorsByScheme.light.background,
      dark: { backgroundColor: colorsByScheme.dark.background },
    },
  ]);
});
