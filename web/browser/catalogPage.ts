import { bindCart } from './cartView';
import { areDeferredTilesOffscreen, completeProductGrid } from './deferredTiles';
import { getElement, runAfterNextPaint } from './dom';
import { bindLiveSearch } from './liveSearch';
import { bindPhotoFallback } from './photoFallback';
import { bindCartSteppers } from './steppers';

function scrollToSelectedCategory(): void {
  const chips = getElement('#categories');
  const selectedChip = getElement('[aria-current]', chips);
  // Measuring forces a layout, which the first chip does not need.
  if (selectedChip === chips.firstElementChild) return;
  chips.scrollLeft = selectedChip.offsetLeft - (chips.clientWidth - selectedChip.clientWidth) / 2;
}

bindPhotoFallback();
bindCartSteppers();
bindCart();
bindLiveSearch();
scrollToSelectedCategory();
if (areDeferredTilesOffscreen()) runAfterNextPaint(completeProductGrid);
else completeProductGrid();
