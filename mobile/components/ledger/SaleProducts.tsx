import type { Sale, SaleLine } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import { calculateSubtotalCents } from '@freguesia/domain/sales/saleAmounts';
import type { ReactElement } from 'react';
import { describeSaleMethod } from '../../lib/ledger/saleLabels';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { MoneyText } from '../ui/MoneyText';
import { Section } from '../ui/Section';
import { ProfitText } from './ProfitText';
import { SaleLinePhoto } from './SaleLinePhoto';

function describeLinePrice(line: SaleLine): string {
  if (line.unitPriceCents === 0) return `${line.quantity} × brinde`;
  const unitText = `${line.quantity} × ${formatMoney(line.unitPriceCents)}`;
  return line.quantity > 1 ? `${unitText} = ${formatMoney(calculateSubtotalCents([line]))}` : unitText;
}

function describeSaleTerms(sale: Sale): string {
  return [
    sale.orderId ? 'Pedido da loja' : 'Venda direta',
    describeSaleMethod(sale),
    ...(sale.discountCents > 0 ? [`desconto de ${formatMoney(sale.discountCents)}`] : []),
  ].join(' · ');
}

export function SaleProducts({ sale }: { sale: Sale }): ReactElement {
  return (
    <Section title="Produtos" trailing={<ProfitText lines={sale.lines} discountCents={sale.discountCents} />}>
      <RowGroup>
        {sale.lines.map((line, index) => (
          <ListRow
            key={index}
            title={line.name}
            subtitle={describeLinePrice(line)}
            leading={<SaleLinePhoto line={line} />}
          />
        ))}
        <ListRow
          title="Total"
          subtitle={describeSaleTerms(sale)}
          trailing={<MoneyText amountCents={sale.totalCents} />}
        />
      </RowGroup>
    </Section>
  );
}
