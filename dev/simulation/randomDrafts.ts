import type { Collections } from '@freguesia/domain/documents/collections';
import type { Sale } from '@freguesia/domain/documents/sale';
import { createSaleLineFixture } from '@freguesia/domain/fixtures/documentFixtures';
import type { InstalmentPlan } from '@freguesia/domain/instalments';
import { calculateBalanceCents, listUnpaidInstalments } from '@freguesia/domain/sales/saleBalance';
import type { SaleCommand } from '@freguesia/domain/sales/saleCommands';
import { listLiveDocuments } from '@freguesia/mobile/lib/selectors/liveDocuments';
import type { MutationDraft } from '@freguesia/mobile/lib/sync/syncState';
import type { Random } from '../demo/random';
import {
  buildCommandDraft,
  buildConversionDraft,
  buildCustomerDraft,
  buildDeleteDraft,
  buildMergeDraft,
  buildNewPayment,
  buildRenameDraft,
  buildSaleDraft,
} from './mutationDrafts';

/** Calls one of the functions, with a probability proportional to its weight. */
export function runWeightedChoice<Result>(random: Random, choices: [weight: number, run: () => Result][]): Result {
  return random.pickItem(choices.flatMap(([weight, run]) => Array<() => Result>(weight).fill(run)))();
}

function generatePlan(random: Random): InstalmentPlan {
  return { instalmentCount: random.nextInteger(1, 4), firstDueDate: '2027-01-31' };
}

function generateSaleCommand(random: Random, sale: Sale): SaleCommand {
  const [instalment] = listUnpaidInstalments(sale);
  const totalCents = random.nextInteger(100, 20_000);
  const fields = { lines: [createSaleLineFixture({ unitPriceCents: totalCents })], discountCents: 0, totalCents };
  const commands: SaleCommand[] = [{ name: 'editSale', fields, plan: generatePlan(random), isPlanChanged: true }];
  if (sale.payments.length > 0) {
    const { paymentId } = random.pickItem(sale.payments);
    commands.push({ name: 'removePayment', paymentId }, { name: 'editPayment', paymentId, fields: { method: 'cash' } });
  }
  if (instalment) {
    const { instalmentNumber, amountCents: instalmentAmountCents, balanceCents } = instalment;
    const fullPayment = buildNewPayment(random.nextUuid(), balanceCents);
    const partialPayment = buildNewPayment(random.nextUuid(), random.nextInteger(1, calculateBalanceCents(sale)));
    const paymentCommands: SaleCommand[] = [
      { name: 'markInstalmentPaid', instalmentNumber, instalmentAmountCents, payment: fullPayment },
      { name: 'recordPayment', payment: partialPayment },
    ];
    if (random.nextBoolean(0.7)) return random.pickItem(paymentCommands);
    commands.push({ name: 'moveDueDate', instalmentNumber, dueDate: '2027-06-15' });
  }
  return random.pickItem(commands);
}

/** Returns an action that a screen showing `collections` could offer. */
export function generateDraft(random: Random, collections: Collections): MutationDraft {
  const customers = listLiveDocuments(collections.customers);
  const sales = listLiveDocuments(collections.sales);
  const orders = listLiveDocuments(collections.orders).filter(({ status }) => status === 'new');
  const pickId = (documents: { id: string }[]): string => random.pickItem(documents).id;
  const getWeightIfAny = (documents: unknown[], weight: number): number => (documents.length > 0 ? weight : 0);

  function generateCommandDraft(): MutationDraft {
    const sale = random.pickItem(sales);
    return buildCommandDraft(sale.id, generateSaleCommand(random, sale));
  }

  function generateMergeDraft(): MutationDraft {
    const sourceId = pickId(customers);
    const saleIds = sales.filter(({ customerId }) => customerId === sourceId).map(({ id }) => id);
    return buildMergeDraft(sourceId, pickId(customers.filter(({ id }) => id !== sourceId)), saleIds);
  }

  function generateSaleDraft(): MutationDraft {
    return buildSaleDraft({ id: random.nextUuid(), customerId: pickId(customers), plan: generatePlan(random) });
  }

  return runWeightedChoice(random, [
    [3, () => buildCustomerDraft(random.nextUuid())],
    [getWeightIfAny(customers, 2), () => buildRenameDraft(pickId(customers), `Cliente ${random.nextInteger(1, 999)}`)],
    [getWeightIfAny(customers, 3), generateSaleDraft],
    [getWeightIfAny(customers, 1), () => buildDeleteDraft('customers', pickId(customers))],
    [customers.length > 1 ? 1 : 0, generateMergeDraft],
    [getWeightIfAny(sales, 14), generateCommandDraft],
    [getWeightIfAny(sales, 1), () => buildDeleteDraft('sales', pickId(sales))],
    [getWeightIfAny(orders, 4), () => buildConversionDraft(pickId(orders), random.nextUuid())],
    [getWeightIfAny(orders, 1), () => buildDeleteDraft('orders', pickId(orders))],
  ]);
}
