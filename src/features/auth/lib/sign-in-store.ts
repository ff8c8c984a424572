import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const RESEND_COOLDOWN_SECONDS = 60;
const CODE_LIFETIME_MS = 10 * 60_000;

type SignInState = {
  email: string;
  /** Null until a code was sent to `email`. */
  codeRequest: { resendAtMs: number; expiresAtMs: number } | null;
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

export function recordCodeRequest(email: string, cooldownSeconds: number): void {
  const now = Date.now();
  useSignInStore.setState({
    email,
    codeRequest: { resendAtMs: now + cooldownSeconds * 1000, expiresAtMs: now + CODE_LIFETIME_MS },
  });
}

/** Returns to the email step, with the email still filled in. */
export function cancelCodeRequest(): void {
  useSignInStore.setState({ codeRequest: null });
}

export function resetSignIn(): void {
  useSignInStore.setState(INITIAL_STATE);
}
