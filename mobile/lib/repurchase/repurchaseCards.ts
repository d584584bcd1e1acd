import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections } from '@freguesia/domain/documents/collections';
import type { Customer } from '@freguesia/domain/documents/customer';
import type { TrackedPurchase } from '@freguesia/domain/repurchase/latestPurchases';
import {
  countDaysUntilDue,
  getListingDate,
  type RepurchaseStatus,
} from '@freguesia/domain/repurchase/repurchaseStatus';
import { compareText } from '@freguesia/domain/text';
import type { Catalog } from '../selectors/catalogSelectors';
import { createSortedListSelector } from '../selectors/incrementalSelector';
import { memoizeSelector } from '../selectors/memoizeSelector';
import { selectRepurchaseStates, type RepurchaseState } from './purchaseSelectors';

/** One customer's products that have the same status. */
export interface RepurchaseCard {
  customer: Customer;
  status: RepurchaseStatus;
  purchases: readonly TrackedPurchase[];
  /** The purchase whose due date is closest to today. */
  closestPurchase: TrackedPurchase;
  /** The days between today and the due date of `closestPurchase`, in either direction. */
  distanceDays: number;
}

const buildCard = memoizeSelector(
  (
    purchases: readonly TrackedPurchase[],
    customer: Customer,
    status: RepurchaseStatus,
    today: CalendarDate,
  ): RepurchaseCard => {
    const getDistanceDays = (purchase: TrackedPurchase): number => Math.abs(countDaysUntilDue(purchase, today));
    const closestPurchase = purchases.reduce((closest, purchase) =>
      getDistanceDays(purchase) < getDistanceDays(closest) ? purchase : closest,
    );
    return { customer, status, purchases, closestPurchase, distanceDays: getDistanceDays(closestPurchase) };
  },
);

type CardSelector = (states: ReadonlyMap<string, RepurchaseState>, today: CalendarDate) => readonly RepurchaseCard[];

function createCardSelector(status: RepurchaseStatus): CardSelector {
  return createSortedListSelector(
    ({ customer, purchasesByStatus }: RepurchaseState, _customerId, today: CalendarDate) => {
      const purchases = purchasesByStatus.get(status);
      return purchases ? [buildCard(purchases, customer, status, today)] : [];
    },
    (left, right) =>
      left.distanceDays - right.distanceDays ||
      compareText(left.customer.name, right.customer.name) ||
      compareText(left.customer.id, right.customer.id),
  );
}

const CARD_SELECTORS: Record<RepurchaseStatus, CardSelector> = {
  later: createCardSelector('later'),
  upcoming: createCardSelector('upcoming'),
  due: createCardSelector('due'),
  older: createCardSelector('older'),
  snoozed: createCardSelector('snoozed'),
  cooldown: createCardSelector('cooldown'),
  dismissed: createCardSelector('dismissed'),
};

/** Returns one card for each customer who has a product with `status`, closest to its due date first. */
export function listRepurchaseCards(
  collections: Collections,
  catalog: Catalog,
  today: CalendarDate,
  status: RepurchaseStatus,
): readonly RepurchaseCard[] {
  return CARD_SELECTORS[status](selectRepurchaseStates(collections, catalog, today), today);
}

/** Returns the first day, from `today` on, on which the card has a due product. A snooze counts from it. */
export function getCardListingDate({ purchases }: RepurchaseCard, today: CalendarDate): CalendarDate {
  const [listingDate = today] = purchases.map(getListingDate).sort();
  return listingDate > today ? listingDate : today;
}
