import { getElement } from './dom';

const TOAST_DURATION_MS = 6000;

let timeoutId: number | undefined;

export function showToast(message: string): void {
  const toast = getElement('#toast');
  toast.textContent = message;
  window.clearTimeout(timeoutId);
  timeoutId = window.setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}
