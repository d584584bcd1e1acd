import { createCustomerFixture } from '@freguesia/domain/fixtures/documentFixtures';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildEditFormValues,
  buildNewFormValues,
  createCustomerFormSchema,
  type CustomerFormValues,
} from './customerFormSchema';

function parseForm(values: Partial<CustomerFormValues>) {
  return createCustomerFormSchema('2027-01-12').safeParse({ ...buildNewFormValues('Ana'), ...values });
}

test('createCustomerFormSchema needs only the name', () => {
  const expected = { name: 'Ana Silva', phone: null, notes: null, birthDay: null, birthMonth: null, birthYear: null };

  assert.deepEqual(parseForm({ name: ' Ana  Silva ', phone: ' ', notes: '\n' }).data, expected);
});

test('createCustomerFormSchema refuses notes over the limit', () => {
  assert.equal(parseForm({ notes: 'a'.repeat(4001) }).error?.issues[0]?.message, 'Use até 4.000 letras.');
});

const BIRTHDAY_CASES: [dayText: string, month: number | null, yearText: string, expectedMessage?: string][] = [
  ['29', 2, ''],
  ['29', 2, '1984'],
  [' 08', 3, '1985 '],
  ['31', 4, '', 'Não existe 31 de abril.'],
  ['29', 2, '1985', 'Não houve 29 de fevereiro em 1985.'],
  ['8', null, '', 'Falta o mês do aniversário.'],
  ['', 3, '', 'Falta o dia do aniversário.'],
  ['', null, '1985', 'Falta o dia do aniversário.'],
  ['0', 3, '', 'Digite um dia de 1 a 31.'],
  ['8/3', null, '', 'Digite um dia de 1 a 31.'],
  ['8', 3, '985', 'Confira o ano. Use 4 números, como 1985.'],
  ['8', 3, '2027', 'Use o ano em que ela nasceu.'],
];

for (const [dayText, month, yearText, expectedMessage] of BIRTHDAY_CASES) {
  test(`createCustomerFormSchema ${expectedMessage ? 'refuses' : 'accepts'} day "${dayText}", month ${month}, year "${yearText}"`, () => {
    assert.equal(parseForm({ birthday: { dayText, month, yearText } }).error?.issues[0]?.message, expectedMessage);
  });
}

test('buildEditFormValues parses back to the same customer', () => {
  const customer = createCustomerFixture({ birthDay: 8, birthMonth: 3, birthYear: 1985, notes: 'Pele seca\nDia 20' });

  assert.deepEqual(
    { ...parseForm(buildEditFormValues(customer)).data, id: customer.id, createdAt: customer.createdAt },
    customer,
  );
});

test('buildNewFormValues puts a searched number in the phone field', () => {
  const { name, phone } = buildNewFormValues('11 98765-0012');

  assert.deepEqual({ name, phone }, { name: '', phone: '11 98765-0012' });
});

for (const [yearText, expectedYear] of [
  ['85', 1985],
  ['05', 2005],
]) {
  test(`createCustomerFormSchema reads the year "${yearText}" as ${expectedYear}`, () => {
    const values = { name: 'Ana', phone: '', notes: '', birthday: { dayText: '8', month: 3, yearText } };

    assert.equal(createCustomerFormSchema('2027-01-12').parse(values).birthYear, expectedYear);
  });
}
