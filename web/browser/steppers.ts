// A stepper inside a `data-product` element edits that product's line in the cart.

import { getQuantity, type CartLine, type CartProduct } from '../cart';
import { formatStepperLabels } from '../stepperLabels';
import { changeQuantity } from './cartStore';
import { delegateClick, getElement, listElements, setText } from './dom';

/** Stepper clicks are ignored for this long after a row is removed, since the next row takes its position. */
const DOUBLE_TAP_MS = 400;

/** Returns the product of the closest `data-product` element. */
export function readProduct(element: HTMLElement): CartProduct {
  return JSON.parse(element.closest<HTMLElement>('[data-product]')?.dataset.product ?? '');
}

export function renderStepper(container: HTMLElement, quantity: number): void {
  const stepper = getElement('.stepper', container);
  stepper.classList.toggle('active', quantity > 0);
  setText(getElement('span', stepper), quantity > 0 ? String(quantity) : '');
}

export function labelStepper(container: HTMLElement, productName: string): void {
  const labels = formatStepperLabels(productName);
  getElement('[data-step="-1"]', container).setAttribute('aria-label', labels.decrement);
  getElement('[data-step="1"]', container).setAttribute('aria-label', labels.increment);
}

export function renderCartSteppers(lines: readonly CartLine[]): void {
  for (const container of listElements('[data-product]')) {
    renderStepper(container, getQuantity(lines, readProduct(container).productRef));
  }
}

export function bindCartSteppers(): void {
  let rowRemovedAtMs = -Infinity;
  delegateClick('[data-product] [data-step]', (button) => {
    if (performance.now() - rowRemovedAtMs < DOUBLE_TAP_MS) return;
    changeQuantity(readProduct(button), Number(button.dataset.step));
    if (!button.isConnected) rowRemovedAtMs = performance.now();
  });
}
