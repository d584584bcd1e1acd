import type { DeviceContact } from '@freguesia/mobile/lib/services';

/** Demo data: an invented address book, with numbers saved in the ways that people save them. */
const CONTACT_ROWS: [name: string, phoneTexts: string[], birthday?: DeviceContact['birthday']][] = [
  ['Adriana Vizinha', ['(11) 97654-0101'], { day: 14, month: 3, year: 1981 }],
  ['Ângela Moraes', ['+55 11 97654-0102']],
  ['Bete do Salão 💇', ['011 97654-0103', '(11) 3456-0103']],
  ['Cida Igreja', ['11976540104'], { day: 2, month: 8, year: null }],
  ['Cida (número novo)', ['+55 (11) 97654-0104']],
  ['Dona Lourdes', ['(11) 3456-0105']],
  ['Edna Prima', ['97654-0106']],
  ['Farmácia Central', ['0800 555 0107']],
  ['Gilberto Nogueira', ['(21) 97654-0108'], { day: 29, month: 2, year: 1976 }],
  ['Ivone Academia', ['0 15 19 97654-0109']],
  ['Joana Portugal', ['+351 912 000 110']],
  ['Kátia Mãe do Pedro', ['(11) 97654-0111']],
  ['Lúcia Trabalho', []],
  ['Neide Cunhada', ['(31) 97654-0112'], { day: 23, month: 11, year: 1969 }],
  ['Odete Feira', ['(11) 97654-0113']],
  ['Zuleica Andrade', ['(11) 97654-0114']],
];

export const DEMO_CONTACTS: DeviceContact[] = CONTACT_ROWS.map(([name, phoneTexts, birthday = null], index) => ({
  id: `contact-${index + 1}`,
  name,
  phoneTexts,
  birthday,
}));
