const NAME_WORD_PATTERN = /\p{L}[\p{L}\p{M}'’]*/gu;
const PARTICLE_PATTERN = /^(d[aeo]s?|e)$/i;
const TITLE_PATTERN = /^(d|dona|seu|sra?|dra?|profa?|tia|tio|vó|irmã|pastora?)$/i;

/** Returns the first run of letters in `name`, or ''. A title gives '' too, since a surname can follow it. */
export function getFirstName(name: string): string {
  const firstWord = name.match(NAME_WORD_PATTERN)?.[0] ?? '';
  return TITLE_PATTERN.test(firstWord) ? '' : firstWord;
}

/** Returns the initials of the first two words of `name`, particles aside. */
export function getInitials(name: string): string {
  const words = (name.match(NAME_WORD_PATTERN) ?? []).filter(
    (word, index) => index === 0 || !PARTICLE_PATTERN.test(word),
  );
  return words
    .slice(0, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

/** "Ana", "Dona Cida" when `name` starts with a title, or '' when it has no letters. It can include a surname. */
export function getShortName(name: string): string {
  const [firstWord = '', secondWord] = name.match(NAME_WORD_PATTERN) ?? [];
  return secondWord && TITLE_PATTERN.test(firstWord) ? `${firstWord} ${secondWord}` : firstWord;
}

/** "Oi, Ana!", or "Oi!" when `name` has no letters. */
export function formatGreeting(name: string): string {
  const shortName = getShortName(name);
  return shortName ? `Oi, ${shortName}!` : 'Oi!';
}
