import type { CatalogProduct } from '@freguesia/domain/catalogProduct';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useCollection } from '../../lib/account/syncHooks';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import { productFormSchema } from '../../lib/catalog/productFormSchema';
import { buildRepurchaseDaysMutation } from '../../lib/catalog/storeMutations';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { formatDayCount } from '../../lib/repurchase/repurchaseLabels';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';
import { Sheet } from '../ui/Sheet';
import { RepurchaseDaysSuggestion } from './RepurchaseDaysSuggestion';

const daysFormSchema = productFormSchema.pick({ repurchaseDays: true });

export function RepurchaseDaysSheet({ product }: { product: CatalogProduct }): ReactElement {
  const { closeSheet } = useCurrentSheet();
  const saveMutation = useSaveMutation();
  const networkDays = useCollection('networkProducts').get(product.productRef)?.repurchaseDays ?? null;
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(daysFormSchema),
    defaultValues: { repurchaseDays: String(product.repurchaseDays ?? '') },
  });
  const daysText = useWatch({ control, name: 'repurchaseDays' });

  async function saveDays(repurchaseDays: number | null): Promise<void> {
    const draft = buildRepurchaseDaysMutation(product, repurchaseDays);
    if (await saveMutation(draft, { successMessage: 'Duração salva' })) closeSheet();
  }

  return (
    <Sheet
      title="Quanto tempo dura?"
      subtitle="Quando o produto estiver acabando, a cliente aparece em Hora de repor."
      hasChanges={formState.isDirty}
    >
      <FormTextField
        control={control}
        name="repurchaseDays"
        kind="integer"
        label="Duração"
        suffix="dias"
        hint={
          networkDays === null ? 'Sem duração, não há lembrete.' : `O padrão da marca é ${formatDayCount(networkDays)}.`
        }
      />
      {networkDays === null && (
        <RepurchaseDaysSuggestion
          name={product.name}
          category={product.category}
          daysText={daysText}
          onAccept={(text) => setValue('repurchaseDays', text, { shouldDirty: true })}
        />
      )}
      <Button label="Salvar duração" onPress={handleSubmit(({ repurchaseDays }) => saveDays(repurchaseDays))} />
      {networkDays !== null && networkDays !== product.repurchaseDays && (
        <Button variant="link" label="Voltar ao padrão" onPress={() => saveDays(null)} />
      )}
    </Sheet>
  );
}
