import { customerSchema, type Customer } from '@freguesia/domain/documents/customer';
import { createCollectionsFixture, createCustomerFixture } from '@freguesia/domain/fixtures/documentFixtures';
import fc from 'fast-check';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import type { DeviceContact } from '../services';
import { findExistingContactIds, listContactCandidates } from './contactCandidates';
import { buildImportedCustomers, buildImportMutations } from './contactImport';

function listCandidates(contacts: Partial<DeviceContact>[]) {
  const deviceContacts = contacts.map((contact, index) => ({
    id: `contact-${index}`,
    name: 'Ana',
    phoneTexts: [],
    birthday: null,
    ...contact,
  }));
  return listContactCandidates(deviceContacts, '2027-01-12');
}

function importContacts(...contacts: Partial<DeviceContact>[]) {
  return buildImportedCustomers(listCandidates(contacts), { clock: { now: () => 0 }, createId: randomUUID });
}

function isExistingContact(contact: Partial<DeviceContact>, customer: Partial<Customer>) {
  const collections = createCollectionsFixture({ customers: [createCustomerFixture(customer)] });
  return findExistingContactIds(collections, listCandidates([contact])).size > 0;
}

test('buildImportedCustomers prefers a mobile number, and keeps the others in the notes', () => {
  const [customer] = importContacts({ phoneTexts: ['(11) 3456-0103', '011 97654-0103', '+5511976540103'] });

  assert.deepEqual([customer?.phone, customer?.notes], ['5511976540103', 'Outro telefone: (11) 3456-0103']);
});

test('buildImportedCustomers keeps a number without an area code in the notes', () => {
  const [customer] = importContacts({ phoneTexts: ['97654-0106'] });

  assert.deepEqual([customer?.phone, customer?.notes], [null, 'Número na agenda: 97654-0106']);
});

test('buildImportedCustomers makes one customer of contacts that share a phone', () => {
  const customers = importContacts(
    { name: 'Cida', phoneTexts: ['11976540104'] },
    { name: 'Cida Igreja', phoneTexts: ['+55 (11) 97654-0104'], birthday: { day: 2, month: 8, year: null } },
  );

  assert.deepEqual(
    customers.map(({ name, birthDay, notes }) => [name, birthDay, notes]),
    [['Cida', 2, 'Outro nome: Cida Igreja']],
  );
});

test('buildImportedCustomers keeps the day and month of a birthday with an impossible year', () => {
  const [customer] = importContacts({ birthday: { day: 29, month: 2, year: 1900 } });

  assert.deepEqual([customer?.birthDay, customer?.birthMonth, customer?.birthYear], [29, 2, null]);
});

test('buildImportedCustomers keeps the whole of a long name in the notes', () => {
  const name = 'Maria '.repeat(20).trim();

  assert.equal(importContacts({ name })[0]?.notes, `Nome na agenda: ${name}`);
});

test('buildImportedCustomers names a nameless contact by its phone', () => {
  assert.equal(importContacts({ name: ' ', phoneTexts: ['11976540104'] })[0]?.name, '(11) 97654-0104');
});

test('buildImportedCustomers returns valid customers for any address book', () => {
  const contactArbitrary = fc.record({
    name: fc.string({ unit: 'grapheme', maxLength: 120, size: 'max' }),
    phoneTexts: fc.array(fc.oneof(fc.string(), fc.stringMatching(/^119\d{6,9}$/))),
    birthday: fc.option(fc.record({ day: fc.nat(32), month: fc.nat(13), year: fc.option(fc.nat(2100)) })),
  });

  fc.assert(
    fc.property(fc.array(contactArbitrary), (contacts) =>
      importContacts(...contacts).every((customer) => customerSchema.safeParse(customer).success),
    ),
    { seed: 1 },
  );
});

test('buildImportMutations splits the customers at the write limit', () => {
  const customers = Array.from({ length: 250 }, () => createCustomerFixture());

  assert.deepEqual(
    buildImportMutations(customers).map((draft) => draft.writes.length),
    [100, 100, 50],
  );
});

test('findExistingContactIds matches any number of the contact', () => {
  assert.ok(isExistingContact({ phoneTexts: ['11 97654-0101', '11 97654-0102'] }, { phone: '5511976540102' }));
});

test('findExistingContactIds matches a contact without a valid number by name', () => {
  assert.ok(isExistingContact({ name: 'LUCIA', phoneTexts: ['97654-0106'] }, { name: 'Lúcia' }));
});

test('findExistingContactIds ignores the same name with another number', () => {
  assert.ok(!isExistingContact({ name: 'Lúcia', phoneTexts: ['11 97654-0101'] }, { name: 'Lúcia' }));
});
