import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";

const BINARY_PATH = path.join(__dirname, "../server/target/debug/consta-dev-server");

export type DevServer = { url: string; stop(): Promise<void> };

type DevServerOptions = {
  seed?: boolean;
  /** Outlives the server. The default is a temporary directory, which `stop` deletes. */
  dataDirectory?: string;
};

/** Starts the dev server on a free loopback port. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const dataDirectory =
    options.dataDirectory ?? (await mkdtemp(path.join(tmpdir(), "consta-test-")));
  const args = ["--host", "127.0.0.1", "--port", "0", "--data-directory", dataDirectory];
  const child = spawn(BINARY_PATH, options.seed ? [...args, "--seed"] : args);

  const url = await new Promise<string>((resolve, reject) => {
    let lastErrorLine = "";
    createInterface(child.stderr).on("line", (line) => (lastErrorLine = line));
    createInterface(child.stdout).on("line", (line) => {
      const listeningUrl = /listening on (http:\S+)/.exec(line)?.[1];
      if (listeningUrl) resolve(listeningUrl);
    });
    child.on("error", (cause) =>
      reject(new Error(`Cannot start ${BINARY_PATH}. Run "npm run build:dev-server".`, { cause })),
    );
    child.on("close", (code) =>
      reject(new Error(`The dev server exited with code ${code}: ${lastErrorLine}`)),
    );
  });

  async function stop(): Promise<void> {
    if (child.kill("SIGKILL")) await once(child, "exit");
    if (!options.dataDirectory) await rm(dataDirectory, { recursive: true, force: true });
  }

  return { url, stop };
}
