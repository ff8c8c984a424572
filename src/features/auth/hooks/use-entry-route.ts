import { useOptionalUser } from "@/api";

import { useSignInStore } from "../lib/sign-in-store";

type EntryRoute = "welcome" | "sign-in-code" | "display-name" | "(tabs)";

/** Returns the sign-in step that the user is at. The root layout allows that step only. */
export function useEntryRoute(): EntryRoute {
  const user = useOptionalUser();
  const isAwaitingCode = useSignInStore((state) => state.codeRequest !== null);
  if (user) return user.displayName ? "(tabs)" : "display-name";
  return isAwaitingCode ? "sign-in-code" : "welcome";
}
