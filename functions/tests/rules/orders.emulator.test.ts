import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { createOwner, seedDocument, VALID_FIELDS } from './rulesEnvironment';

const CONVERTED_ORDER = { ...VALID_FIELDS.orders, status: 'converted' };
const REJECTED_ORDER = { ...VALID_FIELDS.orders, status: 'rejected' };
const ORDER_SALE = { ...VALID_FIELDS.sales, orderId: 'order-1' };

async function createOwnerWithOrder(status = 'new') {
  const owner = await createOwner();
  const orderPath = `${owner.accountPath}/orders/order-1`;
  await seedDocument(orderPath, { ...VALID_FIELDS.orders, status });
  return { ...owner, orderPath, salePath: `${owner.accountPath}/sales/order-1` };
}

test('rules let the owner reject a new order', async () => {
  const { orderPath, setDocument } = await createOwnerWithOrder();

  await assertSucceeds(setDocument(orderPath, { ...REJECTED_ORDER, recentMutationIds: ['mutation-1'] }));
});

test('rules accept a conversion that writes the order, its sale and a customer together', async () => {
  const { accountPath, orderPath, salePath, commitDocuments } = await createOwnerWithOrder();

  await assertSucceeds(
    commitDocuments({
      [`${accountPath}/customers/customer-1`]: VALID_FIELDS.customers,
      [salePath]: ORDER_SALE,
      [orderPath]: CONVERTED_ORDER,
      [`${accountPath}/appliedMutations/mutation-1`]: {},
    }),
  );
});

test('acceptance 9: rules refuse a second conversion of an order', async () => {
  const { orderPath, salePath, commitDocuments } = await createOwnerWithOrder();
  await commitDocuments({ [salePath]: ORDER_SALE, [orderPath]: CONVERTED_ORDER });

  await assertFails(commitDocuments({ [salePath]: ORDER_SALE, [orderPath]: CONVERTED_ORDER }));
});

test('rules refuse a converted order without its sale', async () => {
  const { orderPath, setDocument } = await createOwnerWithOrder();

  await assertFails(setDocument(orderPath, CONVERTED_ORDER));
});

test('rules refuse a converted order whose sale has no orderId', async () => {
  const { orderPath, salePath, commitDocuments } = await createOwnerWithOrder();

  await assertFails(commitDocuments({ [salePath]: VALID_FIELDS.sales, [orderPath]: CONVERTED_ORDER }));
});

test('rules refuse a second sale of one order under another id', async () => {
  const { orderPath, salePath, commitDocuments } = await createOwnerWithOrder();

  await assertFails(
    commitDocuments({ [salePath]: ORDER_SALE, [`${salePath}-copy`]: ORDER_SALE, [orderPath]: CONVERTED_ORDER }),
  );
});

test('rules refuse a sale whose order does not exist', async () => {
  const { accountPath, setDocument } = await createOwner();

  await assertFails(setDocument(`${accountPath}/sales/order-1`, ORDER_SALE));
});

for (const status of ['new', 'converted', 'rejected']) {
  test(`rules refuse the sale of an order that stays ${status}`, async () => {
    const { salePath, setDocument } = await createOwnerWithOrder(status);

    await assertFails(setDocument(salePath, ORDER_SALE));
  });
}

for (const [currentStatus, status] of [
  ['new', 'shipped'],
  ['converted', 'new'],
  ['converted', 'rejected'],
  ['rejected', 'new'],
]) {
  test(`rules refuse an order's change from ${currentStatus} to ${status}`, async () => {
    const { orderPath, setDocument } = await createOwnerWithOrder(currentStatus);

    await assertFails(setDocument(orderPath, { ...VALID_FIELDS.orders, status }));
  });
}

test('rules refuse the conversion of a rejected order', async () => {
  const { orderPath, salePath, commitDocuments } = await createOwnerWithOrder('rejected');

  await assertFails(commitDocuments({ [salePath]: ORDER_SALE, [orderPath]: CONVERTED_ORDER }));
});

for (const fieldName of Object.keys(VALID_FIELDS.orders).filter((name) => name !== 'status')) {
  test(`rules refuse an owner who changes order.${fieldName}`, async () => {
    const { orderPath, setDocument } = await createOwnerWithOrder();

    await assertFails(setDocument(orderPath, { ...REJECTED_ORDER, [fieldName]: 'changed' }));
  });
}

test('rules let the owner edit a converted sale after its order is deleted', async () => {
  const { orderPath, salePath, setDocument } = await createOwnerWithOrder();
  await seedDocument(salePath, ORDER_SALE);
  await seedDocument(orderPath, { deleted: true });

  await assertSucceeds(setDocument(salePath, { ...ORDER_SALE, method: 'pix' }));
});

test("rules refuse a change to a sale's orderId", async () => {
  const { salePath, setDocument } = await createOwnerWithOrder();
  await seedDocument(salePath, VALID_FIELDS.sales);

  await assertFails(setDocument(salePath, ORDER_SALE));
});
