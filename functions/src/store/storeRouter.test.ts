import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { buildDemoAccount } from '@freguesia/dev/demo/demoAccount';
import { startMemoryStoreServer } from '@freguesia/dev/standIns/memoryStoreServer';
import { CANDLE, createOrderRequestFixture, createStoreFixture, postOrder } from '@freguesia/dev/testing/storeFixtures';
import {
  createAccountFixture,
  createNetworkLinkFixture,
  createOrderFixture,
  createOrderLineFixture,
  createStoreItemFixture,
} from '@freguesia/domain/fixtures/documentFixtures';

const PAGE_PATHS = ['', '/p/candle', '/p/hidden', '/carrinho', '/pedido/order-1'];

let server;
before(async () => {
  server = await startMemoryStoreServer();
});
after(() => server.close());

function addStore(overrides) {
  return server.addStore(createStoreFixture(overrides)).storeSlug;
}

async function fetchPath(path) {
  const response = await fetch(`${server.storeBaseUrl}/${path}`);
  return { status: response.status, headers: response.headers, body: await response.text() };
}

test('createStoreRouter exposes no cost, discount, e-mail, Pix key, hidden product or shopper', async () => {
  const slug = addStore({
    account: [createAccountFixture({ email: 'private@example.com', pixKey: 'private-pix', city: 'Private' })],
    ownProducts: [
      { ...CANDLE, costCents: 765_432 },
      { ...CANDLE, id: 'hidden', name: 'Private', category: 'Private' },
    ],
    storeItems: ['candle', 'aurora_lotion'].map((id) => createStoreItemFixture({ id })),
    networkLinks: [createNetworkLinkFixture({ discountPct: 27.77 })],
    orders: [createOrderFixture({ shopperName: 'Private', note: 'Private', shopperPhone: '5511900765432' })],
  });
  const apiPaths = [`_api/stores/${slug}`, `_api/stores/${slug}/products?ref=candle&ref=hidden&ref=aurora_lotion`];

  for (const path of [...PAGE_PATHS.map((pagePath) => slug + pagePath), ...apiPaths]) {
    assert.doesNotMatch((await fetchPath(path)).body, /private|765432|654,32|27\.77|72,23|cost|discount/i, path);
  }
});

test('createStoreRouter keeps markup in names, categories and searches as text', async () => {
  const markup = '"></title></script><marquee>';
  const slug = addStore({
    account: [createAccountFixture({ displayName: markup, whatsappPhone: '5511900000100' })],
    ownProducts: [{ ...CANDLE, name: markup, brand: markup, category: markup }],
    orders: [createOrderFixture({ lines: [createOrderLineFixture({ name: markup })] })],
  });

  for (const path of [...PAGE_PATHS, `?busca=x${encodeURIComponent(markup)}`]) {
    const { body } = await fetchPath(slug + path);
    assert.doesNotMatch(body, /<marquee|">&lt;\/title/, path);
    assert.match(body, /&lt;marquee/, path);
  }
});

test('createStoreRouter sends a content security policy that allows scripts by hash only', async () => {
  const { headers } = await fetchPath(addStore());

  assert.match(headers.get('content-security-policy'), /^default-src 'none'; script-src( 'sha256-[^']+')+;/);
});

test('createStoreRouter compresses a page', async () => {
  assert.match((await fetchPath(addStore())).headers.get('content-encoding'), /gzip|br/);
});

test('createStoreRouter sends a full page of products in at most 14,000 bytes with gzip', async () => {
  const { body } = await fetchPath(addStore(buildDemoAccount({ now: Date.now(), photoBaseUrl: server.photoBaseUrl })));

  assert.ok(gzipSync(body).length <= 14_000, `received ${gzipSync(body).length} bytes`);
});

test('createStoreRouter previews the store page with its title, lowest price and a photo', async () => {
  const { body } = await fetchPath(addStore({ ownProducts: [{ ...CANDLE, photoKey: 'candle' }] }));

  assert.match(body, /og:title" content="Loja de Márcia Lopes"/);
  assert.match(body, /og:description" content="2 produtos a partir de R\$\s38,00/);
  assert.match(body, /og:image" content="http:[^"]+\/candle\.jpg"/);
});

test('createStoreRouter previews a product page with its name, price and full-size photo', async () => {
  const { body } = await fetchPath(`${addStore({ ownProducts: [{ ...CANDLE, photoKey: 'candle' }] })}/p/candle`);

  assert.match(body, /og:title" content="Vela de Baunilha · R\$\s38,00"/);
  assert.match(body, /og:image" content="http:[^"]+\/candle\.jpg"/);
});

test('createStoreRouter renders no WhatsApp link when the reseller gave no number', async () => {
  const slug = addStore({ account: [createAccountFixture()], orders: [createOrderFixture()] });

  for (const path of PAGE_PATHS) assert.doesNotMatch((await fetchPath(slug + path)).body, /api\.whatsapp\.com/, path);
});

for (const [description, buildPath] of Object.entries({
  'in upper case': (slug) => slug.toUpperCase(),
  'with a trailing slash': (slug) => `${slug}/`,
  'with an accent': (slug) => slug.replace('a', 'á'),
  'with the period of a sentence': (slug) => `${slug}.`,
  'with tracking parameters': (slug) => `${slug}?fbclid=1&utm_source[a]=ig`,
  'after a path prefix that a proxy kept': (slug) => `loja/${slug}`,
})) {
  test(`createStoreRouter opens a slug ${description} under the store's own slug`, async () => {
    const slug = addStore();

    assert.match((await fetchPath(buildPath(slug))).body, new RegExp(`data-store-slug="${slug}"`));
  });
}

for (const [path, expectedStatus, expectedTitle] of [
  ['unknown', 404, 'Loja não encontrada'],
  ['a%2Fb', 404, 'Loja não encontrada'],
  ['', 404, 'Página não encontrada'],
  ['%E0%A4%A', 400, 'Página não encontrada'],
  [':slug/p/unknown', 404, 'Este produto saiu da loja'],
  [':slug/pedido/a%2Fb', 404, 'Pedido não encontrado'],
  ['_privacidade', 200, 'Como excluir sua conta'],
]) {
  test(`GET /${path} answers ${expectedStatus} with "${expectedTitle}"`, async () => {
    const { status, body } = await fetchPath(path.replace(':slug', addStore()));

    assert.equal(status, expectedStatus);
    assert.ok(body.includes(`>${expectedTitle}</h`));
  });
}

for (const status of ['suspended', 'deleted']) {
  test(`createStoreRouter shows "Loja indisponível" on every page of a ${status} account`, async () => {
    const slug = addStore({ account: [createAccountFixture({ status })] });

    for (const path of PAGE_PATHS) assert.match((await fetchPath(slug + path)).body, /<h1>Loja indisponível/, path);
  });
}

test('createStoreRouter forbids caching a missing photo', async () => {
  const { status, headers } = await fetchPath('_media/account/unknown.jpg');

  assert.deepEqual([status, headers.get('cache-control')], [404, 'no-store']);
});

test('createStoreRouter lets a font be cached for 30 days', async () => {
  const { headers } = await fetchPath('_assets/newsreader-latin-500-normal.woff2');

  assert.equal(headers.get('cache-control'), 'public, max-age=2592000');
});

test('POST orders answers 429 with Retry-After to order 11 from one phone', async () => {
  const slug = addStore();
  await Promise.all(
    Array.from({ length: 10 }, () => postOrder(server.storeBaseUrl, slug, createOrderRequestFixture())),
  );

  const response = await postOrder(server.storeBaseUrl, slug, createOrderRequestFixture());

  assert.deepEqual([response.status, response.headers.get('retry-after')], [429, '3600']);
});

for (const body of ['', '{', 'null', '[]', '{"lines":{}}']) {
  test(`POST orders answers 400 to the body '${body}'`, async () => {
    assert.equal((await postOrder(server.storeBaseUrl, addStore(), body)).status, 400);
  });
}

test('POST orders answers 413 to a body over 32 KiB', async () => {
  const request = createOrderRequestFixture({ note: 'a'.repeat(33_000) });

  assert.equal((await postOrder(server.storeBaseUrl, addStore(), request)).status, 413);
});
