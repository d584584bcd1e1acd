import { FUNCTIONS_REGION } from '@freguesia/domain/functionsRegion';
import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';
import type { Services } from '../lib/services';
import { createFirebaseAuth } from './firebaseAuth';
import { createCallFunction } from './firebaseCallables';
import { createFirestoreMediaStore } from './firestoreMediaStore';
import { createFirestoreTransport } from './firestoreTransport';

interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export type FirebaseServices = Pick<Services, 'auth' | 'callFunction' | 'createSyncTransport' | 'createMediaStore'>;

export function createFirebaseClients(options: FirebaseOptions, persistence: Persistence): FirebaseClients {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

export function createFirebaseServices(clients: FirebaseClients, storeBaseUrl: string): FirebaseServices {
  return {
    auth: createFirebaseAuth(clients.auth),
    callFunction: createCallFunction(clients.functions),
    createSyncTransport: (accountId) => createFirestoreTransport(clients.firestore, accountId),
    createMediaStore: (accountId) => createFirestoreMediaStore(clients.firestore, accountId, storeBaseUrl),
  };
}
