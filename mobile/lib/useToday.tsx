import { addDays, toCalendarDate, toLocalDate, type CalendarDate } from '@freguesia/domain/calendarDate';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useServices } from './servicesContext';
import { useAppResume } from './useAppResume';
import { useRequiredContext } from './useRequiredContext';

const TodayContext = createContext<CalendarDate | null>(null);

export function TodayProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  const today = toCalendarDate(now);

  useAppResume(() => setNow(clock.now()));
  useEffect(() => {
    const msUntilMidnight = toLocalDate(addDays(today, 1)).getTime() - now;
    const timeoutId = setTimeout(() => setNow(clock.now()), msUntilMidnight);
    return () => clearTimeout(timeoutId);
  }, [clock, now, today]);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the phone's date, which moves on at midnight and on resume. */
export function useToday(): CalendarDate {
  return useRequiredContext(TodayContext, 'TodayContext');
}
