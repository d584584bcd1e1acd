import { CodedError } from '@freguesia/domain/codedError';
import type { Dependencies, EmailMessage } from '@freguesia/functions/src/dependencies';
import { LOOPBACK_HOST } from '../devSettings';
import { buildDevFunctionSettings } from '../functions/devFunctionSettings';
import { getAdminServices } from './adminServices';

export interface TestDependencies extends Dependencies {
  /** The messages passed to the default `sendEmail`, oldest first. */
  sentEmails: EmailMessage[];
}

/** Returns dependencies for calling a handler in-process, against the Auth and Firestore emulators. */
export function createTestDependencies(overrides: Partial<Dependencies> = {}): TestDependencies {
  const sentEmails: EmailMessage[] = [];
  return {
    ...getAdminServices(),
    clock: { now: () => Date.now() },
    sendEmail: async (message) => {
      sentEmails.push(message);
    },
    completeChat: async () => {
      throw new CodedError('assistantFailed', 'createTestDependencies received no completeChat override');
    },
    settings: buildDevFunctionSettings(LOOPBACK_HOST),
    sentEmails,
    ...overrides,
  };
}
