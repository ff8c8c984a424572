import { useQuery } from "@tanstack/react-query";
import { useCalendars } from "expo-localization";

import { queryKeys, useApi, useOptionalUser, type Schemas, type User } from "@/api";
import { useTranslation } from "@/i18n";
import { usePreferences } from "@/lib/preferences";

/**
 * Refreshes the stored user, and tells the server which language and time zone to write emails in.
 * As a query it runs again on foreground, on reconnect and when either value changes.
 */
export function useProfileSync(): void {
  const { client, sessionStore } = useApi();
  const userId = useOptionalUser()?.id;
  const language = usePreferences((preferences) => preferences.language);
  const { language: resolvedLanguage } = useTranslation();
  const [{ timeZone }] = useCalendars();

  useQuery({
    queryKey: [...queryKeys.profile, userId, language, resolvedLanguage, timeZone],
    enabled: userId !== undefined,
    meta: { persist: false },
    async queryFn({ signal }) {
      async function sendUpdate(update: Schemas["ProfileUpdate"]): Promise<User> {
        return (await client.patch<User>("/me", update, { signal })).data;
      }

      let { data: user } = await client.get<User>("/me", { signal });
      if (user.language !== language || user.resolvedLanguage !== resolvedLanguage) {
        user = await sendUpdate({ language, resolvedLanguage });
      }
      await sessionStore.getState().updateUser(user);
      // Last and on its own, because the server refuses a zone name that it does not know.
      if (timeZone && user.timeZone !== timeZone) user = await sendUpdate({ timeZone });
      return user;
    },
  });
}
