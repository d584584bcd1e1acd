import { FUNCTIONS_REGION } from '@freguesia/domain/functionsRegion';

// The app's dev entry imports this module, so it must not import Node's built-in modules.

/** The `demo-` prefix keeps the Firebase CLI from calling any real project. */
export const DEV_PROJECT_ID = 'demo-freguesia';

export const DEV_SUPPORT_EMAIL = 'suporte@example.com';

export const LOOPBACK_HOST = '127.0.0.1';

/** firebase.dev.json repeats the emulators' ports. */
export const DEV_PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  firestoreProxy: 8027,
  functions: 5001,
  emulatorHub: 4400,
  smtp: 2525,
  inbox: 8025,
  model: 8026,
} as const;

export function buildDevFunctionUrl(host: string, functionName: string): string {
  return `http://${host}:${DEV_PORTS.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

export function buildDevStoreBaseUrl(host: string): string {
  return buildDevFunctionUrl(host, 'loja');
}

export function buildDevAppOrigin(host: string): string {
  return `http://${host}:${DEV_PORTS.app}`;
}

/** Expo serves dev/public at the app's origin. */
export function buildDemoPhotoBaseUrl(host: string): string {
  return `${buildDevAppOrigin(host)}/demo-photos`;
}
