/** The deepest valid value, `data.products[0].name`, is at depth 4. The SDK recurses until its stack overflows. */
const MAX_DEPTH = 10;
/**
 * The SDK answers an unknown `@type` with HTTP 500, and logs the request's data. It assigns `__proto__` as the decoded
 * object's prototype, which can make validation throw.
 */
const RESERVED_KEYS = ['@type', '__proto__'];
/** With the `u` flag, a surrogate pair does not match. An unpaired surrogate has no UTF-8 encoding for Firestore. */
const UNPAIRED_SURROGATE_PATTERN = /\p{Surrogate}/u;

/** Returns why the parsed JSON body of a callable request must not reach the SDK, or null if it may. */
export function findBodyFault(value: unknown, depth = 0): string | null {
  if (depth > MAX_DEPTH) return `data: must be nested at most ${MAX_DEPTH} levels deep`;
  if (typeof value === 'string' && UNPAIRED_SURROGATE_PATTERN.test(value))
    return 'data: must have no unpaired surrogate';
  if (typeof value !== 'object' || value === null) return null;

  const reservedKey = RESERVED_KEYS.find((key) => Object.hasOwn(value, key));
  if (reservedKey) return `data: must have no "${reservedKey}" key`;
  for (const childValue of Object.values(value)) {
    const fault = findBodyFault(childValue, depth + 1);
    if (fault) return fault;
  }
  return null;
}
