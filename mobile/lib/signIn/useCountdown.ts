import { useState } from 'react';
import { useServices } from '../servicesContext';
import { useNow } from '../useNow';

/** Counts against the clock, because timers pause while she is in her e-mail app. */
export function useCountdown(initialSeconds: number): { remainingSeconds: number; restart(seconds: number): void } {
  const { clock } = useServices();
  const now = useNow(1000);
  const [timer, setTimer] = useState({ startTime: now, seconds: initialSeconds });
  const elapsedSeconds = Math.max(0, Math.floor((now - timer.startTime) / 1000));

  return {
    remainingSeconds: Math.max(0, timer.seconds - elapsedSeconds),
    restart: (seconds) => setTimer({ startTime: clock.now(), seconds }),
  };
}
