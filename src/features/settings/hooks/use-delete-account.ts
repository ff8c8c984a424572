import { useMutation } from "@tanstack/react-query";

import { getErrorMessage, useApi } from "@/api";
import { showToast } from "@/components";
import { useClearAccount } from "@/features/auth/hooks/use-clear-account";
import { useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services";

type AccountDeletion = { confirmAndDelete(): Promise<void>; isDeleting: boolean };

export function useDeleteAccount(): AccountDeletion {
  const { client, accountData } = useApi();
  const { dialogs } = useServices();
  const { t } = useTranslation();
  const clearAccount = useClearAccount();

  const deletion = useMutation({
    async mutationFn() {
      // Copied first: once the account is gone, any other request's 401 unmounts their owners.
      const dataToClear = [...accountData];
      await client.delete("/me");
      await clearAccount(dataToClear);
    },
    onSuccess: () => showToast(t("settings.deleteAccount.done")),
    onError(error) {
      playHaptic("error");
      showToast(getErrorMessage(t, error), "error");
    },
  });

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("settings.deleteAccount.title"),
      message: t("settings.deleteAccount.message"),
      cancelLabel: t("common.cancel"),
      confirmLabel: t("settings.deleteAccount.label"),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return { confirmAndDelete, isDeleting: deletion.isPending };
}
