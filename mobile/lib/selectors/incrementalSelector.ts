import { diffMaps, getBaseMap, patchMap, type MapDiff } from '../patchedMap';
import { haveIdenticalItems, memoizeSelector } from './memoizeSelector';
import { updateSortedList } from './sortedList';

type MapSelector<Value, Rest extends unknown[], Result> = (map: ReadonlyMap<string, Value>, ...rest: Rest) => Result;

/**
 * Returns a memoized selector of a map, whose cost follows the number of entries that changed since its last call.
 * `applyDiff` returns the updated result, and leaves the one that it receives unchanged. For a map with a new base,
 * or with other `rest` arguments, it receives `emptyResult` and the whole map as `added`.
 */
export function createIncrementalSelector<Value, Rest extends unknown[], Result>(
  emptyResult: Result,
  applyDiff: (result: Result, diff: MapDiff<Value>, ...rest: Rest) => Result,
): MapSelector<Value, Rest, Result> {
  const lastCallsByBase = new WeakMap<object, { map: ReadonlyMap<string, Value>; rest: Rest; result: Result }>();
  return memoizeSelector((map: ReadonlyMap<string, Value>, ...rest: Rest): Result => {
    const lastCall = lastCallsByBase.get(getBaseMap(map));
    const result =
      lastCall && haveIdenticalItems(lastCall.rest, rest)
        ? applyDiff(lastCall.result, diffMaps(lastCall.map, map), ...rest)
        : applyDiff(emptyResult, { removed: new Map(), added: map }, ...rest);
    lastCallsByBase.set(getBaseMap(map), { map, rest, result });
    return result;
  });
}

/** Returns an incremental selector of each entry's `deriveValue`, by the same key. `undefined` leaves the key out. */
export function createDerivedMapSelector<Value, Rest extends unknown[], DerivedValue>(
  deriveValue: (value: Value, key: string, ...rest: Rest) => DerivedValue | undefined,
): MapSelector<Value, Rest, ReadonlyMap<string, DerivedValue>> {
  const emptyMap: ReadonlyMap<string, DerivedValue> = new Map();
  return createIncrementalSelector(emptyMap, (derivedMap, { removed, added }: MapDiff<Value>, ...rest: Rest) => {
    const patch = new Map<string, DerivedValue | undefined>();
    removed.forEach((_, key) => {
      if (derivedMap.has(key)) patch.set(key, undefined);
    });
    added.forEach((value, key) => {
      const derivedValue = deriveValue(value, key, ...rest);
      if (derivedValue !== undefined) patch.set(key, derivedValue);
    });
    return patchMap(derivedMap, patch);
  });
}

/** Returns an incremental selector of every entry's `listItems`, in one list. `compareItems` must break all ties. */
export function createSortedListSelector<Value, Rest extends unknown[], Item>(
  listItems: (value: Value, key: string, ...rest: Rest) => readonly Item[],
  compareItems: (left: Item, right: Item) => number,
): MapSelector<Value, Rest, readonly Item[]> {
  function listAllItems(map: ReadonlyMap<string, Value>, rest: Rest): Item[] {
    const items: Item[] = [];
    map.forEach((value, key) => items.push(...listItems(value, key, ...rest)));
    return items;
  }

  const emptyList: readonly Item[] = [];
  return createIncrementalSelector(emptyList, (items, { removed, added }: MapDiff<Value>, ...rest: Rest) =>
    updateSortedList(items, listAllItems(removed, rest), listAllItems(added, rest), compareItems),
  );
}

/** Returns an incremental selector of `calculateTotals`, which must sum integers over the entries of its map. */
export function createTotalsSelector<Value, Rest extends unknown[], Name extends string>(
  calculateTotals: MapSelector<Value, Rest, Record<Name, number>>,
): MapSelector<Value, Rest, Record<Name, number>> {
  const emptyTotals = {} as Record<Name, number>;
  return createIncrementalSelector(emptyTotals, (totals, { removed, added }: MapDiff<Value>, ...rest: Rest) => {
    const removedTotals = calculateTotals(removed, ...rest);
    const addedTotals = calculateTotals(added, ...rest);
    const nextTotals = { ...totals };
    for (const name in addedTotals) nextTotals[name] = (nextTotals[name] ?? 0) + addedTotals[name];
    for (const name in removedTotals) nextTotals[name] = (nextTotals[name] ?? 0) - removedTotals[name];
    return nextTotals;
  });
}
