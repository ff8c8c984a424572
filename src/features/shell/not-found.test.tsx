import { screen, waitFor } from "@testing-library/react-native";

import { renderApp, server } from "@test/render-app";

test("an unknown route offers a way to the start", async () => {
  const app = await renderApp({ session: await server.createSession(), route: "/no-such-route" });

  await app.user.press(await screen.findByRole("button", { name: "Go to the start" }));

  await waitFor(() => expect(app.getPathname()).toBe("/"));
});
