import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from '../devSettings';

/** The environment variables that point firebase-admin and @firebase/rules-unit-testing at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: DEV_PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.auth}`,
  // Without it, Google's auth library probes the Compute Engine metadata server.
  METADATA_SERVER_DETECTION: 'none',
};
