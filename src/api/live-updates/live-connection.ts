import { REQUEST_TIMEOUT_MS } from "../api-client";
import type { Schemas } from "../types";

const SESSION_INVALID_CLOSE_CODE = 4401;
const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

type LiveConnectionOptions = {
  url: string;
  sessionToken: string;
  /** Runs after every handshake. Changes made while the socket was down are not replayed. */
  onReady(): void;
  onAgreementChanged(agreementId: string): void;
};

/** Keeps one socket open, reconnecting with backoff, until the returned function is called. */
export function openLiveConnection({
  url,
  sessionToken,
  onReady,
  onAgreementChanged,
}: LiveConnectionOptions): () => void {
  let socket: WebSocket;
  /** The handshake timeout while a socket connects, and the retry delay between sockets. */
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function connect(): void {
    socket = new WebSocket(url);
    timer = setTimeout(scheduleRetry, REQUEST_TIMEOUT_MS);
    socket.onopen = () => {
      socket.send(JSON.stringify({ sessionToken } satisfies Schemas["LiveClientMessage"]));
    };
    socket.onmessage = ({ data }) => handleMessage(JSON.parse(data));
    // Ending the session here would race with sign-out, so that is left to the next request's 401.
    socket.onclose = ({ code }) =>
      code === SESSION_INVALID_CLOSE_CODE ? close() : scheduleRetry();
  }

  function handleMessage(message: Schemas["LiveServerMessage"]): void {
    if (message.type === "agreementChanged") onAgreementChanged(message.agreementId);
    if (message.type === "ready") {
      clearTimeout(timer);
      failureCount = 0;
      onReady();
    }
  }

  function scheduleRetry(): void {
    close();
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    // Jitter keeps the clients of a restarted server from returning all at once.
    timer = setTimeout(connect, delayMs * (0.5 + Math.random() / 2));
  }

  function close(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  connect();
  return close;
}
