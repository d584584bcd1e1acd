import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCustomer } from '../../lib/account/dataHooks';
import { describeDebtorBalance, type Debtor } from '../../lib/ledger/debtors';
import { useSheets } from '../../lib/overlays/sheetContext';
import { routes } from '../../lib/routes';
import { getCustomerName } from '../../lib/selectors/customerSelectors';
import { spacing } from '../../lib/theme';
import { useToday } from '../../lib/useToday';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ListRow } from '../ui/ListRow';
import { MoneyText } from '../ui/MoneyText';
import { ReceivePaymentSheet } from './ReceivePaymentSheet';
import { useOpenCharge } from './useOpenCharge';

export function DebtorRow({ customerId, balance }: Debtor): ReactElement {
  const customer = useCustomer(customerId);
  const { openSheet } = useSheets();
  const openCharge = useOpenCharge();
  const today = useToday();
  const name = getCustomerName(customer);
  const isOverdue = balance.overdueCents > 0;

  function openDebtor(): void {
    const oldestSale = balance.receivables[0]?.sale;
    // A deleted customer has no profile, and her sale offers to choose another customer.
    router.navigate(!customer && oldestSale ? routes.sale(oldestSale.id) : routes.customer(customerId));
  }

  return (
    <>
      <ListRow
        title={name}
        subtitle={describeDebtorBalance(balance, today)}
        subtitleColor={isOverdue ? 'danger' : 'muted'}
        leading={<Avatar id={customerId} name={customer?.name ?? ''} />}
        trailing={<MoneyText amountCents={balance.toReceiveCents} />}
        onPress={openDebtor}
      />
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            size="small"
            variant={isOverdue ? 'primary' : 'soft'}
            icon="send"
            label="Cobrar"
            accessibilityLabel={`Cobrar ${name}`}
            onPress={() => openCharge({ customerId })}
          />
          <Button
            size="small"
            variant="secondary"
            icon="arrow-down-left"
            label="Receber"
            accessibilityLabel={`Receber de ${name}`}
            onPress={() => openSheet(<ReceivePaymentSheet customerId={customerId} />)}
          />
        </ButtonRow>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ actions: { paddingHorizontal: 14, paddingBottom: spacing.md } });
