import { createAuthPersistence, createPhoneServices } from '@freguesia/mobile/adapters/phoneServices';
import { createSystemServices } from '@freguesia/mobile/adapters/systemServices';
import { registerApp } from '@freguesia/mobile/registerApp';
import Constants from 'expo-constants';
import { DEV_PORTS } from './devSettings';
import { createEmulatorServices } from './emulatorServices';

// The emulators run on the computer that serves the bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0];
if (!host) throw new Error('expoConfig.hostUri is missing: load the app from `npm run dev -- --lan`');

registerApp({
  ...createSystemServices(),
  ...createPhoneServices(),
  ...createEmulatorServices(host, createAuthPersistence(), DEV_PORTS.firestoreProxy),
});
