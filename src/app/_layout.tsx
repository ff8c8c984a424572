import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useOptionalUser } from "@/api";
import { NavigationFrame } from "@/features/shell/components/navigation-frame";
import * as stack from "@/features/shell/lib/stack-options";

export { CrashScreen as ErrorBoundary } from "@/features/shell/screens/crash-screen";

// A route that is missing from this list is reachable without signing in.
export default function RootLayout(): ReactElement {
  const user = useOptionalUser();
  const hasProfile = Boolean(user?.displayName);

  return (
    <NavigationFrame>
      <Stack screenOptions={stack.SCREEN_OPTIONS} screenLayout={stack.renderScreenLayout}>
        <Stack.Protected guard={hasProfile} redirectTo={user ? "display-name" : "welcome"}>
          <Stack.Screen name="(tabs)" options={stack.HEADERLESS_OPTIONS} />
        </Stack.Protected>

        <Stack.Protected guard={!user} redirectTo={hasProfile ? "(tabs)" : "display-name"}>
          <Stack.Screen name="welcome" options={stack.HEADERLESS_OPTIONS} />
        </Stack.Protected>

        <Stack.Protected
          guard={Boolean(user) && !hasProfile}
          redirectTo={user ? "(tabs)" : "welcome"}
        >
          <Stack.Screen name="display-name" options={stack.HEADERLESS_OPTIONS} />
        </Stack.Protected>

        <Stack.Screen name="attachment" options={stack.VIEWER_OPTIONS} />
      </Stack>
    </NavigationFrame>
  );
}
