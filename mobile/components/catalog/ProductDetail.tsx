import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../lib/account/dataHooks';
import { useUnsentPhoto } from '../../lib/catalog/photoHooks';
import { describeProductOrigin, listProductFigures } from '../../lib/catalog/productLabels';
import { useShareProduct } from '../../lib/catalog/useShareProduct';
import { routes } from '../../lib/routes';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { NavigationBar } from '../ui/NavigationBar';
import { ScreenLayout, ScrollContent } from '../ui/ScreenLayout';
import { ScreenTitle } from '../ui/ScreenTitle';
import { StatsCard } from '../ui/StatsCard';
import { CostVisibilityButton } from './CostVisibilityButton';
import { FailedPhotosNotice } from './FailedPhotosNotice';
import { ProductActions } from './ProductActions';
import { ProductDetailPhoto } from './ProductDetailPhoto';
import { ProductSettings } from './ProductSettings';
import { ProductSyncMark } from './ProductSyncMark';

export function ProductDetail({ product }: { product: CatalogProduct }): ReactElement {
  const { productRef } = product;
  const { costsHidden } = useAccount();
  const unsentPhoto = useUnsentPhoto(productRef);
  const shareProduct = useShareProduct();

  const barActions = (
    <>
      {product.networkId === null && (
        <Button
          variant="link"
          label="Editar"
          accessibilityLabel="Editar produto"
          onPress={() => router.navigate(routes.editProduct(productRef))}
        />
      )}
      <CostVisibilityButton />
    </>
  );
  const footer = (
    <ButtonRow>
      <Button icon="message-circle" label="Enviar no WhatsApp" onPress={() => shareProduct(product)} />
      <Button
        variant="secondary"
        label="Vender"
        onPress={() => router.navigate(routes.newSale({ productRefs: [productRef] }))}
      />
    </ButtonRow>
  );

  return (
    <ScreenLayout header={<NavigationBar trailing={barActions} />} footer={footer}>
      <ScrollContent>
        {unsentPhoto?.status === 'failed' && <FailedPhotosNotice photoCount={1} />}
        <ProductDetailPhoto product={product} />
        <View style={styles.heading}>
          <View style={styles.originLine}>
            <AppText variant="overline" color="muted">
              {describeProductOrigin(product)}
            </AppText>
            <ProductSyncMark productRef={productRef} />
          </View>
          <ScreenTitle variant="smallTitle" title={product.name} />
        </View>
        <StatsCard stats={listProductFigures(product, costsHidden)} />
        <ProductSettings product={product} />
        <ProductActions product={product} />
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  originLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
