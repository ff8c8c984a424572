import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, type StoreApi } from "zustand";

import type { SecureStorage } from "@/services";

import type { User } from "./types";

export const SESSION_TOKEN_KEY = "session-token";
export const SESSION_USER_KEY = "session-user";

export type Session = { sessionToken: string; user: User };

export type SessionState = {
  session: Session | null;
  /** The email of a session that the server rejected, so that sign-in can explain itself. */
  expiredEmail: string | null;
  restoreSession(): Promise<void>;
  startSession(session: Session): Promise<void>;
  updateUser(user: User): Promise<void>;
  endSession(reason: "signed-out" | "expired"): Promise<void>;
};

export type SessionStore = StoreApi<SessionState>;

/** The user is stored beside the token so that the app opens without a connection. */
export function createSessionStore(secureStorage: SecureStorage): SessionStore {
  return createStore<SessionState>()((set, get) => ({
    session: null,
    expiredEmail: null,

    async restoreSession() {
      const [sessionToken, userJson] = await Promise.all([
        secureStorage.getItem(SESSION_TOKEN_KEY),
        AsyncStorage.getItem(SESSION_USER_KEY),
      ]);
      // The iOS keychain outlives an uninstall, so a token without its user is not a session.
      if (sessionToken && userJson) set({ session: { sessionToken, user: JSON.parse(userJson) } });
    },

    async startSession({ sessionToken, user }) {
      await secureStorage.setItem(SESSION_TOKEN_KEY, sessionToken);
      await AsyncStorage.setItem(SESSION_USER_KEY, JSON.stringify(user));
      set({ session: { sessionToken, user }, expiredEmail: null });
    },

    async updateUser(user) {
      const { session } = get();
      if (session?.user.id !== user.id) return;
      set({ session: { ...session, user } });
      await AsyncStorage.setItem(SESSION_USER_KEY, JSON.stringify(user));
    },

    async endSession(reason) {
      const expiredEmail = reason === "expired" ? (get().session?.user.email ?? null) : null;
      set({ session: null, expiredEmail });
      await Promise.all([
        secureStorage.removeItem(SESSION_TOKEN_KEY),
        AsyncStorage.removeItem(SESSION_USER_KEY),
      ]);
    },
  }));
}

export function getAuthorizationHeaders(sessionStore: SessionStore): Record<string, string> {
  const { session } = sessionStore.getState();
  return session ? { Authorization: `Bearer ${session.sessionToken}` } : {};
}
