import type { ParseResult } from './parseResult';

export type PhoneErrorCode =
  | 'empty'
  | 'missingAreaCode'
  | 'unknownAreaCode'
  | 'tooShort'
  | 'tooLong'
  | 'multipleNumbers'
  | 'foreignNumber'
  | 'serviceNumber'
  | 'invalidNumber';

export const PHONE_ERROR_MESSAGES: Record<PhoneErrorCode, string> = {
  empty: 'Digite o telefone com DDD.',
  missingAreaCode: 'Falta o DDD, como em (11) 90000-0000.',
  unknownAreaCode: 'Esse DDD não existe.',
  tooShort: 'Faltam números nesse telefone.',
  tooLong: 'Esse telefone tem números a mais.',
  multipleNumbers: 'Digite um telefone só.',
  foreignNumber: 'Use um telefone do Brasil.',
  serviceNumber: 'Use um celular ou fixo, não um número de atendimento.',
  invalidNumber: 'Confira o número: celular começa com 9 depois do DDD.',
};

const COUNTRY_CODE = '55';
const AREA_CODE_PATTERN = /^([14689][1-9]|2[12478]|3[1-578]|5[1345]|7[134579])/;

/** Returns the Brazilian number in `text` as E.164 digits. */
export function parsePhone(text: string): ParseResult<string, PhoneErrorCode> {
  const numberText = /(?:wa\.me\/|phone=)(?:%2B)?(\+?\d+)/i.exec(text)?.[1] ?? text;
  const dialText = numberText.normalize('NFKC').replace(/[^\d+]/g, '');
  const digits = dialText.replace(/\+/g, '');
  if (digits === '') return { errorCode: 'empty' };
  if (digits.length > 15) return { errorCode: 'multipleNumbers' };
  if (/^0[3589]00/.test(digits)) return { errorCode: 'serviceNumber' };
  // "98765-001" lacks its last digit, and must not be read as a number without the ninth digit.
  if (/\b9\d{4}[- ]\d{3}\D*$/.test(numberText)) return { errorCode: 'tooShort' };

  if (/^(\+|00)/.test(dialText)) {
    // An international prefix can carry a two-digit carrier code: 00 21 55.
    const nationalDigits = /^(?:55|0055|00\d\d55)(\d*)$/.exec(digits)?.[1];
    return nationalDigits === undefined ? { errorCode: 'foreignNumber' } : parseNationalNumber(nationalDigits);
  }
  // 55 is also an area code, so it is the country code only when the number is too long without one.
  const hasCountryCode = digits.startsWith(COUNTRY_CODE) && digits.length > 11;
  return parseNationalNumber(hasCountryCode ? digits.slice(2) : digits);
}

function parseNationalNumber(dialedDigits: string): ParseResult<string, PhoneErrorCode> {
  // The trunk prefix is 0, or 0 and a two-digit carrier code.
  const digits = dialedDigits.replace(/^0(\d\d(?=\d{10,11}$))?/, '');
  if (digits.length < 8) return { errorCode: 'tooShort' };
  if (digits.length < 10) return { errorCode: 'missingAreaCode' };
  if (digits.length > 11) return { errorCode: 'tooLong' };
  if (!AREA_CODE_PATTERN.test(digits)) return { errorCode: 'unknownAreaCode' };

  const prefix = COUNTRY_CODE + digits.slice(0, 2);
  const subscriberNumber = digits.slice(2);
  if (/^(9\d{8}|[2-5]\d{7})$/.test(subscriberNumber)) return { value: prefix + subscriberNumber };
  // Old address books and WhatsApp keep mobile numbers without the ninth digit.
  if (/^[6-9]\d{7}$/.test(subscriberNumber)) return { value: `${prefix}9${subscriberNumber}` };
  return { errorCode: 'invalidNumber' };
}

/** Returns the E.164 digits in `phone` as "(11) 98765-0012". */
export function formatPhone(phone: string): string {
  return phone.replace(/^55(\d\d)(\d{4,5})(\d{4})$/, '($1) $2-$3');
}
