import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

/** Ties TanStack Query's online and focus state to the device's. */
export function watchConnectivity(): void {
  // NetInfo's reachability probe calls a third party, and says nothing about our server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS reports no network change that happened in the background, and the client sends no
      // request while the stored state is offline.
      if (state === "active") void NetInfo.refresh();
      setFocused(state === "active");
    });
    return () => subscription.remove();
  });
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
