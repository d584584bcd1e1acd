import { useEffect, useEffectEvent, useState } from 'react';

/** Runs `sendRequest`, which never rejects, on mount and on each `retry`. `result` is undefined while it runs. */
export function useRequestOnMount<Result>(sendRequest: () => Promise<Result>): {
  result: Result | undefined;
  retry(): void;
} {
  const [attempt, setAttempt] = useState<{ index: number; result?: Result }>({ index: 0 });
  const sendLatestRequest = useEffectEvent(sendRequest);
  const { index, result } = attempt;

  useEffect(() => {
    let isCurrent = true;
    void sendLatestRequest().then((newResult) => isCurrent && setAttempt({ index, result: newResult }));
    return () => {
      isCurrent = false;
    };
  }, [index]);

  return { result, retry: () => setAttempt({ index: index + 1 }) };
}
