import { runWithStallTimeout, STALL_TIMEOUT_MS } from "./stall-timeout";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe("runWithStallTimeout", () => {
  test("aborts a transfer that makes no progress", async () => {
    const isAborted = await runWithStallTimeout(async (signal) => {
      jest.advanceTimersByTime(STALL_TIMEOUT_MS);
      return signal.aborted;
    });

    expect(isAborted).toBe(true);
  });

  test("lets a slow transfer run while it progresses", async () => {
    const isAborted = await runWithStallTimeout(async (signal, reportProgress) => {
      for (let step = 0; step < 5; step += 1) {
        jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
        reportProgress();
      }
      return signal.aborted;
    });

    expect(isAborted).toBe(false);
  });

  test("does not abort after the transfer has ended", async () => {
    const signal = await runWithStallTimeout(async (transferSignal) => transferSignal);
    jest.advanceTimersByTime(STALL_TIMEOUT_MS);

    expect(signal.aborted).toBe(false);
  });
});
