import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { formatMoney } from '@freguesia/domain/money';
import { formatCount } from '@freguesia/domain/text';
import { useMemo, useState, type ReactElement } from 'react';
import { useCatalog } from '../../lib/account/dataHooks';
import { useSyncState } from '../../lib/account/syncHooks';
import { searchProducts } from '../../lib/catalog/productSearch';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { listSuggestedProducts } from '../../lib/saleForm/pickerSuggestions';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { EmptyState, NoResultsState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { ProductPhoto } from '../ui/ProductPhoto';
import { SearchField } from '../ui/SearchField';

interface ProductPickerSheetProps {
  customerId: string | null;
  onAdd(product: CatalogProduct): void;
  /** Receives the search text, for a line that is in no catalog. */
  onAddCustom(query: string): void;
}

/** A tap on a row adds the product and closes. Its plus button adds and stays open, for several products. */
export function ProductPickerSheet({ customerId, onAdd, onAddCustom }: ProductPickerSheetProps): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const collections = useSyncState((state) => state.collections);
  const catalog = useCatalog();
  const [queryText, setQueryText] = useState('');
  const [addedRefs, setAddedRefs] = useState<string[]>([]);
  const query = queryText.trim();

  const groups = useMemo(() => {
    const products = searchProducts(catalog, query);
    if (query) return [{ title: '', items: products }];
    const { usualProducts, bestSellers } = listSuggestedProducts(collections, catalog, customerId);
    const suggestedProducts = new Set([...usualProducts, ...bestSellers]);
    return [
      { title: 'Ela costuma levar', items: usualProducts },
      { title: 'Mais vendidos', items: bestSellers },
      { title: 'Catálogo', items: products.filter((product) => !suggestedProducts.has(product)) },
    ];
  }, [collections, catalog, customerId, query]);

  function addProduct(product: CatalogProduct): void {
    onAdd(product);
    setAddedRefs((current) => [...current, product.productRef]);
  }

  function selectProduct(product: CatalogProduct): void {
    closeSheet();
    onAdd(product);
  }

  function addCustomLine(): void {
    closeSheet();
    onAddCustom(query);
  }

  function renderProduct(product: CatalogProduct): ReactElement {
    const addedCount = addedRefs.filter((productRef) => productRef === product.productRef).length;
    return (
      <ListRow
        title={product.name}
        subtitle={[formatMoney(product.priceCents), product.brand, product.code].filter(Boolean).join(' · ')}
        leading={<ProductPhoto url={product.thumbnailUrl} size={44} />}
        trailing={addedCount > 0 && <Badge tone="dark" label={String(addedCount)} />}
        action={
          <IconButton
            isRepeatable
            icon="plus-circle"
            color="accent"
            label={`Somar ${product.name} e continuar`}
            onPress={() => addProduct(product)}
          />
        }
        onPress={() => selectProduct(product)}
      />
    );
  }

  return (
    <ListSheet
      title="O que ela levou?"
      searchField={<SearchField placeholder="Nome ou código" value={queryText} onChangeText={setQueryText} />}
      header={
        <RowGroup>
          <ListRow
            title={query ? `Anotar “${query}”` : 'Outro produto'}
            titleColor="accent"
            subtitle="Fora do catálogo"
            leading={<IconCircle icon="edit-3" tone="accent" size={44} isSquare />}
            onPress={addCustomLine}
          />
        </RowGroup>
      }
      groups={groups}
      getKey={(product) => product.productRef}
      renderRow={renderProduct}
      emptyState={
        query ? (
          <NoResultsState />
        ) : (
          <EmptyState icon="grid" title="Catálogo vazio" message="Toque em Outro produto e anote o nome e o preço." />
        )
      }
      footer={
        addedRefs.length > 0 && (
          <Button label={`Pronto · ${formatCount(addedRefs.length, 'item', 'itens')}`} onPress={closeSheet} />
        )
      }
    />
  );
}
