import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { createContext, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import type { DatePickerDialogProps } from '../services';
import { useServices } from '../servicesContext';
import { useRequiredContext } from '../useRequiredContext';

/** Opens the system's date picker, and resolves to null when it is cancelled. */
type PickDate = (request: Omit<DatePickerDialogProps, 'onClose'>) => Promise<CalendarDate | null>;

const DatePickerContext = createContext<PickDate | null>(null);

export function DatePickerProvider({ children }: { children: ReactNode }): ReactElement {
  const { DatePickerDialog } = useServices();
  const [dialogProps, setDialogProps] = useState<DatePickerDialogProps | null>(null);

  const pickDate = useCallback<PickDate>((request) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setDialogProps({
        ...request,
        onClose(date) {
          setDialogProps(null);
          resolve(date);
        },
      });
    });
  }, []);

  return (
    <DatePickerContext value={pickDate}>
      {children}
      {dialogProps && <DatePickerDialog {...dialogProps} />}
    </DatePickerContext>
  );
}

export function usePickDate(): PickDate {
  return useRequiredContext(DatePickerContext, 'DatePickerContext');
}
