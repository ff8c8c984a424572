import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { useIsOnline } from "@/api";
import { ErrorBanner, OfflineBanner } from "@/components";

/** Says why the cached data of `query` may be out of date. */
export function StalenessBanner({ query }: { query: UseQueryResult }): ReactElement {
  return useIsOnline() ? (
    <ErrorBanner error={query.error} onRetry={query.refetch} />
  ) : (
    <OfflineBanner />
  );
}
