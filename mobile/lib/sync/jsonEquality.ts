/** Compares by serialization, so key order counts. Documents get theirs from their schema. */
export function isJsonEqual(first: unknown, second: unknown): boolean {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}
