import { createCustomerFixture, createSaleFixture } from '@freguesia/domain/fixtures/documentFixtures';
import type { Page } from '@playwright/test';
import { generateContacts } from '../standIns/generatedContacts';
import { test } from './support/screenshotTest';

const PROFILE_ROUTE = '/customers/ana-beatriz-souza';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

async function pressMenuItem(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Mais opções');
  await pressButton(page, name);
}

function buildDuplicates(noteRepeatCount: number) {
  const notes = 'Recebe dia 20. '.repeat(noteRepeatCount).trim();
  const customers = [
    createCustomerFixture({ notes: 'Pele seca. '.repeat(noteRepeatCount).trim() }),
    createCustomerFixture({ id: 'customer-2', name: 'Aninha do Salão', birthDay: 8, birthMonth: 3, notes }),
  ];
  return { customers, sales: [createSaleFixture()] };
}

test('customer list', async ({ app, page }) => {
  await app.open('/customers');
  await app.capture('customers/list');
  await page.getByRole('searchbox').fill('salao');
  await app.capture('customers/list-search-notes');
  await page.getByRole('searchbox').fill('Zuleide');
  await app.capture('customers/list-no-results');
  await pressButton(page, 'Limpar busca');
  await pressButton(page, 'Ordenar');
  await app.capture('customers/list-sort-sheet');
  await page.getByRole('radio', { name: 'Quem mais comprou' }).click();
  await app.capture('customers/list-by-total');
  await page.getByRole('radio', { name: 'Aniversariantes' }).click();
  await app.capture('customers/list-birthdays');
});

test('customer list states', async ({ app, page }) => {
  await app.open('/customers', { scenario: 'empty' });
  await app.capture('customers/list-empty');
  await app.open('/customers', { scenario: 'empty', accountData: { customers: [createCustomerFixture()] } });
  await page.getByRole('radio', { name: 'Devendo' }).click();
  await app.capture('customers/list-empty-filter');
  await app.open('/customers', { scenario: 'overflow' });
  await app.capture('customers/list-overflow');
});

test('customer form', async ({ app, page }) => {
  await app.open('/customers');
  await page.evaluate(() => window.preview.setOnline(false));
  await pressButton(page, 'Nova cliente');
  await app.capture('customers/form');
  await page.getByRole('textbox', { name: 'Telefone' }).fill('98765-0012');
  await page.getByRole('textbox', { name: 'Dia' }).fill('31');
  await pressButton(page, 'Mês');
  await app.capture('customers/form-month-sheet');
  await page.getByRole('radio', { name: 'Abril' }).click();
  await pressButton(page, 'Salvar cliente');
  await app.capture('customers/form-errors');
  await page.getByRole('textbox', { name: 'Nome' }).fill('Abigail Torres');
  await page.getByRole('textbox', { name: 'Dia' }).fill('30');
  await page.getByRole('textbox', { name: 'Telefone' }).fill('11 90000-0142');
  await app.capture('customers/form-duplicate-phone');
  await pressButton(page, 'Salvar mesmo assim');
  await app.capture('customers/profile-offline-duplicate');
  await pressButton(page, 'Voltar');
  await app.capture('customers/list-pending');
  await page.evaluate(() => {
    window.preview.setOnline(true);
    window.preview.server.setMode('refusingWrites');
  });
  await page.getByRole('button', { name: 'Resolver' }).waitFor();
  await app.capture('customers/list-failed');
});

test('customer profile', async ({ app, page }) => {
  await app.open(PROFILE_ROUTE);
  await app.capture('customers/profile');
  await page.getByRole('radio', { name: 'Produtos que usa' }).click();
  await app.capture('customers/profile-products', { height: 1000 });
  await pressButton(page, 'Mais opções');
  await app.capture('customers/sheet-menu');
  await pressButton(page, 'Enviar extrato');
  await app.capture('customers/sheet-statement');

  await app.open(PROFILE_ROUTE);
  await pressMenuItem(page, 'Excluir cliente');
  await app.capture('customers/sheet-delete');
  await pressButton(page, 'Cancelar');
  await pressButton(page, 'Editar');
  await app.capture('customers/form-edit');
});

test('customer profile states', async ({ app, page }) => {
  await app.open('/customers/cida-ramos');
  await app.capture('customers/profile-no-phone');
  await app.open('/customers/carla-nunes');
  await page.evaluate(() => window.preview.setFailing('openUrl', true));
  await pressButton(page, 'WhatsApp');
  await app.capture('customers/profile-overdue-link-failed');
  await app.open(PROFILE_ROUTE, { scenario: 'overflow' });
  await app.capture('customers/profile-overflow', { height: 1300 });
  await page.getByRole('radio', { name: 'Produtos que usa' }).click();
  await app.capture('customers/profile-overflow-products', { height: 1300 });
  await app.open('/customers/unknown');
  await app.capture('customers/profile-not-found');
});

test('opening balance', async ({ app, page }) => {
  await app.open('/customers/aline-ferraz');
  await app.capture('customers/profile-empty');
  await pressButton(page, 'Anotar saldo anterior');
  await pressButton(page, 'Salvar saldo');
  await app.capture('customers/sheet-opening-balance-error');
  await page.getByLabel('Quanto falta pagar').fill('180');
  await app.capture('customers/sheet-opening-balance');
  await pressButton(page, 'Salvar saldo');
  await app.capture('customers/profile-opening-balance');
  await page.getByRole('radio', { name: 'Produtos que usa' }).click();
  await app.capture('customers/profile-empty-products');
});

test('customer merge', async ({ app, page }) => {
  await app.open('/customers/customer-1', { scenario: 'empty', accountData: buildDuplicates(1) });
  await pressMenuItem(page, 'Juntar com outro cadastro');
  await app.capture('customers/sheet-merge-picker');
  await pressButton(page, 'Aninha do Salão');
  await app.capture('customers/sheet-merge');

  await app.open('/customers/customer-1', { scenario: 'empty', accountData: buildDuplicates(170) });
  await pressButton(page, 'Juntar');
  await app.capture('customers/sheet-merge-notes-too-long');
});

test('customer merge after a change on another phone', async ({ app, page }) => {
  await app.open('/customers/customer-1', { scenario: 'empty', accountData: buildDuplicates(1) });
  await page.evaluate(() => window.preview.setOnline(false));
  await pressButton(page, 'Juntar');
  await app.capture('customers/sheet-merge-offline');
  await pressButton(page, 'Juntar cadastros');
  await page.getByText('Agora é um cadastro só').waitFor();
  await page.evaluate(() => {
    const { server, accountId } = window.preview;
    server.writeDocument(accountId, 'customers', 'customer-2', { notes: 'Alergia a lavanda' });
    window.preview.setOnline(true);
  });
  await pressButton(page, 'Resolver');
  await page.getByText('Agora é um cadastro só').waitFor({ state: 'hidden' });
  await app.capture('customers/merge-failed');
});

test('contact import', async ({ app, page }) => {
  const customers = [createCustomerFixture({ name: 'Ângela', phone: '5511976540102' })];
  await app.open('/customers/import', { scenario: 'empty', accountData: { customers } });
  await app.capture('customers/import', { height: 1300 });
  await page.getByRole('searchbox').fill('xyz');
  await app.capture('customers/import-no-results');
  await pressButton(page, 'Limpar busca');
  await pressButton(page, 'Marcar todos');
  await page.evaluate(() => window.preview.setFailing('storage', true));
  await pressButton(page, 'Trazer 15 contatos');
  await app.capture('customers/import-save-failed');
  await page.evaluate(() => window.preview.setFailing('storage', false));
  await pressButton(page, 'Trazer 15 contatos');
  await app.capture('customers/import-summary');
});

test('contact import progress', async ({ app, page }) => {
  await app.open('/customers/import', { scenario: 'empty', contacts: generateContacts(1000) });
  await pressButton(page, 'Marcar todos');
  // The import waits for a timer before each mutation, so it stalls once timers are disabled.
  await page.evaluate(() => {
    new MutationObserver(() => {
      if (/[3-8]00 de 1\.000/.test(document.body.innerText)) Object.assign(window, { setTimeout: () => 0 });
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
  });
  await pressButton(page, 'Trazer 1.000 contatos');
  await app.capture('customers/import-progress');
});

test('address book states', async ({ app, page }) => {
  await app.open('/customers/import', { permissions: { contacts: 'denied' } });
  await app.capture('customers/import-denied');
  await app.open('/customers/import', { permissions: { contacts: 'limited' } });
  await app.capture('customers/import-limited');
  await app.open('/customers/import', { contacts: [] });
  await app.capture('customers/import-empty');
  await app.open('/customers', { scenario: 'empty' });
  await page.evaluate(() => window.preview.setFailing('contacts', true));
  await pressButton(page, 'Trazer da agenda');
  await app.capture('customers/import-read-failed');

  await app.open('/customers', { scenario: 'empty' });
  // A thenable that never settles keeps `listContacts` pending.
  await page.evaluate('void Object.assign(window.preview.contacts, { then() {} })');
  await pressButton(page, 'Trazer da agenda');
  await app.capture('customers/import-loading');
});

test('long history', async ({ app, page }) => {
  await app.open('/customers', { scenario: 'usual' });
  await pressButton(page, 'Ordenar');
  await page.getByRole('radio', { name: 'Compra mais recente' }).click();
  await app.capture('customers/list-by-latest-purchase');
  await pressButton(page, 'Ordenar');
  await page.getByRole('radio', { name: 'Quem mais comprou' }).click();
  await page.getByRole('button', { name: 'Já comprou' }).first().click();
  await page.getByRole('radio', { name: 'Histórico' }).hover();
  await page.mouse.wheel(0, 20_000);
  await app.capture('customers/profile-long-history');
});
