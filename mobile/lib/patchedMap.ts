// An immutable map is updated by laying a small patch over it, instead of copying it. Two versions of a map
// then share their base, and their difference is found in their patches alone.

/** New values by key. `undefined` removes the key. */
type MapPatch<Value> = ReadonlyMap<string, Value | undefined>;

/** A replaced entry is in both maps: with its old value in `removed`, and with its new value in `added`. */
export interface MapDiff<Value> {
  removed: ReadonlyMap<string, Value>;
  added: ReadonlyMap<string, Value>;
}

/** Each update copies the patch, so a patch with more keys than this is merged into a new base. */
const MAX_PATCH_SIZE = 500;

function mergePatch<Value>(base: ReadonlyMap<string, Value>, patch: MapPatch<Value>): Map<string, Value> {
  const mergedMap = new Map(base);
  patch.forEach((value, key) => {
    if (value === undefined) mergedMap.delete(key);
    else mergedMap.set(key, value);
  });
  return mergedMap;
}

class PatchedMap<Value> implements ReadonlyMap<string, Value> {
  readonly base: ReadonlyMap<string, Value>;
  readonly patch: MapPatch<Value>;
  private mergedMap: Map<string, Value> | undefined;

  constructor(base: ReadonlyMap<string, Value>, patch: MapPatch<Value>) {
    this.base = base;
    this.patch = patch;
  }

  get size(): number {
    const patchedKeys = [...this.patch.keys()];
    const replacedCount = patchedKeys.filter((key) => this.base.has(key)).length;
    return this.base.size - replacedCount + patchedKeys.filter((key) => this.has(key)).length;
  }

  get(key: string): Value | undefined {
    return this.patch.has(key) ? this.patch.get(key) : this.base.get(key);
  }

  has(key: string): boolean {
    return this.get(key) !== undefined;
  }

  forEach(callback: (value: Value, key: string, map: ReadonlyMap<string, Value>) => void): void {
    this.getMergedMap().forEach(callback);
  }

  keys(): MapIterator<string> {
    return this.getMergedMap().keys();
  }

  values(): MapIterator<Value> {
    return this.getMergedMap().values();
  }

  entries(): MapIterator<[string, Value]> {
    return this.getMergedMap().entries();
  }

  [Symbol.iterator](): MapIterator<[string, Value]> {
    return this.entries();
  }

  private getMergedMap(): Map<string, Value> {
    this.mergedMap ??= mergePatch(this.base, this.patch);
    return this.mergedMap;
  }
}

/** Returns the map that `map` was patched from, or `map` itself. */
export function getBaseMap<Value>(map: ReadonlyMap<string, Value>): ReadonlyMap<string, Value> {
  return map instanceof PatchedMap ? map.base : map;
}

function getPatch<Value>(map: ReadonlyMap<string, Value>): MapPatch<Value> {
  return map instanceof PatchedMap ? map.patch : new Map();
}

/** Returns a new version of `map`, or `map` itself for an empty `patch`. */
export function patchMap<Value>(map: ReadonlyMap<string, Value>, patch: MapPatch<Value>): ReadonlyMap<string, Value> {
  if (patch.size === 0) return map;
  const base = getBaseMap(map);
  const fullPatch = base === map ? patch : new Map([...getPatch(map), ...patch]);
  const isPatchSmall = fullPatch.size <= Math.min(base.size / 2, MAX_PATCH_SIZE);
  return isPatchSmall ? new PatchedMap(base, fullPatch) : mergePatch(base, fullPatch);
}

/** Both maps must have the same `getBaseMap`. Values are compared by identity. */
export function diffMaps<Value>(
  previous: ReadonlyMap<string, Value>,
  next: ReadonlyMap<string, Value>,
): MapDiff<Value> {
  const removed = new Map<string, Value>();
  const added = new Map<string, Value>();
  for (const key of new Set([...getPatch(previous).keys(), ...getPatch(next).keys()])) {
    const previousValue = previous.get(key);
    const nextValue = next.get(key);
    if (previousValue === nextValue) continue;
    if (previousValue !== undefined) removed.set(key, previousValue);
    if (nextValue !== undefined) added.set(key, nextValue);
  }
  return { removed, added };
}
