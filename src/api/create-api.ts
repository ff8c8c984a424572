import { QueryClient } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";

import type { SecureStorage } from "@/services";

import { createApiClient } from "./api-client";
import { subscribeToResume } from "./connectivity";
import { persistQueries, type QueryPersistence } from "./query-persistence";
import { createReceiptTokens, type ReceiptTokens } from "./receipt-tokens";
import { createSessionRevocation } from "./session-revocation";
import { createSessionStore, type SessionStore } from "./session-store";

/** What a feature keeps on the device for the signed-in account. */
export type AccountData = {
  /** Sign-out asks first when the count is above zero. */
  countUnsyncedDrafts?(): number | Promise<number>;
  /** Runs on sign-out and account deletion. It does not run after a 401, so drafts stay. */
  clear(): Promise<void>;
};

export type Api = {
  client: AxiosInstance;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  receiptTokens: ReceiptTokens;
  accountData: Set<AccountData>;
  /** Never rejects: a request that fails is repeated on reconnection and at the next start. */
  revokeSession(sessionToken: string): Promise<void>;
  /** Restores the session and its cached queries, and follows later account changes. */
  start(): Promise<void>;
  stop(): void;
};

export function createApi(secureStorage: SecureStorage): Api {
  const sessionStore = createSessionStore(secureStorage);
  const receiptTokens = createReceiptTokens(secureStorage, sessionStore);
  const client = createApiClient(sessionStore, receiptTokens);
  const revocation = createSessionRevocation(client, secureStorage);
  const queryClient = createQueryClient();
  let persistence: QueryPersistence | undefined;
  let subscriptions: (() => void)[] = [];

  function switchAccount(accountId: string | undefined): void {
    void persistence?.erase();
    queryClient.clear();
    persistence = accountId ? persistQueries(queryClient, accountId) : undefined;
  }

  return {
    client,
    queryClient,
    sessionStore,
    receiptTokens,
    accountData: new Set([receiptTokens]),
    revokeSession: revocation.revoke,

    async start() {
      subscriptions = [
        sessionStore.subscribe(({ session }, previous) => {
          if (session?.user.id !== previous.session?.user.id) switchAccount(session?.user.id);
        }),
        subscribeToResume(revocation.revokePending),
      ];
      void revocation.revokePending();
      await sessionStore.getState().restoreSession();
      await persistence?.restored;
    },

    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      persistence?.stop();
      queryClient.clear();
    },
  };
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // With "always", a request made offline fails with the `offline` code instead of pausing,
      // so that screens have a single failure path.
      queries: { networkMode: "always", refetchOnReconnect: true, retry: false, gcTime: Infinity },
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}
