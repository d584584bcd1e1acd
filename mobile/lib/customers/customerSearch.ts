import type { Collections } from '@freguesia/domain/documents/collections';
import type { Customer } from '@freguesia/domain/documents/customer';
import { parsePhone } from '@freguesia/domain/phone';
import { compareText, matchesSearchTerms, normalizeSearchText, splitSearchTerms } from '@freguesia/domain/text';
import { selectCustomers } from '../selectors/customerSelectors';
import { memoizeSelector } from '../selectors/memoizeSelector';

/** Returns her normalized name from its first letter or digit, so that a leading emoji does not change her position. */
export const getCustomerSortKey = memoizeSelector((customer: Customer) =>
  normalizeSearchText(customer.name).replace(/^[^a-z0-9]+/, ''),
);

const getIndexEntry = memoizeSelector((customer: Customer) => ({
  customer,
  sortKey: getCustomerSortKey(customer),
  searchText: normalizeSearchText(`${customer.name}\n${customer.phone?.slice(2) ?? ''}\n${customer.notes ?? ''}`),
}));

const selectSearchIndex = memoizeSelector((customers: readonly Customer[]) =>
  customers.map((customer) => getIndexEntry(customer)).sort((left, right) => compareText(left.sortKey, right.sortKey)),
);

/** Returns the digits of a query that is a whole or partial phone number, or null. */
function getPhoneDigits(query: string): string | null {
  if (/\p{L}/u.test(query)) return null;
  const phone = parsePhone(query);
  return 'value' in phone ? phone.value.slice(2) : query.replace(/^\W*\+55|\D/g, '') || null;
}

/** Returns the customers whose name, phone or notes have every word of `query`, sorted by name. */
export function searchCustomers(collections: Pick<Collections, 'customers'>, query: string): Customer[] {
  const terms = splitSearchTerms(query);
  const phoneDigits = getPhoneDigits(query);
  return selectSearchIndex(selectCustomers(collections))
    .filter(
      ({ searchText }) => matchesSearchTerms(searchText, terms) || (phoneDigits && searchText.includes(phoneDigits)),
    )
    .map((entry) => entry.customer);
}
