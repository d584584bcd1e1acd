import type { Customer } from '@freguesia/domain/documents/customer';
import { buildDemoPhone } from './demoCustomers';
import type { Random } from './random';

const FIRST_NAMES = (
  'Maria Ana Adriana Juliana Márcia Fernanda Patrícia Aline Sandra Camila Bruna Jéssica Letícia Luciana Vanessa ' +
  'Cláudia Débora Érica Fátima Gabriela Helena Irene José Kátia Natália Olívia Raquel Sônia Tânia Zilda'
).split(' ');
const SURNAMES = (
  'Silva Santos Oliveira Souza Lima Pereira Ferreira Costa Rodrigues Almeida Nascimento Araújo Carvalho Gomes ' +
  'Martins Ribeiro Barbosa Rocha Dias Conceição Mendes Nunes Gonçalves Freitas Cardoso Simões'
).split(' ');
const NOTES = [
  'Pele seca, prefere perfume suave.',
  'Recebe dia 5. Entregar no trabalho.',
  'Gosta de receber amostras.',
];

/** `index` makes the phone unique. */
export function generateCustomer(random: Random, index: number, createdAt: number): Customer {
  const hasBirthday = random.nextBoolean(0.6);
  return {
    id: random.nextUuid(),
    name: `${random.pickSkewedItem(FIRST_NAMES)} ${random.pickItem(SURNAMES)} ${random.pickSkewedItem(SURNAMES)}`,
    phone: random.nextBoolean(0.9) ? buildDemoPhone(1000 + index) : null,
    birthDay: hasBirthday ? random.nextInteger(1, 28) : null,
    birthMonth: hasBirthday ? random.nextInteger(1, 12) : null,
    birthYear: hasBirthday && random.nextBoolean(0.5) ? random.nextInteger(1950, 2005) : null,
    notes: random.nextBoolean(0.3) ? random.pickItem(NOTES) : null,
    createdAt,
  };
}
