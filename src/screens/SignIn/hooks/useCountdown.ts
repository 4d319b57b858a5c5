import { useEffect, useState } from 'react';

/** Counts down by the clock, because timers pause while the user is in the mail app. */
export function useCountdown(durationSeconds: number) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [now, setNow] = useState(startedAt);
  const elapsedSeconds = Math.max(0, Math.floor((now - startedAt) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setNow(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isRunning]);

  return { remainingSeconds, restart: () => setStartedAt(Date.now()) };
}
