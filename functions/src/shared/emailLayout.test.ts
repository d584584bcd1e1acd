import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildEmail } from './emailLayout';

function buildEmailWithText(text) {
  return buildEmail({
    to: 'marcia@example.com',
    subject: text,
    title: text,
    footer: text,
    blocks: [
      { type: 'paragraph', text },
      { type: 'quote', text },
      { type: 'code', text },
      { type: 'table', rows: [{ label: text, value: text }] },
      { type: 'button', label: text, url: text },
    ],
  });
}

test('buildEmail escapes markup in every field of the HTML body', () => {
  const { html } = buildEmailWithText('"><img src=x> & cia');

  assert.doesNotMatch(html, /<img/);
  assert.equal(html.match(/&quot;&gt;&lt;img src=x&gt; &amp; cia/g).length, 10);
});

test('buildEmail keeps line breaks in the HTML body', () => {
  assert.match(buildEmailWithText('Rua A\nCasa 2').html, /Rua A<br>Casa 2/);
});

test('buildEmail writes every block to the text body unescaped', () => {
  assert.equal(buildEmailWithText('&').text, '&\n\n&\n\n&\n\n&\n\n&: &\n\n&: &\n\n&');
});
