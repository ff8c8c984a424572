import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import axios from "axios";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { REQUEST_TIMEOUT_MS } from "./api-client";
import { getApiUrl } from "./api-url";

/** Ties TanStack Query's online and focus state to the device's. */
export function watchConnectivity(): void {
  // NetInfo's reachability probe calls a third party, and says nothing about our server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active" && !onlineManager.isOnline()) void detectReconnection();
      setFocused(state === "active");
    });
    return () => subscription.remove();
  });
}

/** On iOS, NetInfo can miss a connection that returned in the background, even when refreshed. */
async function detectReconnection(): Promise<void> {
  try {
    await axios.get(`${getApiUrl()}/health`, { timeout: REQUEST_TIMEOUT_MS });
    onlineManager.setOnline(true);
  } catch {
    // The device is still offline.
  }
}

/** Calls `listener` on each reconnection and return to the foreground, until unsubscribed. */
export function subscribeToResume(listener: () => void): () => void {
  const subscriptions = [onlineManager, focusManager].map((manager) =>
    manager.subscribe((isAvailable) => isAvailable && listener()),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

function subscribeToOnlineState(onChange: () => void): () => void {
  return onlineManager.subscribe(onChange);
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToFocusState, () => focusManager.isFocused());
}

function subscribeToFocusState(onChange: () => void): () => void {
  return focusManager.subscribe(onChange);
}
