import { splitIntoChunks } from '@freguesia/domain/arrays';
import type { CalendarDate } from '@freguesia/domain/calendarDate';
import {
  buildRepurchasePreferenceId,
  repurchasePreferenceSchema,
  type Customer,
  type RepurchasePreference,
  type RepurchasePreferenceFields,
} from '@freguesia/domain/documents/customer';
import { MAX_REMINDER_DATE_COUNT, MAX_WRITES_PER_MUTATION } from '@freguesia/domain/limits';
import type { LatestPurchase } from '@freguesia/domain/repurchase/latestPurchases';
import type { Write } from '@freguesia/domain/writes/write';
import { buildDocumentPath, type MutationDraft } from '../sync/syncState';

/** Some of one customer's products. */
export interface RepurchaseTarget {
  customer: Customer;
  purchases: readonly LatestPurchase[];
}

export interface ReversibleChange {
  drafts: MutationDraft[];
  /** Restores the fields that `drafts` change, and no others. */
  undo: MutationDraft[];
}

type ChangedFields = Partial<RepurchasePreferenceFields>;

const NO_SNOOZE = { snoozedSaleId: null, snoozedUntilDate: null };

export function buildReminderChange(target: RepurchaseTarget, today: CalendarDate): ReversibleChange {
  return buildChange('Lembrete de reposição', target, ({ lastSale, preference }) => ({
    ...NO_SNOOZE,
    remindedSaleId: lastSale.id,
    reminderDates: [...(preference?.reminderDates ?? []), today].slice(-MAX_REMINDER_DATE_COUNT),
  }));
}

export function buildSnoozeChange(target: RepurchaseTarget, snoozedUntilDate: CalendarDate): ReversibleChange {
  return buildChange('Reposição adiada', target, ({ lastSale }) => ({ snoozedSaleId: lastSale.id, snoozedUntilDate }));
}

export function buildDismissalChange(target: RepurchaseTarget): ReversibleChange {
  return buildChange('Produto que não usa mais', target, ({ lastSale }) => ({ dismissedSaleId: lastSale.id }));
}

/** Ends a snooze, a cooldown or a dismissal. `reminderDates` stays, to attribute revenue. */
export function buildRestoreChange(target: RepurchaseTarget): ReversibleChange {
  return buildChange('Reposição retomada', target, () => ({
    ...NO_SNOOZE,
    dismissedSaleId: null,
    remindedSaleId: null,
  }));
}

/** A null `intervalDays` returns to the product's interval. */
export function buildIntervalChange(target: RepurchaseTarget, intervalDays: number | null): ReversibleChange {
  return buildChange('Duração de um produto', target, () => ({ intervalDays }));
}

function buildChange(
  actionLabel: string,
  { customer, purchases }: RepurchaseTarget,
  getChangedFields: (purchase: LatestPurchase) => ChangedFields,
): ReversibleChange {
  const writes: Write[] = [];
  const undoWrites: Write[] = [];
  for (const purchase of purchases) {
    const preference = purchase.preference ?? buildDefaultPreference(customer.id, purchase.productRef);
    const changedFields = getChangedFields(purchase);
    const previousFields = Object.fromEntries(Object.entries(preference).filter(([name]) => name in changedFields));
    writes.push(buildPreferenceWrite(preference, changedFields));
    undoWrites.push(buildPreferenceWrite(preference, previousFields));
  }

  const buildDrafts = (allWrites: Write[]): MutationDraft[] =>
    splitIntoChunks(allWrites, MAX_WRITES_PER_MUTATION).map((chunk) => ({
      description: `${actionLabel}: ${customer.name}`,
      writes: chunk,
      dependencyPaths: [buildDocumentPath('customers', customer.id)],
    }));
  return { drafts: buildDrafts(writes), undo: buildDrafts(undoWrites) };
}

function buildDefaultPreference(customerId: string, productRef: string): RepurchasePreference {
  const id = buildRepurchasePreferenceId(customerId, productRef);
  return { ...repurchasePreferenceSchema.parse({ customerId, productRef }), id };
}

function buildPreferenceWrite({ id, customerId, productRef }: RepurchasePreference, fields: ChangedFields): Write {
  return {
    type: 'merge',
    collection: 'repurchasePreferences',
    documentId: id,
    fields: { customerId, productRef, ...fields },
  };
}
