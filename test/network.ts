import { onlineManager } from "@tanstack/react-query";
import { act } from "@testing-library/react-native";

type Outcome =
  /** The request never reaches the server. */
  | "unreachable"
  /** The server applies the request, and its response is lost. */
  | "lose-response"
  /** The request stays pending until it is aborted or the interception is removed. */
  | "hang"
  /** The app receives this response, and the server receives nothing. */
  | Response
  /** The app receives this problem, and the server receives nothing. */
  | { status: number; code: string; [member: string]: unknown };

type Interception = {
  method: string;
  path: string | RegExp;
  outcome: Outcome;
  removed: Promise<void>;
};

export const OFFLINE_MESSAGE = "You're offline — try again when connected.";

// Under Node, axios sends its requests through the global fetch.
const { fetch: realFetch } = globalThis;
const interceptions = new Set<Interception>();

export async function setOnline(isOnline: boolean): Promise<void> {
  await act(() => onlineManager.setOnline(isOnline));
}

/** Applies `outcome` to the app's matching requests until the returned function is called. */
export function interceptRequests(
  method: string,
  path: string | RegExp,
  outcome: Outcome,
): () => void {
  let notifyRemoved: () => void;
  const removed = new Promise<void>((resolve) => (notifyRemoved = resolve));
  const interception = { method, path, outcome, removed };
  interceptions.add(interception);
  globalThis.fetch = fetchWithInterceptions;
  return () => {
    interceptions.delete(interception);
    notifyRemoved();
  };
}

export function resetNetwork(): void {
  interceptions.clear();
  globalThis.fetch = realFetch;
  onlineManager.setOnline(true);
}

async function fetchWithInterceptions(...args: Parameters<typeof fetch>): Promise<Response> {
  const request = new Request(...args);
  const { pathname } = new URL(request.url);
  const interception = [...interceptions].find(
    ({ method, path }) =>
      method === request.method &&
      (typeof path === "string" ? path === pathname : path.test(pathname)),
  );
  if (!interception) return realFetch(request);

  const { outcome, removed } = interception;
  if (outcome instanceof Response) return outcome.clone();
  if (typeof outcome === "object") {
    return new Response(JSON.stringify(outcome), { status: outcome.status });
  }
  if (outcome === "hang") {
    const aborted = new Promise((resolve) => request.signal.addEventListener("abort", resolve));
    await Promise.race([removed, aborted]);
    return realFetch(request);
  }
  if (outcome === "lose-response") await realFetch(request);
  throw new TypeError("fetch failed");
}
