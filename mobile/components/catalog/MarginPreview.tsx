import type { ReactElement } from 'react';
import { describeMargin } from '../../lib/catalog/productLabels';
import { positiveMoneyField } from '../../lib/forms/fieldSchemas';
import { Notice } from '../ui/Notice';

interface MarginPreviewProps {
  priceText: string;
  costCents: number | null;
}

/** The profit or loss at the price being typed. It shows nothing without a valid price and a cost. */
export function MarginPreview({ priceText, costCents }: MarginPreviewProps): ReactElement | null {
  const priceCents = positiveMoneyField.safeParse(priceText).data;
  const margin = priceCents === undefined ? null : describeMargin(priceCents, costCents);
  if (!margin) return null;
  return (
    <Notice
      tone={margin.color}
      icon={margin.color === 'danger' ? 'trending-down' : 'trending-up'}
      message={`${margin.label} de ${margin.amountText} (${margin.percentText}) por unidade`}
    />
  );
}
