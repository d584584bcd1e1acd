// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { colors } from './lib/theme';
import { version } from './package.json';
import { withAsyncStorageSize } from './plugins/withAsyncStorageSize';
import { withLegacyCameraStorage } from './plugins/withLegacyCameraStorage';
import { withNotificationIcon } from './plugins/withNotificationIcon';

interface AppIdentity {
  name: string;
  applicationId: string;
  scheme: string;
}

/** Valid from this workspace and from dev/, which builds on this config. */
export const ICONS_DIRECTORY = '../mobile/assets/icons';
/** Gradle resolves it from android/app. */
const NOTIFEE_MAVEN_REPOSITORY = '../../../node_modules/@notifee/react-native/android/libs';

/** Declared by a library or by Expo's template, and not used by the app. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'ACCESS_NOTIFICATION_POLICY',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'READ_EXTERNAL_STORAGE',
  'SCHEDULE_EXACT_ALARM',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_CONTACTS',
];

export function buildAppConfig({ name, applicationId, scheme }: AppIdentity): ExpoConfig {
  const config: ExpoConfig = {
    name,
    slug: scheme,
    scheme,
    version,
    platforms: ['android', 'ios'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: colors.background,
    primaryColor: colors.accent,
    icon: `${ICONS_DIRECTORY}/icon.png`,
    ios: {
      bundleIdentifier: applicationId,
      config: { usesNonExemptEncryption: false },
      infoPlist: { CFBundleDevelopmentRegion: 'pt-BR', CFBundleLocalizations: ['pt-BR'] },
    },
    android: {
      package: applicationId,
      // A restored backup would hold another phone's session and an outdated mutation queue.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${ICONS_DIRECTORY}/adaptive-foreground.png`,
        monochromeImage: `${ICONS_DIRECTORY}/adaptive-monochrome.png`,
        backgroundColor: colors.accentDark,
      },
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map((permission) => `android.permission.${permission}`),
    },
    plugins: [
      // By default a release also opens a list of its route files, at /_sitemap.
      ['expo-router', { sitemap: false }],
      [
        '@react-native-community/datetimepicker',
        { android: { datePicker: { colorAccent: { light: colors.accent } } } },
      ],
      [
        'expo-splash-screen',
        { image: `${ICONS_DIRECTORY}/splash.png`, imageWidth: 160, backgroundColor: colors.accentDark },
      ],
      ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_MAVEN_REPOSITORY] } }],
      [
        'expo-contacts',
        {
          contactsPermission:
            'O Freguesia mostra sua agenda para você escolher quem vira cliente. Só os contatos escolhidos são salvos.',
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'O Freguesia usa a câmera para você fotografar seus produtos.',
          photosPermission: 'O Freguesia usa as fotos que você escolher para mostrar seus produtos.',
          microphonePermission: false,
        },
      ],
    ],
  };
  return withNotificationIcon(
    withLegacyCameraStorage(withAsyncStorageSize(config)),
    `${ICONS_DIRECTORY}/notification.png`,
  );
}

export default buildAppConfig({ name: 'Freguesia', applicationId: 'br.com.freguesia.app', scheme: 'freguesia' });
