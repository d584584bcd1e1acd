import { formatMoney } from '@freguesia/domain/money';
import { UPCOMING_DAYS } from '@freguesia/domain/repurchase/repurchaseStatus';
import { formatCount, formatInteger } from '@freguesia/domain/text';
import type { ReactElement } from 'react';
import type { RepurchaseList, RepurchaseSegment } from '../../lib/repurchase/repurchaseList';
import { SyncBanner } from '../sync/SyncBanner';
import { ChipGroup, ChipScroller, type Option } from '../ui/Chip';
import { Notice } from '../ui/Notice';
import { ScreenTitle } from '../ui/ScreenTitle';

interface RepurchaseHeaderProps {
  list: RepurchaseList;
  segment: RepurchaseSegment;
  onChangeSegment(segment: RepurchaseSegment): void;
}

export function RepurchaseHeader({ list, segment, onChangeSegment }: RepurchaseHeaderProps): ReactElement {
  const { dueCustomerCount, customerCount, estimatedCents, attributedRevenueCents } = list;
  const options: Option<RepurchaseSegment>[] = [
    { value: 'now', label: dueCustomerCount > 0 ? `Agora ${formatInteger(dueCustomerCount)}` : 'Agora' },
    { value: 'upcoming', label: `Próximos ${UPCOMING_DAYS} dias` },
    { value: 'snoozed', label: 'Adiadas' },
  ];
  const subtitle =
    customerCount > 0
      ? `${formatCount(customerCount, 'cliente', 'clientes')} · cerca de ${formatMoney(estimatedCents)} em vendas`
      : 'Quem está perto de comprar de novo';

  return (
    <>
      <ScreenTitle title="Hora de repor" subtitle={subtitle} />
      <SyncBanner />
      <ChipScroller>
        <ChipGroup label="Período" options={options} value={segment} onChange={onChangeSegment} />
      </ChipScroller>
      {segment === 'now' && attributedRevenueCents > 0 && (
        <Notice
          tone="accent"
          icon="trending-up"
          message={`Seus lembretes renderam ${formatMoney(attributedRevenueCents)} este mês`}
        />
      )}
    </>
  );
}
