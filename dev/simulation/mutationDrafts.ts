import type { Sale } from '@freguesia/domain/documents/sale';
import { createCustomerFixture, createSaleFixture } from '@freguesia/domain/fixtures/documentFixtures';
import type { NewSale } from '@freguesia/domain/sales/buildSale';
import type { NewPayment, SaleCommand } from '@freguesia/domain/sales/saleCommands';
import { buildDocumentPath, type MutationDraft } from '@freguesia/mobile/lib/sync/syncState';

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

export function buildCommandDraft(documentId: string, command: SaleCommand): MutationDraft {
  return { description: command.name, writes: [{ type: 'saleCommand', collection: 'sales', documentId, command }] };
}

export function buildNewPayment(paymentId: string, amountCents: number): NewPayment {
  return { paymentId, amountCents, paidDate: '2027-01-12', method: 'pix' };
}

export function buildPaymentDraft(saleId: string, amountCents: number, paymentId = 'payment-1'): MutationDraft {
  return buildCommandDraft(saleId, { name: 'recordPayment', payment: buildNewPayment(paymentId, amountCents) });
}

export function buildDeleteDraft(collection: 'customers' | 'sales' | 'orders', documentId: string): MutationDraft {
  return { description: 'delete', writes: [{ type: 'delete', collection, documentId }] };
}

/** Converts the order into a sale to a new customer. */
export function buildConversionDraft(orderId: string, customerId: string): MutationDraft {
  return {
    description: 'convert order',
    writes: [
      { type: 'resolveOrder', collection: 'orders', documentId: orderId, status: 'converted' },
      ...buildCustomerDraft(customerId).writes,
      ...buildSaleDraft({ id: orderId, orderId, customerId }).writes,
    ],
  };
}

export function buildMergeDraft(documentId: string, mergedIntoCustomerId: string, saleIds: string[]): MutationDraft {
  const fields = { customerId: mergedIntoCustomerId };
  return {
    description: 'merge customers',
    writes: [
      ...saleIds.map((saleId) => ({ type: 'merge', collection: 'sales', documentId: saleId, fields }) as const),
      { type: 'delete', collection: 'customers', documentId, mergedIntoCustomerId },
    ],
    dependencyPaths: [buildDocumentPath('customers', mergedIntoCustomerId)],
  };
}
