import { createSystemServices } from '@freguesia/mobile/adapters/systemServices';
import type { Services } from '@freguesia/mobile/lib/services';
import { browserLocalPersistence } from 'firebase/auth';
import { DEV_PORTS } from '../devSettings';
import { createEmulatorServices } from '../emulatorServices';
import { createFailureInjector } from '../standIns/failureInjector';
import { parseScenarioName } from '../standIns/scenarios';
import { createStandInPhone, type PhoneControls } from '../standIns/standInPhone';
import { createStandInServices } from '../standIns/standInServices';
import { choosePhotoFile } from './choosePhotoFile';
import type { PreviewOptions } from './previewWindow';

/** Runs `scenarioName` in memory or, when it is null, connects to the emulators on the page's host. */
export function createPreviewServices(
  scenarioName: string | null,
  previewOptions: PreviewOptions = {},
): { services: Services; controls: PhoneControls } {
  const options = { ...previewOptions, choosePhoto: choosePhotoFile };
  if (scenarioName !== null) {
    return createStandInServices({ now: Date.now(), ...options, scenario: parseScenarioName(scenarioName) });
  }

  const systemServices = createSystemServices();
  const emulatorServices = createEmulatorServices(
    window.location.hostname,
    browserLocalPersistence,
    DEV_PORTS.firestoreProxy,
  );
  const phone = createStandInPhone(options, systemServices.clock, createFailureInjector());
  return { services: { ...systemServices, ...emulatorServices, ...phone.services }, controls: phone.controls };
}
