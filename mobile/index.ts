import { createFirebaseClients, createFirebaseServices } from './adapters/firebaseServices';
import { createAuthPersistence, createPhoneServices } from './adapters/phoneServices';
import { readSettings } from './adapters/settings';
import { createSystemServices } from './adapters/systemServices';
import { registerApp } from './registerApp';

const { firebaseOptions, ...settings } = readSettings();
const firebaseClients = createFirebaseClients(firebaseOptions, createAuthPersistence());

registerApp({
  settings,
  ...createSystemServices(),
  ...createPhoneServices(),
  ...createFirebaseServices(firebaseClients, settings.storeBaseUrl),
});
