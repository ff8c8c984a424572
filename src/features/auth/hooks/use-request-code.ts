import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useApiClient } from "@/api";
import { useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";

import { requestCode } from "../lib/code-request";
import { recordCodeRequest } from "../lib/sign-in-store";

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const client = useApiClient();
  const { language } = useTranslation();

  return useMutation({
    async mutationFn(email) {
      recordCodeRequest(email, await requestCode(client, "/auth/code", { email, language }));
    },
    onError: () => playHaptic("error"),
  });
}
