import { onlineManager } from "@tanstack/react-query";
import axios, { isAxiosError, isCancel, type AxiosInstance } from "axios";

import { ApiError, toApiError } from "./api-error";
import { getApiUrl } from "./api-url";
import type { ReceiptTokens } from "./receipt-tokens";
import { getAuthorizationHeaders, type SessionStore } from "./session-store";

export const REQUEST_TIMEOUT_MS = 15_000;

export function requireOnline(): void {
  if (!onlineManager.isOnline()) throw new ApiError({ code: "offline" });
}

/** Every request rejects with an `ApiError`, except one that its caller cancelled. */
export function createApiClient(
  sessionStore: SessionStore,
  receiptTokens: ReceiptTokens,
): AxiosInstance {
  const client = axios.create({
    baseURL: getApiUrl(),
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  function getAuthorization(): string | undefined {
    return getAuthorizationHeaders(sessionStore).Authorization;
  }

  client.interceptors.request.use((config) => {
    requireOnline();
    config.headers.Authorization ??= getAuthorization();
    config.headers.set(receiptTokens.getHeaders(config.url ?? ""));
    return config;
  });

  client.interceptors.response.use(
    (response) => {
      // The caller would put the previous account's data into the current account's cache.
      const authorization = response.config.headers.Authorization;
      if (authorization && authorization !== getAuthorization()) {
        throw new ApiError({ code: "session_invalid" });
      }
      return response;
    },
    async (error: unknown) => {
      if (isCancel(error)) throw error;
      if (isAxiosError(error) && error.response?.status === 401) {
        // A late response to a previous session's request must not end the current session.
        const authorization = getAuthorization();
        if (authorization && error.config?.headers.Authorization === authorization) {
          await sessionStore.getState().endSession("expired");
        }
      }
      throw toApiError(error);
    },
  );

  return client;
}
