import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PERMISSION_ATTRIBUTES = {
  'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
  'android:maxSdkVersion': '28',
  'tools:replace': 'android:maxSdkVersion',
};

/** Limits the storage permission to Android 9 and older, where expo-image-picker's camera needs it. */
export const withLegacyCameraStorage: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => permission.$['android:name'] !== PERMISSION_ATTRIBUTES['android:name'],
    );
    manifest['uses-permission'] = [...otherPermissions, { $: PERMISSION_ATTRIBUTES }];
    return modConfig;
  });
