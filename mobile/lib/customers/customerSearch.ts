import type { Customer, CustomerFields } from '@freguesia/domain/documents/customer';
import { formatPhone, parsePhone } from '@freguesia/domain/phone';
import { compareText, filterBySearchText, normalizeSearchText, splitSearchTerms } from '@freguesia/domain/text';
import { selectCustomers, type CustomerCollection } from '../selectors/customerSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';

/** Precomputed, so that a keystroke normalizes only the query. */
export interface SearchKeys {
  /** The normalized name from its first letter or digit, so that a leading emoji does not change the order. */
  sortKey: string;
  /** The alphabetical section: "A" to "Z", or "#". */
  initial: string;
  searchText: string;
}

export interface IndexedCustomer extends SearchKeys {
  customer: Customer;
}

export function buildSearchKeys({ name, phone, notes }: Pick<CustomerFields, 'name' | 'phone' | 'notes'>): SearchKeys {
  const nameText = normalizeSearchText(name);
  const phoneText = phone ? `${phone.slice(2)} ${formatPhone(phone)}` : '';
  const sortKey = nameText.replace(/^[^a-z0-9]+/, '') || nameText;
  return {
    sortKey,
    initial: /^[a-z]/.test(sortKey) ? sortKey.charAt(0).toUpperCase() : '#',
    searchText: `${nameText}\n${phoneText}\n${notes ? normalizeSearchText(notes) : ''}`,
  };
}

export function compareSortKeys(left: SearchKeys, right: SearchKeys): number {
  return compareText(left.sortKey, right.sortKey);
}

const indexCustomer = memoizeSelector((customer: Customer) => ({ ...buildSearchKeys(customer), customer }));

const buildCustomerIndex = memoizeSelector((customers: readonly Customer[]) =>
  customers.map((customer) => indexCustomer(customer)).sort(compareSortKeys),
);

/** Sorted by name. */
export function selectCustomerIndex(collections: CustomerCollection): readonly IndexedCustomer[] {
  return buildCustomerIndex(selectCustomers(collections));
}

/** Returns the digits of a query that is a whole or partial phone number, or null. */
export function getPhoneDigits(query: string): string | null {
  if (/\p{L}/u.test(query)) return null;
  const phone = parsePhone(query);
  return 'value' in phone ? phone.value.slice(2) : query.replace(/^\W*\+55|\D/g, '') || null;
}

/** Returns the `entries` whose name, phone or notes have every word of `query`, in any order. */
export function filterByQuery<Entry extends Pick<SearchKeys, 'searchText'>>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  const wordMatches = filterBySearchText(entries, query);
  const phoneDigits = getPhoneDigits(query);
  if (!phoneDigits || phoneDigits === query) return wordMatches;
  const wordMatchSet = new Set(wordMatches);
  return entries.filter((entry) => wordMatchSet.has(entry) || entry.searchText.includes(phoneDigits));
}

/** Sorted by name. */
export function searchCustomers(collections: CustomerCollection, query: string): Customer[] {
  return filterByQuery(selectCustomerIndex(collections), query).map((entry) => entry.customer);
}

/** Returns the sentence of the notes, or the phone, that made `customer` match `query`. Null when the name matches. */
export function describeSearchMatch({ name, phone, notes }: Customer, query: string): string | null {
  const term = splitSearchTerms(query).find((candidate) => !normalizeSearchText(name).includes(candidate));
  if (!term) return null;
  const sentence = notes?.split(/\n|[.!?] /).find((candidate) => normalizeSearchText(candidate).includes(term));
  return sentence ?? (phone && formatPhone(phone));
}
