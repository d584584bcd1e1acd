import type { OrderReceipt } from '../storeApi';
import { buildOrderPath } from '../storePaths';
import { cloneTemplate, getElement, setText } from './dom';
import { basePath, storeSlug } from './pageSettings';
import { fetchDocument } from './requests';

/**
 * Replaces the checkout with Order Sent. A failed navigation would show the browser's error page for an order that
 * exists, so the page is fetched instead. If that fails, a version with only the confirmation number is shown.
 */
export async function showOrderSent({ orderId, confirmationNumber }: OrderReceipt): Promise<void> {
  const orderPath = buildOrderPath(basePath, storeSlug, orderId);
  history.replaceState(null, '', orderPath);
  const orderDocument = await fetchDocument(orderPath);
  const fetchedPage = orderDocument.getElementById('order-sent-page');
  const page = fetchedPage ?? cloneTemplate('#order-sent-template');
  setText(getElement('#confirmation-number', page), confirmationNumber);

  document.title = fetchedPage ? orderDocument.title : 'Pedido enviado';
  // The checkout stays in the document, since its storage listeners still update it.
  getElement('.checkout').hidden = true;
  document.body.prepend(page);
  getElement('main', page).focus();
  window.scrollTo(0, 0);
}
