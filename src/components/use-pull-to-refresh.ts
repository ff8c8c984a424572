import { useState } from "react";

type PullToRefreshProps = { refreshing: boolean; onRefresh(): void };

/** Returns the props for a list or `RefreshControl`. Background refetches show no spinner. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): PullToRefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function runRefresh(): Promise<void> {
    setIsRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setIsRefreshing(false);
    }
  }

  return { refreshing: isRefreshing, onRefresh: runRefresh };
}
