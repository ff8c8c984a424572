import type { ReactElement, ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ApiProvider, type Api } from "@/api";
import { TranslationProvider } from "@/i18n";
import { ServicesProvider, type Services } from "@/services";

import { useStartup } from "../hooks/use-startup";

type AppProvidersProps = { services: Services; api: Api; children: ReactNode };

/** Renders nothing, behind the splash screen, until the stored state is loaded. */
export function AppProviders({ services, api, children }: AppProvidersProps): ReactElement | null {
  if (!useStartup(api)) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ServicesProvider services={services}>
          <ApiProvider api={api}>
            <TranslationProvider>{children}</TranslationProvider>
          </ApiProvider>
        </ServicesProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
