import type { Customer, CustomerFields } from '@freguesia/domain/documents/customer';
import type { Sale, SaleLine } from '@freguesia/domain/documents/sale';
import { createSaleLineFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { calculatePaidCents } from '@freguesia/domain/sales/saleBalance';
import { wasPaidOnSave } from '@freguesia/mobile/lib/saleForm/editCommands';
import { buildEditDraft } from '@freguesia/mobile/lib/saleForm/initialDrafts';
import { createEmptyDraft, type SaleDraft } from '@freguesia/mobile/lib/saleForm/saleDraft';
import type { Random } from '../demo/random';
import { runWeightedChoice } from './weightedChoice';

export const TODAY = '2027-01-12';
const MIN_PRICE_CENTS = 100;

/** There are few phone numbers, so that orders often match a customer. */
export function generateContact(random: Random): Pick<CustomerFields, 'name'> & { phone: string } {
  return { name: `Cliente ${random.nextInteger(1, 999)}`, phone: `551190000010${random.nextInteger(0, 9)}` };
}

function generateLines(random: Random, paidCents = 0): SaleLine[] {
  return [createSaleLineFixture({ unitPriceCents: paidCents + random.nextInteger(MIN_PRICE_CENTS, 20_000) })];
}

/** Returns the payment section of a new sale: paid on save, on credit, or on credit with a down payment. */
export function generatePaymentTerms(random: Random): Partial<SaleDraft> {
  const instalmentCount = random.nextInteger(1, 4);
  return random.pickItem<Partial<SaleDraft>>([
    { method: 'pix', isReceived: true },
    { method: 'credit', instalmentCount },
    { method: 'credit', instalmentCount, downPayment: { amountCents: MIN_PRICE_CENTS / 2, method: 'cash' } },
  ]);
}

/** Returns a valid sale form for `customer`, or for a customer created in the form. */
export function generateNewSaleDraft(random: Random, customer: Customer): SaleDraft {
  return {
    ...createEmptyDraft(TODAY),
    ...generatePaymentTerms(random),
    customer: random.nextBoolean(0.8) ? { id: customer.id } : generateContact(random),
    lines: generateLines(random),
  };
}

/** Returns a valid edit form of `sale`. */
export function generateEditDraft(random: Random, sale: Sale): SaleDraft {
  const correctionWeight = wasPaidOnSave(sale) ? 3 : 0;
  const changes = runWeightedChoice<Partial<SaleDraft>>(random, [
    [3, () => ({ lines: generateLines(random, calculatePaidCents(sale)) })],
    [2, () => ({ instalmentCount: random.nextInteger(1, 4), firstDueDate: '2027-01-31' })],
    [1, () => ({ date: '2027-01-10', customer: generateContact(random) })],
    [correctionWeight, () => ({ replacesPayment: true, method: 'cash', lines: generateLines(random) })],
    [correctionWeight, () => ({ replacesPayment: true, method: 'credit' })],
  ]);
  return { ...buildEditDraft(sale), ...changes };
}
