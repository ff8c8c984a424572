import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { ErrorState, Screen } from "@/components";

/** Replaces the navigator after an error during rendering. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen hasHeader={false}>
      <ErrorState error={error} onRetry={retry} />
    </Screen>
  );
}
