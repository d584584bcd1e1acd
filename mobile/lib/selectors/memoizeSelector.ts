/**
 * Caches the latest result of `compute` for each first argument, while that object is alive.
 * The result is reused as long as the other arguments are identical too.
 */
export function memoizeSelector<Key extends object, Rest extends unknown[], Result>(
  compute: (key: Key, ...rest: Rest) => Result,
): (key: Key, ...rest: Rest) => Result {
  const cache = new WeakMap<Key, { rest: Rest; result: Result }>();
  return (key, ...rest) => {
    const entry = cache.get(key);
    if (entry && haveIdenticalItems(entry.rest, rest)) return entry.result;
    const result = compute(key, ...rest);
    cache.set(key, { rest, result });
    return result;
  };
}

export function haveIdenticalItems(left: readonly unknown[], right: readonly unknown[]): boolean {
  if (left.length !== right.length) return false;
  for (let index = 0; index < left.length; index++) {
    if (left[index] !== right[index]) return false;
  }
  return true;
}
