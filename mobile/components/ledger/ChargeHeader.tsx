import { formatMoney } from '@freguesia/domain/money';
import { formatPixKey } from '@freguesia/domain/pixKey';
import { getShortName } from '@freguesia/domain/personName';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Charge } from '../../lib/ledger/charge';
import type { Debt } from '../../lib/ledger/debts';
import { describeInstalment } from '../../lib/ledger/instalmentLabels';
import { useSheets } from '../../lib/overlays/sheetContext';
import type { PixDetails } from '../../lib/pix/pixDetails';
import { spacing, type TextVariant } from '../../lib/theme';
import { AppText } from '../ui/AppText';
import { MoneyText } from '../ui/MoneyText';
import { QrCode } from '../ui/QrCode';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

const QR_CODE_LABEL = 'QR Code do Pix';

interface ChargeHeaderProps {
  debt: Debt;
  charge: Charge;
  pixDetails: PixDetails;
}

/** "Cobrar Carla · 2ª de 3 parcelas". */
function formatChargeTitle({ customer, receivables }: Debt): string {
  const [firstReceivable] = receivables;
  const instalmentsText =
    firstReceivable && receivables.length === 1
      ? describeInstalment(firstReceivable.sale, firstReceivable.instalment)
      : `${receivables.length} parcelas`;
  return `Cobrar ${getShortName(customer?.name ?? '') || 'cliente'} · ${instalmentsText}`;
}

/** Returns the largest size at which `amountCents` fits beside the QR code on a 320-point screen. */
function getAmountVariant(amountCents: number): TextVariant {
  if (amountCents < 10_000) return 'headline';
  return amountCents < 100_000 ? 'title' : 'smallTitle';
}

export function ChargeHeader({ debt, charge, pixDetails }: ChargeHeaderProps): ReactElement {
  const { openSheet } = useSheets();
  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <AppText variant="caption" color="muted" role="heading">
          {formatChargeTitle(debt)}
        </AppText>
        <MoneyText
          variant={getAmountVariant(charge.amountCents)}
          style={styles.amount}
          amountCents={charge.amountCents}
        />
        <AppText variant="caption" color="muted" numberOfLines={2}>
          Pix para {formatPixKey(pixDetails.pixKey, pixDetails.pixKeyType)}
        </AppText>
      </View>
      <Touchable aria-label="Ampliar o QR Code do Pix" onPress={() => openSheet(<QrCodeSheet charge={charge} />)}>
        <QrCode label={QR_CODE_LABEL} value={charge.pixCode} size={88} />
      </Touchable>
    </View>
  );
}

function QrCodeSheet({ charge }: { charge: Charge }): ReactElement {
  return (
    <Sheet title={`Pix de ${formatMoney(charge.amountCents)}`} subtitle="É só ler o código com o app do banco.">
      <QrCode label={QR_CODE_LABEL} value={charge.pixCode} size={260} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  texts: { flex: 1 },
  amount: { marginTop: spacing.xs },
});
