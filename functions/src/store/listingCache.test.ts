import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { createMemoryStoreRepository } from '@freguesia/dev/standIns/memoryStoreRepository';
import { createStoreFixture } from '@freguesia/dev/testing/storeFixtures';
import { createListingCache } from './listingCache';

const VERSION = { accountId: 'marcia', storeVersion: 'first', catalogVersionSum: 1 };

function createCacheFixture() {
  const accountData = createStoreFixture();
  const repository = createMemoryStoreRepository(new Map([['marcia', accountData]]));
  const catalogReads = mock.method(repository, 'readCatalog').mock;
  return { accountData, catalogReads, cache: createListingCache(repository, 'https://example.com') };
}

test('getListing reads the catalog once for concurrent and later requests', async () => {
  const { cache, catalogReads } = createCacheFixture();

  await Promise.all([cache.getListing(VERSION), cache.getListing(VERSION)]);
  await cache.getListing(VERSION);

  assert.equal(catalogReads.callCount(), 1);
});

test('getListing does not answer a new storeVersion with a load in progress', async () => {
  const { cache, accountData } = createCacheFixture();
  const firstLoad = cache.getListing(VERSION);
  accountData.storeItems = [];

  const listings = await Promise.all([firstLoad, cache.getListing({ ...VERSION, storeVersion: 'second' })]);

  assert.deepEqual(
    listings.map((listing) => listing.entries.length),
    [2, 0],
  );
});

test('getListing shows an import of a linked network', async () => {
  const { cache, accountData } = createCacheFixture();
  await cache.getListing(VERSION);
  accountData.networks[0].catalogVersion = 2;
  accountData.networkProducts[0].listPriceCents = 12_000;

  const listing = await cache.getListing({ ...VERSION, catalogVersionSum: 2 });

  assert.equal(listing.productsByRef.get('aurora_lotion').priceCents, 12_000);
});

test('getListing keeps its listing after an import of another network', async () => {
  const { cache } = createCacheFixture();
  const listing = await cache.getListing(VERSION);

  assert.equal(await cache.getListing({ ...VERSION, catalogVersionSum: 2 }), listing);
});

test('getListing does not cache a failure', async () => {
  const { cache, catalogReads } = createCacheFixture();
  catalogReads.mockImplementationOnce(() => Promise.reject(new Error('unavailable')));
  await assert.rejects(cache.getListing(VERSION));

  assert.equal((await cache.getListing(VERSION)).entries.length, 2);
});
