import { openLiveConnection } from "./live-connection";

class FakeSocket {
  static instances: FakeSocket[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor() {
    FakeSocket.instances.push(this);
  }
}

const ABNORMAL_CLOSE = { code: 1006 };

function getLastSocket(): FakeSocket {
  return FakeSocket.instances.at(-1)!;
}

function openConnection(): { close(): void; onReady: jest.Mock } {
  const onReady = jest.fn();
  const options = { url: "ws://127.0.0.1/live", sessionToken: "token", onAgreementChanged() {} };
  return { close: openLiveConnection({ ...options, onReady }), onReady };
}

function completeHandshake(): void {
  getLastSocket().onmessage?.({ data: JSON.stringify({ type: "ready" }) });
}

function measureRetryDelay(): number {
  const closeTime = Date.now();
  getLastSocket().onclose?.(ABNORMAL_CLOSE);
  jest.advanceTimersToNextTimer();
  return Date.now() - closeTime;
}

beforeEach(() => {
  FakeSocket.instances = [];
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(1);
  jest.spyOn(globalThis, "WebSocket").mockImplementation(() => new FakeSocket() as never);
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test("doubles the retry delay up to 30 seconds", () => {
  openConnection();

  const delays = Array.from({ length: 7 }, measureRetryDelay);

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test("resets the retry delay after a handshake", () => {
  openConnection();
  measureRetryDelay();
  measureRetryDelay();

  completeHandshake();

  expect(measureRetryDelay()).toBe(1000);
});

test("reports every handshake, so that missed changes are fetched", () => {
  const { onReady } = openConnection();
  completeHandshake();

  measureRetryDelay();
  completeHandshake();

  expect(onReady).toHaveBeenCalledTimes(2);
});

test("replaces a socket whose handshake times out", () => {
  openConnection();

  jest.advanceTimersByTime(16_000);

  expect(FakeSocket.instances.map(({ close }) => close.mock.calls.length)).toEqual([1, 0]);
});

test("does not retry with a session that the server rejected", () => {
  openConnection();

  getLastSocket().onclose?.({ code: 4401 });

  expect(jest.getTimerCount()).toBe(0);
});

test("cancels a pending retry when it is closed", () => {
  const { close } = openConnection();
  getLastSocket().onclose?.(ABNORMAL_CLOSE);

  close();

  expect(jest.getTimerCount()).toBe(0);
});
