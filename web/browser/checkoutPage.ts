import { applyCartChanges, type CartLine } from '../cart';
import { describeCartChanges, describeOrderFailure, formatOrderLines, type OrderFailure } from '../orderMessages';
import type { CartChange, OrderReceipt } from '../storeApi';
import { buildOrderPath } from '../storePaths';
import { bindBackLink } from './backLink';
import { saveCart, subscribeToCart } from './cartStore';
import { bindCart } from './cartView';
import { bindCheckoutFields, validateCheckoutFields } from './checkoutForm';
import { getElement } from './dom';
import { basePath, storeSlug } from './pageSettings';
import { bindPhotoFallback } from './photoFallback';
import { sendOrder } from './sendOrder';
import { readShopperState, updateShopperState } from './shopperStorage';
import { showOrderSent } from './showOrderSent';
import { bindCartSteppers } from './steppers';

const controls = getElement<HTMLFieldSetElement>('#checkout-controls');
const changesPanel = getElement('#cart-changes');
const submitBar = getElement('#submit-bar');
const submitButton = getElement('#submit-button');
const submitError = getElement('#submit-error');
const earlierOrderLink = getElement<HTMLAnchorElement>('#earlier-order-link');
const whatsappFallback = getElement('#whatsapp-fallback');

async function submitOrder(event: Event): Promise<void> {
  event.preventDefault();
  const values = validateCheckoutFields();
  if (!values) return;

  // Submitting beside the notice of an earlier order asks for a second one.
  if (!earlierOrderLink.hidden) updateShopperState({ pendingOrder: null });
  const { lines } = readShopperState();
  showSending();
  const reply = await sendOrder(values, lines);
  if ('orderId' in reply) {
    if (reply.hasDifferentContent) showEarlierOrder(reply);
    else await completeOrder(reply, lines);
    return;
  }
  controls.disabled = false;
  if (reply.errorCode === 'orderDeleted') updateShopperState({ pendingOrder: null });
  if (reply.errorCode === 'cartChanged') showCartChanges(lines, reply.changes);
  else showFailure(reply);
}

function showSending(): void {
  controls.disabled = true;
  changesPanel.hidden = true;
  earlierOrderLink.hidden = true;
  whatsappFallback.hidden = true;
  submitBar.hidden = false;
  submitError.textContent = '';
  submitButton.textContent = 'Enviando…';
}

async function completeOrder(receipt: OrderReceipt, orderedLines: CartLine[]): Promise<void> {
  const checkoutValues = { ...readShopperState().checkoutValues, note: '' };
  updateShopperState({ lines: [], lastOrderLines: orderedLines, pendingOrder: null, checkoutValues });
  submitButton.textContent = `Pedido ${receipt.confirmationNumber} enviado!`;
  await showOrderSent(receipt);
}

/** The shopper edited the cart or the form after a lost reply. She decides whether to send a second order. */
function showEarlierOrder({ orderId, confirmationNumber }: OrderReceipt): void {
  controls.disabled = false;
  submitError.textContent = `A loja já recebeu seu pedido ${confirmationNumber}, sem o que você mudou depois.`;
  submitButton.textContent = 'Enviar mais um pedido';
  earlierOrderLink.href = buildOrderPath(basePath, storeSlug, orderId);
  earlierOrderLink.hidden = false;
  earlierOrderLink.focus();
}

function showCartChanges(lines: readonly CartLine[], changes: readonly CartChange[]): void {
  const items = describeCartChanges(lines, changes).map((textContent) =>
    Object.assign(document.createElement('li'), { textContent }),
  );
  getElement('#cart-change-list').replaceChildren(...items);
  saveCart(applyCartChanges(lines, changes));
  submitBar.hidden = true;
  changesPanel.hidden = false;
  changesPanel.focus();
  window.scrollTo(0, 0);
}

function showFailure(failure: OrderFailure): void {
  submitError.textContent = describeOrderFailure(failure);
  whatsappFallback.hidden = !('retryAfterSeconds' in failure);
  submitButton.textContent = 'Tentar de novo';
  submitButton.focus();
}

/** Appends the cart to the link's message, which is its last query parameter. */
function bindWhatsappFallback(): void {
  const link = whatsappFallback.querySelector('a');
  if (!link) return;
  const greetingUrl = link.href;
  subscribeToCart((lines) => {
    link.href = greetingUrl + encodeURIComponent(`\n${formatOrderLines(lines)}`);
  });
}

bindPhotoFallback();
bindCartSteppers();
bindCart();
bindWhatsappFallback();
bindCheckoutFields();
bindBackLink();
getElement('#checkout-form').addEventListener('submit', submitOrder);
for (const button of [submitButton, getElement('#confirm-button')]) {
  button.addEventListener('click', (event) => {
    // The second tap of a double tap must not answer a notice that the shopper has not read.
    if (event.detail > 1) event.preventDefault();
  });
}
