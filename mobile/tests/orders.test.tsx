import { createOrderFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';
import { fillField, pressControl } from './support/userActions';

const ORDER_ID = 'order-renata-farias';
const ORDER_ROUTE = `/orders/${ORDER_ID}`;

function readOrder(app) {
  return app.server.readDocument(app.accountId, 'orders', ORDER_ID);
}

async function rejectOrder(isConfirmed) {
  const app = await renderApp({ route: ORDER_ROUTE });
  await pressControl('Recusar');
  await app.answerConfirmation(isConfirmed);
  return app;
}

test('an order that arrives on another screen shows a notice that opens it', async () => {
  const app = await renderApp({ route: '/networks' });
  const { id, ...order } = createOrderFixture({ shopperName: 'Lia Duarte' });

  await app.applyChange(() => app.server.writeDocument(app.accountId, 'orders', id, order));
  expect(screen.getByText('Pedido novo de Lia Duarte')).toBeOnTheScreen();
  await pressControl('Ver');

  expect(app.getPathname()).toBe(`/orders/${id}`);
});

test('the order list filters by status', async () => {
  await renderApp({ route: '/orders' });

  await pressControl('Vendidos', 'radio');

  expect(screen.getByText('Fernanda Queiroz')).toBeOnTheScreen();
  expect(screen.queryByText('Renata Farias')).toBeNull();
});

test('the order detail shows the profit at her discount', async () => {
  await renderApp({ route: ORDER_ROUTE });

  expect(screen.getByText('Seu lucro: R$ 60,81')).toBeOnTheScreen();
});

test("the order detail shows the shopper's note", async () => {
  await renderApp({ route: ORDER_ROUTE });

  expect(screen.getByText(/Pode entregar na portaria/)).toBeOnTheScreen();
});

test.each([
  [ORDER_ID, /cliente nova/],
  ['order-bia-castro', /já é cliente/],
])('the detail of %s says whether the shopper is a customer', async (orderId, expectedText) => {
  await renderApp({ route: `/orders/${orderId}` });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("the order detail opens the shopper's WhatsApp", async () => {
  const app = await renderApp({ route: ORDER_ROUTE });

  await pressControl('Abrir conversa no WhatsApp');

  expect(app.openedUrls).toEqual(['https://api.whatsapp.com/send?phone=5511900000177']);
});

test('a cancelled rejection leaves the order new', async () => {
  expect(readOrder(await rejectOrder(false)).status).toBe('new');
});

test('a confirmed rejection marks the order rejected', async () => {
  expect(readOrder(await rejectOrder(true)).status).toBe('rejected');
});

test('a rejection offers an editable message to the shopper', async () => {
  const app = await rejectOrder(true);

  await fillField('Mensagem', 'Acabou & não volta');
  await pressControl('Abrir no WhatsApp');

  expect(app.openedUrls).toEqual([
    'https://api.whatsapp.com/send?phone=5511900000177&text=Acabou%20%26%20n%C3%A3o%20volta',
  ]);
});
