import type { Dependencies } from '@freguesia/functions/src/dependencies';
import { buildDevStoreBaseUrl } from '../devSettings';

/** `publicHost` is the address at which browsers and phones reach the Functions emulator. */
export function buildDevFunctionSettings(publicHost: string): Dependencies['settings'] {
  return {
    storeBaseUrl: buildDevStoreBaseUrl(publicHost),
    hashSecret: 'development-only-hash-secret',
    modelProviderName: 'Modelo de demonstração',
  };
}
