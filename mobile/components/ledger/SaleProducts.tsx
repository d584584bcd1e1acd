import type { Sale, SaleLine } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import { calculateSubtotalCents } from '@freguesia/domain/sales/saleAmounts';
import { capitalizeText } from '@freguesia/domain/text';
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

export function SaleProducts({ sale }: { sale: Sale }): ReactElement {
  const methodText = capitalizeText(describeSaleMethod(sale));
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
        {sale.discountCents > 0 && (
          <ListRow title="Desconto" trailing={<MoneyText amountCents={-sale.discountCents} />} />
        )}
        <ListRow
          title="Total"
          subtitle={sale.orderId ? `${methodText} · pedido da loja` : methodText}
          trailing={<MoneyText amountCents={sale.totalCents} />}
        />
      </RowGroup>
    </Section>
  );
}
