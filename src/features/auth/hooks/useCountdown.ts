import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  startCountdown: (durationSeconds: number) => void;
}

/** Counts towards a deadline, because timers stop while the user is in their mail app. */
export function useCountdown(initialSeconds: number): Countdown {
  const [deadlineMs, setDeadlineMs] = useState(() => getDeadlineMs(initialSeconds));
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(
      () => setRemainingSeconds(getRemainingSeconds(deadlineMs)),
      millisecondsInSecond,
    );
    return () => clearInterval(timer);
  }, [deadlineMs, isRunning]);

  function startCountdown(durationSeconds: number): void {
    setDeadlineMs(getDeadlineMs(durationSeconds));
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, startCountdown };
}

function getDeadlineMs(durationSeconds: number): number {
  return Date.now() + durationSeconds * millisecondsInSecond;
}

function getRemainingSeconds(deadlineMs: number): number {
  return Math.max(0, Math.round((deadlineMs - Date.now()) / millisecondsInSecond));
}
