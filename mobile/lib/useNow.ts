import { useEffect, useState } from 'react';
import { useServices } from './servicesContext';

/** Returns the time in epoch milliseconds, updated every `intervalMs`. */
export function useNow(intervalMs: number): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const intervalId = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(intervalId);
  }, [clock, intervalMs]);
  return now;
}
