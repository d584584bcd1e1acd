import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { formatAmount } from '@freguesia/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAccount } from '../../lib/account/dataHooks';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import { productFormSchema } from '../../lib/catalog/productFormSchema';
import { describeListPrice, getListPriceLabel, hasPriceOverride } from '../../lib/catalog/productLabels';
import { buildPriceMutation } from '../../lib/catalog/storeMutations';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { useServices } from '../../lib/servicesContext';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { MarginPreview } from './MarginPreview';

const priceFormSchema = productFormSchema.pick({ priceCents: true });

export function PriceSheet({ product }: { product: CatalogProduct }): ReactElement {
  const { createId } = useServices();
  const { costsHidden } = useAccount();
  const { closeSheet } = useCurrentSheet();
  const saveMutation = useSaveMutation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(priceFormSchema),
    defaultValues: { priceCents: formatAmount(product.priceCents) },
  });
  const priceText = useWatch({ control, name: 'priceCents' });

  async function savePrice(priceCents: number): Promise<void> {
    const isSaved = await saveMutation(buildPriceMutation(product, priceCents, createId()), {
      successMessage: 'Preço salvo',
      undo: buildPriceMutation(product, product.priceCents, createId()),
    });
    if (isSaved) closeSheet();
  }

  return (
    <Sheet
      title="Por quanto você vende?"
      subtitle="Vale na sua loja e nas próximas vendas."
      hasChanges={formState.isDirty}
    >
      <FormTextField
        control={control}
        name="priceCents"
        kind="money"
        label="Seu preço"
        hint={describeListPrice(product)}
      />
      {!costsHidden && <MarginPreview priceText={priceText} costCents={product.costCents} />}
      <Button label="Salvar preço" onPress={handleSubmit(({ priceCents }) => savePrice(priceCents))} />
      {hasPriceOverride(product) && (
        <Button
          variant="link"
          label={`Voltar ao ${getListPriceLabel(product).toLowerCase()}`}
          onPress={() => savePrice(product.listPriceCents)}
        />
      )}
    </Sheet>
  );
}
