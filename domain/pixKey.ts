import { emailSchema } from './callableApi';
import type { PixKeyType } from './documents/account';
import { MAX_PIX_KEY_LENGTH } from './limits';
import type { ParseResult } from './parseResult';
import { formatPhone, parsePhone, PHONE_ERROR_MESSAGES, type PhoneErrorCode } from './phone';

type PixKeyErrorCode =
  | PhoneErrorCode
  | 'notAPhone'
  | 'landline'
  | 'missingNinthDigit'
  | 'invalidCpfFormat'
  | 'invalidCpfCheckDigits'
  | 'invalidCnpjFormat'
  | 'invalidCnpjCheckDigits'
  | 'invalidEmail'
  | 'emailTooLong'
  | 'invalidRandomKey';

export const PIX_KEY_ERROR_MESSAGES: Record<PixKeyErrorCode, string> = {
  ...PHONE_ERROR_MESSAGES,
  empty: 'Digite sua chave Pix.',
  serviceNumber: 'Use um celular, não um número de atendimento.',
  notAPhone: 'Isso não é um celular. Confira o tipo da chave.',
  landline: 'Use um celular: telefone fixo não serve como chave Pix.',
  missingNinthDigit: 'Falta um número. O celular tem nove, além do DDD.',
  invalidCpfFormat: 'O CPF tem 11 números.',
  invalidCpfCheckDigits: 'Esse CPF não é válido. Confira os números.',
  invalidCnpjFormat: 'O CNPJ tem 14 números ou letras e termina com dois números.',
  invalidCnpjCheckDigits: 'Esse CNPJ não é válido. Confira o que você digitou.',
  invalidEmail: 'Confira o e-mail, como nome@exemplo.com.',
  emailTooLong: `O Pix só aceita e-mail com até ${MAX_PIX_KEY_LENGTH} caracteres.`,
  invalidRandomKey: 'A chave aleatória tem 32 letras e números. Copie do app do seu banco.',
};

type PixKeyResult = ParseResult<string, PixKeyErrorCode>;

const KEY_PARSERS: Record<PixKeyType, (text: string) => PixKeyResult> = {
  cpf: parseCpfKey,
  cnpj: parseCnpjKey,
  email: parseEmailKey,
  phone: parsePhoneKey,
  random: parseRandomKey,
};

/** A label pasted with the key, such as "Chave Pix: " or "CPF ". */
const LABEL_PATTERN = /^(?:[\p{L} ()-]+:|cpf |cnpj )+/iu;
const MAX_CPF_WEIGHT = 11;
const MAX_CNPJ_WEIGHT = 9;

/** Returns the key in `text` in the form that banks register and a Pix code carries. */
export function parsePixKey(text: string, pixKeyType: PixKeyType): PixKeyResult {
  const keyText = text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim()
    .replace(LABEL_PATTERN, '')
    .trim();
  return keyText === '' ? { errorCode: 'empty' } : KEY_PARSERS[pixKeyType](keyText);
}

/** Adds the usual punctuation to a `pixKey` that `parsePixKey` returned. */
export function formatPixKey(pixKey: string, pixKeyType: PixKeyType): string {
  switch (pixKeyType) {
    case 'cpf':
      return pixKey.replace(/^(.{3})(.{3})(.{3})(.{2})$/, '$1.$2.$3-$4');
    case 'cnpj':
      return pixKey.replace(/^(.{2})(.{3})(.{3})(.{4})(.{2})$/, '$1.$2.$3/$4-$5');
    case 'phone':
      return formatPhone(pixKey.replace('+', ''));
    case 'email':
    case 'random':
      return pixKey;
  }
}

function parseCpfKey(text: string): PixKeyResult {
  const cpf = removeSeparators(text);
  if (!/^\d{11}$/.test(cpf)) return { errorCode: 'invalidCpfFormat' };
  return hasValidCheckDigits(cpf, MAX_CPF_WEIGHT) ? { value: cpf } : { errorCode: 'invalidCpfCheckDigits' };
}

function parseCnpjKey(text: string): PixKeyResult {
  const cnpj = removeSeparators(text).toUpperCase();
  if (!/^[A-Z\d]{12}\d{2}$/.test(cnpj)) return { errorCode: 'invalidCnpjFormat' };
  return hasValidCheckDigits(cnpj, MAX_CNPJ_WEIGHT) ? { value: cnpj } : { errorCode: 'invalidCnpjCheckDigits' };
}

function parseEmailKey(text: string): PixKeyResult {
  const { data: email } = emailSchema.safeParse(text);
  if (!email) return { errorCode: 'invalidEmail' };
  return email.length > MAX_PIX_KEY_LENGTH ? { errorCode: 'emailTooLong' } : { value: email };
}

function parsePhoneKey(text: string): PixKeyResult {
  if (text.includes('@') || !/\d/.test(text)) return { errorCode: 'notAPhone' };
  const result = parsePhone(text);
  if ('errorCode' in result) return result;

  const nationalNumber = result.value.slice(2);
  if (nationalNumber.length === 10) return { errorCode: 'landline' };
  // parsePhone adds a missing ninth digit. If another digit was the missing one, the money would go to a stranger.
  if (!text.replace(/\D/g, '').includes(nationalNumber)) return { errorCode: 'missingNinthDigit' };
  return { value: `+${result.value}` };
}

function parseRandomKey(text: string): PixKeyResult {
  const hexDigits = removeSeparators(text).toLowerCase();
  if (!/^[a-f\d]{32}$/.test(hexDigits)) return { errorCode: 'invalidRandomKey' };
  return { value: hexDigits.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-') };
}

function removeSeparators(text: string): string {
  return text.replace(/[\s\p{P}]/gu, '');
}

function hasValidCheckDigits(taxId: string, maxWeight: number): boolean {
  // One repeated digit can pass the checksum, but is never issued.
  if (/^(.)\1+$/.test(taxId)) return false;
  const base = taxId.slice(0, -2);
  return appendCheckDigit(appendCheckDigit(base, maxWeight), maxWeight) === taxId;
}

/** Modulo 11, with weights that cycle from 2 to `maxWeight`, right to left. 'A' counts as 17. */
function appendCheckDigit(base: string, maxWeight: number): string {
  let weightedSum = 0;
  let weight = 2;
  for (const character of [...base].reverse()) {
    weightedSum += (character.charCodeAt(0) - '0'.charCodeAt(0)) * weight;
    weight = weight === maxWeight ? 2 : weight + 1;
  }
  const remainder = weightedSum % 11;
  return `${base}${remainder < 2 ? 0 : 11 - remainder}`;
}
