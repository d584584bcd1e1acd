import { addDays } from '@freguesia/domain/calendarDate';
import { repurchasePreferenceSchema } from '@freguesia/domain/documents/customer';
import {
  createCustomerFixture,
  createRepurchasePreferenceFixture,
  createSaleLineFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { MAX_REMINDER_DATE_COUNT } from '@freguesia/domain/limits';
import type { TrackedPurchase } from '@freguesia/domain/repurchase/latestPurchases';
import { getReminderDate, getRepurchaseStatus } from '@freguesia/domain/repurchase/repurchaseStatus';
import { applyWrite } from '@freguesia/domain/writes/applyWrite';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { MutationDraft } from '../sync/syncState';
import { createPastSaleFixture, TODAY } from './repurchaseFixtures';
import {
  buildDismissalChange,
  buildReminderChange,
  buildRestoreChange,
  buildSnoozeChange,
  type RepurchaseTarget,
} from './repurchaseMutations';

function createPurchaseFixture(overrides: Partial<TrackedPurchase> = {}): TrackedPurchase {
  return {
    productRef: 'aurora_20418',
    lastSale: createPastSaleFixture(30),
    lastLine: createSaleLineFixture(),
    product: null,
    preference: null,
    intervalDays: 30,
    ...overrides,
  };
}

function createTarget(purchase: TrackedPurchase): RepurchaseTarget {
  return { customer: createCustomerFixture(), purchases: [purchase] };
}

function applyDrafts(purchase: TrackedPurchase, drafts: MutationDraft[]): TrackedPurchase {
  const write = drafts[0]?.writes[0];
  assert.ok(write);
  const fields = repurchasePreferenceSchema.parse(applyWrite(purchase.preference ?? undefined, write));
  return { ...purchase, preference: { ...fields, id: write.documentId } };
}

const DUE_PURCHASE = createPurchaseFixture();
const TARGET = createTarget(DUE_PURCHASE);
const CHANGES = [
  { name: 'buildReminderChange', change: buildReminderChange(TARGET, TODAY), status: 'cooldown' },
  { name: 'buildSnoozeChange', change: buildSnoozeChange(TARGET, addDays(TODAY, 15)), status: 'snoozed' },
  { name: 'buildDismissalChange', change: buildDismissalChange(TARGET), status: 'dismissed' },
];

for (const { name, change, status } of CHANGES) {
  const changedPurchase = applyDrafts(DUE_PURCHASE, change.drafts);

  test(`${name} sets the status to ${status}`, () => {
    assert.equal(getRepurchaseStatus(changedPurchase, TODAY), status);
  });

  test(`${name} returns an undo that restores the preference`, () => {
    assert.deepEqual(applyDrafts(changedPurchase, change.undo).preference, createRepurchasePreferenceFixture());
  });

  test(`getRepurchaseStatus ends ${status} after a new purchase`, () => {
    assert.equal(getRepurchaseStatus({ ...changedPurchase, lastSale: createPastSaleFixture(0) }, TODAY), 'upcoming');
  });

  test(`buildRestoreChange ends ${status}`, () => {
    const { drafts } = buildRestoreChange(createTarget(changedPurchase));

    assert.equal(getRepurchaseStatus(applyDrafts(changedPurchase, drafts), TODAY), 'due');
  });
}

test('buildReminderChange hides the product for 7 days', () => {
  const purchase = applyDrafts(DUE_PURCHASE, buildReminderChange(TARGET, TODAY).drafts);

  assert.deepEqual(
    [6, 7].map((dayCount) => getRepurchaseStatus(purchase, addDays(TODAY, dayCount))),
    ['cooldown', 'due'],
  );
});

test('buildReminderChange drops the oldest date when reminderDates is full', () => {
  const reminderDates = Array.from({ length: MAX_REMINDER_DATE_COUNT }, (_, index) => addDays('2026-01-01', index));
  const purchase = createPurchaseFixture({ preference: createRepurchasePreferenceFixture({ reminderDates }) });

  const { drafts } = buildReminderChange(createTarget(purchase), TODAY);

  assert.equal(getReminderDate(applyDrafts(purchase, drafts)), TODAY);
});

test('buildSnoozeChange brings an older product back as due for 7 days', () => {
  const olderPurchase = createPurchaseFixture({ lastSale: createPastSaleFixture(200) });
  const purchase = applyDrafts(
    olderPurchase,
    buildSnoozeChange(createTarget(olderPurchase), addDays(TODAY, 15)).drafts,
  );

  const statuses = [14, 15, 21, 22].map((dayCount) => getRepurchaseStatus(purchase, addDays(TODAY, dayCount)));

  assert.deepEqual(statuses, ['snoozed', 'due', 'due', 'older']);
});

test('buildSnoozeChange keeps an interval that another phone has set since', () => {
  const serverPurchase = createPurchaseFixture({ preference: createRepurchasePreferenceFixture({ intervalDays: 20 }) });

  const { preference } = applyDrafts(serverPurchase, buildSnoozeChange(TARGET, addDays(TODAY, 7)).drafts);

  assert.equal(preference?.intervalDays, 20);
});
