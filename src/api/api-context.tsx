import { QueryClientProvider } from "@tanstack/react-query";
import type { AxiosInstance } from "axios";
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { useStore } from "zustand";

import type { AccountData, Api } from "./create-api";
import type { SessionState } from "./session-store";
import type { User } from "./types";

const ApiContext = createContext<Api | null>(null);

export function ApiProvider({ api, children }: { api: Api; children: ReactNode }): ReactElement {
  return (
    <ApiContext value={api}>
      <QueryClientProvider client={api.queryClient}>{children}</QueryClientProvider>
    </ApiContext>
  );
}

export function useApi(): Api {
  const api = use(ApiContext);
  if (!api) throw new Error("useApi was called outside an ApiProvider");
  return api;
}

export function useApiClient(): AxiosInstance {
  return useApi().client;
}

export function useSession<Value>(selector: (state: SessionState) => Value): Value {
  return useStore(useApi().sessionStore, selector);
}

export function useOptionalUser(): User | null {
  return useSession((state) => state.session?.user ?? null);
}

/** For protected screens. */
export function useCurrentUser(): User {
  const user = useOptionalUser();
  // A protected screen can render once more after sign-out, while it is being removed.
  const [initialUser] = useState(user);
  const currentUser = user ?? initialUser;
  if (!currentUser) throw new Error("useCurrentUser was called without a session");
  return currentUser;
}

/** Makes `data` take part in sign-out while the calling component is mounted. */
export function useAccountData(data: AccountData): void {
  const { accountData } = useApi();
  useEffect(() => {
    accountData.add(data);
    return () => void accountData.delete(data);
  }, [accountData, data]);
}
