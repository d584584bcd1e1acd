import { buildDemoAccount } from '@freguesia/dev/demo/demoAccount';
import { STAND_IN_DEFAULTS } from '@freguesia/dev/standIns/scenarios';
import { screen } from '@testing-library/react-native';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { renderApp } from './support/renderApp';

const ROUTES_DIRECTORY = path.resolve(__dirname, '../app');
const SUSPENDED_ACCOUNT = { ...buildDemoAccount(STAND_IN_DEFAULTS).account[0], status: 'suspended' };

/** For each route file, its heading and the `renderApp` options that open it. */
const ROUTE_CASES = {
  '+not-found.tsx': { route: '/no/such/screen', heading: 'Tela não encontrada' },
  'onboarding.tsx': { route: '/onboarding', heading: 'Como você se chama?', scenario: 'newUser' },
  'sign-in/code.tsx': {
    route: '/sign-in/code?email=marcia@example.com',
    heading: 'Confira seu e-mail',
    scenario: 'signedOut',
  },
  'sign-in/index.tsx': { route: '/sign-in', heading: 'Freguesia', scenario: 'signedOut' },
  'suspended.tsx': { route: '/suspended', heading: 'Conta suspensa', accountData: { account: [SUSPENDED_ACCOUNT] } },
  '(main)/(tabs)/catalog.tsx': { route: '/catalog', heading: 'Catálogo' },
  '(main)/(tabs)/customers.tsx': { route: '/customers', heading: 'Clientes' },
  '(main)/(tabs)/index.tsx': { route: '/', heading: 'Bom dia, Márcia' },
  '(main)/(tabs)/sales.tsx': { route: '/sales', heading: 'Vendas' },
  '(main)/customers/[customerId]/edit.tsx': { route: '/customers/cida-ramos/edit', heading: 'Editar cliente' },
  '(main)/customers/[customerId]/index.tsx': { route: '/customers/ana-beatriz-souza', heading: 'Ana Beatriz Souza' },
  '(main)/customers/import.tsx': { route: '/customers/import', heading: 'Trazer da agenda' },
  '(main)/customers/new.tsx': { route: '/customers/new', heading: 'Nova cliente' },
  '(main)/debtors.tsx': { route: '/debtors', heading: 'Quem me deve' },
  '(main)/networks.tsx': { route: '/networks', heading: 'Marcas e descontos' },
  '(main)/orders/[orderId].tsx': { route: '/orders/order-renata-farias', heading: /^Pedido nº / },
  '(main)/orders/index.tsx': { route: '/orders', heading: 'Pedidos da loja' },
  '(main)/products/[productRef]/edit.tsx': { route: '/products/vela-de-baunilha/edit', heading: 'Editar produto' },
  '(main)/products/[productRef]/index.tsx': { route: '/products/vela-de-baunilha', heading: /^Vela/ },
  '(main)/products/new.tsx': { route: '/products/new', heading: 'Novo produto' },
  '(main)/profile/about.tsx': { route: '/profile/about', heading: 'Aviso de privacidade' },
  '(main)/profile/delete-account.tsx': { route: '/profile/delete-account', heading: 'Excluir conta' },
  '(main)/profile/details.tsx': { route: '/profile/details', heading: 'Nome e WhatsApp' },
  '(main)/profile/export.tsx': { route: '/profile/export', heading: 'Exportar planilhas' },
  '(main)/profile/index.tsx': { route: '/profile', heading: 'Perfil' },
  '(main)/profile/pix.tsx': { route: '/profile/pix', heading: 'Chave Pix' },
  '(main)/repurchase.tsx': { route: '/repurchase', heading: 'Hora de repor' },
  '(main)/sales/[saleId]/edit.tsx': { route: '/sales/sale-carla-nunes-64/edit', heading: 'Editar venda' },
  '(main)/sales/[saleId]/index.tsx': { route: '/sales/sale-carla-nunes-64', heading: /^Venda de / },
  // Without a customer and a product, a picker opens over the form.
  '(main)/sales/new.tsx': { route: '/sales/new?customerId=cida-ramos&productRefs=aurora_20418', heading: 'Nova venda' },
  '(main)/sync.tsx': { route: '/sync', heading: 'Envio dos dados' },
};

/** Returns the strings whose parent is not a `Text`. A phone reports them as errors, and the test renderer does not. */
function listStringsOutsideText(node, parentType = '') {
  if (typeof node === 'string') return parentType === 'Text' ? [] : [node];
  if (Array.isArray(node)) return node.flatMap((child) => listStringsOutsideText(child, parentType));
  return listStringsOutsideText(node.children ?? [], node.type);
}

test('ROUTE_CASES lists every route file', () => {
  const routeFiles = readdirSync(ROUTES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => filePath.endsWith('.tsx') && path.basename(filePath) !== '_layout.tsx')
    .map((filePath) => filePath.replaceAll(path.sep, '/'));

  expect(Object.keys(ROUTE_CASES).sort()).toEqual(routeFiles.sort());
});

test.each(Object.keys(ROUTE_CASES))('%s renders its heading without an error', async (routeFile) => {
  const { heading, ...options } = ROUTE_CASES[routeFile];
  const consoleError = jest.spyOn(console, 'error').mockClear();

  await renderApp(options);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
  expect(consoleError).not.toHaveBeenCalled();
});
