import { sumBy } from '@freguesia/domain/arrays';
import { getMonthPeriod, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections } from '@freguesia/domain/documents/collections';
import { calculateAttributedRevenueCents } from '@freguesia/domain/repurchase/attributedRevenue';
import { estimateRepurchaseCents } from '@freguesia/domain/repurchase/latestPurchases';
import type { RepurchaseStatus } from '@freguesia/domain/repurchase/repurchaseStatus';
import type { Catalog } from '../selectors/catalogSelectors';
import { selectRepurchaseStates } from './purchaseSelectors';
import { listRepurchaseCards, type RepurchaseCard } from './repurchaseCards';

export type RepurchaseSegment = 'now' | 'upcoming' | 'snoozed';

export interface RepurchaseView {
  segment: RepurchaseSegment;
  isOlderExpanded: boolean;
}

export type RepurchaseRow = { key: string } & (
  | { type: 'card'; card: RepurchaseCard }
  | { type: 'heading'; title: string }
  | { type: 'empty' }
  | { type: 'olderToggle'; cardCount: number }
);

export interface RepurchaseList {
  rows: RepurchaseRow[];
  dueCustomerCount: number;
  /** The segment's customers, older and dismissed products aside. */
  customerCount: number;
  /** What those customers' products cost at current prices. */
  estimatedCents: number;
  attributedRevenueCents: number;
}

type ListCards = (status: RepurchaseStatus) => readonly RepurchaseCard[];

export function buildRepurchaseList(
  collections: Collections,
  catalog: Catalog,
  today: CalendarDate,
  view: RepurchaseView,
): RepurchaseList {
  const listCards: ListCards = (status) => listRepurchaseCards(collections, catalog, today, status);
  const states = [...selectRepurchaseStates(collections, catalog, today).values()];
  const olderCardCount = states.filter((state) => state.purchasesByStatus.has('older')).length;
  const { countedCards, rows } = buildSegment(view, listCards, olderCardCount);
  const monthPeriod = getMonthPeriod(today);
  return {
    rows,
    dueCustomerCount: view.segment === 'now' ? countedCards.length : listCards('due').length,
    customerCount: new Set(countedCards.map((card) => card.customer)).size,
    estimatedCents: sumBy(countedCards, (card) => sumBy(card.purchases, estimateRepurchaseCents)),
    attributedRevenueCents: sumBy(states, ({ sales, preferences }) =>
      calculateAttributedRevenueCents(sales, preferences, monthPeriod),
    ),
  };
}

function buildSegment(
  { segment, isOlderExpanded }: RepurchaseView,
  listCards: ListCards,
  olderCardCount: number,
): { countedCards: readonly RepurchaseCard[]; rows: RepurchaseRow[] } {
  switch (segment) {
    case 'now': {
      const countedCards = listCards('due');
      const olderRows = buildOlderRows(olderCardCount, isOlderExpanded ? listCards('older') : []);
      return { countedCards, rows: [...fillEmptyRows(buildCardRows(countedCards)), ...olderRows] };
    }
    case 'upcoming': {
      const countedCards = listCards('upcoming');
      return { countedCards, rows: fillEmptyRows(buildCardRows(countedCards)) };
    }
    case 'snoozed': {
      const snoozedCards = listCards('snoozed');
      const cooldownCards = listCards('cooldown');
      const rows = [
        ...buildCardRows(snoozedCards),
        ...buildGroupRows('Aguardando resposta', cooldownCards),
        ...buildGroupRows('Não usam mais', listCards('dismissed')),
      ];
      return { countedCards: [...snoozedCards, ...cooldownCards], rows: fillEmptyRows(rows) };
    }
  }
}

function buildCardRows(cards: readonly RepurchaseCard[]): RepurchaseRow[] {
  return cards.map((card) => ({ key: `${card.status}:${card.customer.id}`, type: 'card', card }));
}

function buildGroupRows(title: string, cards: readonly RepurchaseCard[]): RepurchaseRow[] {
  return cards.length === 0 ? [] : [{ key: title, type: 'heading', title }, ...buildCardRows(cards)];
}

function buildOlderRows(cardCount: number, visibleCards: readonly RepurchaseCard[]): RepurchaseRow[] {
  if (cardCount === 0) return [];
  return [{ key: 'olderToggle', type: 'olderToggle', cardCount }, ...buildCardRows(visibleCards)];
}

function fillEmptyRows(rows: RepurchaseRow[]): RepurchaseRow[] {
  return rows.length > 0 ? rows : [{ key: 'empty', type: 'empty' }];
}
