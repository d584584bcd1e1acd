import type { CalendarDate } from '@freguesia/domain/calendarDate';
import {
  buildNewRepurchasePreference,
  type Customer,
  type RepurchasePreference,
  type RepurchasePreferenceFields,
} from '@freguesia/domain/documents/customer';
import { MAX_REMINDER_DATE_COUNT } from '@freguesia/domain/limits';
import type { LatestPurchase } from '@freguesia/domain/repurchase/latestPurchases';
import type { Write } from '@freguesia/domain/writes/write';
import { splitMutation, type UndoableChange } from '../account/mutationDrafts';
import { buildDocumentPath, type MutationDraft } from '../sync/syncState';

/** Some of one customer's products. */
export interface RepurchaseTarget {
  customer: Customer;
  purchases: readonly LatestPurchase[];
}

type ChangedFields = Partial<RepurchasePreferenceFields>;

const NO_SNOOZE = { snoozedSaleId: null, snoozedUntilDate: null };

export function buildReminderChange(target: RepurchaseTarget, today: CalendarDate): UndoableChange {
  return buildChange('Lembrete de reposição', target, ({ lastSale, preference }) => ({
    ...NO_SNOOZE,
    remindedSaleId: lastSale.id,
    reminderDates: [...(preference?.reminderDates ?? []), today].slice(-MAX_REMINDER_DATE_COUNT),
  }));
}

export function buildSnoozeChange(target: RepurchaseTarget, snoozedUntilDate: CalendarDate): UndoableChange {
  return buildChange('Reposição adiada', target, ({ lastSale }) => ({ snoozedSaleId: lastSale.id, snoozedUntilDate }));
}

export function buildDismissalChange(target: RepurchaseTarget): UndoableChange {
  return buildChange('Produto que não usa mais', target, ({ lastSale }) => ({ dismissedSaleId: lastSale.id }));
}

/** Ends a snooze, a cooldown or a dismissal. `reminderDates` stays, to attribute revenue. */
export function buildRestoreChange(target: RepurchaseTarget): UndoableChange {
  return buildChange('Reposição retomada', target, () => ({
    ...NO_SNOOZE,
    dismissedSaleId: null,
    remindedSaleId: null,
  }));
}

/** A null `intervalDays` returns to the product's interval. */
export function buildIntervalChange(target: RepurchaseTarget, intervalDays: number | null): UndoableChange {
  return buildChange('Duração de um produto', target, () => ({ intervalDays }));
}

/** The undo restores the changed fields, and no others. */
function buildChange(
  actionLabel: string,
  { customer, purchases }: RepurchaseTarget,
  getChangedFields: (purchase: LatestPurchase) => ChangedFields,
): UndoableChange {
  const writes: Write[] = [];
  const undoWrites: Write[] = [];
  for (const purchase of purchases) {
    const preference =
      purchase.preference ?? buildNewRepurchasePreference({ customerId: customer.id, productRef: purchase.productRef });
    const changedFields = getChangedFields(purchase);
    const previousFields = Object.fromEntries(Object.entries(preference).filter(([name]) => name in changedFields));
    writes.push(buildPreferenceWrite(preference, changedFields));
    undoWrites.push(buildPreferenceWrite(preference, previousFields));
  }

  const buildDrafts = (allWrites: Write[]): MutationDraft[] =>
    splitMutation({
      description: `${actionLabel}: ${customer.name}`,
      writes: allWrites,
      dependencyPaths: [buildDocumentPath('customers', customer.id)],
    });
  return { drafts: buildDrafts(writes), undo: buildDrafts(undoWrites) };
}

function buildPreferenceWrite({ id, customerId, productRef }: RepurchasePreference, fields: ChangedFields): Write {
  return {
    type: 'merge',
    collection: 'repurchasePreferences',
    documentId: id,
    fields: { customerId, productRef, ...fields },
  };
}
