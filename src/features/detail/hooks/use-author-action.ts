import { useAgreementMutation, type AgreementMutation, type Schemas } from "@/api";
import { showToast } from "@/components";

/** Repeating the same value is a retry, because it repeats the `mutationId` in `body`. */
export type AuthorAction = {
  method: "POST" | "PATCH";
  /** Relative to `/agreements/{id}/`. */
  path: string;
  body?: Schemas["MutationRequest"] | Schemas["UpdateContactRequest"];
  successMessage: string;
};

export type AuthorActionMutation = AgreementMutation<AuthorAction>;

export function useAuthorAction(agreementId: string, onDone?: () => void): AuthorActionMutation {
  return useAgreementMutation<AuthorAction>(agreementId, {
    buildRequest: ({ method, path, body }) => ({ method, url: `/${path}`, data: body }),
    onSuccess({ successMessage }) {
      onDone?.();
      showToast(successMessage, "success");
    },
  });
}
