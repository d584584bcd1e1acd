import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatDayLabel } from '@freguesia/domain/dateFormat';
import type { ReactElement } from 'react';
import { usePickDate } from '../../lib/overlays/datePickerContext';
import { useToday } from '../../lib/useToday';
import type { FieldFrameProps } from './FieldFrame';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldFrameProps {
  value: CalendarDate;
  onChange(date: CalendarDate): void;
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

export function DateField({ value, onChange, minimumDate, maximumDate, ...frameProps }: DateFieldProps): ReactElement {
  const pickDate = usePickDate();
  const today = useToday();

  async function changeDate(): Promise<void> {
    const date = await pickDate({ title: frameProps.label, initialDate: value, minimumDate, maximumDate });
    if (date) onChange(date);
  }

  return <SelectField {...frameProps} icon="calendar" valueText={formatDayLabel(value, today)} onPress={changeDate} />;
}
