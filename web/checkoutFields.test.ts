import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CHECKOUT_FIELD_PARSERS } from './checkoutFields';

const { shopperName: parseName, shopperPhone: parsePhone, note: parseNote } = CHECKOUT_FIELD_PARSERS;

test('the name parser reduces a name to one line', () => {
  assert.deepEqual(parseName('  Renata \r\n Farias\t'), { value: 'Renata Farias' });
});

test('the name parser removes control characters, lone surrogates and direction overrides', () => {
  assert.deepEqual(parseName('Re\u0000na\ud83dta\u202e'), { value: 'Renata' });
});

test('the name parser refuses a name without letters', () => {
  assert.equal(parseName(' 123 🌸 ').errorMessage, 'Digite seu nome.');
});

test('the phone parser names the cause of a refusal', () => {
  assert.match(parsePhone('90000-0177').errorMessage, /Falta o DDD/);
});

test('the note parser keeps line breaks and emoji sequences', () => {
  assert.deepEqual(parseNote(' Rosa\r\nPara 👩‍👧 '), { value: 'Rosa\nPara 👩‍👧' });
});

test('the note parser accepts 500 characters', () => {
  assert.equal(parseNote('a'.repeat(500)).value.length, 500);
});

test('the note parser states the limit for 501 characters', () => {
  assert.equal(parseNote('a'.repeat(501)).errorMessage, 'Use até 500 letras. Você usou 501.');
});
