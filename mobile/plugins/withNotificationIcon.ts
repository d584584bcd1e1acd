/// <reference types="node" />
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

const DRAWABLE_PATH = 'app/src/main/res/drawable-xxxhdpi/notification_icon.png';

/** Adds `iconPath`, a 96 px white-on-transparent PNG, as the drawable that Notifee shows in Android's status bar. */
export const withNotificationIcon: ConfigPlugin<string> = (config, iconPath) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(path.resolve(projectRoot, iconPath), path.join(platformProjectRoot, DRAWABLE_PATH));
      return modConfig;
    },
  ]);
