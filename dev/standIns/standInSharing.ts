import type { SharingService } from '@freguesia/mobile/lib/services';
import type { FailableOperation, FailureInjector } from './failureInjector';

/** What the app handed to the system, oldest first. */
export interface SharingRecords {
  openedUrls: string[];
  sharedTexts: string[];
  sharedPhotoUrls: string[];
  sharedFiles: Parameters<SharingService['shareTextFile']>[0][];
  copiedTexts: string[];
}

export function createStandInSharing(failures: FailureInjector): { service: SharingService; records: SharingRecords } {
  const records: SharingRecords = {
    openedUrls: [],
    sharedTexts: [],
    sharedPhotoUrls: [],
    sharedFiles: [],
    copiedTexts: [],
  };

  function createRecorder<Value>(operation: FailableOperation, values: Value[]): (value: Value) => Promise<void> {
    return async (value) => {
      failures.throwIfFailing(operation);
      values.push(value);
    };
  }

  const service: SharingService = {
    openUrl: createRecorder('openUrl', records.openedUrls),
    shareText: createRecorder('share', records.sharedTexts),
    sharePhoto: createRecorder('share', records.sharedPhotoUrls),
    shareTextFile: createRecorder('share', records.sharedFiles),
    copyText: createRecorder('copy', records.copiedTexts),
  };
  return { service, records };
}
