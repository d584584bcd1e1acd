import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatCsv } from './formatCsv';

test('formatCsv writes a byte order mark, semicolons and CRLF', () => {
  assert.equal(
    formatCsv([
      ['José', '1.234,56'],
      [1, null],
    ]),
    '\ufeffJosé;1.234,56\r\n1;',
  );
});

test('formatCsv quotes text with a semicolon, a quote or a line break', () => {
  assert.equal(formatCsv([['a;b', 'a"b', 'a\nb']]), '\ufeff"a;b";"a""b";"a\nb"');
});

for (const text of ['=1+1', '+55 11', '-2+3', '@SUM(A1)', ' =1', '\t=1', '=1\n+2']) {
  test(`formatCsv keeps ${JSON.stringify(text)} as text`, () => {
    assert.equal(formatCsv([[text]]), `\ufeff"'${text}"`);
  });
}

test('formatCsv keeps a negative amount as a number', () => {
  assert.equal(formatCsv([['-1.234,50']]), '\ufeff-1.234,50');
});
