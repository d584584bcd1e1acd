import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { formatMoney } from '@freguesia/domain/money';
import type { ReactElement } from 'react';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import { describeBuyers } from '../../lib/catalog/productBuyers';
import { describeListPrice, getListPriceLabel, hasPriceOverride } from '../../lib/catalog/productLabels';
import { buildVisibilityMutations } from '../../lib/catalog/storeMutations';
import { useProductBuyers } from '../../lib/catalog/useProductBuyers';
import { useSheets } from '../../lib/overlays/sheetContext';
import { formatDayCount } from '../../lib/repurchase/repurchaseLabels';
import { useServices } from '../../lib/servicesContext';
import { RowGroup } from '../ui/Card';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { SwitchRow } from '../ui/SwitchRow';
import { PriceSheet } from './PriceSheet';
import { ProductBuyersSheet } from './ProductBuyersSheet';
import { RepurchaseDaysSheet } from './RepurchaseDaysSheet';

export function ProductSettings({ product }: { product: CatalogProduct }): ReactElement {
  const { productRef, inStore, repurchaseDays } = product;
  const { createId } = useServices();
  const { openSheet } = useSheets();
  const saveMutation = useSaveMutation();
  const buyers = useProductBuyers(productRef);
  const priceName = hasPriceOverride(product) ? 'seu preço' : getListPriceLabel(product).toLowerCase();

  return (
    <RowGroup>
      <SwitchRow
        leading={<IconCircle icon="shopping-bag" />}
        title="Mostrar na minha loja"
        subtitle={inStore ? `Pelo ${priceName}` : 'Está fora da loja'}
        value={inStore}
        onChange={(value) => saveMutation(buildVisibilityMutations([product], value, createId))}
      />
      <ListRow
        leading={<IconCircle icon="tag" />}
        title={hasPriceOverride(product) ? `Seu preço: ${formatMoney(product.priceCents)}` : 'Usar outro preço'}
        subtitle={describeListPrice(product)}
        onPress={() => openSheet(<PriceSheet product={product} />)}
      />
      <ListRow
        leading={<IconCircle icon="repeat" />}
        title={repurchaseDays === null ? 'Quanto tempo dura?' : `Dura cerca de ${formatDayCount(repurchaseDays)}`}
        subtitle="Para avisar a hora de repor"
        onPress={() => openSheet(<RepurchaseDaysSheet product={product} />)}
      />
      <ListRow
        leading={<IconCircle icon="users" />}
        title="Quem compra"
        subtitle={describeBuyers(buyers)}
        onPress={buyers.length > 0 ? () => openSheet(<ProductBuyersSheet productRef={productRef} />) : undefined}
      />
    </RowGroup>
  );
}
