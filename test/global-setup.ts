import { startDevServer, type DevServer } from "./dev-server";

declare global {
  var devServer: DevServer | undefined;
}

/** One server serves the whole run. Tests stay apart by using unique emails. */
export default async function setUpDevServer(): Promise<void> {
  globalThis.devServer = await startDevServer();
  process.env.EXPO_PUBLIC_API_URL = globalThis.devServer.url;
}
