import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { toApiError, useApiClient, type Schemas } from "@/api";
import { useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";

import { recordCodeRequest, RESEND_COOLDOWN_SECONDS } from "../lib/sign-in-store";

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const client = useApiClient();
  const { language } = useTranslation();

  return useMutation({
    async mutationFn(email) {
      try {
        await client.post("/auth/code", { email, language } satisfies Schemas["SignInCodeRequest"]);
        recordCodeRequest(email, RESEND_COOLDOWN_SECONDS);
      } catch (error) {
        const { code, retryAfterSeconds } = toApiError(error);
        if (code !== "code_cooldown") throw error;
        // A cooldown means that a code was just sent, so the user can go on and enter it.
        recordCodeRequest(email, retryAfterSeconds ?? RESEND_COOLDOWN_SECONDS);
      }
    },
    onError: () => playHaptic("error"),
  });
}
