import type { ReactElement, ReactNode } from 'react';
import { DatePickerProvider } from '../../lib/overlays/datePickerContext';
import { SheetProvider } from '../ui/SheetProvider';
import { ToastProvider } from '../ui/ToastProvider';

/** Wraps each session phase on its own, so that no sheet or toast outlives a sign-out or a suspension. */
export function OverlayProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <DatePickerProvider>
      <ToastProvider>
        <SheetProvider>{children}</SheetProvider>
      </ToastProvider>
    </DatePickerProvider>
  );
}
