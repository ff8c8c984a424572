import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { openLiveConnection } from "./live-connection";
import { useSession } from "../api-context";
import { getApiUrl } from "../api-url";
import { useIsForeground, useIsOnline } from "../connectivity";
import { invalidateAgreement, invalidateAllAgreements } from "../invalidation";

/** Refetches what other people change, while the app is signed in, online and in the foreground. */
export function useLiveUpdates(): void {
  const queryClient = useQueryClient();
  const sessionToken = useSession(({ session }) => session?.sessionToken);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!sessionToken || !isOnline || !isForeground) return;
    return openLiveConnection({
      url: `${getApiUrl().replace(/^http/, "ws")}/live`,
      sessionToken,
      onReady: () => void invalidateAllAgreements(queryClient),
      onAgreementChanged: (agreementId) => void invalidateAgreement(queryClient, agreementId),
    });
  }, [queryClient, sessionToken, isOnline, isForeground]);
}
