import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useCalendars } from "expo-localization";

import { useApi, type Schemas } from "@/api";
import { useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";
import { setPreferences, usePreferences } from "@/lib/preferences";

import { resetSignIn } from "../lib/sign-in-store";

/** The mutation's variable is the verification code. */
export function useSignIn(email: string): UseMutationResult<void, Error, string> {
  const { client, sessionStore } = useApi();
  const { language } = useTranslation();
  const [{ timeZone }] = useCalendars();

  return useMutation({
    async mutationFn(verificationCode) {
      const request: Schemas["SignInRequest"] = { email, verificationCode, language, timeZone };
      const { data } = await client.post<Schemas["SignInResponse"]>("/auth/verify", request);
      // The account's language applies unless one was chosen on this device.
      if (usePreferences.getState().language === "system") {
        setPreferences({ language: data.user.language });
      }
      await sessionStore.getState().startSession(data);
      resetSignIn();
    },
    onError: () => playHaptic("error"),
  });
}
