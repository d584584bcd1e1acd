import { sumBy } from '@freguesia/domain/arrays';
import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatRelativeDate } from '@freguesia/domain/dateFormat';
import type { Order } from '@freguesia/domain/documents/order';
import { formatMoney } from '@freguesia/domain/money';
import { getProductName } from '@freguesia/domain/repurchase/latestPurchases';
import { getDueDate } from '@freguesia/domain/repurchase/repurchaseStatus';
import { formatGreeting, getShortName } from '@freguesia/domain/personName';
import { formatList } from '@freguesia/domain/text';
import type { RepurchaseCard } from '../repurchase/repurchaseCards';

/** "Bom dia, Márcia", by the phone's hour at `now`. */
export function formatDayGreeting(displayName: string, now: number): string {
  return [getSalutation(new Date(now).getHours()), getShortName(displayName)].filter(Boolean).join(', ');
}

function getSalutation(hour: number): string {
  if (hour < 5 || hour >= 18) return 'Boa noite';
  return hour < 12 ? 'Bom dia' : 'Boa tarde';
}

/** "Renata e Bia · R$ 318,50". */
export function describeNewOrders(orders: readonly Order[]): string {
  const names = new Set(orders.map(({ shopperName }) => getShortName(shopperName) || shopperName));
  return `${formatList(Array.from(names), 2)} · ${formatMoney(sumBy(orders, (order) => order.totalCents))}`;
}

/** "Acabou há 4 dias", then "Shampoo Alecrim +1". The date comes first so that a long name never cuts it. */
export function describeRepurchase({ purchases, closestPurchase }: RepurchaseCard, today: CalendarDate): string {
  const otherCount = purchases.length > 1 ? `\u00a0+${purchases.length - 1}` : '';
  const dueDate = getDueDate(closestPurchase);
  const verb = dueDate < today ? 'Acabou' : 'Acaba';
  return `${verb} ${formatRelativeDate(dueDate, today)}\n${getProductName(closestPurchase)}${otherCount}`;
}

export function buildBirthdayMessage(customerName: string): string {
  return `${formatGreeting(customerName)} Feliz aniversário! 🎉 Desejo muita saúde, alegria e um dia lindo pra você.`;
}
