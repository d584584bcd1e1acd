import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { DOWN_PAYMENT_INSTALMENT_NUMBER } from '@freguesia/domain/documents/sale';
import { MAX_AMOUNT_CENTS } from '@freguesia/domain/limits';
import { formatMoney } from '@freguesia/domain/money';
import { buildPixCode } from '@freguesia/domain/pixCode';
import { calculateToReceiveCents, type Receivable } from '@freguesia/domain/sales/ledgerTotals';
import { formatGreeting } from '@freguesia/domain/personName';
import type { PixDetails } from '../pix/pixDetails';
import type { Debt } from './debts';
import { formatDatePhrase, getDueVerb } from './instalmentLabels';

export interface Charge {
  amountCents: number;
  /** Does not contain `pixCode`, which is sent alone so that it can be copied whole. */
  message: string;
  pixCode: string;
}

const CLOSING_TEXT = 'Já te mando o Pix Copia e Cola. Obrigada!';
/** Leaves room for "P" and a three-digit `instalmentNumber` in the 25 characters of a txid. */
const TXID_SALE_ID_LENGTH = 20;

/** Throws a `RangeError` when `receivables` is empty. */
export function buildCharge({ customer, receivables }: Debt, pixDetails: PixDetails, today: CalendarDate): Charge {
  const firstReceivable = receivables[0];
  if (!firstReceivable) throw new RangeError('receivables must not be empty');

  const amountCents = calculateToReceiveCents(receivables);
  const debtText =
    receivables.length === 1
      ? describeReceivable(firstReceivable, today)
      : `das ${receivables.length} parcelas em aberto, que somam ${formatMoney(amountCents)}`;
  const greeting = formatGreeting(customer?.name ?? '');
  const isNewSale = receivables.every(
    ({ sale }) => sale.kind === 'sale' && sale.date === today && sale.totalCents === amountCents,
  );
  return {
    amountCents,
    message: isNewSale
      ? `${greeting} Sua compra ficou em ${formatMoney(amountCents)}. ${CLOSING_TEXT}`
      : `${greeting} Passando pra lembrar ${debtText}. ${CLOSING_TEXT}`,
    pixCode: buildPixCode({
      ...pixDetails,
      // Several sales can add up to more than a code carries. The payer then types the amount.
      amountCents: amountCents <= MAX_AMOUNT_CENTS ? amountCents : null,
      txid: buildTxid(firstReceivable),
    }),
  };
}

function describeReceivable({ sale, instalment }: Receivable, today: CalendarDate): string {
  const { instalmentNumber, balanceCents, dueDate, payments } = instalment;
  const dueText = `${getDueVerb(dueDate, today)} ${formatDatePhrase(dueDate, today)}`;
  const detailText = `de ${formatMoney(balanceCents)}, que ${dueText}`;
  if (payments.length > 0) return `do restante ${detailText}`;
  if (instalmentNumber === DOWN_PAYMENT_INSTALMENT_NUMBER) return `da entrada ${detailText}`;
  return sale.instalments.length === 1 ? `do pagamento ${detailText}` : `da parcela ${detailText}`;
}

function buildTxid({ sale, instalment }: Receivable): string {
  const saleReference = sale.id.replace(/[^A-Za-z0-9]/g, '').slice(0, TXID_SALE_ID_LENGTH);
  return `${saleReference}P${instalment.instalmentNumber}`;
}
