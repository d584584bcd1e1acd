import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { after, before } from 'node:test';
import { EMULATOR_ENVIRONMENT } from '@freguesia/dev/testing/emulatorEnvironment';
import * as fixtures from '@freguesia/domain/fixtures/documentFixtures';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { Bytes, doc, runTransaction, serverTimestamp, setLogLevel } from 'firebase/firestore';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
// The SDK logs each refused write.
setLogLevel('silent');

/** Each test file has its own project, in which seeded documents start no function. */
const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
const adminFirestore = getFirestore(initializeApp({ projectId }));
let environment: RulesTestEnvironment;

before(async () => {
  const rules = readFileSync(join(__dirname, '../../../firestore.rules'), 'utf8');
  environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
});
after(() => environment.cleanup());

function omitId({ id, ...fields }: { id: string }): Record<string, unknown> {
  return fields;
}

export const ACCOUNT_FIELDS = omitId(fixtures.createAccountFixture());

/** A valid document for each subcollection of an account. */
export const VALID_FIELDS = {
  customers: omitId(fixtures.createCustomerFixture()),
  sales: omitId(fixtures.createSaleFixture()),
  orders: omitId(fixtures.createOrderFixture()),
  ownProducts: omitId(fixtures.createOwnProductFixture()),
  storeItems: omitId(fixtures.createStoreItemFixture()),
  networkLinks: omitId(fixtures.createNetworkLinkFixture()),
  repurchasePreferences: omitId(fixtures.createRepurchasePreferenceFixture()),
  media: { bytes: Bytes.fromUint8Array(new Uint8Array(10)) },
  appliedMutations: {},
  aiRequests: { kind: 'weekly', customerId: null, createdAt: 1 },
};

/** Writes a document as the server does, past the rules. */
export async function seedDocument(path: string, fields: Record<string, unknown>) {
  const serverFields = fields.bytes instanceof Bytes ? { bytes: fields.bytes.toUint8Array() } : fields;
  await adminFirestore.doc(path).set({ ...serverFields, updatedAt: Timestamp.fromMillis(0) });
}

/** A null `userId` gives a signed-out client. */
export function createClient(userId: string | null, claims = {}) {
  const context = userId ? environment.authenticatedContext(userId, claims) : environment.unauthenticatedContext();
  const firestore = context.firestore();

  /** Sets each whole document and its `updatedAt` in one transaction, as the app does. */
  function commitDocuments(fieldsByPath: Record<string, object>) {
    return runTransaction(firestore, async (transaction) => {
      for (const [path, fields] of Object.entries(fieldsByPath)) {
        transaction.set(doc(firestore, path), { updatedAt: serverTimestamp(), ...fields });
      }
    });
  }

  return {
    firestore,
    commitDocuments,
    setDocument: (path: string, fields: object) => commitDocuments({ [path]: fields }),
  };
}

/** Seeds a new account, and returns its path with its owner's client. */
export async function createOwner(accountFields = ACCOUNT_FIELDS) {
  const accountId = randomUUID();
  const accountPath = `accounts/${accountId}`;
  await seedDocument(accountPath, accountFields);
  return { accountPath, ...createClient(accountId) };
}
