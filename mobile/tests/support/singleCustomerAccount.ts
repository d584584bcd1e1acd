import type { AccountData } from '@freguesia/dev/demo/accountData';
import { createCustomerFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { createPastSaleFixture } from '../../lib/repurchase/repurchaseFixtures';
import { renderApp } from './renderApp';

type AppOptions = NonNullable<Parameters<typeof renderApp>[0]>;

/** Before the day's 9:00 alert. */
export const EARLY_MORNING = Date.parse('2027-01-12T08:00');
export const CUSTOMER = createCustomerFixture();
export const BIRTHDAY_DATA = { customers: [createCustomerFixture({ birthDay: 12, birthMonth: 1, birthYear: 1993 })] };
export const REPURCHASE_DATA = { sales: [createPastSaleFixture(28)] };

/** Renders an account that has `CUSTOMER` and `accountData`, at `EARLY_MORNING`. */
export function renderAccount(accountData: Partial<AccountData>, options: AppOptions = {}) {
  return renderApp({
    scenario: 'empty',
    now: EARLY_MORNING,
    accountData: { customers: [CUSTOMER], ...accountData },
    ...options,
  });
}
