const { withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

/** Notifee looks the icon up by name, which the resource shrinker cannot see. */
const KEEP_RULES =
  '<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />\n';

/** Adds `image`, a 96 px white silhouette, as the Android drawable `notification_icon`. */
module.exports = function withNotificationIcon(config, { image }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const writeResource = async (name, content) => {
        const file = path.join(platformProjectRoot, 'app/src/main/res', name);
        await fs.mkdir(path.dirname(file), { recursive: true });
        await fs.writeFile(file, content);
      };
      const icon = await fs.readFile(path.resolve(projectRoot, image));
      await writeResource('drawable-xxxhdpi/notification_icon.png', icon);
      await writeResource('raw/notification_icon_keep.xml', KEEP_RULES);
      return modConfig;
    },
  ]);
};
