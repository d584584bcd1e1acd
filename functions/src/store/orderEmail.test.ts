import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOrderFixture, createOrderLineFixture } from '@freguesia/domain/fixtures/documentFixtures';
import { buildOrderEmail } from './orderEmail';

test('buildOrderEmail names the shopper, total and number in the subject', () => {
  const { subject } = buildOrderEmail('marcia@example.com', createOrderFixture());

  assert.equal(subject, 'Novo pedido de Renata Farias: R$\u00a0100,00 (nº 482913)');
});

test('buildOrderEmail lists the phone, the lines and the note', () => {
  const order = createOrderFixture({ lines: [createOrderLineFixture({ quantity: 2 })], note: 'Para presente' });

  const { text } = buildOrderEmail('marcia@example.com', order);

  assert.match(text, /\(11\) 90000-0177.*2 × Hidratante Castanha: R\$\s200,00.*Recado: Para presente/s);
});

test('buildOrderEmail keeps markup in names and notes as text', () => {
  const markup = '<marquee>Oi</marquee>';
  const order = createOrderFixture({
    shopperName: markup,
    note: markup,
    lines: [createOrderLineFixture({ name: markup })],
  });

  assert.doesNotMatch(buildOrderEmail('marcia@example.com', order).html, /<marquee/);
});
