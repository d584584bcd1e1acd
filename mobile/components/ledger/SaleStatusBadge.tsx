import type { SaleFields } from '@freguesia/domain/documents/sale';
import { getInstalmentStatus, listUnpaidInstalments } from '@freguesia/domain/sales/saleBalance';
import type { ReactElement } from 'react';
import { useToday } from '../../lib/useToday';
import { Badge } from '../ui/Badge';

const STATUS_BADGES = {
  paid: { label: 'Paga', tone: 'accent' },
  pending: { label: 'Em aberto', tone: 'neutral' },
  overdue: { label: 'Em atraso', tone: 'danger' },
} as const;

export function SaleStatusBadge({ sale }: { sale: SaleFields }): ReactElement {
  const today = useToday();
  const [oldestInstalment] = listUnpaidInstalments(sale);
  return <Badge {...STATUS_BADGES[oldestInstalment ? getInstalmentStatus(oldestInstalment, today) : 'paid']} />;
}
