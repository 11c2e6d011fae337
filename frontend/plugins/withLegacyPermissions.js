const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Declares each permission in `maxApiLevels` only up to its API level, whatever a library asks. */
module.exports = function withLegacyPermissions(config, maxApiLevels) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const others = (manifest['uses-permission'] ?? []).filter(
      (permission) => !(permission.$['android:name'] in maxApiLevels),
    );
    const limited = Object.entries(maxApiLevels).map(([name, maxApiLevel]) => ({
      $: {
        'android:name': name,
        'android:maxSdkVersion': String(maxApiLevel),
        'tools:replace': 'android:maxSdkVersion',
      },
    }));
    manifest['uses-permission'] = [...others, ...limited];
    return modConfig;
  });
};
