import type { Instalment, Sale, SaleFields } from '@freguesia/domain/documents/sale';
import { buildInstalments } from '@freguesia/domain/instalments';
import { listUnpaidInstalments } from '@freguesia/domain/sales/saleBalance';
import { applySaleCommand } from '@freguesia/domain/sales/saleCommands';
import { formatInstalmentOrdinal } from '../ledger/instalmentLabels';
import { buildEditCommands, calculateKeptPaidCents } from './editCommands';
import { calculateDraftTotalCents, getInitialPayment, getInstalmentPlan, type SaleDraft } from './saleDraft';

/** `ordinal` is set in an edit, where paid instalments can come before it. */
export type PreviewInstalment = Instalment & { ordinal?: string };

/** Returns what will be left to pay, and when, once `draft` is saved. */
export function previewInstalments(draft: SaleDraft, editedSale: Sale | null): PreviewInstalment[] {
  const paidCents = editedSale
    ? calculateKeptPaidCents(draft, editedSale)
    : (getInitialPayment(draft)?.amountCents ?? 0);
  const unpaidCents = calculateDraftTotalCents(draft) - paidCents;
  if (unpaidCents <= 0) return [];
  if (!editedSale) return buildInstalments({ ...getInstalmentPlan(draft), totalCents: unpaidCents });

  const sale = buildEditCommands(draft, editedSale).reduce<SaleFields>(applySaleCommand, editedSale);
  return listUnpaidInstalments(sale).map((instalment) => ({
    ...instalment,
    amountCents: instalment.balanceCents,
    ordinal: formatInstalmentOrdinal(sale, instalment),
  }));
}
