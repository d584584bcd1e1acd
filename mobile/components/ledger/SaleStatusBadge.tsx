import type { SaleFields } from '@freguesia/domain/documents/sale';
import { getInstalmentStatus, listUnpaidInstalments } from '@freguesia/domain/sales/saleBalance';
import type { ReactElement } from 'react';
import { INSTALMENT_STATUS_LABELS } from '../../lib/ledger/instalmentLabels';
import { useToday } from '../../lib/useToday';
import { Badge } from '../ui/Badge';

const STATUS_TONES = { paid: 'accent', pending: 'neutral', overdue: 'danger' } as const;

export function SaleStatusBadge({ sale }: { sale: SaleFields }): ReactElement {
  const today = useToday();
  const [oldestInstalment] = listUnpaidInstalments(sale);
  const status = oldestInstalment ? getInstalmentStatus(oldestInstalment, today) : 'paid';
  return <Badge label={INSTALMENT_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
