import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect, useState } from "react";

import type { Api } from "@/api";
import { loadIconFont } from "@/components";
import { useSignInStore } from "@/features/auth/lib/sign-in-store";
import { usePreferences } from "@/lib/preferences";
import { applyAppearance } from "@/styles/appearance";

/** Loads what the first frame needs, and returns true once it has. */
export function useStartup(api: Api): boolean {
  const [isReady, setIsReady] = useState(false);
  const appearance = usePreferences((preferences) => preferences.appearance);

  useEffect(() => {
    // Unreadable storage leaves the defaults and the sign-in screen, not an endless splash.
    void Promise.allSettled([
      api.start(),
      usePreferences.persist.rehydrate(),
      useSignInStore.persist.rehydrate(),
      loadIconFont(),
    ]).then(() => setIsReady(true));
    return api.stop;
  }, [api]);

  useEffect(() => applyAppearance(appearance), [appearance]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
