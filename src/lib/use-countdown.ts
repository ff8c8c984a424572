import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 500;

/**
 * Returns the whole seconds left until `deadlineMs`. It reads the clock on each tick instead of
 * counting ticks, because timers are suspended while the app is in the background.
 */
export function useCountdown(deadlineMs: number): number {
  const [tick, setTick] = useState(() => ({ deadlineMs, seconds: countSecondsUntil(deadlineMs) }));

  useEffect(() => {
    const interval = setInterval(() => {
      const seconds = countSecondsUntil(deadlineMs);
      setTick({ deadlineMs, seconds });
      if (seconds === 0) clearInterval(interval);
    }, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [deadlineMs]);

  return tick.deadlineMs === deadlineMs ? tick.seconds : countSecondsUntil(deadlineMs);
}

function countSecondsUntil(deadlineMs: number): number {
  return Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
}
