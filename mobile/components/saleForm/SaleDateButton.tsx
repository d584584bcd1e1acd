import { addDays, type CalendarDate } from '@freguesia/domain/calendarDate';
import { formatDayLabel, formatWeekdayDate } from '@freguesia/domain/dateFormat';
import type { ReactElement } from 'react';
import { usePickDate } from '../../lib/overlays/datePickerContext';
import { useSheets } from '../../lib/overlays/sheetContext';
import { useToday } from '../../lib/useToday';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { Button } from '../ui/Button';

const TITLE = 'Data da venda';

export function SaleDateButton({
  date,
  onChange,
}: {
  date: CalendarDate;
  onChange(date: CalendarDate): void;
}): ReactElement {
  const { openSheet } = useSheets();
  const pickDate = usePickDate();
  const today = useToday();
  const yesterday = addDays(today, -1);
  const label = formatDayLabel(date, today);

  async function pickOtherDate(): Promise<void> {
    const pickedDate = await pickDate({ title: TITLE, initialDate: date, maximumDate: today });
    if (pickedDate) onChange(pickedDate);
  }

  const actions: SheetAction[] = [
    { icon: 'sun', label: 'Hoje', description: formatWeekdayDate(today), onPress: () => onChange(today) },
    {
      icon: 'corner-up-left',
      label: 'Ontem',
      description: formatWeekdayDate(yesterday),
      onPress: () => onChange(yesterday),
    },
    { icon: 'calendar', label: 'Outro dia', onPress: pickOtherDate },
  ];

  return (
    <Button
      size="small"
      variant="secondary"
      icon="calendar"
      label={label}
      accessibilityLabel={`${TITLE}: ${label}`}
      onPress={() => openSheet(<ActionSheet title={TITLE} actions={actions} />)}
    />
  );
}
