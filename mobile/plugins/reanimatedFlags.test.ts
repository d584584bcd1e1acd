import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reanimated } from '../package.json';

// With this flag, Reanimated 4.5.1 discards an animated style that React has not received within 2 seconds.
// When the app is paused in that interval, as by opening WhatsApp, an open sheet reverts to its closed position.
test('package.json disables FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS', () => {
  assert.equal(reanimated.staticFeatureFlags.FORCE_REACT_RENDER_FOR_SETTLED_ANIMATIONS, false);
});
