import { toCalendarDate, toLocalDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DatePickerDialogProps } from '../lib/services';
import { toPickerLimits } from './datePickerLimits';

/** Opens the dialog once. The library's component reopens it, resetting the selection, whenever a callback changes. */
export function AndroidDatePickerDialog(props: DatePickerDialogProps): null {
  const closeDialog = useEffectEvent((date: CalendarDate | null) => props.onClose(date));
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(props.initialDate),
      ...toPickerLimits(props),
      onValueChange: (_event, date) => closeDialog(toCalendarDate(date)),
      onDismiss: () => closeDialog(null),
      onError: () => closeDialog(null),
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}
