import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useLiveUpdates } from "@/api";
import { useEntryRoute } from "@/features/auth/hooks/use-entry-route";
import { useProfileSync } from "@/features/auth/hooks/use-profile-sync";
import { DraftsProvider } from "@/features/drafts";
import { NavigationFrame } from "@/features/shell/components/navigation-frame";
import { renderScreenLayout } from "@/features/shell/components/screen-layout";
import * as stack from "@/features/shell/lib/stack-options";

export { CrashScreen as ErrorBoundary } from "@/features/shell/screens/crash-screen";

// A screen that a link opens on a cold start gets the tabs beneath it, for back to return to.
export const unstable_settings = { anchor: "(tabs)" };

// A route that is missing from this list is reachable without signing in. `dangerouslySingular`
// keeps a double tap from opening a screen twice: two Editors would overwrite each other's text.
export default function RootLayout(): ReactElement {
  const entryRoute = useEntryRoute();
  useProfileSync();
  useLiveUpdates();

  return (
    <DraftsProvider>
      <NavigationFrame>
        <Stack screenOptions={stack.SCREEN_OPTIONS} screenLayout={renderScreenLayout}>
          <Stack.Protected guard={entryRoute === "(tabs)"} redirectTo={entryRoute}>
            <Stack.Screen name="(tabs)" options={stack.HEADERLESS_OPTIONS} />
            <Stack.Screen name="agreements/[id]/index" dangerouslySingular />
            <Stack.Screen name="photo-draft" options={stack.MODAL_OPTIONS} dangerouslySingular />
            <Stack.Screen name="search" dangerouslySingular />
            <Stack.Screen name="editor" options={stack.MODAL_OPTIONS} dangerouslySingular />
            <Stack.Screen name="settings/about" dangerouslySingular />
            <Stack.Screen name="settings/name" dangerouslySingular />
            <Stack.Screen name="settings/payment-methods" dangerouslySingular />
          </Stack.Protected>

          <Stack.Protected guard={entryRoute === "welcome"} redirectTo={entryRoute}>
            <Stack.Screen name="welcome" options={stack.HEADERLESS_OPTIONS} />
          </Stack.Protected>
          <Stack.Protected guard={entryRoute === "sign-in-code"} redirectTo={entryRoute}>
            <Stack.Screen name="sign-in-code" />
          </Stack.Protected>
          <Stack.Protected guard={entryRoute === "display-name"} redirectTo={entryRoute}>
            <Stack.Screen name="display-name" options={stack.HEADERLESS_OPTIONS} />
          </Stack.Protected>

          <Stack.Screen name="a/[shareToken]" dangerouslySingular />
          <Stack.Screen name="agreements/[id]/versions/[version]" dangerouslySingular />
          <Stack.Screen name="attachment" options={stack.VIEWER_OPTIONS} />
        </Stack>
      </NavigationFrame>
    </DraftsProvider>
  );
}
