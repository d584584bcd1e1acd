// A stepper inside a `data-product` element edits that product's line in the cart.

import { getQuantity, type CartLine, type CartProduct } from '../cart';
import { changeQuantity } from './cartStore';
import { delegateClick, getElement, listElements, setText } from './dom';

/** Returns the product of the closest `data-product` element. */
export function readProduct(element: HTMLElement): CartProduct {
  return JSON.parse(element.closest<HTMLElement>('[data-product]')?.dataset.product ?? '');
}

export function renderStepper(container: HTMLElement, productName: string, quantity: number): void {
  const stepper = getElement('.stepper', container);
  stepper.classList.toggle('active', quantity > 0);
  setText(getElement('span', stepper), quantity > 0 ? String(quantity) : '');
  getElement('[data-step="-1"]', stepper).setAttribute('aria-label', `Diminuir ${productName}`);
  getElement('[data-step="1"]', stepper).setAttribute('aria-label', `Adicionar ${productName}`);
}

export function renderCartSteppers(lines: readonly CartLine[]): void {
  for (const container of listElements('[data-product]')) {
    const { productRef, name } = readProduct(container);
    renderStepper(container, name, getQuantity(lines, productRef));
  }
}

export function bindCartSteppers(): void {
  delegateClick('[data-product] [data-step]', (button) =>
    changeQuantity(readProduct(button), Number(button.dataset.step)),
  );
}
