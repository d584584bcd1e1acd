import { toLocalDate } from '@freguesia/domain/calendarDate';
import type { DatePickerDialogProps } from '../lib/services';

export function toPickerLimits({ minimumDate, maximumDate }: DatePickerDialogProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate ? toLocalDate(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalDate(maximumDate) : undefined,
  };
}
