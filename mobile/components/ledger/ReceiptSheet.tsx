import type { Sale } from '@freguesia/domain/documents/sale';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccount, useCustomer } from '../../lib/account/dataHooks';
import { buildReceipt } from '../../lib/ledger/receipt';
import { colors, radii, spacing } from '../../lib/theme';
import { useSharing } from '../../lib/useSharing';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Sheet } from '../ui/Sheet';

/** The buttons come before the text, which can be several screens long. */
export function ReceiptSheet({ sale }: { sale: Sale }): ReactElement {
  const customer = useCustomer(sale.customerId);
  const receipt = buildReceipt(sale, customer, useAccount().displayName);
  const { openWhatsapp, shareText } = useSharing();
  return (
    <Sheet title="Comprovante" subtitle="Vai sem o seu custo e sem o seu lucro.">
      <ButtonRow>
        <Button
          size="medium"
          icon="message-circle"
          label="WhatsApp"
          accessibilityLabel="Enviar no WhatsApp"
          onPress={() => openWhatsapp(customer?.phone ?? null, receipt)}
        />
        <Button
          size="medium"
          variant="secondary"
          icon="share-2"
          label="Compartilhar"
          onPress={() => shareText(receipt)}
        />
      </ButtonRow>
      <View style={styles.receipt}>
        <AppText selectable>{receipt}</AppText>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  receipt: { padding: spacing.lg, borderRadius: radii.input, backgroundColor: colors.inset },
});
