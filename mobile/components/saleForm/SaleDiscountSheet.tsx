import { calculateCostCents } from '@freguesia/domain/margin';
import { formatAmount, formatMoney } from '@freguesia/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { makeFieldOptional, moneyField } from '../../lib/forms/fieldSchemas';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ChipGroup } from '../ui/Chip';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

const PERCENT_OPTIONS = [5, 10, 15, 20].map((value) => ({ value, label: `${value}%` }));

interface SaleDiscountSheetProps {
  subtotalCents: number;
  discountCents: number;
  onSubmit(discountCents: number): void;
}

export function SaleDiscountSheet({ subtotalCents, discountCents, onSubmit }: SaleDiscountSheetProps): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const amountField = moneyField.refine(
    (amountCents) => amountCents <= subtotalCents,
    `O desconto vai até ${formatMoney(subtotalCents)}.`,
  );
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(z.object({ amount: makeFieldOptional(amountField) })),
    defaultValues: { amount: discountCents > 0 ? formatAmount(discountCents) : '' },
  });
  const amountText = useWatch({ control, name: 'amount' });
  const formatPercentAmount = (percent: number): string =>
    formatAmount(subtotalCents - calculateCostCents(subtotalCents, percent));

  function submitDiscount(amountCents: number): void {
    closeSheet();
    onSubmit(amountCents);
  }

  return (
    <Sheet
      title="Desconto"
      subtitle={`Os produtos somam ${formatMoney(subtotalCents)}.`}
      hasChanges={formState.isDirty}
    >
      <FormTextField control={control} name="amount" kind="money" label="Valor do desconto" />
      <ChipGroup
        isStretched
        label="Desconto em porcentagem"
        options={PERCENT_OPTIONS}
        value={PERCENT_OPTIONS.find(({ value }) => formatPercentAmount(value) === amountText)?.value ?? null}
        onChange={(percent) =>
          setValue('amount', formatPercentAmount(percent), { shouldDirty: true, shouldValidate: true })
        }
      />
      <ButtonRow>
        {discountCents > 0 && <Button variant="secondary" label="Tirar desconto" onPress={() => submitDiscount(0)} />}
        <Button label="Aplicar" onPress={handleSubmit(({ amount }) => submitDiscount(amount ?? 0))} />
      </ButtonRow>
    </Sheet>
  );
}
