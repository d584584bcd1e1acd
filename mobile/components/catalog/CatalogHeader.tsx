import { formatInteger } from '@freguesia/domain/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../lib/account/dataHooks';
import { NO_FILTERS, selectSegmentEntries, type CatalogSegment } from '../../lib/catalog/catalogList';
import { useFailedPhotoCount } from '../../lib/catalog/photoHooks';
import { formatProductCount } from '../../lib/catalog/productLabels';
import type { CatalogList } from '../../lib/catalog/useCatalogList';
import type { ProductSelection } from '../../lib/catalog/useProductSelection';
import { routes } from '../../lib/routes';
import { countStoreProducts } from '../../lib/selectors/catalogSelectors';
import { spacing } from '../../lib/theme';
import { SyncBanner } from '../sync/SyncBanner';
import { Button } from '../ui/Button';
import type { Option } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { ScreenTitle } from '../ui/ScreenTitle';
import { SearchField } from '../ui/SearchField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { CatalogFilterChips } from './CatalogFilterChips';
import { CatalogLoadingNotice } from './CatalogLoadingNotice';
import { FailedPhotosNotice } from './FailedPhotosNotice';

const SEGMENT_OPTIONS: Option<CatalogSegment>[] = [
  { value: 'network', label: 'Marcas' },
  { value: 'own', label: 'Meus produtos' },
];

export function CatalogHeader({ list, selection }: { list: CatalogList; selection: ProductSelection }): ReactElement {
  const { options, changeOptions } = list;
  const catalog = useCatalog();
  const failedPhotoCount = useFailedPhotoCount();
  const isSelecting = selection.selectedRefs !== null;
  const hasProducts = catalog.size > 0;
  const hasSegmentProducts = selectSegmentEntries(catalog)[options.segment].length > 0;
  const countsText = `${formatProductCount(catalog.size)} · ${formatInteger(countStoreProducts(catalog))} na sua loja`;

  return (
    <>
      <ScreenTitle
        title="Catálogo"
        subtitle={hasProducts ? countsText : undefined}
        action={
          hasProducts && (
            <Button
              size="small"
              variant="secondary"
              label={isSelecting ? 'Cancelar' : 'Selecionar'}
              onPress={isSelecting ? selection.endSelection : () => selection.selectProducts([])}
            />
          )
        }
      />
      <SyncBanner />
      {failedPhotoCount > 0 && <FailedPhotosNotice photoCount={failedPhotoCount} />}
      {list.products.length > 0 && !isSelecting && countStoreProducts(catalog) === 0 && (
        <Notice
          icon="shopping-bag"
          message="Sua loja ainda está vazia."
          action={{ label: 'Colocar produtos', onPress: () => selection.selectProducts(list.products) }}
        />
      )}
      <SegmentedControl
        label="Tipo de produto"
        options={SEGMENT_OPTIONS}
        value={options.segment}
        onChange={(segment) => changeOptions({ ...NO_FILTERS, segment })}
      />
      {options.segment === 'network' && <CatalogLoadingNotice />}
      {hasSegmentProducts && (
        <>
          <View style={styles.searchLine}>
            <View style={styles.search}>
              <SearchField
                placeholder="Nome ou código"
                value={options.query}
                onChangeText={(query) => changeOptions({ query })}
              />
            </View>
            {options.segment === 'own' ? (
              <Button
                size="medium"
                icon="plus"
                label="Novo"
                accessibilityLabel="Novo produto"
                onPress={list.openProductForm}
              />
            ) : (
              <IconButton
                icon="settings"
                tone="neutral"
                label="Marcas e descontos"
                onPress={() => router.navigate(routes.networks)}
              />
            )}
          </View>
          <CatalogFilterChips list={list} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
});
