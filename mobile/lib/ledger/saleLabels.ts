import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatRelativeDate, formatShortDate } from '@freguesia/domain/dateFormat';
import type { SaleFields, SaleMethod } from '@freguesia/domain/documents/sale';
import { countInstalments, getDueVerb } from './instalmentLabels';

const OPENING_BALANCE_LABEL = 'Saldo anterior';

export const SALE_KIND_NOUNS: Record<SaleFields['kind'], string> = { sale: 'venda', openingBalance: 'saldo anterior' };

export const METHOD_LABELS: Record<SaleMethod, string> = {
  pix: 'Pix',
  cash: 'Dinheiro',
  card: 'Cartão',
  credit: 'Fiado',
};

/** "Pix", "dinheiro", "fiado em 3x", for the middle of a sentence. */
export function describeSaleMethod(sale: SaleFields): string {
  const methodText = sale.method === 'pix' ? METHOD_LABELS.pix : METHOD_LABELS[sale.method].toLowerCase();
  const instalmentCount = countInstalments(sale);
  return instalmentCount > 1 ? `${methodText} em ${instalmentCount}x` : methodText;
}

/** "Colônia Flor de Ipê +1", or "Saldo anterior" for an opening balance. */
export function describeSaleLines({ lines }: Pick<SaleFields, 'lines'>): string {
  const firstLine = lines[0];
  if (!firstLine) return OPENING_BALANCE_LABEL;
  return lines.length > 1 ? `${firstLine.name}\u00a0+${lines.length - 1}` : firstLine.name;
}

/** "venceu há 3 dias", "vence hoje", "vence em 12 dias". */
export function describeDueDate(dueDate: CalendarDate, today: CalendarDate): string {
  return `${getDueVerb(dueDate, today)} ${formatRelativeDate(dueDate, today)}`;
}

/** "Venda de 9 de nov", or "Saldo anterior" for an opening balance. */
export function formatSaleTitle({ kind, date }: SaleFields, today: CalendarDate): string {
  return kind === 'openingBalance' ? OPENING_BALANCE_LABEL : `Venda de ${formatShortDate(date, today)}`;
}
