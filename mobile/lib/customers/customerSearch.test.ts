import {
  createCollectionsFixture,
  createCustomerFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeSearchMatch, searchCustomers } from './customerSearch';

const ANA = createCustomerFixture({
  id: 'ana',
  name: 'Ana Silva',
  phone: '5511987650012',
  notes: 'Recebe dia 20. Pele seca',
});
const COLLECTIONS = createCollectionsFixture({
  customers: [
    createCustomerFixture({ id: 'jose', name: 'José D’Ávila', phone: '552134567890' }),
    createCustomerFixture({ id: 'erica', name: '💄 Érica', phone: null }),
    createTombstoneFixture({ id: 'deleted' }),
    ANA,
  ],
});

const SEARCH_CASES: [query: string, expectedIds: string[]][] = [
  [' ', ['ana', 'erica', 'jose']],
  ['jose', ['jose']],
  ["D'AVILA", ['jose']],
  ['silva  ana', ['ana']],
  ['seca ana', ['ana']],
  ['0012', ['ana']],
  ['(11) 98765', ['ana']],
  ['+55 11 9 8765', ['ana']],
  ['011 98765-0012', ['ana']],
  ['ana 98765-0012', ['ana']],
  ['55', []],
  ['ana jose', []],
  ['.*', []],
];

for (const [query, expectedIds] of SEARCH_CASES) {
  test(`searchCustomers returns [${expectedIds}] for "${query}"`, () => {
    assert.deepEqual(
      searchCustomers(COLLECTIONS, query).map((customer) => customer.id),
      expectedIds,
    );
  });
}

test('describeSearchMatch returns null when the name matches', () => {
  assert.equal(describeSearchMatch(ANA, 'silva'), null);
});

test('describeSearchMatch returns the matching sentence of the notes', () => {
  assert.equal(describeSearchMatch(ANA, 'ana seca'), 'Pele seca');
});

test('describeSearchMatch returns the phone for its digits', () => {
  assert.equal(describeSearchMatch(ANA, '0012'), '(11) 98765-0012');
});
