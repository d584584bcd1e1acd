import type { Sale } from '@freguesia/domain/documents/sale';
import {
  createCollectionsFixture,
  createCustomerFixture,
  createOrderFixture,
  createSaleFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import type { NewSale } from '@freguesia/domain/sales/buildSale';
import type { NewPayment } from '@freguesia/domain/sales/saleCommands';
import { buildSaleCommandWrite } from '@freguesia/mobile/lib/ledger/saleMutations';
import { buildOrderDraft } from '@freguesia/mobile/lib/saleForm/initialDrafts';
import { buildCreateSaleMutation, type SaveContext } from '@freguesia/mobile/lib/saleForm/saleFormMutations';
import { buildDocumentPath, type MutationDraft } from '@freguesia/mobile/lib/sync/syncState';

// Fixed drafts for the engine's tests and benchmark. The simulation takes its drafts from `generateChange`.

export function buildCustomerDraft(customerId: string): MutationDraft {
  const { id, ...fields } = createCustomerFixture({ id: customerId });
  return {
    description: 'create customer',
    writes: [{ type: 'create', collection: 'customers', documentId: id, fields }],
  };
}

export function buildRenameDraft(documentId: string, name: string): MutationDraft {
  return {
    description: 'rename customer',
    writes: [{ type: 'merge', collection: 'customers', documentId, fields: { name } }],
  };
}

export function buildSaleDraft(overrides: Partial<Sale & NewSale>): MutationDraft {
  const { id, ...fields } = createSaleFixture(overrides);
  return {
    description: 'create sale',
    writes: [{ type: 'create', collection: 'sales', documentId: id, fields }],
    dependencyPaths: [buildDocumentPath('customers', fields.customerId)],
  };
}

export function buildPaymentDraft(saleId: string, amountCents: number, paymentId = 'payment-1'): MutationDraft {
  const payment: NewPayment = { paymentId, amountCents, paidDate: '2027-01-12', method: 'pix' };
  return { description: 'recordPayment', writes: [buildSaleCommandWrite(saleId, { name: 'recordPayment', payment })] };
}

export function buildDeleteDraft(collection: 'customers' | 'sales' | 'orders', documentId: string): MutationDraft {
  return { description: 'delete', writes: [{ type: 'delete', collection, documentId }] };
}

/** Converts the order into a sale to a new customer. */
export function buildConversionDraft(orderId: string, customerId: string): MutationDraft {
  const collections = createCollectionsFixture();
  const order = createOrderFixture({ id: orderId });
  const draft = buildOrderDraft(order, { collections, catalog: new Map(), today: '2027-01-12' });
  const context: SaveContext = { collections, createId: () => customerId, clock: { now: () => order.createdAt } };
  return buildCreateSaleMutation(draft, { saleId: orderId, orderId }, context);
}
