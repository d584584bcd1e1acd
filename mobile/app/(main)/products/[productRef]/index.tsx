import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProductDetail } from '../../../../components/catalog/ProductDetail';
import { ProductNotFoundScreen } from '../../../../components/catalog/ProductNotFoundScreen';
import { useCatalog } from '../../../../lib/account/dataHooks';

export default function ProductScreen(): ReactElement {
  const { productRef } = useLocalSearchParams<{ productRef: string }>();
  const product = useCatalog().get(productRef);
  return product ? <ProductDetail product={product} /> : <ProductNotFoundScreen />;
}
