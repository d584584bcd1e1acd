import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ProductForm } from '../../../../components/catalog/ProductForm';
import { ProductNotFoundScreen } from '../../../../components/catalog/ProductNotFoundScreen';
import { useCatalog } from '../../../../lib/account/dataHooks';
import { navigateBack } from '../../../../lib/navigateBack';

export default function EditProductScreen(): ReactElement {
  const { productRef } = useLocalSearchParams<{ productRef: string }>();
  const product = useCatalog().get(productRef);
  if (!product || product.networkId !== null) return <ProductNotFoundScreen />;
  return <ProductForm productRef={productRef} product={product} onSaved={navigateBack} />;
}
