import { formatMoney } from '@freguesia/domain/money';
import { calculateSubtotalCents } from '@freguesia/domain/sales/saleAmounts';
import { formatCount, insertNonBreakingSpaces } from '@freguesia/domain/text';
import { countItems, getQuantity, type CartLine } from '../cart';
import { subscribeToCart } from './cartStore';
import { cloneTemplate, getElement, listElements, setText } from './dom';
import { bindRepeatOrder } from './repeatOrder';
import { readShopperState } from './shopperStorage';
import { labelStepper, renderCartSteppers } from './steppers';

const MAX_BADGE_COUNT = 99;

/** Rows are updated in place, so that a stepper keeps the focus. */
const rowsByProductRef = new Map<string, HTMLElement>();

/** Keeps the page's cart lines, totals and steppers in step with the stored cart. */
export function bindCart(): void {
  bindRepeatOrder();
  subscribeToCart((lines) => {
    renderRows(lines);
    renderCartSteppers(lines);
    renderSummary(lines);
  });
}

function renderRows(lines: readonly CartLine[]): void {
  for (const [productRef, row] of rowsByProductRef) {
    if (getQuantity(lines, productRef) > 0) continue;
    row.remove();
    rowsByProductRef.delete(productRef);
  }
  for (const line of lines) {
    const row = rowsByProductRef.get(line.productRef) ?? appendRow(line);
    row.dataset.product = JSON.stringify(line);
    labelStepper(row, line.name);
    setText(getElement('.line-name', row), insertNonBreakingSpaces(line.name));
    setText(getElement('.line-detail', row), formatMoney(line.quantity * line.unitPriceCents));
  }
}

function appendRow({ productRef, thumbnailUrl }: CartLine): HTMLElement {
  const row = cloneTemplate('#cart-line-template');
  if (thumbnailUrl) {
    getElement('.photo', row).append(Object.assign(new Image(), { alt: '', loading: 'lazy', src: thumbnailUrl }));
  }
  getElement('#cart-lines').append(row);
  rowsByProductRef.set(productRef, row);
  return row;
}

function renderSummary(lines: readonly CartLine[]): void {
  const itemCount = countItems(lines);
  const texts = {
    badge: itemCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(itemCount),
    count: formatCount(itemCount, 'item', 'itens'),
    total: formatMoney(calculateSubtotalCents(lines)),
  };
  const states = {
    filled: itemCount > 0,
    empty: itemCount === 0,
    repeatable: itemCount === 0 && readShopperState().lastOrderLines.length > 0,
  };
  for (const [name, text] of Object.entries(texts)) {
    for (const element of listElements(`[data-cart-text="${name}"]`)) setText(element, text);
  }
  for (const [name, isCurrent] of Object.entries(states)) {
    for (const element of listElements(`[data-cart-state="${name}"]`)) element.hidden = !isCurrent;
  }
}
