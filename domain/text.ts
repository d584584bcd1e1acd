/** Trims `text` and reduces each run of whitespace to one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Ends a long `text` with an ellipsis, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

/** Matches "400 ml", "há 3 dias", "9 de jan", "em 3x" and the space before a separator dot. */
const UNBREAKABLE_PHRASE_PATTERN = /(há )?\d+ (ml|g|kg|l|h|min|dias?|mês|meses|de [a-z]{3})\b|em \d+x| ·/gi;

export function insertNonBreakingSpaces(text: string): string {
  return text.replace(UNBREAKABLE_PHRASE_PATTERN, (phrase) => phrase.replace(/ /g, '\u00a0'));
}

export function removeDiacritics(text: string): string {
  return text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
}

/** Returns the key by which `text` is searched and sorted: lower case, without accents, with straight apostrophes. */
export function normalizeSearchText(text: string): string {
  return removeDiacritics(text).toLowerCase().replace(/’/g, "'");
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Returns the `entries` whose `searchText`, already normalized, contains every word of `query`, in any order. */
export function filterBySearchText<Entry extends { searchText: string }>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  let matches = entries;
  for (const term of splitSearchTerms(query)) {
    // "400ml" also finds "400 ml", and "fps50" finds "fps 50".
    const spacedTerm = term.replace(/\d(?=[a-z])|[a-z](?=\d)/g, '$& ');
    matches = matches.filter(
      (entry) => entry.searchText.includes(term) || (spacedTerm !== term && entry.searchText.includes(spacedTerm)),
    );
  }
  return matches;
}

/** Compares by code unit, for precomputed keys and dates. `localeCompare` is very slow on Hermes. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Returns `text` as lower-case letters and digits joined by hyphens. */
export function slugifyText(text: string): string {
  return normalizeSearchText(text)
    .replace(/[^a-z0-9]+/g, '-')
    .replace(/^-|-$/g, '');
}

/** "1.234". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, '.');
}

/** "1 cliente", "1.200 clientes". */
export function formatCount(count: number, singular: string, plural: string): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** "Ana, Bia e Carla". Past `maxItemCount`: "Ana, Bia e mais 3". */
export function formatList(items: readonly string[], maxItemCount = Infinity): string {
  const parts =
    items.length > maxItemCount ? [...items.slice(0, maxItemCount), `mais ${items.length - maxItemCount}`] : items;
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} e ${parts[parts.length - 1]}`;
}
