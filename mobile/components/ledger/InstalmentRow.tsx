import type { Receivable } from '@freguesia/domain/sales/ledgerTotals';
import { getInstalmentStatus } from '@freguesia/domain/sales/saleBalance';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeInstalment, describeInstalmentStatus, formatInstalmentTitle } from '../../lib/ledger/instalmentLabels';
import { useInstalmentActions } from '../../lib/ledger/useInstalmentActions';
import { useSheets } from '../../lib/overlays/sheetContext';
import { sizes, spacing } from '../../lib/theme';
import { useToday } from '../../lib/useToday';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { CheckMark } from '../ui/CheckMark';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { InstalmentSheet } from './InstalmentSheet';
import { PaymentSheet } from './PaymentSheet';
import { useOpenCharge } from './useOpenCharge';

export function InstalmentRow({ sale, instalment }: Receivable): ReactElement {
  const { togglePaid } = useInstalmentActions({ sale, instalment });
  const { openSheet } = useSheets();
  const openCharge = useOpenCharge();
  const today = useToday();
  const status = getInstalmentStatus(instalment, today);
  const isPaid = status === 'paid';
  const description = describeInstalment(sale, instalment);

  function openDetails(): void {
    const onlyPayment = isPaid && instalment.payments.length === 1 ? instalment.payments[0] : undefined;
    openSheet(
      onlyPayment ? (
        <PaymentSheet customerId={sale.customerId} payment={onlyPayment} />
      ) : (
        <InstalmentSheet sale={sale} instalment={instalment} />
      ),
    );
  }

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isPaid}
        aria-label={`Paga: ${description}`}
        onPress={togglePaid}
        style={styles.checkbox}
      >
        <CheckMark isChecked={isPaid} />
      </Touchable>
      <Touchable onPress={openDetails} style={styles.details}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{formatInstalmentTitle(sale, instalment)}</AppText>
          <AppText variant="caption" color={status === 'overdue' ? 'danger' : 'muted'}>
            {describeInstalmentStatus(instalment, today)}
          </AppText>
        </View>
        {isPaid && <Icon name="chevron-right" color="subtle" />}
      </Touchable>
      {!isPaid && (
        <Button
          size="small"
          variant={instalment.dueDate <= today ? 'primary' : 'soft'}
          label="Cobrar"
          accessibilityLabel={`Cobrar ${description}`}
          onPress={() => openCharge({ saleId: sale.id, instalmentNumber: instalment.instalmentNumber })}
          style={styles.chargeButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 14 },
  checkbox: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', width: 50 },
  details: { flex: 1, flexDirection: 'row', alignItems: 'center', minHeight: sizes.row, paddingVertical: 10 },
  texts: { flex: 1 },
  chargeButton: { marginLeft: spacing.sm },
});
