import { calculateAgeInYear, getBirthdayDate, type Birthday } from '@freguesia/domain/birthday';
import { splitCalendarDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import { formatDayAndMonth, formatRelativeDate } from '@freguesia/domain/dateFormat';
import type { Customer } from '@freguesia/domain/documents/customer';
import type { Sale } from '@freguesia/domain/documents/sale';
import { formatMoney } from '@freguesia/domain/money';
import { formatCount } from '@freguesia/domain/text';
import { findLastPurchaseDate } from '../selectors/saleSelectors';
import type { CustomerListOptions } from './customerList';
import { describeSearchMatch } from './customerSearch';
import { selectCustomerTotals } from './customerTotals';

/** "8 de mar", "8 de mar de 1985", or null without a birthday. */
export function formatBirthday({ birthDay, birthMonth, birthYear }: Birthday): string | null {
  if (birthDay === null || birthMonth === null) return null;
  const dayText = formatDayAndMonth(birthDay, birthMonth);
  return birthYear === null ? dayText : `${dayText} de ${birthYear}`;
}

/** "Aniversário em 8 de mar", "Aniversário hoje · 42 anos", or null without a birthday. */
export function describeBirthday(birthday: Birthday, today: CalendarDate): string | null {
  const { year } = splitCalendarDate(today);
  const date = getBirthdayDate(birthday, year);
  if (date === null) return null;

  const dayText = date === today ? 'hoje' : `em ${formatBirthday({ ...birthday, birthYear: null })}`;
  const age = calculateAgeInYear(birthday, date <= today ? year : year - 1);
  return age === null ? `Aniversário ${dayText}` : `Aniversário ${dayText} · ${formatCount(age, 'ano', 'anos')}`;
}

/** Returns a row's second line: her last purchase, unless the search, filter or sort is about something else. */
export function describeCustomerRow(
  customer: Customer,
  customerSales: readonly Sale[],
  { filter, sort, query }: CustomerListOptions,
  today: CalendarDate,
): string {
  const matchText = describeSearchMatch(customer, query);
  if (matchText) return matchText;
  if (filter === 'birthday') return `Aniversário em ${formatBirthday({ ...customer, birthYear: null })}`;
  const lastPurchaseDate = findLastPurchaseDate(customerSales);
  if (!lastPurchaseDate) return 'Ainda não comprou';
  if (sort === 'totalBought') return `Já comprou ${formatMoney(selectCustomerTotals(customerSales).soldCents)}`;
  return `Comprou ${formatRelativeDate(lastPurchaseDate, today)}`;
}
