import {
  createAccountFixture,
  createCustomerFixture,
  createPaymentFixture,
  createSaleFixture,
  createTombstoneFixture,
} from '@freguesia/domain/fixtures/documentFixtures';
import { formatWeeklyFigures } from '@freguesia/domain/sales/weeklyFigures';
import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';
import { fillField, pressControl } from './support/userActions';

const TODAY = '2027-01-12';
const NOW = Date.parse(`${TODAY}T12:00:00`);
const SALES = [
  createSaleFixture({ date: TODAY }),
  createSaleFixture({ id: 'old-sale', date: '2026-06-01', payments: [createPaymentFixture({ paidDate: TODAY })] }),
];
const FIGURES_TEXT = formatWeeklyFigures(SALES, TODAY);

async function openWeeklySummary(replyText = 'Ana levou um hidratante.') {
  const app = await renderApp({
    route: '/profile',
    scenario: 'empty',
    now: NOW,
    accountData: {
      account: [createAccountFixture({ aiEnabled: true, aiConsentAt: NOW })],
      customers: [createCustomerFixture()],
      sales: [...SALES, createTombstoneFixture({ id: 'deleted-sale' })],
    },
  });
  app.setFunctionReply('assist', { kind: 'weekly', text: replyText });
  await pressControl('Resumo da semana');
  return app;
}

test("the weekly summary has the figures of the phone's sales, then the assistant's paragraph", async () => {
  await openWeeklySummary();

  expect(screen.getByLabelText('Mensagem')).toHaveProp('value', `${FIGURES_TEXT}\n\nAna levou um hidratante.`);
});

test('the weekly summary has only the figures when the reply is empty', async () => {
  await openWeeklySummary('');

  expect(screen.getByLabelText('Mensagem')).toHaveProp('value', FIGURES_TEXT);
});

test('the weekly summary makes one assist call of kind weekly', async () => {
  const app = await openWeeklySummary();

  expect(app.functionCalls).toMatchObject([{ request: { kind: 'weekly' } }]);
});

test('the weekly summary is copied as she edited it', async () => {
  const app = await openWeeklySummary();
  await fillField('Mensagem', 'Semana boa!');

  await pressControl('Copiar texto');

  expect(app.copiedTexts).toEqual(['Semana boa!']);
});
