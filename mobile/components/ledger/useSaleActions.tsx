import type { Sale } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import { router } from 'expo-router';
import { useCustomer } from '../../lib/account/dataHooks';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import { formatSaleTitle, SALE_KIND_NOUNS } from '../../lib/ledger/saleLabels';
import {
  buildDeleteSaleMutation,
  buildReassignSaleMutation,
  describeSaleDeletion,
} from '../../lib/ledger/saleMutations';
import { navigateBack } from '../../lib/navigateBack';
import { useSheets } from '../../lib/overlays/sheetContext';
import { routes } from '../../lib/routes';
import { getCustomerName } from '../../lib/selectors/customerSelectors';
import { useServices } from '../../lib/servicesContext';
import { useToday } from '../../lib/useToday';
import { CustomerPickerSheet } from '../saleForm/CustomerPickerSheet';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { EditOpeningBalanceSheet } from './EditOpeningBalanceSheet';
import { ReceiptSheet } from './ReceiptSheet';

interface SaleActions {
  openMenu(): void;
  openReceipt(): void;
  openCustomerPicker(): void;
}

export function useSaleActions(sale: Sale): SaleActions {
  const customer = useCustomer(sale.customerId);
  const { device } = useServices();
  const { openSheet } = useSheets();
  const saveMutation = useSaveMutation();
  const today = useToday();
  const deleteLabel = `Excluir ${SALE_KIND_NOUNS[sale.kind]}`;

  function openReceipt(): void {
    openSheet(<ReceiptSheet sale={sale} />);
  }

  function openCustomerPicker(): void {
    const reassignSale = (customerId: string): Promise<boolean> =>
      saveMutation(buildReassignSaleMutation(sale, customerId), { successMessage: 'Cliente trocada' });
    openSheet(
      <CustomerPickerSheet title="Passar para quem?" excludedCustomerId={customer?.id} onSelect={reassignSale} />,
    );
  }

  async function deleteSale(): Promise<void> {
    const isConfirmed = await device.requestConfirmation({
      title: `${deleteLabel} de ${formatMoney(sale.totalCents)}?`,
      message: describeSaleDeletion(sale),
      confirmLabel: 'Excluir',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The screen below can be the sale's order, which is deleted with it.
    if (sale.orderId) router.dismissAll();
    else navigateBack();
    await saveMutation(buildDeleteSaleMutation(sale, getCustomerName(customer)), {
      successMessage: sale.kind === 'sale' ? 'Venda excluída' : 'Saldo anterior excluído',
    });
  }

  function openMenu(): void {
    const actions: SheetAction[] = [{ icon: 'file-text', label: 'Enviar comprovante', onPress: openReceipt }];
    if (sale.kind === 'sale') {
      actions.push({ icon: 'edit-2', label: 'Editar venda', onPress: () => router.navigate(routes.editSale(sale.id)) });
    } else {
      actions.push({
        icon: 'edit-2',
        label: 'Corrigir valor',
        onPress: () => openSheet(<EditOpeningBalanceSheet sale={sale} />),
      });
    }
    if (customer) {
      actions.push({
        icon: 'user',
        label: 'Ver cliente',
        onPress: () => router.navigate(routes.customer(customer.id)),
      });
    }
    actions.push(
      { icon: 'repeat', label: 'Trocar cliente', onPress: openCustomerPicker },
      { icon: 'trash-2', label: deleteLabel, isDestructive: true, onPress: deleteSale },
    );
    openSheet(
      <ActionSheet title={formatSaleTitle(sale, today)} subtitle={getCustomerName(customer)} actions={actions} />,
    );
  }

  return { openMenu, openReceipt, openCustomerPicker };
}
