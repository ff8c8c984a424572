import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMemo } from "react";

import { useAccountData, useOptionalUser } from "@/api";

import { getConsentKey, getTextKey } from "../lib/storage-keys";

/** Removes the account's stored text and consent on sign-out, while the screen is not mounted. */
export function usePhotoDraftCleanup(): void {
  const accountId = useOptionalUser()?.id;
  const accountData = useMemo(() => {
    const keys = accountId ? [getTextKey(accountId), getConsentKey(accountId)] : [];
    return { clear: () => AsyncStorage.multiRemove(keys) };
  }, [accountId]);
  useAccountData(accountData);
}
