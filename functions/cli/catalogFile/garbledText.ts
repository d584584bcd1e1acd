import { CommandError } from '../commandError';

/** Traces of a wrong encoding. Valid text such as "MAÇÃ VERDE", "ROMÃ®" and "ÂMBAR" matches none. */
const GARBLED_TEXT_PATTERNS = [
  /\uFFFD|(?!\s)\p{Cc}/u,
  // UTF-8 that was read as Windows-1252: "LoÃ§Ã£o".
  /Ã[¡-\u00ad¯-º¼€‚ƒ‡‰Š“•š]|Ã”\p{L}|(?<!\p{L})Ã\u00a0|Â[\u00a0-¿]|â[€„]|ðŸ|ï»¿|ï¿½/u,
  // Excel's "CSV (MS-DOS)" and "CSV (Macintosh)": "Lo‡Æo", "Col™nia".
  /[ƒ‡ˆ‰]|\p{L}[¡¢£‚“™€‹›ÆŽ]\p{Ll}/u,
  // Letters that were saved as question marks, outside a URL: "Lo??o".
  /^[^/]*\p{L}\?+\p{L}/u,
];

/** Refuses the whole file, since a wrong encoding also damages text in ways that cannot be recognized. */
export function assertTextNotGarbled(cells: readonly string[], rowNumber: number): void {
  const garbledCell = cells.find((cell) => GARBLED_TEXT_PATTERNS.some((pattern) => pattern.test(cell)));
  if (garbledCell !== undefined) {
    throw new CommandError(
      `Row ${rowNumber}: ${JSON.stringify(garbledCell)} has garbled characters. ` +
        'Correct the text and save the file as "CSV UTF-8" or XLSX.',
    );
  }
}
