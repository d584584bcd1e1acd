import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CatalogEmptyState } from '../../../components/catalog/CatalogEmptyState';
import { CatalogHeader } from '../../../components/catalog/CatalogHeader';
import { OtherSegmentButton } from '../../../components/catalog/OtherSegmentButton';
import { ProductTile } from '../../../components/catalog/ProductTile';
import { SelectionBar } from '../../../components/catalog/SelectionBar';
import { ScreenLayout } from '../../../components/ui/ScreenLayout';
import { VirtualList } from '../../../components/ui/VirtualList';
import { useCatalogList } from '../../../lib/catalog/useCatalogList';
import { useProductSelection } from '../../../lib/catalog/useProductSelection';
import { routes } from '../../../lib/routes';

const COLUMN_COUNT = 2;

export default function CatalogScreen(): ReactElement {
  const list = useCatalogList();
  const selection = useProductSelection();
  const { selectedRefs } = selection;

  function handleTilePress(productRef: string): void {
    if (selectedRefs) selection.toggleProduct(productRef);
    else router.navigate(routes.product(productRef));
  }

  return (
    <ScreenLayout isTab footer={selectedRefs && <SelectionBar list={list} selection={selection} />}>
      <VirtualList
        data={list.products}
        numColumns={COLUMN_COUNT}
        keyExtractor={(product) => product.productRef}
        renderItem={({ item: product, index }) => (
          <ProductTile
            product={product}
            isLeftColumn={index % COLUMN_COUNT === 0}
            isSelected={selectedRefs?.has(product.productRef)}
            onPress={() => handleTilePress(product.productRef)}
          />
        )}
        header={<CatalogHeader list={list} selection={selection} />}
        ListFooterComponent={list.products.length > 0 ? <OtherSegmentButton list={list} /> : null}
        emptyState={<CatalogEmptyState list={list} />}
      />
    </ScreenLayout>
  );
}
