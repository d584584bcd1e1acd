import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createAccountFixture,
  createCustomerFixture,
  createOrderFixture,
  createPaymentFixture,
  createSaleFixture,
} from '../fixtures/documentFixtures';
import { applyWrite } from './applyWrite';

const { id: customerId, ...CUSTOMER } = createCustomerFixture();
const CUSTOMER_TARGET = { collection: 'customers', documentId: customerId };
const SALE_TARGET = { collection: 'sales', documentId: 'sale-1' };
const CREATE_CUSTOMER = { ...CUSTOMER_TARGET, type: 'create', fields: CUSTOMER };
const RENAME_CUSTOMER = { ...CUSTOMER_TARGET, type: 'merge', fields: { name: 'Bia' } };
const DELETE_CUSTOMER = { ...CUSTOMER_TARGET, type: 'delete' };
const MERGE_CUSTOMER = { ...DELETE_CUSTOMER, mergedIntoCustomerId: 'customer-2' };
const CONVERT_ORDER = { type: 'resolveOrder', collection: 'orders', documentId: 'order-1', status: 'converted' };

test('applyWrite creates a missing document', () => {
  assert.deepEqual(applyWrite(undefined, CREATE_CUSTOMER), CUSTOMER);
});

test('applyWrite refuses to create over an existing document', () => {
  assert.throws(() => applyWrite(CUSTOMER, CREATE_CUSTOMER), { errorCode: 'documentExists' });
});

test('applyWrite merges only the given fields', () => {
  assert.deepEqual(applyWrite(CUSTOMER, RENAME_CUSTOMER), { ...CUSTOMER, name: 'Bia' });
});

test('applyWrite drops the keys that the schema lacks', () => {
  assert.deepEqual(applyWrite({ ...CUSTOMER, id: customerId, updatedAt: 1 }, RENAME_CUSTOMER), {
    ...CUSTOMER,
    name: 'Bia',
  });
});

test('applyWrite refuses to merge into a missing customer', () => {
  assert.throws(() => applyWrite(undefined, RENAME_CUSTOMER), { errorCode: 'documentMissing' });
});

test('applyWrite creates a missing store item with defaults on merge', () => {
  const write = { type: 'merge', collection: 'storeItems', documentId: 'aurora_20418', fields: { inStore: true } };

  assert.deepEqual(applyWrite(undefined, write), {
    inStore: true,
    priceOverrideCents: null,
    repurchaseDaysOverride: null,
  });
});

test('applyWrite refuses a merge that breaks the schema', () => {
  const write = { type: 'merge', collection: 'account', documentId: 'current', fields: { displayName: '' } };

  assert.throws(() => applyWrite(createAccountFixture(), write), { errorCode: 'invalidDocument' });
});

test('applyWrite refuses a sale whose lines disagree with its total', () => {
  const write = { ...SALE_TARGET, type: 'create', fields: createSaleFixture({ totalCents: 9999 }) };

  assert.throws(() => applyWrite(undefined, write), { errorCode: 'invalidDocument' });
});

test('applyWrite replaces a deleted document by a tombstone without its data', () => {
  assert.deepEqual(applyWrite(CUSTOMER, DELETE_CUSTOMER), { deleted: true });
});

test('applyWrite records the surviving customer in the tombstone of a merged one', () => {
  assert.deepEqual(applyWrite(CUSTOMER, MERGE_CUSTOMER), {
    deleted: true,
    mergedIntoCustomerId: 'customer-2',
  });
});

test('applyWrite keeps a tombstone that is deleted again', () => {
  const tombstone = { deleted: true, mergedIntoCustomerId: 'customer-2' };

  assert.deepEqual(applyWrite(tombstone, DELETE_CUSTOMER), tombstone);
});

test('applyWrite accepts a merge that another phone also made', () => {
  const tombstone = { deleted: true, mergedIntoCustomerId: 'customer-2' };

  assert.deepEqual(applyWrite(tombstone, MERGE_CUSTOMER), tombstone);
});

test('applyWrite refuses to merge a customer that was merged into another one', () => {
  const tombstone = { deleted: true, mergedIntoCustomerId: 'customer-3' };

  assert.throws(() => applyWrite(tombstone, MERGE_CUSTOMER), { errorCode: 'documentDeleted' });
});

test('applyWrite refuses to merge a deleted customer', () => {
  assert.throws(() => applyWrite({ deleted: true }, MERGE_CUSTOMER), { errorCode: 'documentDeleted' });
});

for (const write of [CREATE_CUSTOMER, RENAME_CUSTOMER]) {
  test(`applyWrite refuses to ${write.type} over a tombstone`, () => {
    assert.throws(() => applyWrite({ deleted: true }, write), { errorCode: 'documentDeleted' });
  });
}

test('applyWrite runs a sale command on the current sale, keeping its payments', () => {
  const existingPayment = createPaymentFixture({ paymentId: 'phone-1', amountCents: 2000 });
  const payment = createPaymentFixture({ paymentId: 'phone-2', amountCents: 3000 });
  const write = { ...SALE_TARGET, type: 'saleCommand', command: { name: 'recordPayment', payment } };

  assert.deepEqual(applyWrite(createSaleFixture({ payments: [existingPayment] }), write).payments, [
    existingPayment,
    payment,
  ]);
});

test('applyWrite converts a new order', () => {
  assert.equal(applyWrite(createOrderFixture(), CONVERT_ORDER).status, 'converted');
});

for (const status of ['converted', 'rejected']) {
  test(`applyWrite refuses to convert a ${status} order`, () => {
    assert.throws(() => applyWrite(createOrderFixture({ status }), CONVERT_ORDER), {
      errorCode: 'orderAlreadyResolved',
    });
  });
}
