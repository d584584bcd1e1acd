import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { formatMoney } from '@freguesia/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUnsentPhoto } from '../../lib/catalog/photoHooks';
import { getBrandLabel } from '../../lib/catalog/productLabels';
import { colors, radii, spacing, textVariants } from '../../lib/theme';
import { useTextScale } from '../../lib/useTextScale';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { MoneyText } from '../ui/MoneyText';
import { ProductPhoto } from '../ui/ProductPhoto';
import { Touchable } from '../ui/Touchable';
import { ProductSyncMark } from './ProductSyncMark';

interface ProductTileProps {
  product: CatalogProduct;
  isLeftColumn: boolean;
  /** Undefined outside the selection mode. */
  isSelected: boolean | undefined;
  onPress(): void;
}

/**
 * Fits a two-line name, so that all tiles have one height. With unequal tiles, FlashList can keep a row's
 * previous height after a filter, and the next row then covers the price.
 */
const TEXTS_HEIGHT =
  textVariants.overline.lineHeight + 2 * textVariants.bodyMedium.lineHeight + textVariants.button.lineHeight;

/** Customers see the grid, so a tile shows no cost or profit. */
export function ProductTile({ product, isLeftColumn, isSelected, onPress }: ProductTileProps): ReactElement {
  const { productRef, name, priceCents, inStore } = product;
  const unsentPhoto = useUnsentPhoto(productRef);
  const textScale = useTextScale();
  const brandLabel = getBrandLabel(product.brand);
  const isSelectable = isSelected !== undefined;

  return (
    <Touchable
      role={isSelectable ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={`${name}, ${brandLabel}, ${formatMoney(priceCents)}${inStore ? ', na loja' : ''}`}
      onPress={onPress}
      style={[styles.tile, isLeftColumn ? styles.leftColumn : styles.rightColumn]}
    >
      <View style={styles.photo}>
        <ProductPhoto url={unsentPhoto?.photo.thumbnail.uri ?? product.thumbnailUrl} />
        {inStore && <Badge label="Na loja" tone="accent" style={styles.storeBadge} />}
        {unsentPhoto?.status === 'failed' && (
          <Badge label="Foto não enviada" tone="warning" style={styles.photoBadge} />
        )}
        {isSelected && <View style={styles.selectionBorder} />}
        {isSelectable && (
          <View style={[styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon name="check" size={16} color="inverse" />}
          </View>
        )}
      </View>
      <View style={{ minHeight: TEXTS_HEIGHT * textScale }}>
        <AppText variant="overline" color="muted" numberOfLines={1}>
          {brandLabel}
        </AppText>
        <AppText variant="bodyMedium" numberOfLines={2}>
          {name}
        </AppText>
        <View style={styles.priceLine}>
          <MoneyText amountCents={priceCents} variant="button" />
          <ProductSyncMark productRef={productRef} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingBottom: spacing.lg },
  leftColumn: { marginRight: spacing.md / 2 },
  rightColumn: { marginLeft: spacing.md / 2 },
  photo: { marginBottom: spacing.sm },
  storeBadge: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  photoBadge: { position: 'absolute', bottom: spacing.sm, left: spacing.sm, maxWidth: '90%' },
  selectionBorder: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  checkbox: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  priceLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
