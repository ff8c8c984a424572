// These two must run before any other module: Fast Refresh, then the themes that styles read.
import "@expo/metro-runtime";
import "@/styles/unistyles";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useState, type ReactElement } from "react";

import { createApi, watchConnectivity } from "@/api";
import { AppProviders } from "@/features/shell/components/app-providers";
import type { Services } from "@/services";

const routes = require.context("./app");

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  watchConnectivity();

  function App(): ReactElement {
    // Android remounts the root when it recreates the activity, and a stopped `Api` cannot restart.
    const [api] = useState(() => createApi(services.secureStorage));
    return (
      <AppProviders services={services} api={api}>
        <ExpoRoot context={routes} />
      </AppProviders>
    );
  }

  registerRootComponent(App);
}
