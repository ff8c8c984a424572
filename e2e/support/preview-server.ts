import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import path from "node:path";

const BUILD_DIRECTORY = path.join(__dirname, "../../dev/dist");
/** What `npm run build:preview` inlines, so that one build serves dev servers on any port. */
const API_URL_PLACEHOLDER = "http://api.invalid";

const MEDIA_TYPES: Record<string, string> = {
  ".css": "text/css",
  ".html": "text/html; charset=utf-8",
  ".js": "text/javascript; charset=utf-8",
  ".json": "application/json",
};

export type PreviewServer = { url: string; stop(): void };

/** Serves the exported browser preview on a free loopback port, as a single-page app. */
export async function startPreviewServer(apiUrl: string): Promise<PreviewServer> {
  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? "/", "http://localhost");
    const extension = path.extname(pathname) || ".html";
    const filePath = path.join(BUILD_DIRECTORY, extension === ".html" ? "index.html" : pathname);
    try {
      const content = await readFile(filePath);
      response.setHeader("Content-Type", MEDIA_TYPES[extension] ?? "application/octet-stream");
      response.end(
        extension === ".js" ? content.toString().replaceAll(API_URL_PLACEHOLDER, apiUrl) : content,
      );
    } catch {
      response.writeHead(404).end(`${filePath} is missing. Run "npm run build:preview".`);
    }
  });
  await once(server.listen(0, "127.0.0.1"), "listening");

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
