import { useApi, type AccountData } from "@/api";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

/** Returns a function that asks first, then revokes the session and clears the account's data. */
export function useSignOut(): () => Promise<void> {
  const { sessionStore, accountData, revokeSession } = useApi();
  const { dialogs } = useServices();
  const { t } = useTranslation();
  const leaveAccount = useLeaveAccount();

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

    await leaveAccount([...accountData]);
    await revokeSession(session.sessionToken);
  };
}

/** Returns a function that removes the session and `accountData` from the device. */
export function useLeaveAccount(): (accountData: AccountData[]) => Promise<void> {
  const { sessionStore } = useApi();
  const { files } = useServices();

  return async function leaveAccount(accountData) {
    // A file that cannot be deleted must not keep the user signed in.
    await Promise.allSettled([...accountData.map((data) => data.clear()), files.clearDownloads()]);
    await sessionStore.getState().endSession("signed-out");
  };
}
