import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createInterface } from "node:readline";

const BINARY_PATH = path.join(__dirname, "../server/target/debug/consta-dev-server");

export type DevServer = { url: string; stop(): Promise<void> };

/** Starts the dev server on a free loopback port, with a throwaway data directory. */
export async function startDevServer({ seed = false } = {}): Promise<DevServer> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "consta-test-"));
  const args = ["--host", "127.0.0.1", "--port", "0", "--data-directory", dataDirectory];
  const child = spawn(BINARY_PATH, seed ? [...args, "--seed"] : args);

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
    await rm(dataDirectory, { recursive: true, force: true });
  }

  return { url, stop };
}
