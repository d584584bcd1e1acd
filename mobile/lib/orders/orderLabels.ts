import { sumBy } from '@freguesia/domain/arrays';
import { toCalendarDate } from '@freguesia/domain/calendarDate';
import { formatDayLabel } from '@freguesia/domain/dateFormat';
import type { Order } from '@freguesia/domain/documents/order';
import { formatGreeting } from '@freguesia/domain/personName';
import { formatCount } from '@freguesia/domain/text';

const MS_PER_MINUTE = 60_000;

/** "agora", "há 5 min", "ontem, 21:14". */
export function describeOrderTime(createdAt: number, now: number): string {
  const minuteCount = Math.floor((now - createdAt) / MS_PER_MINUTE);
  if (minuteCount < 1) return 'agora';
  if (minuteCount < 60) return `há ${minuteCount} min`;

  const time = new Date(createdAt);
  const dayLabel = formatDayLabel(toCalendarDate(createdAt), toCalendarDate(now)).toLowerCase();
  return `${dayLabel}, ${time.getHours()}:${String(time.getMinutes()).padStart(2, '0')}`;
}

export function describeItemCount(order: Order): string {
  return formatCount(
    sumBy(order.lines, (line) => line.quantity),
    'item',
    'itens',
  );
}

export function buildRejectionMessage(order: Order): string {
  return `${formatGreeting(order.shopperName)} Recebi seu pedido nº ${order.confirmationNumber}, mas desta vez não vou conseguir atender. Se quiser, te mostro outras opções. Agradeço a preferência!`;
}
