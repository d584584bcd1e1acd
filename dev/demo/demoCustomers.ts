import { addDays, splitCalendarDate, toLocalDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import type { Customer } from '@freguesia/domain/documents/customer';
import { slugifyText } from '@freguesia/domain/text';

interface DemoCustomer extends Partial<Pick<Customer, 'birthDay' | 'birthMonth' | 'birthYear' | 'notes'>> {
  name: string;
  phoneSuffix?: number;
}

const DEMO_CUSTOMERS: DemoCustomer[] = [
  { name: 'Adriana Melo', phoneSuffix: 101, birthDay: 22, birthMonth: 1, birthYear: 1979 },
  { name: 'Aline Ferraz', phoneSuffix: 102, notes: 'Indicação da Bruna. Quer ver a revista nova.' },
  {
    name: 'Ana Beatriz Souza',
    phoneSuffix: 142,
    birthDay: 8,
    birthMonth: 3,
    notes: 'Pele seca, prefere perfume suave. Recebe dia 20.',
  },
  { name: 'Bia Castro', phoneSuffix: 104, birthDay: 17, birthMonth: 6, birthYear: 1998 },
  { name: 'Bianca Torres', phoneSuffix: 105 },
  { name: 'Bruna Lima', phoneSuffix: 106, notes: 'A colônia Cedro é para o marido, Rafael.' },
  { name: 'Carla Nunes', phoneSuffix: 107, birthDay: 3, birthMonth: 9, birthYear: 1985 },
  { name: 'Cida Ramos', notes: 'Vizinha do 32. Não usa celular.' },
  { name: 'Cláudia Teixeira', phoneSuffix: 109, birthDay: 24, birthMonth: 2, birthYear: 1976 },
  { name: 'Daniela Pires', phoneSuffix: 110 },
  { name: 'Denise Rocha', phoneSuffix: 111, birthDay: 14, birthMonth: 11 },
  { name: 'Edna Barbosa', phoneSuffix: 112, notes: 'Saldo trazido do caderninho.' },
  { name: 'Elaine Cardoso', phoneSuffix: 113, birthDay: 26, birthMonth: 4 },
  { name: 'Érica Matos', phoneSuffix: 114 },
  { name: 'Fabiana Reis', phoneSuffix: 115, birthDay: 5, birthMonth: 7, birthYear: 1990 },
  { name: 'Fátima Andrade', phoneSuffix: 116, notes: 'Entregar no salão, de terça a sábado.' },
  { name: 'Fernanda Queiroz', phoneSuffix: 117 },
  { name: 'Gabriela Pinto', phoneSuffix: 118, birthDay: 19, birthMonth: 10, birthYear: 2001 },
  { name: 'Helena Duarte', phoneSuffix: 119, notes: 'Gosta de receber amostras.' },
  { name: 'Irene dos Santos', birthDay: 11, birthMonth: 5, birthYear: 1954 },
  { name: 'Joana Vieira', phoneSuffix: 121 },
  { name: 'Juliana Prado', phoneSuffix: 122 },
  { name: 'Kátia Moura', phoneSuffix: 123, birthDay: 28, birthMonth: 8 },
  { name: 'Larissa Gomes', phoneSuffix: 124 },
  { name: 'Luana Dias', phoneSuffix: 125, birthDay: 2, birthMonth: 12, birthYear: 1995 },
  { name: 'Lúcia Helena Brito', phoneSuffix: 126 },
  { name: 'Marcos Tavares', phoneSuffix: 127, notes: 'Colega do escritório. Compra presentes para a mãe.' },
  { name: 'Maria da Conceição', phoneSuffix: 128, birthDay: 8, birthMonth: 12, birthYear: 1961 },
  { name: 'Natália Freitas', phoneSuffix: 129 },
  { name: 'Neide Carvalho' },
  { name: 'Patrícia Leal', phoneSuffix: 131, birthDay: 30, birthMonth: 1 },
  { name: 'Paula Mendes', phoneSuffix: 132, notes: 'Cabelo cacheado. Leva sempre a dupla de alecrim.' },
  { name: 'Raquel Siqueira', phoneSuffix: 133 },
  { name: 'Rosana Batista', phoneSuffix: 134, birthDay: 13, birthMonth: 2, birthYear: 1972 },
  { name: 'Simone Araújo', phoneSuffix: 135 },
  { name: 'Sônia Alves', phoneSuffix: 136, birthDay: 21, birthMonth: 3, birthYear: 1966 },
  { name: 'Tati Moreira', phoneSuffix: 137 },
  { name: 'Valéria Cunha', phoneSuffix: 138 },
  { name: 'Vera Campos', phoneSuffix: 139, notes: 'Prefere pagar no começo do mês.' },
  { name: 'Zilda Fonseca', phoneSuffix: 140, birthDay: 6, birthMonth: 10 },
];

/** The age is a multiple of four, so that the birth date exists when today is 29 February. */
const BIRTHDAY_CUSTOMER = { id: 'juliana-prado', age: 36 };

/** Returns the E.164 digits of an invented number: (11) 90000-0142 for `phoneSuffix` 142. */
export function buildDemoPhone(phoneSuffix: number): string {
  return `55119${String(phoneSuffix).padStart(8, '0')}`;
}

/** A customer's id is her name as a slug, such as `ana-beatriz-souza`. Exactly one has her birthday `today`. */
export function buildDemoCustomers(today: CalendarDate): Customer[] {
  const createdAt = toLocalDate(addDays(today, -185)).getTime();
  return DEMO_CUSTOMERS.map((customer) => ({
    id: slugifyText(customer.name),
    name: customer.name,
    phone: customer.phoneSuffix ? buildDemoPhone(customer.phoneSuffix) : null,
    notes: customer.notes ?? null,
    createdAt,
    ...buildBirthday(customer, today),
  }));
}

function buildBirthday(
  { name, birthDay = null, birthMonth = null, birthYear = null }: DemoCustomer,
  today: CalendarDate,
): Pick<Customer, 'birthDay' | 'birthMonth' | 'birthYear'> {
  const { year, month, day } = splitCalendarDate(today);
  if (slugifyText(name) === BIRTHDAY_CUSTOMER.id)
    return { birthDay: day, birthMonth: month, birthYear: year - BIRTHDAY_CUSTOMER.age };
  if (birthDay === day && birthMonth === month) return { birthDay: null, birthMonth: null, birthYear: null };
  return { birthDay, birthMonth, birthYear };
}
