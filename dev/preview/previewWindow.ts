import type { StandInControls, StandInOptions } from '../standIns/standInServices';

/** The options that survive serialization into the page. */
export type PreviewOptions = Omit<StandInOptions, 'choosePhoto'>;

declare global {
  interface Window {
    /** On the emulators, only the members of `PhoneControls` exist. */
    preview: StandInControls;
    /** Set by a Playwright init script, before the app starts. */
    previewOptions?: PreviewOptions;
  }
}
