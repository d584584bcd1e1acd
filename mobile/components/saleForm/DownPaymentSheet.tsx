import { formatAmount, formatMoney } from '@freguesia/domain/money';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { positiveMoneyField } from '../../lib/forms/fieldSchemas';
import { PAYMENT_METHOD_OPTIONS } from '../../lib/ledger/methodOptions';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import type { DraftPayment } from '../../lib/saleForm/saleDraft';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ChipGroup } from '../ui/Chip';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

interface DownPaymentSheetProps {
  totalCents: number;
  downPayment: DraftPayment | null;
  onSubmit(downPayment: DraftPayment | null): void;
}

export function DownPaymentSheet({ totalCents, downPayment, onSubmit }: DownPaymentSheetProps): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const [method, setMethod] = useState(downPayment?.method ?? 'pix');
  const amountField = positiveMoneyField.refine(
    (amountCents) => amountCents < totalCents,
    `A entrada precisa ser menor que ${formatMoney(totalCents)}.`,
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ amountCents: amountField })),
    defaultValues: { amountCents: downPayment ? formatAmount(downPayment.amountCents) : '' },
  });

  function submitDownPayment(payment: DraftPayment | null): void {
    closeSheet();
    onSubmit(payment);
  }

  return (
    <Sheet
      title="Entrada"
      subtitle={`A venda é de ${formatMoney(totalCents)}. O resto vai para as parcelas.`}
      hasChanges={formState.isDirty}
    >
      <FormTextField control={control} name="amountCents" kind="money" label="Quanto você recebeu?" />
      <ChipGroup
        isStretched
        label="Forma da entrada"
        options={PAYMENT_METHOD_OPTIONS}
        value={method}
        onChange={setMethod}
      />
      <ButtonRow>
        {downPayment && <Button variant="secondary" label="Tirar entrada" onPress={() => submitDownPayment(null)} />}
        <Button
          label="Confirmar"
          onPress={handleSubmit(({ amountCents }) => submitDownPayment({ amountCents, method }))}
        />
      </ButtonRow>
    </Sheet>
  );
}
