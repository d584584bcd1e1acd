import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { ProductDetails, ProductFormValues } from '../../lib/catalog/productFormSchema';
import { moneyField } from '../../lib/forms/fieldSchemas';
import { RowGroup } from '../ui/Card';
import { FieldRow } from '../ui/FieldRow';
import { FormTextField } from '../ui/FormTextField';
import { IconCircle } from '../ui/IconCircle';
import { SwitchRow } from '../ui/SwitchRow';
import { CategoryChips } from './CategoryChips';
import { MarginPreview } from './MarginPreview';
import { RepurchaseDaysSuggestion } from './RepurchaseDaysSuggestion';

interface ProductFieldsProps {
  form: UseFormReturn<ProductFormValues, unknown, ProductDetails>;
  priceHint?: string;
}

const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

export function ProductFields({ form: { control, setValue, setFocus }, priceHint }: ProductFieldsProps): ReactElement {
  const [name, priceText, costText, category, daysText, inStore] = useWatch({
    control,
    name: ['name', 'priceCents', 'costCents', 'category', 'repurchaseDays', 'inStore'],
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Nome do produto"
        placeholder="Ex.: Vela de baunilha"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('priceCents')}
      />
      <FieldRow>
        <FormTextField control={control} name="priceCents" kind="money" label="Preço de venda" hint={priceHint} />
        <FormTextField control={control} name="costCents" kind="money" label="Você paga" placeholder="" />
      </FieldRow>
      <MarginPreview priceText={priceText} costCents={moneyField.safeParse(costText).data ?? null} />
      <FormTextField control={control} name="brand" kind="name" label="Marca" placeholder="Ex.: Feito à mão" />
      <FormTextField control={control} name="category" label="Categoria" placeholder="Digite ou escolha abaixo" />
      <CategoryChips value={category} onChange={(value) => setValue('category', value, USER_EDIT_OPTIONS)} />
      <FormTextField
        control={control}
        name="repurchaseDays"
        kind="integer"
        label="Quanto tempo dura"
        suffix="dias"
        hint="Para avisar a hora de repor."
      />
      <RepurchaseDaysSuggestion
        name={name}
        category={category}
        daysText={daysText}
        onAccept={(text) => setValue('repurchaseDays', text, USER_EDIT_OPTIONS)}
      />
      <RowGroup>
        <SwitchRow
          leading={<IconCircle icon="shopping-bag" />}
          title="Mostrar na minha loja"
          value={inStore}
          onChange={(value) => setValue('inStore', value, USER_EDIT_OPTIONS)}
        />
      </RowGroup>
    </>
  );
}
