import { useEffect, useState } from "react";
import { AppState } from "react-native";

const UPDATE_INTERVAL_MS = 60_000;

/** Changes every minute and on return from the background, so that "2 min ago" stays true. */
export function useCurrentTime(): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = (): void => setNow(new Date());
    const interval = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener("change", updateTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return now;
}
