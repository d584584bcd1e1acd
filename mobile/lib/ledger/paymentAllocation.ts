import type { Receivable } from '@freguesia/domain/sales/ledgerTotals';

export interface Allocation extends Receivable {
  /** The part of the received amount that goes to `instalment`. */
  allocatedCents: number;
}

/** Spreads `amountCents` over `receivables`, in order. Throws a `RangeError` when it exceeds their balance. */
export function allocatePayment(receivables: readonly Receivable[], amountCents: number): Allocation[] {
  const allocations: Allocation[] = [];
  let remainingCents = amountCents;
  for (const receivable of receivables) {
    if (remainingCents === 0) break;
    const allocatedCents = Math.min(remainingCents, receivable.instalment.balanceCents);
    allocations.push({ ...receivable, allocatedCents });
    remainingCents -= allocatedCents;
  }
  if (remainingCents > 0) throw new RangeError(`amountCents ${amountCents} exceeds the balance by ${remainingCents}`);
  return allocations;
}
