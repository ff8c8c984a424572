import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { ApiError, getErrorMessage, useApi, type TransferDependencies } from "@/api";
import { showToast } from "@/components";
import { useTranslation, type TranslationKey } from "@/i18n";
import { playHaptic } from "@/lib/haptics";
import { useServices, type SharedFile } from "@/services";

export type FileShareMutation = UseMutationResult<void, Error, void>;

/** Opens the share sheet with the file of `loadFile`. `failureKey` is for an error without a code. */
export function useShareFile(
  loadFile: (dependencies: TransferDependencies) => Promise<SharedFile>,
  failureKey: TranslationKey = "errors.codes.unknown",
): FileShareMutation {
  const { t } = useTranslation();
  const api = useApi();
  const { files, shareSheet } = useServices();

  return useMutation({
    mutationFn: async () => shareSheet.shareFile(await loadFile({ api, files })),
    onError(error) {
      playHaptic("error");
      showToast(error instanceof ApiError ? getErrorMessage(t, error) : t(failureKey), "error");
    },
  });
}
