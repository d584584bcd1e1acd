import { addMonths, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import type { CustomerFields } from '@freguesia/domain/documents/customer';
import type { Payment, SaleLine, SaleMethod } from '@freguesia/domain/documents/sale';
import type { InstalmentPlan } from '@freguesia/domain/instalments';
import { MAX_SALE_QUANTITY } from '@freguesia/domain/limits';
import { calculateSubtotalCents } from '@freguesia/domain/sales/saleAmounts';

interface NewDraftCustomer extends Pick<CustomerFields, 'name' | 'phone'> {
  /** True once the user has confirmed that the customer who already has `phone` is another person. */
  sharesPhone?: boolean;
}

/** An existing customer, or one that is created when the sale is saved. */
export type DraftCustomer = { id: string } | NewDraftCustomer;
export type DraftPayment = Pick<Payment, 'amountCents' | 'method'>;

/** The content of the sale form. */
export interface SaleDraft {
  customer: DraftCustomer | null;
  date: CalendarDate;
  lines: SaleLine[];
  discountCents: number;
  method: SaleMethod;
  /** "Já recebi". It applies to every method but credit. */
  isReceived: boolean;
  /** It applies to credit only. */
  downPayment: DraftPayment | null;
  /** In an edit, replaces the payment taken with the sale by what `method` and `isReceived` say. */
  replacesPayment: boolean;
  instalmentCount: number;
  /** Null until she picks one. */
  firstDueDate: CalendarDate | null;
}

export function createEmptyDraft(today: CalendarDate): SaleDraft {
  return {
    customer: null,
    date: today,
    lines: [],
    discountCents: 0,
    method: 'pix',
    isReceived: true,
    downPayment: null,
    replacesPayment: false,
    instalmentCount: 1,
    firstDueDate: null,
  };
}

export function calculateDraftTotalCents(draft: SaleDraft): number {
  return calculateSubtotalCents(draft.lines) - draft.discountCents;
}

export function getInitialPayment(draft: SaleDraft): DraftPayment | null {
  if (draft.method === 'credit') return draft.downPayment;
  return draft.isReceived ? { amountCents: calculateDraftTotalCents(draft), method: draft.method } : null;
}

/** By default, credit falls due a month after the sale, and any other method on its day. */
export function getInstalmentPlan({ instalmentCount, firstDueDate, method, date }: SaleDraft): InstalmentPlan {
  return { instalmentCount, firstDueDate: firstDueDate ?? (method === 'credit' ? addMonths(date, 1) : date) };
}

/** Freezes the product's current name, price, cost and repurchase days. */
export function buildProductLine(product: CatalogProduct, quantity = 1): SaleLine {
  const { productRef, name, priceCents, costCents, repurchaseDays } = product;
  return { productRef, name, quantity, unitPriceCents: priceCents, unitCostCents: costCents, repurchaseDays };
}

/** Raises the quantity of a line with the same product and price, so that a gift stays a line of its own. */
export function addLine(lines: readonly SaleLine[], newLine: SaleLine): SaleLine[] {
  const matchingLine = lines.find(
    (line) =>
      line.productRef !== null &&
      line.productRef === newLine.productRef &&
      line.unitPriceCents === newLine.unitPriceCents,
  );
  if (!matchingLine) return [...lines, newLine];
  const quantity = Math.min(MAX_SALE_QUANTITY, matchingLine.quantity + newLine.quantity);
  return replaceLine(lines, lines.indexOf(matchingLine), { ...matchingLine, quantity });
}

/** A quantity of zero removes the line. */
export function replaceLine(lines: readonly SaleLine[], lineIndex: number, newLine: SaleLine): SaleLine[] {
  return lines.map((line, index) => (index === lineIndex ? newLine : line)).filter((line) => line.quantity > 0);
}
