import {
  createFirebaseClients,
  createFirebaseServices,
  type FirebaseServices,
} from '@freguesia/mobile/adapters/firebaseServices';
import type { Services } from '@freguesia/mobile/lib/services';
import { version as appVersion } from '@freguesia/mobile/package.json';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { buildDevStoreBaseUrl, DEV_PORTS, DEV_PROJECT_ID, DEV_SUPPORT_EMAIL } from './devSettings';

/**
 * Returns the production Firebase adapters, connected to the emulators on `host`. In a browser or on a phone,
 * `firestorePort` is the proxy's. Under Node the SDK uses gRPC, which needs the emulator's own.
 */
export function createEmulatorServices(
  host: string,
  persistence: Persistence,
  firestorePort: number = DEV_PORTS.firestore,
): FirebaseServices & Pick<Services, 'settings'> {
  const clients = createFirebaseClients({ projectId: DEV_PROJECT_ID, apiKey: 'demo-api-key' }, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${DEV_PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, firestorePort);
  connectFunctionsEmulator(clients.functions, host, DEV_PORTS.functions);

  const storeBaseUrl = buildDevStoreBaseUrl(host);
  return {
    settings: { storeBaseUrl, supportEmail: DEV_SUPPORT_EMAIL, appVersion },
    ...createFirebaseServices(clients, storeBaseUrl),
  };
}
