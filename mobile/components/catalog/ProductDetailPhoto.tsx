import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../lib/account/syncHooks';
import { useUnsentPhoto } from '../../lib/catalog/photoHooks';
import { routes } from '../../lib/routes';
import { colors, radii, spacing } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { ProductPhoto } from '../ui/ProductPhoto';

export function ProductDetailPhoto({ product }: { product: CatalogProduct }): ReactElement {
  const unsentPhoto = useUnsentPhoto(product.productRef);
  // The grid has cached the thumbnail, whereas the full size may never have been downloaded.
  const storedUrl = useIsOnline() ? product.photoUrl : product.thumbnailUrl;
  const url = unsentPhoto?.photo.fullSize.uri ?? storedUrl;

  if (url) {
    return (
      <View>
        <ProductPhoto url={url} />
        {unsentPhoto?.status === 'uploading' && <Badge label="Enviando foto…" tone="dark" style={styles.badge} />}
      </View>
    );
  }
  return (
    <View style={styles.placeholder}>
      <Icon name="package" size={40} color="inputBorder" />
      {product.networkId === null ? (
        <Button
          size="small"
          variant="secondary"
          icon="camera"
          label="Adicionar foto"
          onPress={() => router.navigate(routes.editProduct(product.productRef))}
        />
      ) : (
        <AppText variant="caption" color="muted">
          Produto sem foto
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', bottom: spacing.md, left: spacing.md },
  placeholder: {
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
});
