import { getProductNetworkId } from '@freguesia/domain/documents/catalog';
import { collapseWhitespace, normalizeSearchText } from '@freguesia/domain/text';
import { CREDIT_WORD_PATTERN, MONEY_PATTERN } from './modelReply';
import { UNNAMED_PRODUCT } from './promptData';

const WORD_PATTERN = /[\p{L}\p{M}]+/gu;
const NAME_PARTICLE_PATTERN = /^(d[aeo]s?|.)$/;

const REDACTED_PATTERNS = [
  /\S*(@|https?:|www\.|wa\.me)\S*/giu, // E-mail address, social handle or link.
  /[\da-f]{8}(-?[\da-f]{4}){3}-?[\da-f]{12}/giu, // Random Pix key.
  /\b\w{2}\.?\w{3}\.?\w{3}\/?\w{4}-?\d{2}\b/gu, // CNPJ, which can have letters.
  /[+(]*\p{N}([^\p{L}\p{N}]{0,4}\p{N}){7,}/gu, // Eight digits or more: phone, CPF or full date.
  /\b\d{1,2}\/\d{2}(\/\d+)?\b/gu, // Day and month.
  // A reply that repeated either of these would be refused.
  new RegExp(MONEY_PATTERN, 'giu'),
  new RegExp(CREDIT_WORD_PATTERN, 'giu'),
];

/**
 * Returns the name of a product or sale line without contact details and without the surnames in `personNames`.
 * A network product's name is the curator's, so it keeps a word that is also a surname, such as "Rosa".
 */
export function redactProductName(
  { productRef, name }: { productRef: string | null; name: string },
  personNames: readonly string[],
): string {
  // A free-text line can hold anyone's surname or a note, which no pattern can tell from a product's name.
  if (productRef === null) return UNNAMED_PRODUCT;

  const isNetworkProduct = getProductNetworkId(productRef) !== null;
  const surnames = isNetworkProduct ? [] : personNames.flatMap(listSurnames);

  let redactedName = name;
  for (const pattern of REDACTED_PATTERNS) redactedName = redactedName.replace(pattern, ' ');
  redactedName = redactedName.replace(WORD_PATTERN, (word) =>
    surnames.includes(normalizeSearchText(word)) ? ' ' : word,
  );
  return /\p{L}/u.test(redactedName) ? collapseWhitespace(redactedName) : UNNAMED_PRODUCT;
}

function listSurnames(personName: string): string[] {
  const words = normalizeSearchText(personName).match(WORD_PATTERN) ?? [];
  return words.slice(1).filter((word) => !NAME_PARTICLE_PATTERN.test(word));
}
