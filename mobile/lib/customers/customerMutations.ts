import { splitIntoChunks } from '@freguesia/domain/arrays';
import type { Customer, CustomerFields } from '@freguesia/domain/documents/customer';
import type { Sale } from '@freguesia/domain/documents/sale';
import { MAX_WRITES_PER_MUTATION } from '@freguesia/domain/limits';
import { formatMoney } from '@freguesia/domain/money';
import { calculateToReceiveCents, listReceivables } from '@freguesia/domain/sales/ledgerTotals';
import { formatCount, formatList } from '@freguesia/domain/text';
import type { Write } from '@freguesia/domain/writes/write';
import { buildDeleteSaleMutation } from '../ledger/saleMutations';
import { buildDocumentPath, type MutationDraft } from '../sync/syncState';
import type { CustomerDetails } from './customerFormSchema';
import { selectCustomerTotals } from './customerTotals';

/** A converted sale takes two writes: its own and its order's. */
const MAX_SALES_PER_DELETION = MAX_WRITES_PER_MUTATION / 2;

export function buildCreateCustomerWrite({ id, ...fields }: Customer): Write {
  return { type: 'create', collection: 'customers', documentId: id, fields };
}

export function buildCreateCustomerMutation(customer: Customer): MutationDraft {
  return { description: `Nova cliente: ${customer.name}`, writes: [buildCreateCustomerWrite(customer)] };
}

export function pickChangedFields(customer: Customer, details: CustomerDetails): Partial<CustomerFields> {
  const { name, phone, notes, birthDay, birthMonth, birthYear } = details;
  // The birthday is written whole: one phone's day with another's month could be an invalid date.
  const hasNewBirthday =
    birthDay !== customer.birthDay || birthMonth !== customer.birthMonth || birthYear !== customer.birthYear;
  const fields: Partial<CustomerFields> = hasNewBirthday ? { birthDay, birthMonth, birthYear } : {};
  if (name !== customer.name) fields.name = name;
  if (phone !== customer.phone) fields.phone = phone;
  if (notes !== customer.notes) fields.notes = notes;
  return fields;
}

/** Writes only what differs from `customer`, so that another phone's edit of another field survives. */
export function buildEditCustomerMutation(customer: Customer, details: CustomerDetails): MutationDraft {
  const fields = pickChangedFields(customer, details);
  return {
    description: `Cadastro de ${details.name}`,
    writes: [{ type: 'merge', collection: 'customers', documentId: customer.id, fields }],
  };
}

export function buildOpeningBalanceMutation({ id, ...fields }: Sale, customerName: string): MutationDraft {
  return {
    description: `Saldo anterior de ${customerName}`,
    writes: [{ type: 'create', collection: 'sales', documentId: id, fields }],
    dependencyPaths: [buildDocumentPath('customers', fields.customerId)],
  };
}

/** The customer goes last, so that an interrupted deletion leaves her in the list, where it can be repeated. */
export function buildDeleteCustomerMutations(customer: Customer, sales: readonly Sale[]): MutationDraft[] {
  const saleDeletions = splitIntoChunks(sales, MAX_SALES_PER_DELETION).map((chunk) => ({
    description: `Excluir vendas de ${customer.name}`,
    writes: chunk.flatMap((sale) => buildDeleteSaleMutation(sale, customer.name).writes),
  }));
  const customerWrite: Write = { type: 'delete', collection: 'customers', documentId: customer.id };
  return [...saleDeletions, { description: `Excluir ${customer.name}`, writes: [customerWrite] }];
}

/** Returns the confirmation's message: what is deleted with her, and the amounts that leave the totals. */
export function describeCustomerDeletion(sales: readonly Sale[]): string {
  if (sales.length === 0) return 'O cadastro e as anotações serão apagados. Não dá para desfazer.';

  const { saleCount, receivedCents } = selectCustomerTotals(sales);
  const openingBalanceCount = sales.length - saleCount;
  const orderCount = sales.filter((sale) => sale.orderId !== null).length;
  const toReceiveCents = calculateToReceiveCents(listReceivables(sales));
  const recordTexts = [
    saleCount > 0 && formatCount(saleCount, 'venda', 'vendas'),
    openingBalanceCount > 0 && formatCount(openingBalanceCount, 'saldo anterior', 'saldos anteriores'),
    orderCount > 0 && formatCount(orderCount, 'pedido da loja', 'pedidos da loja'),
  ].filter((text) => text !== false);
  const balanceText = toReceiveCents > 0 ? `com ${formatMoney(toReceiveCents)} em aberto` : 'sem nada em aberto';

  return [
    `Isso também exclui ${formatList(recordTexts)}, ${balanceText}.`,
    receivedCents > 0 && `O que já foi pago, ${formatMoney(receivedCents)}, sai do total recebido.`,
    'Não dá para desfazer.',
  ]
    .filter(Boolean)
    .join(' ');
}
