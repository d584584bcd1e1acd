import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { formatCount } from '@freguesia/domain/text';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../lib/account/dataHooks';
import { listFacets, selectSegmentEntries } from '../../lib/catalog/catalogList';
import { formatProductCount } from '../../lib/catalog/productLabels';
import type { CatalogList } from '../../lib/catalog/useCatalogList';
import type { ProductSelection } from '../../lib/catalog/useProductSelection';
import { useSheets } from '../../lib/overlays/sheetContext';
import { spacing } from '../../lib/theme';
import { useAndroidBack } from '../../lib/useAndroidBack';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import type { IconName } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

export function SelectionBar({ list, selection }: { list: CatalogList; selection: ProductSelection }): ReactElement {
  const { selectedProducts, selectProducts, endSelection, saveVisibility } = selection;
  const catalog = useCatalog();
  const { openSheet } = useSheets();
  useAndroidBack(useIsFocused() ? endSelection : undefined);

  function buildGroupAction(icon: IconName, label: string, products: readonly CatalogProduct[]): SheetAction {
    return { icon, label, description: formatProductCount(products.length), onPress: () => selectProducts(products) };
  }

  function openGroupMenu(): void {
    const brands = listFacets(selectSegmentEntries(catalog)[list.options.segment], 'brand');
    const actions = [
      buildGroupAction('grid', 'Todos desta lista', list.products),
      ...brands.map(({ label, products }) => buildGroupAction('tag', `Toda a marca ${label}`, products)),
    ];
    openSheet(<ActionSheet title="Marcar vários" actions={actions} />);
  }

  return (
    <>
      <View style={styles.summary}>
        <IconButton icon="x" label="Sair da seleção" color="muted" onPress={endSelection} />
        <AppText variant="bodyStrong" aria-live="polite" style={styles.count}>
          {selectedProducts.length > 0
            ? formatCount(selectedProducts.length, 'marcado', 'marcados')
            : 'Toque para marcar'}
        </AppText>
        <Button size="small" variant="link" label="Marcar vários" onPress={openGroupMenu} />
      </View>
      <ButtonRow>
        <Button
          size="medium"
          variant="secondary"
          label="Tirar da loja"
          disabled={!selectedProducts.some((product) => product.inStore)}
          onPress={() => saveVisibility(false)}
        />
        <Button
          size="medium"
          label="Colocar na loja"
          disabled={selectedProducts.every((product) => product.inStore)}
          onPress={() => saveVisibility(true)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins cancel the padding of the 44-point targets.
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
    marginLeft: -spacing.md,
  },
  count: { flex: 1 },
});
