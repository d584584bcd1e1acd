import assert from 'node:assert/strict';
import { test } from 'node:test';
import { displayNameField, pixFormSchema } from './pixFormSchema';

test('pixFormSchema normalizes the key and the city', () => {
  const output = pixFormSchema.parse({ key: { type: 'cpf', text: '012.345.678-90' }, city: ' São  Paulo ' });

  assert.deepEqual(output, { key: { pixKeyType: 'cpf', pixKey: '01234567890' }, city: 'São Paulo' });
});

test('pixFormSchema reports an invalid key and an invalid city together', () => {
  const { error } = pixFormSchema.safeParse({ key: { type: 'cpf', text: '012.345.678-91' }, city: '🌸' });

  assert.deepEqual(
    error.issues.map(({ path }) => path.join('.')),
    ['key.text', 'city'],
  );
});

test('displayNameField refuses a name that a Pix code cannot carry', () => {
  assert.equal(displayNameField.safeParse('🌸🌸').success, false);
});
