import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { formatMoney } from '@freguesia/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useUnsentPhoto } from '../../lib/catalog/photoHooks';
import { buildProductFormValues, productFormSchema, type ProductDetails } from '../../lib/catalog/productFormSchema';
import { hasPriceOverride } from '../../lib/catalog/productLabels';
import { usePhotoPicker } from '../../lib/catalog/usePhotoPicker';
import { useSaveOwnProduct } from '../../lib/catalog/useSaveOwnProduct';
import { useLeaveGuard } from '../../lib/forms/useLeaveGuard';
import { Button } from '../ui/Button';
import { NavigationBar } from '../ui/NavigationBar';
import { ScreenLayout, ScrollContent } from '../ui/ScreenLayout';
import { ScreenTitle } from '../ui/ScreenTitle';
import { PhotoField } from './PhotoField';
import { ProductFields } from './ProductFields';

interface ProductFormProps {
  productRef: string;
  /** Null for a new product. */
  product: CatalogProduct | null;
  onSaved(): void;
}

export function ProductForm({ productRef, product, onSaved }: ProductFormProps): ReactElement {
  // Edits are compared with the product as it was opened, so that a change pulled meanwhile is not overwritten.
  const [initialProduct] = useState(product);
  const form = useForm({
    resolver: zodResolver(productFormSchema),
    defaultValues: buildProductFormValues(initialProduct),
  });
  const photoPicker = usePhotoPicker();
  const unsentPhoto = useUnsentPhoto(productRef);
  const saveProduct = useSaveOwnProduct(productRef, initialProduct);
  const { allowLeaving } = useLeaveGuard(form.formState.isDirty || photoPicker.change.type !== 'none');
  const priceHint =
    product && hasPriceOverride(product)
      ? `Você está usando outro preço: ${formatMoney(product.priceCents)}.`
      : undefined;

  async function saveDetails(details: ProductDetails): Promise<void> {
    if (!(await saveProduct(details, photoPicker.change))) return;
    allowLeaving();
    onSaved();
  }

  return (
    <ScreenLayout
      header={<NavigationBar />}
      footer={<Button label="Salvar produto" onPress={form.handleSubmit(saveDetails)} />}
    >
      <ScrollContent>
        <ScreenTitle
          title={product ? 'Editar produto' : 'Novo produto'}
          subtitle="Só o nome e o preço são obrigatórios."
        />
        <PhotoField
          picker={photoPicker}
          currentUrl={unsentPhoto?.photo.thumbnail.uri ?? product?.thumbnailUrl ?? null}
        />
        <ProductFields form={form} priceHint={priceHint} />
      </ScrollContent>
    </ScreenLayout>
  );
}
