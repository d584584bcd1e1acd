import type { CalendarDate } from '@freguesia/domain/calendarDate';
import { formatDayLabel } from '@freguesia/domain/dateFormat';
import type { ReactElement } from 'react';
import { usePickDate } from '../../lib/overlays/datePickerContext';
import { useToday } from '../../lib/useToday';
import { Button } from '../ui/Button';

interface PaymentDateButtonProps {
  value: CalendarDate;
  minimumDate: CalendarDate | undefined;
  onChange(date: CalendarDate): void;
}

/** A date field that fits beside a sheet's title, which leaves room above the keyboard. */
export function PaymentDateButton({ value, minimumDate, onChange }: PaymentDateButtonProps): ReactElement {
  const pickDate = usePickDate();
  const today = useToday();
  const dateLabel = formatDayLabel(value, today);

  async function changeDate(): Promise<void> {
    const date = await pickDate({ title: 'Data do pagamento', initialDate: value, minimumDate, maximumDate: today });
    if (date) onChange(date);
  }

  return (
    <Button
      size="small"
      variant="secondary"
      icon="calendar"
      label={dateLabel}
      accessibilityLabel={`Data do pagamento: ${dateLabel}`}
      onPress={changeDate}
    />
  );
}
