import type { Receivable } from '@freguesia/domain/sales/ledgerTotals';
import { findLatestPayment } from '@freguesia/domain/sales/saleBalance';
import { useCustomer } from '../account/dataHooks';
import { useSaveMutation } from '../account/useSaveMutation';
import { usePickDate } from '../overlays/datePickerContext';
import { getCustomerName } from '../selectors/customerSelectors';
import { useServices } from '../servicesContext';
import { useToday } from '../useToday';
import { findEarliestDate } from './earliestDate';
import {
  buildMarkPaidChange,
  buildMoveDueDateChange,
  buildUnmarkPaidChange,
  type PaymentChange,
} from './paymentMutations';

interface InstalmentActions {
  /** Un-marking removes only the payment that closed the instalment, and keeps earlier partial payments. */
  togglePaid(): Promise<void>;
  moveDueDate(): Promise<void>;
}

export function useInstalmentActions(receivable: Receivable): InstalmentActions {
  const { sale, instalment } = receivable;
  const customerName = getCustomerName(useCustomer(sale.customerId));
  const { createId } = useServices();
  const saveMutation = useSaveMutation();
  const pickDate = usePickDate();
  const today = useToday();

  async function saveChange({ drafts, ...feedback }: PaymentChange): Promise<void> {
    await saveMutation(drafts, feedback);
  }

  return {
    togglePaid() {
      const closingPayment = instalment.balanceCents === 0 ? findLatestPayment(instalment) : undefined;
      return saveChange(
        closingPayment
          ? buildUnmarkPaidChange(customerName, receivable, closingPayment.paymentId)
          : buildMarkPaidChange(customerName, receivable, { paymentId: createId(), paidDate: today }),
      );
    },
    async moveDueDate() {
      const dueDate = await pickDate({
        title: 'Novo vencimento',
        initialDate: instalment.dueDate,
        minimumDate: findEarliestDate([sale]),
      });
      if (!dueDate || dueDate === instalment.dueDate) return;
      await saveChange(buildMoveDueDateChange(customerName, receivable, dueDate));
    },
  };
}
