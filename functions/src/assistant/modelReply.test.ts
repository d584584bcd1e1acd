import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseSuggestionReply, validateReplyText } from './modelReply';

const INVALID_TEXTS = {
  'the word "fiado"': 'Pode levar Fiado!',
  'an amount with a symbol': 'Só R$ 10,00 hoje.',
  'an amount in reais': 'Só 10 reais hoje.',
  'more than 1500 characters': 'a'.repeat(1501),
};

for (const [description, text] of Object.entries(INVALID_TEXTS)) {
  test(`validateReplyText throws assistantFailed on ${description}`, () => {
    assert.throws(() => validateReplyText(text), { errorCode: 'assistantFailed' });
  });
}

test('validateReplyText accepts a word that only contains "fiado"', () => {
  assert.equal(validateReplyText('Obrigada por ter confiado!'), 'Obrigada por ter confiado!');
});

test('parseSuggestionReply reads JSON inside a code fence', () => {
  const reply = '```json\n{"productName": "Vela", "reason": "Combina."}\n```';

  assert.deepEqual(parseSuggestionReply(reply), { productName: 'Vela', reason: 'Combina.' });
});

for (const reply of ['Sugiro a Vela.', '{"productName": "Vela"}', '{"productName": "Vela", "reason": "Com']) {
  test(`parseSuggestionReply throws assistantFailed on ${reply}`, () => {
    assert.throws(() => parseSuggestionReply(reply), { errorCode: 'assistantFailed' });
  });
}
