import AsyncStorage from "@react-native-async-storage/async-storage";
import { userEvent, waitFor } from "@testing-library/react-native";
import { getMockContext, renderRouter } from "expo-router/testing-library";

import { createApi, getApiUrl, type Api, type Session } from "@/api";
import { SESSION_TOKEN_KEY, SESSION_USER_KEY } from "@/api/session-store";
import { AppProviders } from "@/features/shell/components/app-providers";
import { setPreferences, type LanguagePreference } from "@/lib/preferences";

import { createFakeServices, type FakeServices } from "./fake-services";
import { createServerClient } from "./server-client";

const ROUTES_DIRECTORY = "./src/app";

// With a cold cache, transforming the routes can take minutes. At import no timeout is running.
const routes = getMockContext(ROUTES_DIRECTORY);
for (const routePath of routes.keys()) routes(routePath);

export const server = createServerClient(getApiUrl());

type RenderAppOptions = {
  route?: string;
  /** From `server.createSession()`. Without it the app starts as the stored state says. */
  session?: Session;
  language?: LanguagePreference;
  services?: FakeServices;
};

export type RenderedApp = {
  user: ReturnType<typeof userEvent.setup>;
  services: FakeServices;
  api: Api;
  getPathname(): string;
  /** Unmounts the app and starts it again with the same storage and services. */
  restart(route?: string): Promise<RenderedApp>;
};

/** Renders the whole app against the dev server, and waits until its first screen is mounted. */
export async function renderApp({
  route = "/",
  session,
  language,
  services = createFakeServices(),
}: RenderAppOptions = {}): Promise<RenderedApp> {
  if (language) setPreferences({ language });
  if (session) {
    await services.secureStorage.setItem(SESSION_TOKEN_KEY, session.sessionToken);
    await AsyncStorage.setItem(SESSION_USER_KEY, JSON.stringify(session.user));
  }

  // A timer that the app set under the fake timers of `renderRouter` would never fire,
  // so the app starts only after they are gone.
  const realTimers = Promise.withResolvers<void>();
  const idleApi = createApi(services.secureStorage);
  const api: Api = { ...idleApi, start: () => realTimers.promise.then(idleApi.start) };
  const view = await renderRouter(ROUTES_DIRECTORY, {
    initialUrl: route,
    wrapper: ({ children }) => (
      <AppProviders services={services} api={api}>
        {children}
      </AppProviders>
    ),
  });
  // `renderRouter` installs fake timers, under which `findBy` times out before the server responds.
  jest.useRealTimers();
  realTimers.resolve();
  await waitFor(() => expect(view.toJSON()).not.toBeNull());

  return {
    user: userEvent.setup(),
    services,
    api,
    getPathname: view.getPathname,
    async restart(nextRoute) {
      await view.unmount();
      return renderApp({ route: nextRoute, services });
    },
  };
}
