import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { hasError, parsePix } from 'pix-utils';
import { cases } from './fixtures/pix.json';
import { MAX_AMOUNT_CENTS } from './limits';
import { buildPixCode, normalizePixText } from './pixCode';
import { parsePixKey } from './pixKey';

const CHARGE = {
  pixKey: 'marta@example.com',
  displayName: 'Marta Quintela',
  city: 'Recife',
  amountCents: 3334,
  txid: 'V1P1',
};

function buildCodeFromTypedKey({ pixKey, pixKeyType, ...charge }) {
  return buildPixCode({ ...charge, pixKey: parsePixKey(pixKey, pixKeyType).value ?? pixKey });
}

for (const { id, input, expected } of cases.filter(({ expected }) => expected !== null)) {
  test(`buildPixCode returns the expected payload for ${id}`, () => {
    assert.equal(buildCodeFromTypedKey(input), expected);
  });
}

for (const { id, input } of cases.filter(({ expected }) => expected === null)) {
  test(`buildPixCode throws for ${id}`, () => {
    assert.throws(() => buildCodeFromTypedKey(input), RangeError);
  });
}

test('acceptance 7: the code for 33.34 has the Pix identifier, the amount field and a valid CRC', () => {
  const pixCode = buildPixCode(CHARGE);

  assert.ok(pixCode.includes('br.gov.bcb.pix'));
  assert.ok(pixCode.includes('540533.34'));
  assert.equal(hasError(parsePix(pixCode)), false);
});

test('acceptance 7: the amount field for 100.00 has length 06', () => {
  assert.ok(buildPixCode({ ...CHARGE, amountCents: 10_000 }).includes('5406100.00'));
});

test('buildPixCode writes a CRC with which pix-utils detects a changed amount', () => {
  assert.equal(hasError(parsePix(buildPixCode(CHARGE).replace('33.34', '33.35'))), true);
});

for (const [parameterName, value] of [
  ['amountCents', -1],
  ['amountCents', 33.34],
  ['amountCents', NaN],
  ['amountCents', MAX_AMOUNT_CENTS + 1],
  ['txid', ''],
  ['txid', 'V1-P1'],
  ['txid', 'a'.repeat(26)],
  ['city', ' - '],
  ['pixKey', ''],
  ['pixKey', '012.345.678-90'],
  ['pixKey', '5581998760012'],
]) {
  test(`buildPixCode throws when ${parameterName} is "${value}"`, () => {
    assert.throws(
      () => buildPixCode({ ...CHARGE, [parameterName]: value }),
      new RegExp(`RangeError: ${parameterName}`),
    );
  });
}

test('buildPixCode returns codes that pix-utils decodes to the same charge', () => {
  const textArbitrary = fc
    .string({ unit: fc.constantFrom(...'aZ9 çÃé’&*-ª\n\u00a0\u0301💄中𝓜'), maxLength: 80, size: 'max' })
    .filter((text) => normalizePixText(text) !== '');
  const chargeArbitrary = fc.record({
    pixKey: fc.oneof(
      fc.uuid(),
      fc.constantFrom('01234567890', '12ABC34501DE35', '+5581998760012', 'marta@example.com'),
    ),
    displayName: textArbitrary,
    city: textArbitrary,
    amountCents: fc.integer({ min: 1, max: MAX_AMOUNT_CENTS }),
    txid: fc.stringMatching(/^[A-Za-z0-9]{1,25}$/),
  });
  const property = fc.property(chargeArbitrary, (charge) => {
    const decoded = parsePix(buildPixCode(charge));

    assert.equal(decoded.pixKey, charge.pixKey);
    assert.equal(decoded.transactionAmount, charge.amountCents / 100);
    assert.equal(decoded.txid, charge.txid);
    assert.equal(decoded.merchantName, normalizePixText(charge.displayName).slice(0, 25).trim());
    assert.equal(decoded.merchantCity, normalizePixText(charge.city).slice(0, 15).trim());
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

for (const [input, expected] of [
  ["Santa Bárbara d'Oeste", 'Santa Barbara dOeste'],
  ['Dias d´Ávila', 'Dias dAvila'],
  ['Mª José', 'Ma Jose'],
  ['𝓜𝓪𝓻𝓽𝓪 Modas™', 'Marta Modas'],
  ['Ana\u00a0❤️ Lu', 'Ana Lu'],
  ['🌸 ...', ''],
]) {
  test(`normalizePixText returns "${expected}" for "${input}"`, () => {
    assert.equal(normalizePixText(input), expected);
  });
}
