import type { Sale } from '@freguesia/domain/documents/sale';
import { MAX_INSTALMENT_COUNT } from '@freguesia/domain/limits';
import { formatMoney } from '@freguesia/domain/money';
import { calculateBalanceCents, calculatePaidCents, listUnpaidInstalments } from '@freguesia/domain/sales/saleBalance';
import type { SaleCommand } from '@freguesia/domain/sales/saleCommands';
import type { Write } from '@freguesia/domain/writes/write';
import { buildDocumentPath, type MutationDraft } from '../sync/syncState';
import { SALE_KIND_NOUNS } from './saleLabels';

export function buildSaleCommandWrite(saleId: string, command: SaleCommand): Write {
  return { type: 'saleCommand', collection: 'sales', documentId: saleId, command };
}

/** A converted sale is deleted together with its order, which would otherwise stay converted with no sale. */
export function buildDeleteSaleMutation(sale: Sale, customerName: string): MutationDraft {
  const writes: Write[] = [{ type: 'delete', collection: 'sales', documentId: sale.id }];
  if (sale.orderId) writes.push({ type: 'delete', collection: 'orders', documentId: sale.orderId });
  return { description: `Excluir ${SALE_KIND_NOUNS[sale.kind]} de ${customerName}`, writes };
}

/** Returns the confirmation's message, with each amount that the deletion takes out of her totals. */
export function describeSaleDeletion(sale: Sale): string {
  const paidCents = calculatePaidCents(sale);
  const balanceCents = calculateBalanceCents(sale);
  return [
    paidCents > 0 && `O que já foi pago, ${formatMoney(paidCents)}, sai do total recebido.`,
    balanceCents > 0 && `O que falta pagar, ${formatMoney(balanceCents)}, sai do total a receber.`,
    sale.orderId !== null && 'O pedido da loja também é excluído.',
    'Não dá para desfazer.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function buildReassignSaleMutation(sale: Sale, customerId: string): MutationDraft {
  return {
    description: `Passar ${SALE_KIND_NOUNS[sale.kind]} de ${formatMoney(sale.totalCents)} para outra cliente`,
    writes: [{ type: 'merge', collection: 'sales', documentId: sale.id, fields: { customerId } }],
    dependencyPaths: [buildDocumentPath('customers', customerId)],
  };
}

/** Keeps the payments, and splits the rest into as many instalments as were unpaid. */
export function buildEditOpeningBalanceMutation(sale: Sale, totalCents: number): MutationDraft {
  const unpaidInstalments = listUnpaidInstalments(sale);
  const firstDueDate = (unpaidInstalments[0] ?? sale.instalments.at(-1))?.dueDate ?? sale.date;
  const plan = { instalmentCount: Math.min(unpaidInstalments.length || 1, MAX_INSTALMENT_COUNT), firstDueDate };
  const command = { name: 'editSale', fields: { totalCents }, plan, isPlanChanged: false } as const;
  return {
    description: `Corrigir saldo anterior para ${formatMoney(totalCents)}`,
    writes: [buildSaleCommandWrite(sale.id, command)],
  };
}
