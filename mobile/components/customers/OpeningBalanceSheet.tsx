import { addMonths } from '@freguesia/domain/calendarDate';
import type { Customer } from '@freguesia/domain/documents/customer';
import { buildInstalments, type InstalmentPlan } from '@freguesia/domain/instalments';
import { buildOpeningBalance } from '@freguesia/domain/sales/buildSale';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import { buildOpeningBalanceMutation } from '../../lib/customers/customerMutations';
import { positiveMoneyField } from '../../lib/forms/fieldSchemas';
import { buildDeleteSaleMutation } from '../../lib/ledger/saleMutations';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { useServices } from '../../lib/servicesContext';
import { useToday } from '../../lib/useToday';
import { InstalmentPlanFields } from '../saleForm/InstalmentPlanFields';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';

const formSchema = z.object({ amount: positiveMoneyField, plan: z.custom<InstalmentPlan>() });

/** Records an old debt that has no products. */
export function OpeningBalanceSheet({ customer }: { customer: Customer }): ReactElement {
  const { clock, createId } = useServices();
  const { closeSheet } = useCurrentSheet();
  const saveMutation = useSaveMutation();
  const today = useToday();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { amount: '', plan: { instalmentCount: 1, firstDueDate: addMonths(today, 1) } },
  });
  const typedCents = positiveMoneyField.safeParse(useWatch({ control, name: 'amount' })).data ?? 0;

  async function saveOpeningBalance({ amount: totalCents, plan }: z.output<typeof formSchema>): Promise<void> {
    const openingBalance = {
      ...buildOpeningBalance({ customerId: customer.id, date: today, totalCents, plan, createdAt: clock.now() }),
      id: createId(),
    };
    const isSaved = await saveMutation(buildOpeningBalanceMutation(openingBalance, customer.name), {
      successMessage: 'Saldo anterior anotado',
      undo: buildDeleteSaleMutation(openingBalance, customer.name),
    });
    if (isSaved) closeSheet();
  }

  return (
    <Sheet
      title="Saldo anterior"
      subtitle={`O que ${customer.name} já devia no caderninho. Não conta como venda nem como lucro.`}
      hasChanges={formState.isDirty}
    >
      <FormTextField control={control} name="amount" kind="money" label="Quanto falta pagar" />
      <Controller
        control={control}
        name="plan"
        render={({ field }) => (
          <InstalmentPlanFields
            plan={field.value}
            instalments={buildInstalments({ ...field.value, totalCents: typedCents })}
            onChange={(changes) => field.onChange({ ...field.value, ...changes })}
          />
        )}
      />
      <Button label="Salvar saldo" onPress={handleSubmit(saveOpeningBalance)} />
    </Sheet>
  );
}
