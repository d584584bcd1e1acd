import assert from 'node:assert/strict';
import { test } from 'node:test';
import { diffMaps, getBaseMap, patchMap } from './patchedMap';

const createMap = (size: number) => new Map(Array.from({ length: size }, (_, index) => [`key-${index}`, index]));
const createPatch = (values: Record<string, number | undefined>) => new Map(Object.entries(values));

const BASE = createMap(8);
const PATCH = createPatch({ 'key-0': undefined, 'key-1': 100, added: 200, absent: undefined });

test('patchMap returns the patched values, and the base values of the other keys', () => {
  const map = patchMap(BASE, PATCH);

  assert.deepEqual(
    ['key-0', 'key-1', 'key-2', 'added'].map((key) => map.get(key)),
    [undefined, 100, 2, 200],
  );
});

test('patchMap iterates in the order of the base, with added keys last', () => {
  assert.deepEqual([...patchMap(BASE, PATCH).values()], [100, 2, 3, 4, 5, 6, 7, 200]);
});

test('patchMap counts added and removed keys in its size', () => {
  assert.equal(
    patchMap(BASE, createPatch({ 'key-0': undefined, 'key-1': undefined, added: 1, absent: undefined })).size,
    7,
  );
});

test('patchMap leaves the previous version unchanged', () => {
  const previousMap = patchMap(BASE, createPatch({ 'key-1': 100 }));

  patchMap(previousMap, createPatch({ 'key-1': 101 }));

  assert.deepEqual([BASE.get('key-1'), previousMap.get('key-1')], [1, 100]);
});

test('patchMap returns the same map for an empty patch', () => {
  assert.equal(patchMap(BASE, new Map()), BASE);
});

test('patchMap shares the base under a patch of 500 keys', () => {
  const base = createMap(2000);

  assert.equal(getBaseMap(patchMap(base, createMap(500))), base);
});

test('patchMap merges a patch of 501 keys into a new base', () => {
  const map = patchMap(createMap(2000), createMap(501));

  assert.equal(getBaseMap(map), map);
});

test('diffMaps lists a replaced entry as removed and as added', () => {
  assert.deepEqual(diffMaps(BASE, patchMap(BASE, PATCH)), {
    removed: createPatch({ 'key-0': 0, 'key-1': 1 }),
    added: createPatch({ 'key-1': 100, added: 200 }),
  });
});

test('diffMaps omits the entries that both patches share', () => {
  const previousMap = patchMap(BASE, createPatch({ 'key-1': 100 }));
  const nextMap = patchMap(previousMap, createPatch({ added: 200 }));

  assert.deepEqual(diffMaps(previousMap, nextMap), { removed: new Map(), added: createPatch({ added: 200 }) });
});
