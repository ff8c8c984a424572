import type { AxiosInstance } from "axios";

import type { SecureStorage } from "@/services";

import { isRefusal, toApiError } from "./api-error";

const PENDING_TOKENS_KEY = "unrevoked-session-tokens";

/** Sign-out works offline, so a token stays in the keychain until the server has revoked it. */
export type SessionRevocation = {
  /** Never rejects. */
  revoke(sessionToken: string): Promise<void>;
  /** Never rejects. */
  revokePending(): Promise<void>;
};

export function createSessionRevocation(
  client: AxiosInstance,
  secureStorage: SecureStorage,
): SessionRevocation {
  // Runs share one stored list, so they must not overlap.
  let lastRun = Promise.resolve();

  function saveTokens(tokens: string[]): Promise<void> {
    return tokens.length > 0
      ? secureStorage.setItem(PENDING_TOKENS_KEY, JSON.stringify(tokens))
      : secureStorage.removeItem(PENDING_TOKENS_KEY);
  }

  /** Resolves to false when the request needs repeating. */
  function sendRevocation(sessionToken: string): Promise<boolean> {
    const headers = { Authorization: `Bearer ${sessionToken}` };
    return client.post("/auth/sign-out", undefined, { headers }).then(
      () => true,
      (error: unknown) => isRefusal(error) || toApiError(error).code === "session_invalid",
    );
  }

  async function revokeTokens(newTokens: string[]): Promise<void> {
    const storedJson = await secureStorage.getItem(PENDING_TOKENS_KEY);
    const tokens: string[] = [...JSON.parse(storedJson ?? "[]"), ...newTokens];
    if (tokens.length === 0) return;
    await saveTokens(tokens);
    const results = await Promise.all(tokens.map(sendRevocation));
    await saveTokens(tokens.filter((_, index) => !results[index]));
  }

  function enqueueRun(newTokens: string[]): Promise<void> {
    lastRun = lastRun
      .then(() => revokeTokens(newTokens))
      .catch((error: unknown) => console.warn("Session revocation storage failed", error));
    return lastRun;
  }

  return {
    revoke: (sessionToken) => enqueueRun([sessionToken]),
    revokePending: () => enqueueRun([]),
  };
}
