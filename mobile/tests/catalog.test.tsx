import { createDemoPhoto } from '@freguesia/dev/standIns/memoryMediaStore';
import { createNetworkFixture, createNetworkProductFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { flushUpdates, renderApp } from './support/renderApp';
import { fillField, pressControl } from './support/userActions';

const LOTION_ROUTE = '/products/aurora_20418';

function listStoreRefs(app) {
  const storeItems = app.server.listDocuments(app.accountId, 'storeItems');
  return storeItems
    .filter((item) => item.inStore)
    .map((item) => item.id)
    .sort();
}

function readOnlyOwnProduct(app) {
  const products = app.server.listDocuments(app.accountId, 'ownProducts');
  expect(products).toHaveLength(1);
  return products[0];
}

async function fillNewProduct(options) {
  const app = await renderApp({ route: '/products/new', scenario: 'empty', ...options });
  await fillField('Nome do produto', 'Flor do Campo');
  await fillField('Preço de venda', '38');
  return app;
}

async function saveProductWithPhoto(options) {
  const app = await fillNewProduct(options);
  await pressControl('Galeria');
  await pressControl('Salvar produto');
  return app;
}

test('acceptance 2: a 30% discount on R$ 100,00 gives a cost of R$ 70,00 and a margin of R$ 30,00 (30%)', async () => {
  const networkProducts = [createNetworkProductFixture({ name: 'Colônia Cedro', listPriceCents: 10_000 })];
  await renderApp({
    route: '/catalog',
    scenario: 'empty',
    accountData: { networks: [createNetworkFixture()], networkProducts },
  });

  await pressControl('Escolher marcas');
  await pressControl(/Aurora/);
  await fillField('Seu desconto', '30');
  await pressControl('Adicionar marca');
  await pressControl('Voltar');
  await pressControl(/Colônia Cedro/);

  expect(screen.getByLabelText('Você paga: R$ 70,00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Lucro · 30%: R$ 30,00')).toBeOnTheScreen();
});

test('dismissing the discount sheet with a typed discount asks first', async () => {
  const app = await renderApp({ route: '/networks' });
  await pressControl(/Aurora/);
  await fillField('Seu desconto', '35');

  await pressControl('Voltar para a tela');

  expect(app.confirmations).toMatchObject([{ title: 'Sair sem salvar?' }]);
});

describe('selection', () => {
  async function saveWholeBrand(buttonLabel) {
    await pressControl('Selecionar');
    await pressControl('Marcar vários');
    await pressControl(/Toda a marca Aurora/);
    await pressControl(buttonLabel);
  }

  test('taking a whole brand out of the store leaves the other brands', async () => {
    const app = await renderApp({ route: '/catalog' });
    const expectedRefs = listStoreRefs(app).filter((productRef) => !productRef.startsWith('aurora_'));

    await saveWholeBrand('Tirar da loja');

    expect(listStoreRefs(app)).toEqual(expectedRefs);
  });

  test('undoing a bulk addition keeps the products that were already in the store', async () => {
    const app = await renderApp({ route: '/catalog' });
    const expectedRefs = listStoreRefs(app);

    await saveWholeBrand('Colocar na loja');
    await pressControl('Desfazer');

    expect(listStoreRefs(app)).toEqual(expectedRefs);
  });
});

describe('product detail', () => {
  test('hidden costs stay hidden on another product after a restart', async () => {
    const app = await renderApp({ route: LOTION_ROUTE });

    await pressControl('Esconder custo e lucro');
    await app.restartApp('/products/vela-de-baunilha');

    expect(screen.getByLabelText('Preço: R$ 38,00')).toBeOnTheScreen();
    expect(screen.queryByText(/Você paga|Lucro/)).toBeNull();
  });

  test('a price override below the cost shows a loss', async () => {
    await renderApp({ route: LOTION_ROUTE });

    await pressControl(/Usar outro preço/);
    await fillField('Seu preço', '40');
    await pressControl('Salvar preço');

    expect(screen.getByLabelText('Prejuízo · 13,6%: R$ 5,43')).toBeOnTheScreen();
  });

  test('sharing opens WhatsApp with the name, the price and the store link', async () => {
    const app = await renderApp({ route: LOTION_ROUTE });
    const { storeSlug } = app.server.readDocument(app.accountId, 'account', 'current');

    await pressControl('Enviar no WhatsApp');

    expect(decodeURIComponent(app.openedUrls[0])).toContain(
      `Hidratante Castanha 400 ml\nR$\u00a064,90\nhttps://loja.example.com/${storeSlug}/p/aurora_20418`,
    );
  });

  test('sharing a product that is not in the store adds it first', async () => {
    const app = await renderApp({ route: '/products/cesta-de-presente' });

    await pressControl('Enviar no WhatsApp');
    await app.answerConfirmation(true);

    expect(listStoreRefs(app)).toContain('cesta-de-presente');
    expect(app.openedUrls).toHaveLength(1);
  });

  test('sharing offline says that it needs a connection', async () => {
    const app = await renderApp({ route: LOTION_ROUTE });
    await app.setOnline(false);

    await pressControl('Enviar no WhatsApp');

    expect(screen.getByText('Precisa de conexão')).toBeOnTheScreen();
    expect(app.openedUrls).toEqual([]);
  });

  test('the second sharing action sends the photo file', async () => {
    const app = await renderApp({ route: LOTION_ROUTE });

    await pressControl(/Enviar só a foto/);

    expect(app.sharedPhotoUrls).toEqual([expect.stringContaining('body-lotion.jpg')]);
  });

  test('"Vender" starts a sale with the product', async () => {
    const app = await renderApp({ route: LOTION_ROUTE });

    await pressControl('Vender');

    expect(app.getPathname()).toBe('/sales/new');
    expect(app.getSearchParams().productRefs).toBe('aurora_20418');
  });
});

describe('own products', () => {
  test('the form saves the days suggested by the category once she accepts them', async () => {
    const app = await fillNewProduct();

    await pressControl('Perfumaria', 'radio');
    await pressControl('Usar 105 dias');
    await pressControl('Salvar produto');

    expect(readOnlyOwnProduct(app)).toMatchObject({ category: 'Perfumaria', repurchaseDays: 105 });
  });

  test('a denied camera permission offers the system settings', async () => {
    const app = await fillNewProduct({ permissions: { camera: 'denied' } });

    await pressControl('Tirar foto');
    await pressControl('Abrir ajustes');

    expect(app.deviceCalls).toEqual(['openSystemSettings']);
  });

  test('the form recovers the photo that was being picked when Android ended the activity', async () => {
    await fillNewProduct({ beforeRender: (controls) => controls.setPendingPhoto(createDemoPhoto('/demo-photos')) });

    expect(screen.getByRole('button', { name: 'Remover foto' })).toBeOnTheScreen();
  });

  test('a failed upload keeps the product without a photo, and says so', async () => {
    const app = await saveProductWithPhoto({ beforeRender: (controls) => controls.setFailing('upload', true) });

    expect(readOnlyOwnProduct(app)).toMatchObject({ name: 'Flor do Campo', photoKey: null });
    expect(screen.getByText('1 foto não foi enviada.')).toBeOnTheScreen();
  });

  test('a retry uploads the picked photo after the form and the app were closed', async () => {
    const app = await saveProductWithPhoto({ beforeRender: (controls) => controls.setFailing('upload', true) });
    await app.restartApp('/catalog');
    await flushUpdates();
    app.setFailing('upload', false);

    await pressControl('Tentar de novo');

    expect(app.listMediaKeys()).toContain(readOnlyOwnProduct(app).photoKey);
  });

  test('signing out warns of a photo that is still uploading', async () => {
    const app = await saveProductWithPhoto({
      beforeRender(_controls, services) {
        const { createMediaStore } = services;
        services.createMediaStore = (accountId) => ({
          ...createMediaStore(accountId),
          put: () => new Promise(() => {}),
        });
      },
    });
    await app.applyChange(() => router.navigate('/profile'));

    await pressControl('Sair da conta');

    expect(app.confirmations).toMatchObject([{ title: 'Sair e perder alterações?' }]);
  });

  test('removing the photo in the form removes its media', async () => {
    const app = await saveProductWithPhoto();

    await pressControl('Editar produto');
    await pressControl('Remover foto');
    await pressControl('Salvar produto');

    expect(readOnlyOwnProduct(app).photoKey).toBeNull();
    expect(app.listMediaKeys()).toEqual([]);
  });

  test('a product deleted offline leaves the store with its photo on reconnection', async () => {
    const app = await saveProductWithPhoto();
    await app.setOnline(false);
    await pressControl('Excluir produto');
    await app.answerConfirmation(true);
    expect(app.listMediaKeys()).toHaveLength(2);

    await app.setOnline(true);

    expect(listStoreRefs(app)).toEqual([]);
    expect(app.listMediaKeys()).toEqual([]);
  });

  test('a deleted product keeps its name in a past sale', async () => {
    const app = await renderApp({ route: '/products/vela-de-baunilha' });
    const sale = app.server
      .listDocuments(app.accountId, 'sales')
      .find(({ lines }) => lines.some((line) => line.productRef === 'vela-de-baunilha'));

    await pressControl('Excluir produto');
    await app.answerConfirmation(true);
    await app.restartApp(`/sales/${sale.id}`);

    expect(screen.getByText('Vela de Baunilha')).toBeOnTheScreen();
  });
});
