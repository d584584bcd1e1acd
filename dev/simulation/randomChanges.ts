import type { Customer } from '@freguesia/domain/documents/customer';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Order } from '@freguesia/domain/documents/order';
import type { Payment, Sale } from '@freguesia/domain/documents/sale';
import { createCustomerFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { calculateToReceiveCents, listReceivables, type Receivable } from '@freguesia/domain/sales/ledgerTotals';
import { listInstalmentBalances } from '@freguesia/domain/sales/saleBalance';
import { buildMergeMutations } from '@freguesia/mobile/lib/customers/customerMerge';
import {
  buildCreateCustomerMutation,
  buildDeleteCustomerMutations,
  buildEditCustomerMutation,
} from '@freguesia/mobile/lib/customers/customerMutations';
import {
  buildEditPaymentMutations,
  buildMarkPaidChange,
  buildMoveDueDateChange,
  buildReceivePaymentChange,
  buildRemovePaymentChange,
  buildUnmarkPaidChange,
  listPaymentParts,
} from '@freguesia/mobile/lib/ledger/paymentMutations';
import { buildDeleteSaleMutation, buildReassignSaleMutation } from '@freguesia/mobile/lib/ledger/saleMutations';
import { buildDeleteOrderMutation, buildRejectOrderMutation } from '@freguesia/mobile/lib/orders/orderMutations';
import { buildOrderDraft } from '@freguesia/mobile/lib/saleForm/initialDrafts';
import {
  buildCreateSaleMutation,
  buildEditSaleMutation,
  type SaveContext,
} from '@freguesia/mobile/lib/saleForm/saleFormMutations';
import { listLiveDocuments } from '@freguesia/mobile/lib/selectors/liveDocuments';
import { selectCustomerSales } from '@freguesia/mobile/lib/selectors/saleSelectors';
import type { MutationDraft } from '@freguesia/mobile/lib/sync/syncState';
import type { Random } from '../demo/random';
import { generateContact, generateEditDraft, generateNewSaleDraft, generatePaymentTerms, TODAY } from './randomForms';
import { START_TIME } from './virtualTime';
import { runWeightedChoice, type WeightedChoice } from './weightedChoice';

/** It shows only in the descriptions of mutations. */
const CUSTOMER_NAME = 'Ana';
const EMPTY_CATALOG = new Map<string, never>();

/** What a screen saves for one action, and what its toast's undo would save. */
interface Change {
  drafts: MutationDraft[];
  undo?: MutationDraft[];
}

interface ChangeContext extends SaveContext {
  random: Random;
}

/** Returns the choice of `buildChange` on a random item. It has no weight when `items` is empty. */
function buildChoice<Item>(
  random: Random,
  weight: number,
  items: readonly Item[],
  buildChange: (item: Item) => Change,
): WeightedChoice<Change> {
  return [items.length > 0 ? weight : 0, () => buildChange(random.pickItem(items))];
}

function listCustomerChoices({ random, collections, createId }: ChangeContext): WeightedChoice<Change>[] {
  const customers = listLiveDocuments(collections.customers);

  function createCustomer(): Change {
    const customer = createCustomerFixture({ id: createId(), ...generateContact(random) });
    return { drafts: [buildCreateCustomerMutation(customer)] };
  }

  function editCustomer(customer: Customer): Change {
    return { drafts: [buildEditCustomerMutation(customer, { ...customer, ...generateContact(random) })] };
  }

  function deleteCustomer(customer: Customer): Change {
    return { drafts: buildDeleteCustomerMutations(customer, selectCustomerSales(collections, customer.id)) };
  }

  function mergeCustomer(source: Customer): Change {
    const target = random.pickItem(customers.filter((customer) => customer !== source));
    return { drafts: buildMergeMutations(collections, EMPTY_CATALOG, { target, source }) };
  }

  return [
    [4, createCustomer],
    buildChoice(random, 2, customers, editCustomer),
    buildChoice(random, 1, customers, deleteCustomer),
    buildChoice(random, customers.length > 1 ? 3 : 0, customers, mergeCustomer),
  ];
}

function listSaleChoices(context: ChangeContext): WeightedChoice<Change>[] {
  const { random, collections, createId } = context;
  const customers = listLiveDocuments(collections.customers);
  const sales = listLiveDocuments(collections.sales);

  function createSale(customer: Customer): Change {
    const draft = generateNewSaleDraft(random, customer);
    return { drafts: [buildCreateSaleMutation(draft, { saleId: createId(), orderId: null }, context)] };
  }

  function editSale(sale: Sale): Change {
    return { drafts: [buildEditSaleMutation(generateEditDraft(random, sale), sale, context)] };
  }

  function reassignSale(sale: Sale): Change {
    return { drafts: [buildReassignSaleMutation(sale, random.pickItem(customers).id)] };
  }

  return [
    buildChoice(random, 6, customers, createSale),
    buildChoice(random, 5, sales, editSale),
    buildChoice(random, customers.length > 0 ? 1 : 0, sales, reassignSale),
    buildChoice(random, 1, sales, (sale) => ({ drafts: [buildDeleteSaleMutation(sale, CUSTOMER_NAME)] })),
  ];
}

function listPaymentChoices({ random, collections, createId }: ChangeContext): WeightedChoice<Change>[] {
  const sales = listLiveDocuments(collections.sales);
  const receivables = listReceivables(sales);
  const paidInstalments = sales
    .flatMap((sale) => listInstalmentBalances(sale).map((instalment) => ({ sale, instalment })))
    .filter(({ instalment }) => instalment.balanceCents === 0);
  const payments = sales.flatMap((sale) => sale.payments);

  function markPaid(receivable: Receivable): Change {
    return buildMarkPaidChange(CUSTOMER_NAME, receivable, { paymentId: createId(), paidDate: TODAY });
  }

  /** The amount can cover several sales, but is mostly small: only a payment that fits twice can be doubled. */
  function receivePayment({ sale }: Receivable): Change {
    const customerReceivables = listReceivables(selectCustomerSales(collections, sale.customerId));
    const amountCents = 1 + Math.floor(random.nextFloat() ** 2 * calculateToReceiveCents(customerReceivables));
    const payment = { paymentId: createId(), amountCents, paidDate: TODAY, method: 'pix' } as const;
    return buildReceivePaymentChange(CUSTOMER_NAME, customerReceivables, payment);
  }

  function unmarkPaid(paidInstalment: Receivable): Change {
    const { paymentId } = random.pickItem(paidInstalment.instalment.payments);
    return buildUnmarkPaidChange(CUSTOMER_NAME, paidInstalment, paymentId);
  }

  function removePayment({ paymentId }: Payment): Change {
    return buildRemovePaymentChange(CUSTOMER_NAME, listPaymentParts(sales, paymentId));
  }

  function editPayment({ paymentId }: Payment): Change {
    return { drafts: buildEditPaymentMutations(CUSTOMER_NAME, listPaymentParts(sales, paymentId), { method: 'cash' }) };
  }

  return [
    buildChoice(random, 8, receivables, markPaid),
    buildChoice(random, 12, receivables, receivePayment),
    buildChoice(random, 2, paidInstalments, unmarkPaid),
    buildChoice(random, 2, payments, removePayment),
    buildChoice(random, 1, payments, editPayment),
    buildChoice(random, 1, receivables, (receivable) =>
      buildMoveDueDateChange(CUSTOMER_NAME, receivable, '2027-06-15'),
    ),
  ];
}

function listOrderChoices(context: ChangeContext): WeightedChoice<Change>[] {
  const { random, collections } = context;
  const unconvertedOrders = listLiveDocuments(collections.orders).filter(({ status }) => status !== 'converted');
  const newOrders = unconvertedOrders.filter(({ status }) => status === 'new');

  function convertOrder(order: Order): Change {
    const orderDraft = buildOrderDraft(order, { collections, catalog: EMPTY_CATALOG, today: TODAY });
    const draft = { ...orderDraft, ...generatePaymentTerms(random) };
    return { drafts: [buildCreateSaleMutation(draft, { saleId: order.id, orderId: order.id }, context)] };
  }

  return [
    buildChoice(random, 6, newOrders, convertOrder),
    buildChoice(random, 1, newOrders, (order) => ({ drafts: [buildRejectOrderMutation(order)] })),
    buildChoice(random, 1, unconvertedOrders, (order) => ({ drafts: [buildDeleteOrderMutation(order)] })),
  ];
}

/** Returns an action that a screen showing `collections` could offer, built by the app's own mutation builders. */
export function generateChange(random: Random, collections: Collections): Change {
  const context: ChangeContext = { random, collections, createId: random.nextUuid, clock: { now: () => START_TIME } };
  return runWeightedChoice(random, [
    ...listCustomerChoices(context),
    ...listSaleChoices(context),
    ...listPaymentChoices(context),
    ...listOrderChoices(context),
  ]);
}
