import { createContext } from 'react';
import { useRequiredContext } from '../useRequiredContext';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress(): void };
}

/** Replaces the current toast. Null hides it. */
type ShowToast = (toast: Toast | null) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
