import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";

import { hasErrorCode, queryKeys, useApi, useOptionalUser, type Api } from "@/api";
import type { FinalizedAgreement } from "@/features/detail/lib/snapshot";

/** Loads the agreement behind a link, and logs a signed-in user's view of each version. */
export function useLink(shareToken: string): UseQueryResult<FinalizedAgreement> {
  const api = useApi();
  const userId = useOptionalUser()?.id;
  const query = useQuery({
    queryKey: queryKeys.link(shareToken),
    queryFn: ({ signal }) => fetchLinkedAgreement(api, shareToken, signal),
  });

  const viewedVersion = query.data?.viewerRole === "author" ? undefined : query.data?.version;
  useEffect(() => {
    if (!userId || !viewedVersion) return;
    // The event only informs the author, so its failure must not disturb the reader.
    api.client.post(`/links/${shareToken}/views`).catch(() => undefined);
  }, [api, shareToken, userId, viewedVersion]);

  return query;
}

/** A stored receipt turns a visitor into a party. */
async function fetchLinkedAgreement(
  { client, receiptTokens }: Api,
  shareToken: string,
  signal: AbortSignal,
): Promise<FinalizedAgreement> {
  const { data: linkView } = await client.get<FinalizedAgreement>(`/links/${shareToken}`, {
    signal,
  });
  if (linkView.viewerRole !== "visitor" || !(await receiptTokens.restore(linkView.id)))
    return linkView;

  try {
    const { data: partyView } = await client.get<FinalizedAgreement>(`/agreements/${linkView.id}`, {
      signal,
    });
    // Someone who was removed and holds the new link may have been added again.
    return partyView.viewerRemoved ? linkView : partyView;
  } catch (error) {
    if (!hasErrorCode(error, "not_found")) throw error;
    // Resetting a slot revokes its receipt.
    await receiptTokens.remove(linkView.id);
    return linkView;
  }
}
