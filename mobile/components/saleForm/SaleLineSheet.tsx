import type { SaleLine } from '@freguesia/domain/documents/sale';
import { MAX_SALE_QUANTITY } from '@freguesia/domain/limits';
import { formatAmount } from '@freguesia/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createIntegerField, makeFieldOptional, moneyField, productNameField } from '../../lib/forms/fieldSchemas';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { FieldRow } from '../ui/FieldRow';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

const formSchema = z.object({
  name: productNameField,
  quantity: createIntegerField(1, MAX_SALE_QUANTITY),
  unitPriceCents: moneyField,
  unitCostCents: makeFieldOptional(moneyField),
});

interface SaleLineSheetProps {
  /** A line of the sale, or only the name of a new line that is in no catalog. */
  line: Partial<SaleLine> & Pick<SaleLine, 'name'>;
  onSubmit(line: SaleLine): void;
  onRemove?(): void;
}

export function SaleLineSheet({ line, onSubmit, onRemove }: SaleLineSheetProps): ReactElement {
  const {
    name,
    quantity = 1,
    unitPriceCents = null,
    unitCostCents = null,
    productRef = null,
    repurchaseDays = null,
  } = line;
  const { closeSheet } = useCurrentSheet();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      name,
      quantity: String(quantity),
      unitPriceCents: unitPriceCents === null ? '' : formatAmount(unitPriceCents),
      unitCostCents: unitCostCents === null ? '' : formatAmount(unitCostCents),
    },
  });

  const submitLine = handleSubmit((fields) => {
    closeSheet();
    onSubmit({ ...fields, productRef, repurchaseDays });
  });

  function removeLine(): void {
    closeSheet();
    onRemove?.();
  }

  return (
    <Sheet
      title={productRef ? name : 'Outro produto'}
      subtitle="Vale só para esta venda. Para um brinde, use preço zero."
      hasChanges={formState.isDirty}
    >
      {!productRef && <FormTextField control={control} name="name" label="Produto" />}
      <FieldRow>
        <FormTextField control={control} name="unitPriceCents" kind="money" label="Preço de cada" />
        <FormTextField control={control} name="quantity" kind="integer" label="Quantidade" />
      </FieldRow>
      <FormTextField
        control={control}
        name="unitCostCents"
        kind="money"
        placeholder=""
        label="Você paga (opcional)"
        hint="Sem esse valor, o produto fica fora do lucro."
      />
      <ButtonRow>
        {onRemove && <Button variant="danger" label="Tirar da venda" onPress={removeLine} />}
        <Button label={onRemove ? 'Confirmar' : 'Adicionar à venda'} onPress={submitLine} />
      </ButtonRow>
    </Sheet>
  );
}
