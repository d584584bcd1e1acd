import { formatMoney } from '@freguesia/domain/money';
import { buildPixCode } from '@freguesia/domain/pixCode';
import type { ReactElement } from 'react';
import type { PixDetails } from '../../lib/pix/pixDetails';
import { useSharing } from '../../lib/useSharing';
import { Button } from '../ui/Button';
import { QrCode } from '../ui/QrCode';
import { Sheet } from '../ui/Sheet';

const TEST_AMOUNT_CENTS = 100;

export function PixTestSheet({ details }: { details: PixDetails }): ReactElement {
  const { copyText } = useSharing();
  const pixCode = buildPixCode({ ...details, amountCents: TEST_AMOUNT_CENTS, txid: 'TESTE' });
  return (
    <Sheet
      title={`Teste de ${formatMoney(TEST_AMOUNT_CENTS)}`}
      subtitle="Cole o código no app do seu banco e veja se aparece o seu nome. Não precisa pagar."
    >
      <QrCode label="QR Code do Pix de teste" value={pixCode} size={180} />
      <Button icon="copy" label="Copiar código" onPress={() => copyText(pixCode, 'Código copiado')} />
    </Sheet>
  );
}
