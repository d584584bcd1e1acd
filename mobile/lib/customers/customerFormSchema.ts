import { isValidBirthday, type Birthday } from '@freguesia/domain/birthday';
import { buildCalendarDate, splitCalendarDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import { getMonthName } from '@freguesia/domain/dateFormat';
import { customerSchema, type CustomerFields } from '@freguesia/domain/documents/customer';
import { MAX_NOTES_LENGTH } from '@freguesia/domain/limits';
import { formatPhone } from '@freguesia/domain/phone';
import { formatInteger } from '@freguesia/domain/text';
import { z } from 'zod';
import { makeFieldOptional, personNameField, phoneField } from '../forms/fieldSchemas';
import { getPhoneDigits } from './customerSearch';

/** The fields that the reseller edits. */
export type CustomerDetails = Omit<CustomerFields, 'createdAt'>;

export interface BirthdayValues {
  dayText: string;
  month: number | null;
  yearText: string;
}

export interface CustomerFormValues {
  name: string;
  phone: string;
  birthday: BirthdayValues;
  notes: string;
}

export const EMPTY_BIRTHDAY: BirthdayValues = { dayText: '', month: null, yearText: '' };

/** Returns the message for the first problem, or null when `birthday` is valid or entirely null. */
export function findBirthdayError(birthday: Birthday, today: CalendarDate): string | null {
  const { birthDay, birthMonth, birthYear } = birthday;
  if (birthDay === null && birthMonth === null && birthYear === null) return null;
  if (birthDay === null) return 'Falta o dia do aniversário.';
  if (!customerSchema.shape.birthDay.safeParse(birthDay).success) return 'Digite um dia de 1 a 31.';
  if (birthMonth === null) return 'Falta o mês do aniversário.';
  if (!isValidBirthday({ ...birthday, birthYear: null }))
    return `Não existe ${birthDay} de ${getMonthName(birthMonth)}.`;
  if (birthYear === null) return null;
  if (!customerSchema.shape.birthYear.safeParse(birthYear).success) return 'Confira o ano. Use 4 números, como 1985.';
  if (!isValidBirthday(birthday)) return `Não houve 29 de fevereiro em ${birthYear}.`;
  return buildCalendarDate(birthYear, birthMonth, birthDay) > today ? 'Use o ano em que ela nasceu.' : null;
}

function parseOptionalNumber(text: string): number | null {
  return text.trim() === '' ? null : Number(text);
}

/** Reads two digits as the latest such year that is not in the future. */
function parseBirthYear(text: string, today: CalendarDate): number | null {
  if (!/^\d\d$/.test(text.trim())) return parseOptionalNumber(text);
  const { year } = splitCalendarDate(today);
  return year - ((year - Number(text)) % 100);
}

export function createCustomerFormSchema(today: CalendarDate): z.ZodType<CustomerDetails, CustomerFormValues> {
  const birthdayField = z.custom<BirthdayValues>().transform(({ dayText, month, yearText }, context) => {
    const birthday = {
      birthDay: parseOptionalNumber(dayText),
      birthMonth: month,
      birthYear: parseBirthYear(yearText, today),
    };
    const message = findBirthdayError(birthday, today);
    if (message) context.addIssue(message);
    return birthday;
  });
  const notesField = z.string().max(MAX_NOTES_LENGTH, `Use até ${formatInteger(MAX_NOTES_LENGTH)} letras.`);

  return z
    .object({
      name: personNameField,
      phone: makeFieldOptional(phoneField),
      birthday: birthdayField,
      notes: makeFieldOptional(notesField),
    })
    .transform(({ birthday, ...fields }) => ({ ...fields, ...birthday }));
}

export function buildEditFormValues(customer: CustomerDetails): CustomerFormValues {
  const { name, phone, birthDay, birthMonth, birthYear, notes } = customer;
  return {
    name,
    phone: phone ? formatPhone(phone) : '',
    birthday: { dayText: String(birthDay ?? ''), month: birthMonth, yearText: String(birthYear ?? '') },
    notes: notes ?? '',
  };
}

/** `query` is a search that found nobody: a name, a phone, or ''. */
export function buildNewFormValues(query: string): CustomerFormValues {
  const isPhone = getPhoneDigits(query) !== null;
  return { name: isPhone ? '' : query, phone: isPhone ? query : '', birthday: EMPTY_BIRTHDAY, notes: '' };
}
