import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildWhatsappUrl } from './whatsappUrl';

test('buildWhatsappUrl opens a chat without a message', () => {
  assert.equal(buildWhatsappUrl('5511900000142'), 'https://api.whatsapp.com/send?phone=5511900000142');
});

test('buildWhatsappUrl omits a null phone', () => {
  assert.equal(buildWhatsappUrl(null, 'Oi Ana'), 'https://api.whatsapp.com/send?text=Oi%20Ana');
});

test('buildWhatsappUrl keeps URL syntax, line breaks and emoji inside the text parameter', () => {
  const text = 'Lu &phone=1 #1 + 10%?\nAté já 💄';

  const { searchParams } = new URL(buildWhatsappUrl('5511900000142', text));

  assert.deepEqual(Object.fromEntries(searchParams), { phone: '5511900000142', text });
});

test('buildWhatsappUrl drops half of an emoji', () => {
  assert.equal(buildWhatsappUrl(null, 'Oi💄'.slice(0, 3)), 'https://api.whatsapp.com/send?text=Oi');
});
