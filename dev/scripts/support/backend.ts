import { startEmulators } from './emulators';

interface BackendOptions {
  /** Starts only the Auth and Firestore emulators. */
  withoutFunctions?: boolean;
}

export async function startBackend(_options: BackendOptions = {}): Promise<void> {
  await startEmulators({ emulatorNames: ['auth', 'firestore'] });
}
