export const STALL_TIMEOUT_MS = 15_000;

/**
 * Runs a transfer and aborts its signal after `STALL_TIMEOUT_MS` without a call to
 * `reportProgress`. A fixed timeout would fail large files on slow connections.
 */
export async function runWithStallTimeout<Result>(
  transfer: (signal: AbortSignal, reportProgress: () => void) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const startTimer = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);

  let timer = startTimer();
  try {
    return await transfer(controller.signal, () => {
      clearTimeout(timer);
      timer = startTimer();
    });
  } finally {
    clearTimeout(timer);
  }
}
