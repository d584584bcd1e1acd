import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { Account } from '@freguesia/domain/documents/account';
import type { DocumentReference } from 'firebase-admin/firestore';
import type { PromptData } from './promptData';

/** What one `assist` request works with. */
export interface AssistantContext {
  account: Account;
  accountReference: DocumentReference;
  /** In São Paulo. */
  today: CalendarDate;
  promptModel(instructions: string, data: PromptData): Promise<string>;
}
