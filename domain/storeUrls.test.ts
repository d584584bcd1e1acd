import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMediaUrl, buildPrivacyUrl, buildProductUrl, formatDisplayUrl } from './storeUrls';

const BASE_URL = 'https://example.com/loja';

test('buildProductUrl nests the product under the store', () => {
  assert.equal(buildProductUrl(BASE_URL, 'marcia', 'aurora_20418'), `${BASE_URL}/marcia/p/aurora_20418`);
});

test('buildMediaUrl uses a path that no slug can take', () => {
  assert.equal(buildMediaUrl(BASE_URL, 'account-1', 'candle'), `${BASE_URL}/_media/account-1/candle.jpg`);
});

test('buildPrivacyUrl uses a path that no slug can take', () => {
  assert.equal(buildPrivacyUrl(BASE_URL), `${BASE_URL}/_privacidade`);
});

test('formatDisplayUrl removes the scheme', () => {
  assert.equal(formatDisplayUrl(BASE_URL), 'example.com/loja');
});
