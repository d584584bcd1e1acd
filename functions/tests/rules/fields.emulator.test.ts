import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { accountProfileSchema, accountSchema } from '@freguesia/domain/documents/account';
import { networkLinkSchema, ownProductSchema, storeItemSchema } from '@freguesia/domain/documents/catalog';
import { customerSchema, repurchasePreferenceSchema } from '@freguesia/domain/documents/customer';
import { saleSchema } from '@freguesia/domain/documents/sale';
import { MAX_PHOTO_BYTES } from '@freguesia/domain/limits';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { Bytes } from 'firebase/firestore';
import { z } from 'zod';
import { listBoundaryValues } from './boundaryValues';
import { ACCOUNT_FIELDS, createOwner, VALID_FIELDS } from './rulesEnvironment';

const CLIENT_SCHEMAS = {
  account: accountProfileSchema,
  customers: customerSchema,
  // The order tests cover orderId.
  sales: saleSchema.omit({ orderId: true }),
  ownProducts: ownProductSchema,
  storeItems: storeItemSchema,
  networkLinks: networkLinkSchema,
  repurchasePreferences: repurchasePreferenceSchema,
};

// The cases come from the schemas, so these tests fail when a field or a limit changes in domain/ but not in the rules.
for (const [collectionName, schema] of Object.entries(CLIENT_SCHEMAS)) {
  const validFields = VALID_FIELDS[collectionName] ?? ACCOUNT_FIELDS;
  const writeFields = ({ accountPath, setDocument }, fields) =>
    setDocument(
      collectionName === 'account' ? accountPath : `${accountPath}/${collectionName}/${randomUUID()}`,
      fields,
    );

  for (const [fieldName, fieldSchema] of Object.entries(schema.shape)) {
    const { validValues, invalidValues } = listBoundaryValues(z.toJSONSchema(fieldSchema));

    test(`rules accept ${collectionName}.${fieldName} at the limits of its schema`, async () => {
      const owner = await createOwner();

      for (const value of validValues) {
        await assertSucceeds(writeFields(owner, { ...validFields, [fieldName]: value }));
      }
    });

    test(`rules refuse ${collectionName}.${fieldName} past its limits or of another type`, async () => {
      const owner = await createOwner();

      for (const value of invalidValues) {
        const write = writeFields(owner, { ...validFields, [fieldName]: value });
        await assert.rejects(write, { code: 'permission-denied' }, `Accepted ${JSON.stringify(value)}`);
      }
    });
  }

  test(`rules refuse ${collectionName} with a missing field`, async () => {
    const owner = await createOwner();

    for (const fieldName of Object.keys(schema.shape)) {
      const fields = { ...validFields };
      delete fields[fieldName];
      await assert.rejects(writeFields(owner, fields), { code: 'permission-denied' }, `Accepted no ${fieldName}`);
    }
  });

  test(`rules refuse ${collectionName} with an unknown field`, async () => {
    await assertFails(writeFields(await createOwner(), { ...validFields, curator: true }));
  });
}

const SERVER_FIELD_CHANGES = {
  email: 'outra@example.com',
  storeSlug: 'outra-loja',
  status: 'suspended',
  aiEnabled: true,
  aiConsentAt: 1,
  createdAt: 1,
};

test('SERVER_FIELD_CHANGES covers every account field outside the profile', () => {
  const serverFieldNames = Object.keys(accountSchema.shape).filter((name) => !(name in accountProfileSchema.shape));

  assert.deepEqual(Object.keys(SERVER_FIELD_CHANGES), serverFieldNames);
});

for (const [fieldName, value] of Object.entries(SERVER_FIELD_CHANGES)) {
  test(`rules refuse an owner who changes account.${fieldName}`, async () => {
    const { accountPath, setDocument } = await createOwner();

    await assertFails(setDocument(accountPath, { ...ACCOUNT_FIELDS, [fieldName]: value }));
  });

  test(`rules refuse an owner who removes account.${fieldName}`, async () => {
    const { accountPath, setDocument } = await createOwner();
    const fields = { ...ACCOUNT_FIELDS };
    delete fields[fieldName];

    await assertFails(setDocument(accountPath, fields));
  });
}

const ASSISTANT_ACCOUNT_FIELDS = { ...ACCOUNT_FIELDS, aiEnabled: true, aiConsentAt: 1 };

test('rules let the owner turn the assistant off', async () => {
  const { accountPath, setDocument } = await createOwner(ASSISTANT_ACCOUNT_FIELDS);

  await assertSucceeds(setDocument(accountPath, { ...ASSISTANT_ACCOUNT_FIELDS, aiEnabled: false }));
});

test('rules let the owner edit her profile while the assistant stays on', async () => {
  const { accountPath, setDocument } = await createOwner(ASSISTANT_ACCOUNT_FIELDS);

  await assertSucceeds(setDocument(accountPath, { ...ASSISTANT_ACCOUNT_FIELDS, city: 'Recife' }));
});

test('rules refuse an owner who turns the assistant back on under an earlier consent', async () => {
  const { accountPath, setDocument } = await createOwner({ ...ASSISTANT_ACCOUNT_FIELDS, aiEnabled: false });

  await assertFails(setDocument(accountPath, ASSISTANT_ACCOUNT_FIELDS));
});

test('rules refuse a document id outside documentIdSchema', async () => {
  const { accountPath, setDocument } = await createOwner();

  await assertFails(setDocument(`${accountPath}/ownProducts/<b>`, VALID_FIELDS.ownProducts));
});

const createBytes = (byteCount) => Bytes.fromUint8Array(new Uint8Array(byteCount));

test('rules accept media of MAX_PHOTO_BYTES', async () => {
  const { accountPath, setDocument } = await createOwner();

  await assertSucceeds(setDocument(`${accountPath}/media/photo`, { bytes: createBytes(MAX_PHOTO_BYTES) }));
});

for (const [description, fields] of Object.entries({
  'over MAX_PHOTO_BYTES': { bytes: createBytes(MAX_PHOTO_BYTES + 1) },
  'of zero bytes': { bytes: createBytes(0) },
  'that holds text': { bytes: 'text' },
  'with an unknown field': { bytes: createBytes(1), contentType: 'text/html' },
})) {
  test(`rules refuse media ${description}`, async () => {
    const { accountPath, setDocument } = await createOwner();

    await assertFails(setDocument(`${accountPath}/media/photo`, fields));
  });
}
