import { buildNewCustomer } from '@freguesia/domain/documents/customer';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Sale } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import { buildSale } from '@freguesia/domain/sales/buildSale';
import type { Write } from '@freguesia/domain/writes/write';
import { buildCreateCustomerWrite } from '../customers/customerMutations';
import { buildSaleCommandWrite } from '../ledger/saleMutations';
import { findCustomer, findCustomerByPhone, getCustomerName } from '../selectors/customerSelectors';
import type { Services } from '../services';
import { buildDocumentPath, type MutationDraft } from '../sync/syncState';
import { buildEditCommands } from './editCommands';
import { getInitialPayment, getInstalmentPlan, type SaleDraft } from './saleDraft';

export interface SaveContext extends Pick<Services, 'clock' | 'createId'> {
  collections: Collections;
}

/** Matches a new customer by phone unless she shares it, and otherwise returns the write that creates her. */
function resolveCustomer(
  { customer }: SaleDraft,
  { collections, clock, createId }: SaveContext,
): { id: string; name: string; writes: Write[] } {
  if (!customer) throw new Error('draft.customer must be set before saving');
  if ('id' in customer)
    return { id: customer.id, name: getCustomerName(findCustomer(collections, customer.id)), writes: [] };

  const { name, phone, sharesPhone } = customer;
  const matchedCustomer = phone && !sharesPhone ? findCustomerByPhone(collections, phone, name) : null;
  if (matchedCustomer) return { id: matchedCustomer.id, name: matchedCustomer.name, writes: [] };

  const id = createId();
  const fields = buildNewCustomer({ name, phone, createdAt: clock.now() });
  return { id, name, writes: [buildCreateCustomerWrite({ ...fields, id })] };
}

/** With `orderId`, which `saleId` must equal, the same mutation marks the order as converted. */
export function buildCreateSaleMutation(
  draft: SaleDraft,
  { saleId, orderId }: { saleId: string; orderId: string | null },
  context: SaveContext,
): MutationDraft {
  const customer = resolveCustomer(draft, context);
  const payment = getInitialPayment(draft);
  const sale = buildSale({
    customerId: customer.id,
    date: draft.date,
    method: draft.method,
    lines: draft.lines,
    discountCents: draft.discountCents,
    orderId,
    createdAt: context.clock.now(),
    initialPayment: payment && { ...payment, paymentId: context.createId() },
    plan: getInstalmentPlan(draft),
  });
  const orderWrites: Write[] = orderId
    ? [{ type: 'resolveOrder', collection: 'orders', documentId: orderId, status: 'converted' }]
    : [];

  return {
    description: `Venda de ${formatMoney(sale.totalCents)} para ${customer.name}`,
    writes: [
      ...orderWrites,
      ...customer.writes,
      { type: 'create', collection: 'sales', documentId: saleId, fields: sale },
    ],
    dependencyPaths: [buildDocumentPath('customers', customer.id)],
  };
}

export function buildEditSaleMutation(draft: SaleDraft, sale: Sale, context: SaveContext): MutationDraft {
  const customer = resolveCustomer(draft, context);
  const commands = buildEditCommands(draft, sale, customer.id);
  return {
    description: `Correção da venda para ${customer.name}`,
    writes: [...customer.writes, ...commands.map((command) => buildSaleCommandWrite(sale.id, command))],
    dependencyPaths: [buildDocumentPath('customers', customer.id)],
  };
}
