import { AxeBuilder } from '@axe-core/playwright';
import type { AccountData } from '@freguesia/dev/demo/accountData';
import { seedAccount } from '@freguesia/dev/testing/seedAccount';
import { CANDLE, createStoreFixture } from '@freguesia/dev/testing/storeFixtures';
import { expect, type Page } from '@playwright/test';
import { getStoreUrl } from './testEnvironment';

export const COLOGNE = {
  ...CANDLE,
  id: 'cologne',
  name: 'Colônia Flor de Ipê',
  category: 'Perfumaria',
  priceCents: 15_000,
};
export const ORDER = { items: [{ productName: CANDLE.name, quantity: 2 }, { productName: COLOGNE.name }] };

export async function seedStore(
  overrides: Partial<AccountData> = {},
): Promise<{ accountId: string; storeSlug: string; storeUrl: string }> {
  const account = await seedAccount(createStoreFixture({ ownProducts: [CANDLE, COLOGNE], ...overrides }, []));
  return { ...account, storeUrl: getStoreUrl(account.storeSlug) };
}

export async function expectNoAxeViolations(page: Page): Promise<void> {
  // Legacy mode skips the extra page that axe opens to merge the results of frames, which the store does not have.
  expect((await new AxeBuilder({ page }).setLegacyMode().analyze()).violations).toEqual([]);
}
