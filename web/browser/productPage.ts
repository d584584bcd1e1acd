import { MAX_ORDER_QUANTITY } from '@freguesia/domain/limits';
import { getQuantity } from '../cart';
import { bindBackLink } from './backLink';
import { changeQuantity, subscribeToCart } from './cartStore';
import { bindCart } from './cartView';
import { delegateClick, getElement } from './dom';
import { bindPhotoFallback } from './photoFallback';
import { bindCartSteppers, readProduct, renderStepper } from './steppers';

function bindPurchaseBar(): void {
  const addControls = getElement('#add-controls');
  const editControls = getElement('#edit-controls');
  const product = readProduct(editControls);
  let selectedQuantity = 1;
  const selectQuantity = (quantity: number): void => {
    selectedQuantity = Math.min(Math.max(quantity, 1), MAX_ORDER_QUANTITY);
    renderStepper(addControls, selectedQuantity);
  };

  selectQuantity(1);
  delegateClick('#add-controls [data-step]', (button) =>
    selectQuantity(selectedQuantity + Number(button.dataset.step)),
  );
  delegateClick('#add-button', () => {
    changeQuantity(product, selectedQuantity);
    selectQuantity(1);
    getElement('#view-cart-link').focus();
  });
  subscribeToCart((lines) => {
    const isInCart = getQuantity(lines, product.productRef) > 0;
    addControls.hidden = isInCart;
    editControls.hidden = !isInCart;
  });
}

bindPhotoFallback();
bindCartSteppers();
bindCart();
bindPurchaseBar();
bindBackLink();
