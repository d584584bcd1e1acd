import type { Sale } from '@freguesia/domain/documents/sale';
import { formatAmount } from '@freguesia/domain/money';
import { calculatePaidCents } from '@freguesia/domain/sales/saleBalance';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { describeMutationFailure } from '../../lib/account/failureMessages';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import { positiveMoneyField } from '../../lib/forms/fieldSchemas';
import { buildEditOpeningBalanceMutation } from '../../lib/ledger/saleMutations';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

export function EditOpeningBalanceSheet({ sale }: { sale: Sale }): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const saveMutation = useSaveMutation();
  const paidCents = calculatePaidCents(sale);
  const totalField = positiveMoneyField.refine(
    (totalCents) => totalCents >= paidCents,
    describeMutationFailure({ errorCode: 'totalBelowPaid', details: { paidCents } }),
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ total: totalField })),
    defaultValues: { total: formatAmount(sale.totalCents) },
  });

  const saveTotal = handleSubmit(async ({ total }) => {
    const draft = buildEditOpeningBalanceMutation(sale, total);
    if (await saveMutation(draft, { successMessage: 'Valor corrigido' })) closeSheet();
  });

  return (
    <Sheet
      title="Corrigir valor"
      subtitle="Os pagamentos ficam, e o que falta é dividido de novo."
      hasChanges={formState.isDirty}
    >
      <FormTextField control={control} name="total" kind="money" label="Total do saldo anterior" />
      <Button label="Salvar" onPress={saveTotal} />
    </Sheet>
  );
}
