import type { Sale } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import { calculatePaidCents } from '@freguesia/domain/sales/saleBalance';
import type { ReactElement } from 'react';
import { wasPaidOnSave } from '../../lib/saleForm/editCommands';
import type { SaleForm } from '../../lib/saleForm/useSaleForm';
import { Notice } from '../ui/Notice';

/** Says what the edit does with the payments of `sale`. One taken with the sale can be corrected too. */
export function SavedPaymentNotice({ sale, form }: { sale: Sale; form: SaleForm }): ReactElement | null {
  if (sale.payments.length === 0) return null;
  const paidText = formatMoney(calculatePaidCents(sale));

  if (form.draft.replacesPayment) {
    const keepPayment = (): void => form.changeDraft({ replacesPayment: false, method: sale.method });
    return (
      <Notice
        tone="warning"
        icon="edit-2"
        message={`O pagamento de ${paidText} será trocado pelo que você anotar aqui.`}
        action={{ label: 'Manter', onPress: keepPayment }}
      />
    );
  }
  const correctAction = { label: 'Corrigir', onPress: () => form.changeDraft({ replacesPayment: true }) };
  return (
    <Notice
      tone="accent"
      icon="check-circle"
      message={`O que ela já pagou, ${paidText}, continua valendo.`}
      action={wasPaidOnSave(sale) ? correctAction : undefined}
    />
  );
}
