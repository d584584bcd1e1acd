import { formatRelativeDate } from '@freguesia/domain/dateFormat';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { describeBuyers, type ProductBuyer } from '../../lib/catalog/productBuyers';
import { useProductBuyers } from '../../lib/catalog/useProductBuyers';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { routes } from '../../lib/routes';
import { useToday } from '../../lib/useToday';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';

export function ProductBuyersSheet({ productRef }: { productRef: string }): ReactElement {
  const buyers = useProductBuyers(productRef);
  return (
    <ListSheet
      title="Quem compra"
      subtitle={describeBuyers(buyers)}
      groups={[{ title: '', items: buyers }]}
      getKey={(buyer) => buyer.customer.id}
      renderRow={(buyer) => <BuyerRow buyer={buyer} />}
    />
  );
}

function BuyerRow({ buyer: { customer, purchaseCount, lastDate, isDue } }: { buyer: ProductBuyer }): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const dateText = formatRelativeDate(lastDate, useToday());

  function openCustomer(): void {
    closeSheet();
    router.navigate(routes.customer(customer.id));
  }

  return (
    <ListRow
      leading={<Avatar id={customer.id} name={customer.name} />}
      title={customer.name}
      subtitle={purchaseCount === 1 ? `Comprou ${dateText}` : `${purchaseCount} compras · a última ${dateText}`}
      trailing={isDue ? <Badge label="Hora de repor" tone="warning" /> : undefined}
      onPress={openCustomer}
    />
  );
}
