import type { FirebaseOptions } from 'firebase/app';
import type { Services } from '../lib/services';
import { version as appVersion } from '../package.json';

function requireSetting(name: string, value: string | undefined): string {
  const trimmedValue = value?.trim();
  if (!trimmedValue) throw new Error(`Setting ${name} is missing: see mobile/.env.example`);
  return trimmedValue;
}

/** Expo inlines a variable only where it is spelled out as `process.env.EXPO_PUBLIC_NAME`. */
export function readSettings(): Services['settings'] & { firebaseOptions: FirebaseOptions } {
  const projectId = requireSetting('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID);
  const apiKey = requireSetting('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY);
  const storeBaseUrl = requireSetting('EXPO_PUBLIC_STORE_BASE_URL', process.env.EXPO_PUBLIC_STORE_BASE_URL);
  const supportEmail = requireSetting('EXPO_PUBLIC_SUPPORT_EMAIL', process.env.EXPO_PUBLIC_SUPPORT_EMAIL);
  if (!storeBaseUrl.startsWith('https://')) {
    throw new Error(`Setting EXPO_PUBLIC_STORE_BASE_URL must start with https://, received ${storeBaseUrl}`);
  }
  return {
    firebaseOptions: { projectId, apiKey },
    storeBaseUrl: storeBaseUrl.replace(/\/+$/, ''),
    supportEmail,
    appVersion,
  };
}
