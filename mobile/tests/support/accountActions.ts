import { fillField, pressControl } from './userActions';

export const TODAY_GREETING = 'Bom dia, Márcia';

export async function requestCode(email = 'marcia@example.com') {
  await fillField('Seu e-mail', email);
  await pressControl('Receber código');
}

export async function enterCode(code) {
  await fillField('Código de 6 dígitos', code);
}

export async function saveDiscount(discountText) {
  await pressControl(/Aurora/);
  await fillField('Seu desconto', discountText);
  await pressControl('Salvar desconto');
}

export function readDiscountPct(app) {
  return app.server.readDocument(app.accountId, 'networkLinks', 'aurora').discountPct;
}

export function setAccountStatus(app, status) {
  return app.applyChange(() => app.server.writeDocument(app.accountId, 'account', 'current', { status }));
}
