import { useAccount } from '../../lib/account/dataHooks';
import { router } from 'expo-router';
import { useSaveMutation } from '../../lib/account/useSaveMutation';
import { buildDeleteCustomerMutations, describeCustomerDeletion } from '../../lib/customers/customerMutations';
import type { CustomerProfile } from '../../lib/customers/customerProfile';
import { buildStatement } from '../../lib/customers/customerStatement';
import { useSheets } from '../../lib/overlays/sheetContext';
import { useServices } from '../../lib/servicesContext';
import { useToday } from '../../lib/useToday';
import { MessageSheet } from '../messages/MessageSheet';
import { CustomerPickerSheet } from '../saleForm/CustomerPickerSheet';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { MergeSheet } from './MergeSheet';
import { OpeningBalanceSheet } from './OpeningBalanceSheet';

interface ProfileActions {
  openMenu(): void;
  addOpeningBalance(): void;
}

export function useProfileActions({ customer, sales }: CustomerProfile): ProfileActions {
  const { displayName } = useAccount();
  const { device } = useServices();
  const { openSheet } = useSheets();
  const saveMutation = useSaveMutation();
  const today = useToday();

  function addOpeningBalance(): void {
    openSheet(<OpeningBalanceSheet customer={customer} />);
  }

  function openStatement(): void {
    const text = buildStatement(sales, { customerName: customer.name, sellerName: displayName, today });
    openSheet(<MessageSheet title="Enviar extrato" recipient={customer} initialText={text} />);
  }

  function pickDuplicate(): void {
    openSheet(
      <CustomerPickerSheet
        title="Juntar com quem?"
        excludedCustomerId={customer.id}
        onSelect={(duplicateId) => openSheet(<MergeSheet customerIds={[customer.id, duplicateId]} />)}
      />,
    );
  }

  async function deleteCustomer(): Promise<void> {
    const isConfirmed = await device.requestConfirmation({
      title: `Excluir ${customer.name}?`,
      message: describeCustomerDeletion(sales),
      confirmLabel: 'Excluir',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // A screen below can be one of her sales or orders, which are deleted with her.
    router.dismissAll();
    await saveMutation(buildDeleteCustomerMutations(customer, sales), { successMessage: 'Cliente excluída' });
  }

  function openMenu(): void {
    const actions: SheetAction[] = [
      {
        icon: 'book-open',
        label: 'Anotar saldo anterior',
        description: 'O que ficou do caderninho',
        onPress: addOpeningBalance,
      },
      {
        icon: 'users',
        label: 'Juntar com outro cadastro',
        description: 'Se ela aparece duas vezes',
        onPress: pickDuplicate,
      },
      { icon: 'trash-2', label: 'Excluir cliente', isDestructive: true, onPress: deleteCustomer },
    ];
    if (sales.length > 0) {
      actions.unshift({
        icon: 'file-text',
        label: 'Enviar extrato',
        description: 'O que comprou, pagou e deve',
        onPress: openStatement,
      });
    }
    openSheet(<ActionSheet title={customer.name} actions={actions} />);
  }

  return { openMenu, addOpeningBalance };
}
