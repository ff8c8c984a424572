import type { FileStorage } from "@/services";

import { requireOnline } from "./api-client";
import type { Api } from "./create-api";
import { getAuthorizationHeaders } from "./session-store";

export type TransferDependencies = { api: Api; files: FileStorage };

type FileRequest = {
  /** Absolute, or a path of the API. */
  url: string;
  params?: Record<string, string | null>;
  fileName: string;
};

/** Streams a response to the cache, with the API client's credentials, and returns its local URI. */
export async function downloadFile(
  { api, files }: TransferDependencies,
  { url, params, fileName }: FileRequest,
): Promise<string> {
  requireOnline();
  return files.downloadFile({
    url: api.client.getUri({ url, params }),
    headers: { ...getAuthorizationHeaders(api.sessionStore), ...api.receiptTokens.getHeaders(url) },
    fileName,
  });
}
