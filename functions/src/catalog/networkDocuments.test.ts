import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getProductNetworkId } from '@freguesia/domain/documents/catalog';
import { documentIdSchema } from '@freguesia/domain/documents/fields';
import fc from 'fast-check';
import { buildProductId } from './networkDocuments';

test('buildProductId returns distinct ids for codes with the same slug', () => {
  const codes = ['A-1', 'a-1', 'A_1', 'A 1', 'A/1', 'A.1', 'Á-1', 'A1', '01', '1'];

  assert.equal(new Set(codes.map((code) => buildProductId('aurora', code))).size, codes.length);
});

test('buildProductId returns a valid productRef of the network for any code', () => {
  const property = fc.property(fc.string({ unit: 'binary', minLength: 1, maxLength: 40 }), (code) => {
    assert.equal(getProductNetworkId(documentIdSchema.parse(buildProductId('aurora', code))), 'aurora');
  });

  fc.assert(property, { seed: 1 });
});
