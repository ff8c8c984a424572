import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { CodeRequest } from "./code-request";

type SignInState = {
  email: string;
  /** Null until a code was sent to `email`. */
  codeRequest: CodeRequest | null;
};

const INITIAL_STATE: SignInState = { email: "", codeRequest: null };

/** Stored, because the system may end the app while the user reads the code in the mail app. */
export const useSignInStore = create<SignInState>()(
  persist(() => INITIAL_STATE, {
    name: "sign-in",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge(stored) {
      const state = stored as SignInState | undefined;
      return state?.codeRequest && state.codeRequest.expiresAtMs > Date.now()
        ? state
        : INITIAL_STATE;
    },
  }),
);

export function recordCodeRequest(email: string, codeRequest: CodeRequest): void {
  useSignInStore.setState({ email, codeRequest });
}

/** Returns to the email step, with the email still filled in. */
export function cancelCodeRequest(): void {
  useSignInStore.setState({ codeRequest: null });
}

export function resetSignIn(): void {
  useSignInStore.setState(INITIAL_STATE);
}
