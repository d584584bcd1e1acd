import { addDays, toCalendarDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { Account } from '@freguesia/domain/documents/account';
import type { WithId } from '@freguesia/domain/documents/fields';
import type { DemoAccountData, DemoOptions } from './accountData';
import { buildDemoCatalog, listCatalogProducts, type DemoCatalog } from './demoCatalog';
import { buildDemoCustomers, buildDemoPhone } from './demoCustomers';
import { DEMO_LOGIN } from './demoLogin';
import { buildConvertedOrderSale, buildDemoOrders } from './demoOrders';
import { buildDemoRepurchasePreferences } from './demoRepurchasePreferences';
import { buildDemoSales } from './demoSales';
import { buildOnboardedAccountDocument } from './emptyAccount';
import { buildInstant } from './saleScenario';

/** Returns six months of an invented business, up to `now`. The ids are the same for every `now`. */
export function buildDemoAccount({ now, photoBaseUrl }: DemoOptions): DemoAccountData {
  return buildDemoAccountFromCatalog(buildDemoCatalog(photoBaseUrl), now);
}

/** The sales and orders take their names and prices from `catalog`, which must have the demo's product ids. */
export function buildDemoAccountFromCatalog(catalog: DemoCatalog, now: number): DemoAccountData {
  const today = toCalendarDate(now);
  const products = listCatalogProducts(catalog);
  return {
    ...catalog,
    account: [buildDemoAccountDocument(today)],
    customers: buildDemoCustomers(today),
    sales: [...buildDemoSales(products, now), buildConvertedOrderSale(products, now)],
    orders: buildDemoOrders(products, now),
    repurchasePreferences: buildDemoRepurchasePreferences(today),
  };
}

export function buildDemoAccountDocument(today: CalendarDate): WithId<Account> {
  return {
    ...buildOnboardedAccountDocument(buildInstant(addDays(today, -190), 9)),
    whatsappPhone: buildDemoPhone(100),
    pixKey: DEMO_LOGIN.email,
    pixKeyType: 'email',
    city: 'São Paulo',
    storeVersion: 'demo',
    aiEnabled: true,
    aiConsentAt: buildInstant(addDays(today, -8), 9),
  };
}
