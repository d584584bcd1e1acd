import { isValidBirthday, type Birthday } from '@freguesia/domain/birthday';
import type { CalendarDate } from '@freguesia/domain/calendarDate';
import type { Collections } from '@freguesia/domain/documents/collections';
import { MAX_NAME_LENGTH } from '@freguesia/domain/limits';
import { formatPhone, parsePhone } from '@freguesia/domain/phone';
import { collapseWhitespace, truncateText } from '@freguesia/domain/text';
import { listPhoneOwners } from '../selectors/customerSelectors';
import type { DeviceContact } from '../services';
import { findBirthdayError, type CustomerDetails } from './customerFormSchema';
import { formatOtherPhoneNote } from './customerMerge';
import { buildSearchKeys, compareSortKeys, selectCustomerIndex, type SearchKeys } from './customerSearch';

/** A contact of the address book, as the customer that it would become. */
export interface ContactCandidate extends SearchKeys {
  contactId: string;
  details: CustomerDetails;
  /** Every valid number. The first is `details.phone`. */
  phones: string[];
  /** The numbers that `parsePhone` rejects, as saved. */
  invalidPhoneTexts: string[];
}

const NO_BIRTHDAY: Birthday = { birthDay: null, birthMonth: null, birthYear: null };

/** Drops an impossible date, or only its year when the day and month are valid. */
function readBirthday({ birthday }: DeviceContact, today: CalendarDate): Birthday {
  if (!birthday) return NO_BIRTHDAY;
  const dayAndMonth = { birthDay: birthday.day, birthMonth: birthday.month, birthYear: null };
  if (!isValidBirthday(dayAndMonth)) return NO_BIRTHDAY;
  const fullDate = { ...dayAndMonth, birthYear: birthday.year };
  return findBirthdayError(fullDate, today) ? dayAndMonth : fullDate;
}

function readPhones({ phoneTexts }: DeviceContact): Pick<ContactCandidate, 'phones' | 'invalidPhoneTexts'> {
  const phones = new Set<string>();
  const invalidPhoneTexts: string[] = [];
  for (const phoneText of phoneTexts) {
    const result = parsePhone(phoneText);
    if ('value' in result) phones.add(result.value);
    else if (result.errorCode !== 'empty') invalidPhoneTexts.push(collapseWhitespace(phoneText));
  }
  // A mobile number, which is one digit longer, goes first whatever its label.
  return { phones: [...phones].sort((left, right) => right.length - left.length), invalidPhoneTexts };
}

function buildCandidate(contact: DeviceContact, today: CalendarDate): ContactCandidate {
  const { phones, invalidPhoneTexts } = readPhones(contact);
  const [phone = null, ...otherPhones] = phones;
  const fullName = collapseWhitespace(contact.name) || (phone ? formatPhone(phone) : '');
  const noteLines = [
    ...(fullName.length > MAX_NAME_LENGTH ? [`Nome na agenda: ${fullName}`] : []),
    ...otherPhones.map(formatOtherPhoneNote),
    ...invalidPhoneTexts.map((phoneText) => `Número na agenda: ${phoneText}`),
  ];
  const details = {
    name: truncateText(fullName, MAX_NAME_LENGTH),
    phone,
    notes: noteLines.join('\n') || null,
    ...readBirthday(contact, today),
  };
  return { ...buildSearchKeys(details), contactId: contact.id, details, phones, invalidPhoneTexts };
}

/** Sorted by name. Leaves out the contacts that have neither a name nor a valid number. */
export function listContactCandidates(contacts: readonly DeviceContact[], today: CalendarDate): ContactCandidate[] {
  return contacts
    .map((contact) => buildCandidate(contact, today))
    .filter((candidate) => candidate.details.name !== '')
    .sort(compareSortKeys);
}

/** Returns the contacts that are customers already: by any of their numbers or, without a valid number, by name. */
export function findExistingContactIds(
  collections: Pick<Collections, 'customers'>,
  candidates: readonly ContactCandidate[],
): Set<string> {
  const nameKeys = new Set(selectCustomerIndex(collections).map((entry) => entry.sortKey));
  const existingCandidates = candidates.filter(({ phones, sortKey }) =>
    phones.length > 0 ? phones.some((phone) => listPhoneOwners(collections, phone).length > 0) : nameKeys.has(sortKey),
  );
  return new Set(existingCandidates.map((candidate) => candidate.contactId));
}
