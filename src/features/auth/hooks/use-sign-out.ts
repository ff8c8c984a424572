import { useApi } from "@/api";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

import { useClearAccount } from "./use-clear-account";

/** Returns a function that asks first, then revokes the session and clears the account's data. */
export function useSignOut(): () => Promise<void> {
  const { sessionStore, accountData, revokeSession } = useApi();
  const { dialogs } = useServices();
  const { t } = useTranslation();
  const clearAccount = useClearAccount();

  return async function signOut() {
    const counts = await Promise.all([...accountData].map((data) => data.countUnsyncedDrafts?.()));
    const count = counts.reduce((sum: number, addend = 0) => sum + addend, 0);
    const isConfirmed = await dialogs.confirm({
      title: t("auth.signOut.title"),
      message: count > 0 ? t("auth.signOut.unsyncedMessage", { count }) : t("auth.signOut.message"),
      cancelLabel: t("common.cancel"),
      confirmLabel: t("auth.signOut.action"),
      isDestructive: count > 0,
    });
    const { session } = sessionStore.getState();
    if (!isConfirmed || !session) return;

    await clearAccount([...accountData]);
    await revokeSession(session.sessionToken);
  };
}
