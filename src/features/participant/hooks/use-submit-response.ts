import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useCalendars } from "expo-localization";

import { invalidateAgreement, toApiError, useApi, type Schemas } from "@/api";
import type { FinalizedAgreement } from "@/features/detail/lib/snapshot";
import { useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";

import type { LinkCode } from "./use-link-code";
import { verifyContentHash } from "../lib/content-hash";

type ResponseVariables = Omit<Schemas["ResponseRequest"], "contentHash" | "language" | "timeZone">;

export function useSubmitResponse(
  agreement: FinalizedAgreement,
  code: LinkCode,
  onRecorded: () => void,
): UseMutationResult<void, Error, ResponseVariables> {
  const { client, queryClient, receiptTokens } = useApi();
  const { language } = useTranslation();
  const [{ timeZone }] = useCalendars();
  const { id, shareToken, contentHash } = agreement;

  return useMutation({
    async mutationFn(response) {
      if (response.decision === "confirm") await verifyContentHash(agreement);
      const request: Schemas["ResponseRequest"] = { ...response, contentHash, language, timeZone };
      const { data } = await client.post<Schemas["Receipt"]>(
        `/links/${shareToken}/response`,
        request,
      );
      if (response.verificationCode) await receiptTokens.save(id, data.receiptToken);
    },
    async onSuccess(_, { decision }) {
      playHaptic(decision === "confirm" ? "success" : "selection");
      await invalidateAgreement(queryClient, id);
      code.discard();
      onRecorded();
    },
    async onError(error) {
      playHaptic("error");
      code.reportFailure(error);
      // After a lost response the form must stay as it is, so that the same response can be retried.
      if (toApiError(error).status !== undefined) await invalidateAgreement(queryClient, id);
    },
  });
}
