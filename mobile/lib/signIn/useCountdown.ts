import { useEffect, useState } from 'react';
import { useServices } from '../servicesContext';

/** Counts against the clock, because timers pause while she is in her e-mail app. */
export function useCountdown(initialSeconds: number): { remainingSeconds: number; restart(seconds: number): void } {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  const [deadline, setDeadline] = useState(now + initialSeconds * 1000);

  useEffect(() => {
    const intervalId = setInterval(() => setNow(clock.now()), 1000);
    return () => clearInterval(intervalId);
  }, [clock]);

  return {
    remainingSeconds: Math.max(0, Math.ceil((deadline - now) / 1000)),
    restart(seconds) {
      const startTime = clock.now();
      setNow(startTime);
      setDeadline(startTime + seconds * 1000);
    },
  };
}
