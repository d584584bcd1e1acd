import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface ModelPrompt {
  instructions: string;
  /** Users' text. It is serialized into a message of its own, apart from `instructions`. */
  data: object;
}

/** Everything outside the functions' own logic. An entry point builds it. */
export interface Dependencies {
  firestore: Firestore;
  auth: Auth;
  /** `now` returns milliseconds since the Unix epoch. */
  clock: { now(): number };
  sendEmail(message: EmailMessage): Promise<void>;
  /** Returns the model's reply. Rejects with the `CodedError` `assistantFailed`. */
  completeChat(prompt: ModelPrompt): Promise<string>;
  settings: {
    /** May have a path prefix, and has no trailing slash. */
    storeBaseUrl: string;
    /** The HMAC key for sign-in codes and rate-limit document ids. */
    hashSecret: string;
    modelProviderName: string;
  };
}

export type AdminServices = Pick<Dependencies, 'auth' | 'firestore'>;
