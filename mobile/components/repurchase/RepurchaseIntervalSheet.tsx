import type { Customer } from '@freguesia/domain/documents/customer';
import { formatRelativeDate } from '@freguesia/domain/dateFormat';
import { getProductIntervalDays } from '@freguesia/domain/repurchase/latestPurchases';
import { formatCount } from '@freguesia/domain/text';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useCustomer } from '../../lib/account/dataHooks';
import { useCurrentSheet } from '../../lib/overlays/sheetContext';
import { intervalFormSchema } from '../../lib/repurchase/intervalForm';
import { formatDayCount } from '../../lib/repurchase/repurchaseLabels';
import type { ProductUsage } from '../../lib/repurchase/repurchaseSelectors';
import { useProductUsage } from '../../lib/repurchase/useProductUsage';
import { useRepurchaseActions } from '../../lib/repurchase/useRepurchaseActions';
import { useToday } from '../../lib/useToday';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { RowGroup } from '../ui/Card';
import { FormTextField } from '../ui/FormTextField';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { ProductPhoto } from '../ui/ProductPhoto';
import { Sheet } from '../ui/Sheet';
import { MedianIntervalNotice } from './MedianIntervalNotice';

interface RepurchaseIntervalSheetProps {
  customerId: string;
  productRef: string;
}

/** Sets how long one product lasts for one customer, and dismisses or restores its reminder. */
export function RepurchaseIntervalSheet({ customerId, productRef }: RepurchaseIntervalSheetProps): ReactElement {
  const customer = useCustomer(customerId);
  const usage = useProductUsage(customerId, productRef);
  if (customer && usage) return <IntervalFormSheet customer={customer} usage={usage} />;
  return (
    <Sheet title="Compra não encontrada">
      <Notice icon="info" message="Ela pode ter sido excluída em outro celular." />
    </Sheet>
  );
}

function IntervalFormSheet({ customer, usage }: { customer: Customer; usage: ProductUsage }): ReactElement {
  const today = useToday();
  const { closeSheet } = useCurrentSheet();
  const { saveInterval, dismissProducts, restoreProducts } = useRepurchaseActions(closeSheet);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(intervalFormSchema),
    defaultValues: { intervalDays: String(usage.intervalDays ?? '') },
  });
  const target = { customer, purchases: [usage] };
  const productDays = getProductIntervalDays(usage.product, usage.lastLine);

  return (
    <Sheet title="Quanto tempo dura?" subtitle={`Vale só para ${customer.name}.`} hasChanges={formState.isDirty}>
      <RowGroup>
        <ListRow
          leading={<ProductPhoto url={usage.product?.thumbnailUrl} size={44} />}
          title={usage.name}
          subtitle={`${formatCount(usage.purchaseCount, 'compra', 'compras')} · a última ${formatRelativeDate(usage.lastDate, today)}`}
        />
      </RowGroup>
      <MedianIntervalNotice customer={customer} usage={usage} onSaved={closeSheet} />
      <FormTextField
        control={control}
        name="intervalDays"
        label="Duração"
        kind="integer"
        suffix="dias"
        hint={productDays ? `O padrão do produto é ${formatDayCount(productDays)}.` : 'Sem duração, não há lembrete.'}
      />
      <Button label="Salvar duração" onPress={handleSubmit(({ intervalDays }) => saveInterval(target, intervalDays))} />
      <ButtonRow>
        {Boolean(usage.preference?.intervalDays) && (
          <Button variant="link" label="Voltar ao padrão" onPress={() => saveInterval(target, null)} />
        )}
        {usage.isDismissed && (
          <Button variant="link" label="Voltar a lembrar" onPress={() => restoreProducts(target)} />
        )}
        {!usage.isDismissed && usage.intervalDays !== null && (
          <Button variant="mutedLink" label="Não usa mais" onPress={() => dismissProducts(target)} />
        )}
      </ButtonRow>
    </Sheet>
  );
}
