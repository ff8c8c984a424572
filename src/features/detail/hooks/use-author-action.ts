import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";

import { invalidateAgreement, queryKeys, useApiClient, type Schemas } from "@/api";
import { showToast } from "@/components";
import { playHaptic } from "@/lib/haptics";

/** Repeating the same value is a retry, because it repeats the `mutationId` in `body`. */
export type AuthorAction = {
  method: "POST" | "PATCH";
  /** Relative to `/agreements/{id}/`. */
  path: string;
  body?: Schemas["MutationRequest"] | Schemas["UpdateContactRequest"];
  successMessage: string;
};

export type AuthorActionMutation = UseMutationResult<Schemas["Agreement"], Error, AuthorAction>;

export function useAuthorAction(agreementId: string, onDone?: () => void): AuthorActionMutation {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn({ method, path, body }) {
      const url = `/agreements/${agreementId}/${path}`;
      return (await client.request<Schemas["Agreement"]>({ method, url, data: body })).data;
    },
    onSuccess(agreement, { successMessage }) {
      queryClient.setQueryData(queryKeys.agreement(agreementId), agreement);
      onDone?.();
      showToast(successMessage, "success");
    },
    onError: () => playHaptic("error"),
    // A refusal usually means that the shown record is out of date.
    onSettled: () => void invalidateAgreement(queryClient, agreementId),
  });
}
