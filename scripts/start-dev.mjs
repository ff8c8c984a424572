// Builds and starts the dev server and the app's bundler. Both listen on loopback unless `--lan`
// is given, which opens them, and the dev server's test logins, to the local network.
import { spawn, spawnSync } from "node:child_process";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

const repositoryDirectory = path.join(import.meta.dirname, "..");

const { values: options } = parseArgs({
  options: {
    lan: { type: "boolean", default: false },
    "server-port": { type: "string", default: "8080" },
    "app-port": { type: "string", default: "8081" },
  },
});

function findLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!lanInterface) throw new Error("--lan needs a network interface with an IPv4 address");
  return lanInterface.address;
}

function buildDevServer() {
  console.log("Building the dev server. The first build takes several minutes.");
  const { error, status } = spawnSync("cargo", ["build", "--bin", "consta-dev-server"], {
    cwd: path.join(repositoryDirectory, "server"),
    stdio: "inherit",
  });
  if (error) console.error(`Could not run cargo (${error.message}). Is Rust installed?`);
  if (status !== 0) process.exit(status ?? 1);
}

/** When one process exits, the others are stopped and its exit code becomes ours. */
function superviseProcesses(children) {
  function stopAll() {
    for (const child of children) child.kill();
  }
  process.on("SIGINT", stopAll).on("SIGTERM", stopAll);
  for (const child of children) {
    child.on("exit", (code) => {
      process.exitCode ||= code ?? 0;
      stopAll();
    });
  }
}

const host = options.lan ? findLanAddress() : "127.0.0.1";
const apiUrl = `http://${host}:${options["server-port"]}`;

buildDevServer();

console.log(`
  App       http://localhost:${options["app-port"]}
  Mailbox   ${apiUrl}/dev/mail

  Sign in with any email and read its code in the mailbox.
  maya@example.com has sample agreements.
`);

superviseProcesses([
  spawn(
    path.join(repositoryDirectory, "server/target/debug/consta-dev-server"),
    ["--host", host, "--port", options["server-port"], "--data-directory", ".data", "--seed"],
    { cwd: repositoryDirectory, stdio: ["ignore", "inherit", "inherit"] },
  ),
  spawn(
    process.execPath,
    [
      path.join(repositoryDirectory, "node_modules/expo/bin/cli"),
      ...["start", "--dev-client", "--port", options["app-port"]],
      ...["--host", options.lan ? "lan" : "localhost", "dev"],
    ],
    {
      cwd: repositoryDirectory,
      stdio: "inherit",
      env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    },
  ),
]);
