import { buildQueryPath } from '../storePaths';
import { completeProductGrid } from './deferredTiles';
import { getElement } from './dom';
import { basePath, storeSlug } from './pageSettings';
import { fetchDocument } from './requests';
import { showToast } from './toast';

const DEBOUNCE_MS = 250;
const RESULT_SELECTORS = ['#categories', '#result-count', '#results'];

let latestRequestId = 0;

/** Shows results as the shopper types, by swapping in parts of the page that the search form would load. */
export function bindLiveSearch(): void {
  const form = getElement('#search-form');
  const input = getElement<HTMLInputElement>('input', form);
  let timeoutId: number | undefined;
  const scheduleSearch = (delayMs: number): void => {
    window.clearTimeout(timeoutId);
    timeoutId = window.setTimeout(() => showResults(input.value.trim()), delayMs);
  };

  input.addEventListener('input', () => scheduleSearch(DEBOUNCE_MS));
  form.addEventListener('submit', (event) => {
    event.preventDefault();
    // Closes the phone's keyboard.
    input.blur();
    scheduleSearch(0);
  });
}

async function showResults(searchText: string): Promise<void> {
  const requestId = ++latestRequestId;
  const path = buildQueryPath(basePath, storeSlug, { searchText, category: null, pageNumber: 1 });
  const results = getElement('#results');
  results.setAttribute('aria-busy', 'true');
  const resultPage = await fetchDocument(path);
  if (requestId !== latestRequestId) return;

  results.removeAttribute('aria-busy');
  if (!resultPage.querySelector('#results')) {
    showToast('Não deu para buscar. Confira a internet e tente de novo.');
    return;
  }
  for (const selector of RESULT_SELECTORS) {
    getElement(selector).replaceChildren(...Array.from(getElement(selector, resultPage).childNodes));
  }
  completeProductGrid();
  history.replaceState(null, '', path);
}
