import { formatPhone, parsePhone } from '@freguesia/domain/phone';
import {
  CHECKOUT_FIELD_NAMES,
  CHECKOUT_FIELD_PARSERS,
  type CheckoutFieldName,
  type CheckoutValues,
} from '../checkoutFields';
import { getElement, setText } from './dom';
import { readShopperState, subscribeToExternalChanges, updateShopperState } from './shopperStorage';

/** Fills the fields from storage, and stores each edit so that a reload loses nothing. */
export function bindCheckoutFields(): void {
  restoreValues();
  subscribeToExternalChanges(restoreValues);
  for (const fieldName of CHECKOUT_FIELD_NAMES) {
    const control = getControl(fieldName);
    control.addEventListener('input', () => {
      storeValue(fieldName);
      if (control.getAttribute('aria-invalid') === 'true') validateField(fieldName);
    });
  }
  getControl('shopperPhone').addEventListener('change', formatPhoneField);
}

/** Returns the normalized values. When any is invalid, shows the errors, focuses the first and returns null. */
export function validateCheckoutFields(): CheckoutValues | null {
  const shopperName = validateField('shopperName');
  const shopperPhone = validateField('shopperPhone');
  const note = validateField('note');
  if (shopperName !== null && shopperPhone !== null && note !== null) return { shopperName, shopperPhone, note };

  const firstInvalidControl = getElement('[aria-invalid="true"]');
  firstInvalidControl.focus();
  firstInvalidControl.scrollIntoView({ block: 'center' });
  return null;
}

function getControl(fieldName: CheckoutFieldName): HTMLInputElement | HTMLTextAreaElement {
  return getElement<HTMLInputElement | HTMLTextAreaElement>(`#${fieldName}`);
}

function validateField(fieldName: CheckoutFieldName): string | null {
  const control = getControl(fieldName);
  const result = CHECKOUT_FIELD_PARSERS[fieldName](control.value);
  const isValid = 'value' in result;
  control.setAttribute('aria-invalid', String(!isValid));
  setText(getElement(`#${fieldName}-error`), isValid ? '' : result.errorMessage);
  return isValid ? result.value : null;
}

function restoreValues(): void {
  const { checkoutValues } = readShopperState();
  for (const fieldName of CHECKOUT_FIELD_NAMES) getControl(fieldName).value = checkoutValues[fieldName];
}

function storeValue(fieldName: CheckoutFieldName): void {
  const { checkoutValues } = readShopperState();
  updateShopperState({ checkoutValues: { ...checkoutValues, [fieldName]: getControl(fieldName).value } });
}

/** Shows the number as it was understood, so that the shopper can check it. */
function formatPhoneField(): void {
  const control = getControl('shopperPhone');
  const result = parsePhone(control.value);
  if (!('value' in result)) return;
  control.value = formatPhone(result.value);
  storeValue('shopperPhone');
}
