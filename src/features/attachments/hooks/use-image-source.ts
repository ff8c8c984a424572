import { skipToken, useQuery } from "@tanstack/react-query";
import type { ImageSource } from "expo-image";
import { useMemo } from "react";

import { getAuthorizationHeaders, queryKeys, useApi } from "@/api";
import { useServices } from "@/services";

import type { DraftAttachment } from "../lib/draft-attachment";

/** Prefers the device copy, which needs no connection. Returns null while it is looked up. */
export function useImageSource(
  { localName, url }: DraftAttachment,
  size: "thumbnail" | "full",
): ImageSource | null {
  const { sessionStore } = useApi();
  const { files } = useServices();
  const { data: localUri, isLoading } = useQuery({
    queryKey: queryKeys.deviceCopy(localName),
    queryFn: localName ? () => files.getUri(localName) : skipToken,
    meta: { persist: false },
    gcTime: 0,
  });

  return useMemo(() => {
    if (localUri) return { uri: localUri };
    if (isLoading || !url) return null;
    const uri = size === "thumbnail" ? `${url}?size=thumbnail` : url;
    return { uri, headers: getAuthorizationHeaders(sessionStore) };
  }, [isLoading, localUri, sessionStore, size, url]);
}
