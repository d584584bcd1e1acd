import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { ProductForm } from '../../../components/catalog/ProductForm';
import { routes } from '../../../lib/routes';
import { useServices } from '../../../lib/servicesContext';

export default function NewProductScreen(): ReactElement {
  const [productRef] = useState(useServices().createId);
  return (
    <ProductForm productRef={productRef} product={null} onSaved={() => router.replace(routes.product(productRef))} />
  );
}
