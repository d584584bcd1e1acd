import { getElement } from './dom';

/** Goes back in history when the shopper came from the store page, which keeps her search and scroll position. */
export function bindBackLink(): void {
  const link = getElement<HTMLAnchorElement>('#back-link');
  link.addEventListener('click', (event) => {
    const [referrerUrl] = document.referrer.split('?');
    if (referrerUrl !== link.href || history.length === 1) return;
    event.preventDefault();
    history.back();
  });
}
