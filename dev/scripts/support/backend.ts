import { bundleFunctions } from '@freguesia/functions/build/bundleFunctions';
import { DEV_PORTS, LOOPBACK_HOST } from '../../devSettings';
import type { InboxMessage } from '../../inbox/inboxMessage';
import { startInboxServer } from '../../inbox/inboxServer';
import { startModelServer } from '../../model/modelServer';
import { startEmulators } from './emulators';
import { startFirestoreProxy } from './firestoreProxy';
import { LOOPBACK_HOSTS, type Hosts } from './hosts';
import { resolveFromRoot } from './paths';
import { assertEmulatorToolsInstalled, assertPortsAvailable } from './prerequisites';

interface BackendOptions {
  hosts?: Hosts;
  /** Starts only the Auth and Firestore emulators. */
  withoutFunctions?: boolean;
  onEmail?: (message: InboxMessage) => void;
}

/** Starts the emulators with the dev functions, the inbox and the model stand-in. All stop when the script ends. */
export async function startBackend({
  hosts = LOOPBACK_HOSTS,
  withoutFunctions,
  onEmail,
}: BackendOptions = {}): Promise<void> {
  assertEmulatorToolsInstalled();
  await assertPortsAvailable(hosts.bindHost, [
    'auth',
    'firestore',
    'firestoreWebSocket',
    'firestoreProxy',
    'functions',
  ]);
  await assertPortsAvailable(LOOPBACK_HOST, ['emulatorHub', 'smtp', 'inbox', 'model']);
  await startFirestoreProxy({
    host: hosts.bindHost,
    port: DEV_PORTS.firestoreProxy,
    emulatorPort: DEV_PORTS.firestore,
  });
  if (withoutFunctions) return startEmulators(['auth', 'firestore'], hosts);

  await bundleFunctions({
    entryPath: resolveFromRoot('dev/functions/index.ts'),
    outputDirectory: resolveFromRoot('dev/functions/dist'),
  });
  await startInboxServer({ smtpPort: DEV_PORTS.smtp, httpPort: DEV_PORTS.inbox, onEmail });
  await startModelServer({ host: LOOPBACK_HOST, port: DEV_PORTS.model });
  await startEmulators(['auth', 'firestore', 'functions'], hosts);
}
