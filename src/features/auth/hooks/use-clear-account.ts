import { useApi, useCurrentUser, type AccountData } from "@/api";
import { clearAccountStorage } from "@/lib/storage-keys";
import { useServices } from "@/services";

/** Returns a function that removes the session, stored values and `accountData` from the device. */
export function useClearAccount(): (accountData: AccountData[]) => Promise<void> {
  const { sessionStore } = useApi();
  const { files } = useServices();
  const accountId = useCurrentUser().id;

  return async function clearAccount(accountData) {
    // A file that cannot be deleted must not keep the user signed in.
    await Promise.allSettled([
      ...accountData.map((data) => data.clear()),
      clearAccountStorage(accountId),
      files.clearDownloads(),
    ]);
    await sessionStore.getState().endSession("signed-out");
  };
}
