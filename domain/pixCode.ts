import { pixKeyTypeSchema } from './documents/account';
import { MAX_AMOUNT_CENTS } from './limits';
import { parsePixKey } from './pixKey';
import { collapseWhitespace, removeDiacritics } from './text';

interface PixCharge {
  /** As `parsePixKey` returns it. */
  pixKey: string;
  displayName: string;
  city: string;
  /** Null lets the payer type the amount. */
  amountCents: number | null;
  /** The reference on the receiver's statement: 1 to 25 ASCII letters and digits, or null for none. */
  txid: string | null;
}

const MAX_MERCHANT_NAME_LENGTH = 25;
const MAX_MERCHANT_CITY_LENGTH = 15;
const TXID_PATTERN = /^[A-Za-z0-9]{1,25}$/;
const ABSENT_TXID = '***';
const UNSPECIFIED_CATEGORY_CODE = '0000';
const BRL_CURRENCY_CODE = '986';
/** Field 63 and its length, which the checksum covers too. */
const CRC_FIELD_HEADER = '6304';

const FIELD_IDS = {
  payloadFormat: '00',
  merchantAccount: '26',
  merchantCategory: '52',
  currency: '53',
  amount: '54',
  country: '58',
  merchantName: '59',
  merchantCity: '60',
  additionalData: '62',
};
const SUBFIELD_IDS = { paymentScheme: '00', pixKey: '01', txid: '05' };

/** Returns a static EMV BR Code ("Pix Copia e Cola"). Throws a `RangeError` on invalid input. */
export function buildPixCode({ pixKey, displayName, city, amountCents, txid }: PixCharge): string {
  if (!isNormalizedPixKey(pixKey)) throw new RangeError('pixKey must be a value that parsePixKey returned');
  if (txid !== null && !TXID_PATTERN.test(txid)) {
    throw new RangeError(`txid must match ${TXID_PATTERN}, received "${txid}"`);
  }
  const merchantAccount =
    encodeField(SUBFIELD_IDS.paymentScheme, 'br.gov.bcb.pix') + encodeField(SUBFIELD_IDS.pixKey, pixKey);
  const payload = [
    encodeField(FIELD_IDS.payloadFormat, '01'),
    encodeField(FIELD_IDS.merchantAccount, merchantAccount),
    encodeField(FIELD_IDS.merchantCategory, UNSPECIFIED_CATEGORY_CODE),
    encodeField(FIELD_IDS.currency, BRL_CURRENCY_CODE),
    amountCents === null ? '' : encodeField(FIELD_IDS.amount, formatPixAmount(amountCents)),
    encodeField(FIELD_IDS.country, 'BR'),
    encodeField(FIELD_IDS.merchantName, formatMerchantText('displayName', displayName, MAX_MERCHANT_NAME_LENGTH)),
    encodeField(FIELD_IDS.merchantCity, formatMerchantText('city', city, MAX_MERCHANT_CITY_LENGTH)),
    encodeField(FIELD_IDS.additionalData, encodeField(SUBFIELD_IDS.txid, txid ?? ABSENT_TXID)),
    CRC_FIELD_HEADER,
  ].join('');
  return payload + calculateCrc16(payload);
}

/**
 * Returns `text` with only the ASCII letters, digits and single spaces that a Pix code carries.
 * `buildPixCode` accepts a name or city exactly when this is not empty, so forms check it on save.
 */
export function normalizePixText(text: string): string {
  // Symbols go first, since removeDiacritics would turn "™" into "TM" and "´" into a space.
  const unaccentedText = removeDiacritics(text.replace(/\p{S}/gu, ''));
  return collapseWhitespace(unaccentedText.replace(/[^A-Za-z0-9\s]/g, ''));
}

function isNormalizedPixKey(pixKey: string): boolean {
  return pixKeyTypeSchema.options
    .map((pixKeyType) => parsePixKey(pixKey, pixKeyType))
    .some((result) => 'value' in result && result.value === pixKey);
}

function formatPixAmount(amountCents: number): string {
  if (!Number.isInteger(amountCents) || amountCents < 1 || amountCents > MAX_AMOUNT_CENTS) {
    throw new RangeError(`amountCents must be an integer in [1, ${MAX_AMOUNT_CENTS}], received ${amountCents}`);
  }
  return `${Math.floor(amountCents / 100)}.${String(amountCents % 100).padStart(2, '0')}`;
}

function formatMerchantText(parameterName: string, text: string, maxLength: number): string {
  const normalizedText = normalizePixText(text);
  if (normalizedText === '') throw new RangeError(`${parameterName} must contain a Latin letter or a digit`);
  return normalizedText.slice(0, maxLength).trimEnd();
}

function encodeField(fieldId: string, value: string): string {
  return `${fieldId}${String(value.length).padStart(2, '0')}${value}`;
}

/** Returns the CRC-16/CCITT-FALSE of the ASCII `payload` as four hexadecimal digits. */
function calculateCrc16(payload: string): string {
  let crc = 0xffff;
  for (const character of payload) {
    crc ^= character.charCodeAt(0) << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return crc.toString(16).toUpperCase().padStart(4, '0');
}
