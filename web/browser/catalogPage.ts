import { bindCart } from './cartView';
import { getElement } from './dom';
import { bindLiveSearch } from './liveSearch';

function scrollToSelectedCategory(): void {
  const chips = getElement('#categories');
  const selectedChip = getElement('[aria-current]', chips);
  // Measuring forces a layout, which the first chip does not need.
  if (selectedChip === chips.firstElementChild) return;
  chips.scrollLeft = selectedChip.offsetLeft - (chips.clientWidth - selectedChip.clientWidth) / 2;
}

bindCart();
bindLiveSearch();
scrollToSelectedCategory();
