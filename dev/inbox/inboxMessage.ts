import { SIGN_IN_CODE_LENGTH } from '@freguesia/domain/limits';

export interface InboxMessage {
  /** The SMTP envelope's recipients. */
  recipients: string[];
  subject: string;
  text: string;
  html: string;
}

const SIGN_IN_SUBJECT_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}(?= .*código)`);

/** Returns the code of a sign-in e-mail, or undefined for any other message. */
export function extractSignInCode({ subject }: InboxMessage): string | undefined {
  return SIGN_IN_SUBJECT_PATTERN.exec(subject)?.[0];
}
