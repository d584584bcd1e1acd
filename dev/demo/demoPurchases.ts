import type { DemoProductKey } from './demoCatalog';
import type { SaleScenario } from './saleScenario';

export interface DemoPurchase extends Pick<
  SaleScenario,
  'customerId' | 'method' | 'discountCents' | 'downPaymentCents' | 'instalmentCount'
> {
  daysAgo: number;
  /** A repeated key raises the line's quantity. */
  products: DemoProductKey[];
  /** Makes the instalment with this number fall due `dueInDays` from today, unpaid. The earlier ones are paid. */
  nextUnpaid?: { instalmentNumber: number; dueInDays: number };
  /** Received in cash two days ago. */
  partialPaymentCents?: number;
}

/** The latest purchase of customers who bought the same products about every `repurchaseDays` before it. */
export const RECURRING_PURCHASES: DemoPurchase[] = [
  // Due for repurchase.
  { customerId: 'ana-beatriz-souza', daysAgo: 43, products: ['bodyLotion'], method: 'pix' },
  { customerId: 'paula-mendes', daysAgo: 49, products: ['shampoo', 'conditioner'], method: 'pix' },
  { customerId: 'bianca-torres', daysAgo: 66, products: ['sunscreen'], method: 'card' },
  { customerId: 'irene-dos-santos', daysAgo: 38, products: ['soapBox', 'soapBox'], method: 'cash' },
  { customerId: 'helena-duarte', daysAgo: 86, products: ['nightCream'], method: 'credit', instalmentCount: 2 },
  { customerId: 'marcos-tavares', daysAgo: 120, products: ['woodyCologne'], method: 'card' },
  // Due, but snoozed or reminded in demoRepurchasePreferences.ts.
  { customerId: 'katia-moura', daysAgo: 50, products: ['bodyLotion'], method: 'pix' },
  { customerId: 'simone-araujo', daysAgo: 63, products: ['hairMask'], method: 'pix' },
  // Due in the next 30 days.
  { customerId: 'elaine-cardoso', daysAgo: 32, products: ['deodorant', 'deodorant'], method: 'cash' },
  { customerId: 'bia-castro', daysAgo: 34, products: ['shampoo', 'conditioner'], method: 'pix' },
  { customerId: 'juliana-prado', daysAgo: 41, products: ['sunscreen', 'handCream'], method: 'pix' },
  { customerId: 'rosana-batista', daysAgo: 52, products: ['antiAgingCream'], method: 'credit', instalmentCount: 2 },
  { customerId: 'sonia-alves', daysAgo: 0, products: ['soapBox'], method: 'pix' },
  // Due later.
  { customerId: 'bruna-lima', daysAgo: 1, products: ['woodyCologne'], method: 'card' },
  { customerId: 'vera-campos', daysAgo: 1, products: ['nightCream'], method: 'credit' },
  { customerId: 'fatima-andrade', daysAgo: 2, products: ['shampoo', 'shampoo', 'conditioner'], method: 'pix' },
  { customerId: 'daniela-pires', daysAgo: 3, products: ['sunscreen', 'hairMask'], method: 'card' },
  { customerId: 'gabriela-pinto', daysAgo: 4, products: ['redLipstick', 'nudeLipstick'], method: 'pix' },
  { customerId: 'cida-ramos', daysAgo: 5, products: ['firmingLotion', 'deodorant'], method: 'cash' },
  { customerId: 'patricia-leal', daysAgo: 6, products: ['floralPerfume'], method: 'credit', instalmentCount: 3 },
  { customerId: 'larissa-gomes', daysAgo: 7, products: ['faceElixir'], method: 'pix', discountCents: 990 },
  { customerId: 'maria-da-conceicao', daysAgo: 9, products: ['firmingLotion', 'shampoo'], method: 'credit' },
  { customerId: 'adriana-melo', daysAgo: 12, products: ['bodyLotion'], method: 'pix' },
  { customerId: 'natalia-freitas', daysAgo: 15, products: ['hairMask', 'handCream'], method: 'card' },
  { customerId: 'claudia-teixeira', daysAgo: 18, products: ['antiAgingCream', 'faceElixir'], method: 'credit' },
  { customerId: 'lucia-helena-brito', daysAgo: 21, products: ['handCream', 'sunscreen'], method: 'cash' },
  { customerId: 'valeria-cunha', daysAgo: 26, products: ['woodyPerfume'], method: 'credit', instalmentCount: 4 },
];

export const SINGLE_PURCHASES: DemoPurchase[] = [
  // Overdue.
  {
    customerId: 'carla-nunes',
    daysAgo: 64,
    products: ['floralCologne', 'nudeLipstick'],
    method: 'credit',
    instalmentCount: 3,
    nextUnpaid: { instalmentNumber: 2, dueInDays: -3 },
  },
  {
    customerId: 'fabiana-reis',
    daysAgo: 39,
    products: ['woodyCologne'],
    method: 'credit',
    instalmentCount: 2,
    nextUnpaid: { instalmentNumber: 1, dueInDays: -9 },
    partialPaymentCents: 3000,
  },
  {
    customerId: 'raquel-siqueira',
    daysAgo: 47,
    products: ['foodContainer', 'candle'],
    method: 'credit',
    nextUnpaid: { instalmentNumber: 1, dueInDays: -17 },
  },
  // Due today.
  {
    customerId: 'denise-rocha',
    daysAgo: 30,
    products: ['candleSet'],
    method: 'credit',
    discountCents: 900,
    instalmentCount: 2,
    nextUnpaid: { instalmentNumber: 1, dueInDays: 0 },
  },
  // Open and on time.
  {
    customerId: 'ana-beatriz-souza',
    daysAgo: 23,
    products: ['floralCologne', 'nudeLipstick'],
    method: 'credit',
    downPaymentCents: 6330,
    instalmentCount: 2,
  },
  { customerId: 'luana-dias', daysAgo: 0, products: ['faceSerum', 'bodyLotion'], method: 'credit', instalmentCount: 2 },
  {
    customerId: 'fatima-andrade',
    daysAgo: 20,
    products: ['floralPerfume', 'woodyPerfume', 'containerSet', 'giftBasket'],
    method: 'credit',
    discountCents: 3470,
    downPaymentCents: 10_000,
    instalmentCount: 4,
  },
  // Paid.
  {
    customerId: 'tati-moreira',
    daysAgo: 1,
    products: ['candle', 'foodContainer', 'redLipstick'],
    method: 'cash',
    discountCents: 380,
  },
  { customerId: 'ana-beatriz-souza', daysAgo: 39, products: ['redLipstick'], method: 'cash' },
  { customerId: 'ana-beatriz-souza', daysAgo: 71, products: ['containerSet', 'candle'], method: 'card' },
  { customerId: 'ana-beatriz-souza', daysAgo: 112, products: ['candleSet', 'giftBasket'], method: 'credit' },
  { customerId: 'marcos-tavares', daysAgo: 57, products: ['candleSet', 'giftBasket'], method: 'pix' },
  { customerId: 'luana-dias', daysAgo: 78, products: ['nudeLipstick'], method: 'pix' },
  { customerId: 'tati-moreira', daysAgo: 99, products: ['containerSet'], method: 'cash' },
  // Over 60 days late for repurchase.
  { customerId: 'erica-matos', daysAgo: 128, products: ['bodyLotion'], method: 'pix' },
  { customerId: 'joana-vieira', daysAgo: 151, products: ['sunscreen'], method: 'cash' },
  { customerId: 'edna-barbosa', daysAgo: 166, products: ['soapBox', 'deodorant'], method: 'cash' },
];
