import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildImportRequest } from './buildImportRequest';

const PRODUCT = { code: '1', name: 'Batom', listPriceCents: 1000 };

function buildRequest({ products = [PRODUCT], rejectedCode, retireMissing = true }) {
  const rejectedRows = [{ rowNumber: 3, cause: 'name is empty', code: rejectedCode }];
  return buildImportRequest(
    { products, rejectedRows, ignoredColumnTitles: [] },
    { networkName: 'Aurora', retireMissing },
  );
}

test('buildImportRequest lists the codes of rejected rows', () => {
  assert.deepEqual(buildRequest({ rejectedCode: '2' }).rejectedCodes, ['2']);
});

test('buildImportRequest refuses retireMissing when a rejected row has no code', () => {
  assert.throws(() => buildRequest({ rejectedCode: null }), { message: /these rows: 3\./ });
});

test('buildImportRequest accepts a rejected row without a code when retireMissing is false', () => {
  assert.deepEqual(buildRequest({ rejectedCode: null, retireMissing: false }).products, [PRODUCT]);
});

test('buildImportRequest refuses a file without a valid row', () => {
  assert.throws(() => buildRequest({ products: [], rejectedCode: '2' }), { message: /no valid product row/ });
});
