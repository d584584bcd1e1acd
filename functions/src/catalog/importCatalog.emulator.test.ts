import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTestDependencies } from '@freguesia/dev/testing/testDependencies';
import { networkProductSchema, networkSchema } from '@freguesia/domain/documents/catalog';
import { WriteBatch } from 'firebase-admin/firestore';
import { importCatalog } from './importCatalog';
import { getNetworkProductsCollection, getNetworkReference } from './networkDocuments';

const dependencies = createTestDependencies();
const { firestore } = dependencies;

function importProducts(networkName, productCount, retireMissing = false) {
  const products = Array.from({ length: productCount }, (_, index) => ({
    code: `P${index}`,
    name: `Produto ${index}`,
    listPriceCents: 1000,
  }));
  return importCatalog(dependencies, 'curator-1', { networkName, products, rejectedCodes: [], retireMissing });
}

async function readNetwork(networkId) {
  return networkSchema.parse((await getNetworkReference(firestore, networkId).get()).data());
}

function failCommit(context, commitIndex) {
  const commit = context.mock.method(WriteBatch.prototype, 'commit');
  commit.mock.mockImplementationOnce(() => Promise.reject(new Error('Connection lost')), commitIndex);
}

test('importCatalog creates a network at catalogVersion 1', async () => {
  const name = `Flor de Ipê ${randomUUID()}`;

  const { networkId } = await importProducts(name, 2);

  assert.deepEqual(await readNetwork(networkId), { name, catalogVersion: 1, productCount: 2 });
});

test('importCatalog writes valid products before the network', async () => {
  const { networkId } = await importProducts(randomUUID(), 1);

  const network = await getNetworkReference(firestore, networkId).get();
  const product = await getNetworkProductsCollection(firestore, networkId).doc(`${networkId}_P0`).get();
  assert.ok(networkProductSchema.safeParse(product.data()).success);
  assert.ok(product.get('updatedAt') < network.get('updatedAt'));
});

test('importCatalog changes nothing on a second run', async () => {
  const { networkId } = await importProducts(randomUUID(), 2);

  const response = await importProducts(networkId, 2);

  assert.deepEqual(response, { networkId, addedCount: 0, changedCount: 0, unchangedCount: 2, retiredCount: 0 });
  assert.equal((await readNetwork(networkId)).catalogVersion, 1);
});

test('importCatalog updates the same network for a name in another letter case', async () => {
  const name = `Aurora ${randomUUID()}`;
  const { networkId } = await importProducts(name, 1);

  await importProducts(name.toUpperCase(), 2);

  assert.deepEqual(await readNetwork(networkId), { name, catalogVersion: 2, productCount: 2 });
});

test('importCatalog leaves retired products out of productCount', async () => {
  const { networkId } = await importProducts(randomUUID(), 3);

  await importProducts(networkId, 1, true);

  assert.equal((await readNetwork(networkId)).productCount, 1);
});

test('importCatalog increments catalogVersion when a later batch fails', async (context) => {
  const { networkId } = await importProducts(randomUUID(), 1);
  failCommit(context, 1);

  await assert.rejects(importProducts(networkId, 450), /Connection lost/);

  assert.deepEqual(await readNetwork(networkId), { name: networkId, catalogVersion: 2, productCount: 401 });
});

test('importCatalog increments catalogVersion for an earlier run that stopped after its last batch', async (context) => {
  const { networkId } = await importProducts(randomUUID(), 1);
  failCommit(context, 1);
  await assert.rejects(importProducts(networkId, 2), /Connection lost/);

  const { unchangedCount } = await importProducts(networkId, 2);

  assert.equal(unchangedCount, 2);
  assert.deepEqual(await readNetwork(networkId), { name: networkId, catalogVersion: 2, productCount: 2 });
});
