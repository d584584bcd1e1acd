import type { Instalment, Sale } from '@freguesia/domain/documents/sale';
import { buildInstalments } from '@freguesia/domain/instalments';
import { calculatePaidCents, listUnpaidInstalments } from '@freguesia/domain/sales/saleBalance';
import { applySaleCommand } from '@freguesia/domain/sales/saleCommands';
import { buildEditCommand } from './editCommands';
import { calculateDraftTotalCents, getInitialPayment, getInstalmentPlan, type SaleDraft } from './saleDraft';

/** Returns what will be left to pay, and when, once `draft` is saved. */
export function previewInstalments(draft: SaleDraft, editedSale: Sale | null): Instalment[] {
  const paidCents = editedSale ? calculatePaidCents(editedSale) : (getInitialPayment(draft)?.amountCents ?? 0);
  const unpaidCents = calculateDraftTotalCents(draft) - paidCents;
  if (unpaidCents <= 0) return [];
  if (!editedSale) return buildInstalments({ ...getInstalmentPlan(draft), totalCents: unpaidCents });

  const sale = applySaleCommand(editedSale, buildEditCommand(draft, editedSale));
  return listUnpaidInstalments(sale).map(({ instalmentNumber, dueDate, balanceCents }) => ({
    instalmentNumber,
    dueDate,
    amountCents: balanceCents,
  }));
}
