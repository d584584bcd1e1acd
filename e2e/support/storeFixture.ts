import type { AccountData } from '@freguesia/dev/demo/accountData';
import { seedAccount } from '@freguesia/dev/testing/seedAccount';
import { CANDLE, createStoreFixture } from '@freguesia/dev/testing/storeFixtures';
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
