import { bindCart } from './cartView';
import { areDeferredTilesOffscreen, insertDeferredTiles } from './deferredTiles';
import { getElement, runAfterNextPaint } from './dom';
import { bindLiveSearch } from './liveSearch';
import { readShopperState } from './shopperStorage';
import { bindCartSteppers } from './steppers';

function scrollToSelectedCategory(): void {
  const chips = getElement('#categories');
  const selectedChip = getElement('[aria-current]', chips);
  // Measuring forces a layout, which the first chip does not need.
  if (selectedChip === chips.firstElementChild) return;
  chips.scrollLeft = selectedChip.offsetLeft - (chips.clientWidth - selectedChip.clientWidth) / 2;
}

function completePage(): void {
  insertDeferredTiles();
  bindCart();
  performance.mark('cart-ready');
}

bindCartSteppers();
bindLiveSearch();
scrollToSelectedCategory();
// With an empty cart, `completePage` moves nothing on a phone's first screen, so that screen is painted first.
if (areDeferredTilesOffscreen() && readShopperState().lines.length === 0) runAfterNextPaint(completePage);
else completePage();
