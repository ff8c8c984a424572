import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

/** Calls `onBlur` when another screen covers the calling component's screen. */
export function useScreenBlur(onBlur: () => void): void {
  const handleBlur = useEffectEvent(onBlur);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) handleBlur();
  }, [isFocused]);
}
