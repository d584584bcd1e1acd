import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { DEV_PROJECT_ID } from '../devSettings';
import { EMULATOR_ENVIRONMENT } from './emulatorEnvironment';

/** Returns the Admin SDK's clients, always connected to the emulators. */
export function getAdminServices(): { firestore: Firestore; auth: Auth } {
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  const app = getApps()[0] ?? initializeApp({ projectId: DEV_PROJECT_ID });
  return { firestore: getFirestore(app), auth: getAuth(app) };
}
