import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPaymentFormSchema } from './paymentFormSchema';

const parseAmount = (amount: string) =>
  createPaymentFormSchema(3334).safeParse({ amount, paidDate: '2027-01-12', method: 'pix' });

test('createPaymentFormSchema accepts the exact balance', () => {
  assert.deepEqual(parseAmount('R$ 33.34').data, { amountCents: 3334, paidDate: '2027-01-12', method: 'pix' });
});

test('createPaymentFormSchema refuses one cent above the balance and names the balance', () => {
  assert.equal(parseAmount('33,35').error?.issues[0]?.message, 'O valor passa do que falta pagar: R$\u00a033,34.');
});

test('createPaymentFormSchema refuses zero', () => {
  assert.equal(parseAmount('0').error?.issues[0]?.message, 'Digite um valor maior que zero.');
});
