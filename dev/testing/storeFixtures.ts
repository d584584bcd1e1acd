import { randomUUID } from 'node:crypto';
import {
  createAccountFixture,
  createNetworkFixture,
  createNetworkLinkFixture,
  createNetworkProductFixture,
  createOwnProductFixture,
  createStoreItemFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { buildNetworkProductRef } from '@freguesia/domain/documents/catalog';
import type { OrderRequest } from '@freguesia/web/storeApi';
import { buildApiPath } from '@freguesia/web/storePaths';
import type { AccountData } from '../demo/accountData';

export const CANDLE = createOwnProductFixture({
  id: 'candle',
  name: 'Vela de Baunilha',
  priceCents: 3800,
  category: 'Casa',
});
export const CANDLE_LINE = { productRef: CANDLE.id, quantity: 1, unitPriceCents: CANDLE.priceCents };

/** A store that shows `CANDLE`, and "Hidratante Castanha" at 10,000 cents as `${networkId}_lotion` for each network. */
export function createStoreFixture(overrides: Partial<AccountData> = {}, networkIds = ['aurora']): AccountData {
  const networkProducts = networkIds.map((networkId) =>
    createNetworkProductFixture({ id: buildNetworkProductRef(networkId, 'lotion'), networkId }),
  );
  const ownProducts = overrides.ownProducts ?? [CANDLE];
  return {
    account: [createAccountFixture({ whatsappPhone: '5511900000100' })],
    customers: [],
    sales: [],
    orders: [],
    repurchasePreferences: [],
    ownProducts,
    networkProducts,
    networks: networkIds.map((id) => createNetworkFixture({ id })),
    networkLinks: networkIds.map((id) => createNetworkLinkFixture({ id })),
    storeItems: [...ownProducts, ...networkProducts].map(({ id }) => createStoreItemFixture({ id })),
    ...overrides,
  };
}

/** One `CANDLE`, under a new idempotency key. */
export function createOrderRequestFixture(overrides: Partial<OrderRequest> = {}): OrderRequest {
  return {
    idempotencyKey: randomUUID(),
    shopperName: 'Renata Farias',
    shopperPhone: '(11) 90000-0177',
    note: '',
    lines: [CANDLE_LINE],
    ...overrides,
  };
}

/** Sends `body` as JSON, or as it is when it is a string. */
export function postOrder(storeBaseUrl: string, storeSlug: string, body: unknown): Promise<Response> {
  return fetch(`${buildApiPath(storeBaseUrl, storeSlug)}/orders`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  });
}
