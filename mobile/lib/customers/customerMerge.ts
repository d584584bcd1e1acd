import type { Birthday } from '@freguesia/domain/birthday';
import type { Collections } from '@freguesia/domain/documents/collections';
import {
  buildRepurchasePreferenceId,
  customerSchema,
  repurchasePreferenceSchema,
  type Customer,
} from '@freguesia/domain/documents/customer';
import { MAX_REMINDER_DATE_COUNT } from '@freguesia/domain/limits';
import { formatPhone } from '@freguesia/domain/phone';
import type { LatestPurchase } from '@freguesia/domain/repurchase/latestPurchases';
import { splitSearchTerms } from '@freguesia/domain/text';
import type { Write } from '@freguesia/domain/writes/write';
import { splitMutation } from '../account/mutationDrafts';
import { selectLatestPurchases } from '../repurchase/purchaseSelectors';
import type { Catalog } from '../selectors/catalogSelectors';
import { compareSalesNewestFirst } from '../selectors/saleSelectors';
import { buildDocumentPath, type MutationDraft } from '../sync/syncState';
import type { CustomerDetails } from './customerFormSchema';
import { formatBirthday } from './customerLabels';
import { pickChangedFields } from './customerMutations';

/** `source` is merged into `target`, which remains. */
interface MergePair {
  target: Customer;
  source: Customer;
}

function haveConflictingBirthdays(target: Birthday, source: Birthday): boolean {
  return (['birthDay', 'birthMonth', 'birthYear'] as const).some(
    (field) => target[field] !== null && source[field] !== null && target[field] !== source[field],
  );
}

export function formatOtherPhoneNote(phone: string): string {
  return `Outro telefone: ${formatPhone(phone)}`;
}

/**
 * Fills the empty fields of `target` from `source`. A conflicting name, phone or birthday goes into the notes.
 * The notes are never truncated, so they can exceed `MAX_NOTES_LENGTH`.
 */
export function mergeCustomerDetails(target: CustomerDetails, source: CustomerDetails): CustomerDetails {
  const phone = target.phone ?? source.phone;
  const targetNameWords = splitSearchTerms(target.name);
  const hasOtherName = splitSearchTerms(source.name).some((word) => !targetNameWords.includes(word));
  const hasOtherBirthday = haveConflictingBirthdays(target, source);
  const noteLines = [
    target.notes,
    source.notes !== target.notes && source.notes,
    hasOtherName && `Outro nome: ${source.name}`,
    source.phone && source.phone !== phone && formatOtherPhoneNote(source.phone),
    hasOtherBirthday && `Outro aniversário: ${formatBirthday(source)}`,
  ];

  return {
    name: target.name,
    phone,
    birthDay: target.birthDay ?? source.birthDay,
    birthMonth: target.birthMonth ?? source.birthMonth,
    birthYear: target.birthYear ?? (hasOtherBirthday ? null : source.birthYear),
    notes: noteLines.filter(Boolean).join('\n') || null,
  };
}

/** Combines two preferences for one product. A snooze, dismissal or cooldown applies only to the later purchase. */
function buildPreferenceWrites(customerId: string, target: LatestPurchase, source?: LatestPurchase): Write[] {
  if (!target.preference || !source?.preference) return [];

  const isSourceLater = compareSalesNewestFirst(source.lastSale, target.lastSale) < 0;
  const reminderDates = new Set([...target.preference.reminderDates, ...source.preference.reminderDates]);
  const fields = repurchasePreferenceSchema.parse({
    ...(isSourceLater ? source.preference : target.preference),
    customerId,
    intervalDays: target.preference.intervalDays ?? source.preference.intervalDays,
    reminderDates: [...reminderDates].sort().slice(-MAX_REMINDER_DATE_COUNT),
  });
  const documentId = buildRepurchasePreferenceId(customerId, target.productRef);
  return [{ type: 'merge', collection: 'repurchasePreferences', documentId, fields }];
}

/** Sales and uncontested preferences are not rewritten: selectors follow the tombstone's `mergedIntoCustomerId`. */
export function buildMergeMutations(
  collections: Collections,
  catalog: Catalog,
  { target, source }: MergePair,
): MutationDraft[] {
  const sourcePurchases = new Map(
    selectLatestPurchases(collections, catalog, source.id).map((purchase) => [purchase.productRef, purchase]),
  );
  const writes: Write[] = [
    // Sent even when no field changes, so that a merge into a deleted customer is refused.
    {
      type: 'merge',
      collection: 'customers',
      documentId: target.id,
      fields: pickChangedFields(target, mergeCustomerDetails(target, source)),
      expectedCustomer: customerSchema.parse(target),
    },
    {
      type: 'delete',
      collection: 'customers',
      documentId: source.id,
      mergedIntoCustomerId: target.id,
      expectedCustomer: customerSchema.parse(source),
    },
    ...selectLatestPurchases(collections, catalog, target.id).flatMap((purchase) =>
      buildPreferenceWrites(target.id, purchase, sourcePurchases.get(purchase.productRef)),
    ),
  ];

  return splitMutation({
    description: `Juntar ${source.name} com ${target.name}`,
    writes,
    dependencyPaths: [buildDocumentPath('customers', target.id)],
  });
}
