/** `share` covers text, photos and files. `storage` covers writes only, as when the phone is full. */
export type FailableOperation = 'openUrl' | 'share' | 'copy' | 'upload' | 'storage' | 'contacts' | 'photos';

export interface FailureInjector {
  setFailing(operation: FailableOperation, isFailing: boolean): void;
  throwIfFailing(operation: FailableOperation): void;
}

export function createFailureInjector(): FailureInjector {
  const failingOperations: Partial<Record<FailableOperation, boolean>> = {};
  return {
    setFailing(operation, isFailing) {
      failingOperations[operation] = isFailing;
    },
    throwIfFailing(operation) {
      if (failingOperations[operation]) throw new Error(`injected failure of operation ${operation}`);
    },
  };
}
