import { readShopperState } from './shopperStorage';
import { renderCartSteppers } from './steppers';

/** The viewports that the initial tiles of `ProductGrid` overflow. */
const PHONE_MEDIA_QUERY = '(max-width: 599px) and (max-height: 1000px)';

/** Returns whether the deferred tiles start out of view. A reload or the back button may restore a scroll position. */
export function areDeferredTilesOffscreen(): boolean {
  const [navigation] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  return navigation?.type === 'navigate' && matchMedia(PHONE_MEDIA_QUERY).matches;
}

/** Adds what a newly parsed `ProductGrid` lacks: its deferred tiles and the cart's quantities. */
export function completeProductGrid(): void {
  insertDeferredTiles();
  const { lines } = readShopperState();
  // The server renders the steppers of an empty cart.
  if (lines.length > 0) renderCartSteppers(lines);
  performance.mark('grid-complete');
}

/** Replaces the `noscript` of `ProductGrid` with the markup that the server rendered in it. */
function insertDeferredTiles(): void {
  const noscript = document.getElementById('deferred-tiles');
  if (!noscript) return;
  // It holds elements when it comes from `DOMParser`, and otherwise their source, which Safari's `innerHTML` escapes.
  if (noscript.firstElementChild) noscript.replaceWith(...Array.from(noscript.children));
  else noscript.outerHTML = noscript.textContent;
}
