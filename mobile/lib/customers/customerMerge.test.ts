import type { Collections } from '@freguesia/domain/documents/collections';
import type { Customer, RepurchasePreference } from '@freguesia/domain/documents/customer';
import { createCustomerFixture, createRepurchasePreferenceFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { applyWrite } from '@freguesia/domain/writes/applyWrite';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectLatestPurchases } from '../repurchase/purchaseSelectors';
import { createPastSaleFixture, createStateFixture } from '../repurchase/repurchaseFixtures';
import { selectCustomerSales } from '../selectors/saleSelectors';
import type { MutationDraft } from '../sync/syncState';
import { buildMergeMutations, mergeCustomerDetails } from './customerMerge';
import { buildEditCustomerMutation } from './customerMutations';

const TARGET = createCustomerFixture({ id: 'target' });
const SOURCE = createCustomerFixture({ id: 'source' });

function mergeDetails(target: Partial<Customer>, source: Partial<Customer>) {
  return mergeCustomerDetails({ ...TARGET, ...target }, { ...SOURCE, ...source });
}

function applyDrafts(collections: Collections, drafts: MutationDraft[]): Collections {
  return drafts
    .flatMap((draft) => draft.writes)
    .reduce((current, write) => {
      const documents = new Map<string, object>(current[write.collection]);
      const fields = applyWrite(current[write.collection].get(write.documentId), write);
      return { ...current, [write.collection]: documents.set(write.documentId, { ...fields, id: write.documentId }) };
    }, collections);
}

/** The target bought the product 40 days ago, and the source 10 days ago. */
function mergeCustomers(preferences: Partial<RepurchasePreference>[] = []) {
  const { collections, catalog } = createStateFixture({
    customers: [TARGET, SOURCE],
    sales: [createPastSaleFixture(40, { customerId: 'target' }), createPastSaleFixture(10, { customerId: 'source' })],
    repurchasePreferences: preferences.map(createRepurchasePreferenceFixture),
  });
  const merged = applyDrafts(
    collections,
    buildMergeMutations(collections, catalog, { target: TARGET, source: SOURCE }),
  );
  return {
    sales: selectCustomerSales(merged, 'target'),
    preference: selectLatestPurchases(merged, catalog, 'target')[0]?.preference,
  };
}

test('mergeCustomerDetails fills a missing phone and birthday from the source', () => {
  const birthday = { birthDay: 8, birthMonth: 3, birthYear: 1985 };

  assert.deepEqual(mergeDetails({ phone: null }, { name: 'ana souza', ...birthday }), {
    name: TARGET.name,
    phone: SOURCE.phone,
    notes: null,
    ...birthday,
  });
});

test('mergeCustomerDetails keeps a conflicting name, phone and birthday in the notes', () => {
  const { notes } = mergeDetails(
    { birthDay: 8, birthMonth: 3 },
    { name: 'Aninha', phone: '5521987650012', birthDay: 9, birthMonth: 3 },
  );

  assert.equal(notes, 'Outro nome: Aninha\nOutro telefone: (21) 98765-0012\nOutro aniversário: 9 de mar');
});

test('mergeCustomerDetails takes no year from a birthday on another day', () => {
  const { birthYear } = mergeDetails({ birthDay: 29, birthMonth: 2 }, { birthDay: 1, birthMonth: 3, birthYear: 1985 });

  assert.equal(birthYear, null);
});

test('mergeCustomerDetails keeps both notes whole, even past the limit', () => {
  const [targetNotes, sourceNotes] = ['a'.repeat(3000), 'b'.repeat(3000)];

  assert.equal(mergeDetails({ notes: targetNotes }, { notes: sourceNotes }).notes, `${targetNotes}\n${sourceNotes}`);
});

test('mergeCustomerDetails keeps identical notes once', () => {
  assert.equal(mergeDetails({ notes: 'Pele seca' }, { notes: 'Pele seca' }).notes, 'Pele seca');
});

test('buildMergeMutations gives the target both histories', () => {
  assert.deepEqual(
    mergeCustomers().sales.map((sale) => sale.id),
    ['sale-10', 'sale-40'],
  );
});

test('buildMergeMutations keeps a preference that only the source has', () => {
  assert.equal(mergeCustomers([{ customerId: 'source', intervalDays: 50 }]).preference?.intervalDays, 50);
});

test('buildMergeMutations combines two preferences for one product', () => {
  const snooze = { snoozedSaleId: 'sale-10', snoozedUntilDate: '2027-03-01' };

  const { preference } = mergeCustomers([
    { customerId: 'target', intervalDays: 45, reminderDates: ['2027-01-01'] },
    { customerId: 'source', ...snooze, reminderDates: ['2026-12-01'] },
  ]);

  const reminderDates = ['2026-12-01', '2027-01-01'];
  assert.deepEqual(
    preference,
    createRepurchasePreferenceFixture({ customerId: 'target', intervalDays: 45, ...snooze, reminderDates }),
  );
});

test('buildMergeMutations is refused after another phone merged the two in the other direction', () => {
  const { collections, catalog } = createStateFixture({ customers: [TARGET, SOURCE] });
  const drafts = [
    ...buildMergeMutations(collections, catalog, { target: SOURCE, source: TARGET }),
    ...buildMergeMutations(collections, catalog, { target: TARGET, source: SOURCE }),
  ];

  assert.throws(() => applyDrafts(collections, drafts), { errorCode: 'documentDeleted' });
});

test('buildMergeMutations is refused after another phone merged a third customer into the target', () => {
  const source = { ...SOURCE, notes: 'Prefere Pix' };
  const otherSource = createCustomerFixture({ id: 'other-source', notes: 'Alergia a lavanda' });
  const { collections, catalog } = createStateFixture({ customers: [TARGET, source, otherSource] });
  const drafts = [
    ...buildMergeMutations(collections, catalog, { target: TARGET, source: otherSource }),
    ...buildMergeMutations(collections, catalog, { target: TARGET, source }),
  ];

  assert.throws(() => applyDrafts(collections, drafts), { errorCode: 'customerChanged' });
});

test('buildMergeMutations is refused after another phone edited the source', () => {
  const { collections, catalog } = createStateFixture({ customers: [TARGET, SOURCE] });
  const drafts = [
    buildEditCustomerMutation(SOURCE, { ...SOURCE, notes: 'Alergia a lavanda' }),
    ...buildMergeMutations(collections, catalog, { target: TARGET, source: SOURCE }),
  ];

  assert.throws(() => applyDrafts(collections, drafts), { errorCode: 'customerChanged' });
});

test('buildMergeMutations has the same result when two phones make the same merge', () => {
  const source = { ...SOURCE, notes: 'Prefere Pix' };
  const { collections, catalog } = createStateFixture({ customers: [TARGET, source] });
  const drafts = buildMergeMutations(collections, catalog, { target: TARGET, source });

  assert.deepEqual(applyDrafts(collections, [...drafts, ...drafts]), applyDrafts(collections, drafts));
});
