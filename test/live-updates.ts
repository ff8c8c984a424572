/**
 * Keeps the app's socket from connecting in the enclosing suite. A handshake refetches every
 * query, which would race with a test that presses "Try again" or pulls to refresh.
 */
export function disableLiveUpdatesForSuite(): void {
  let spy: jest.SpyInstance;
  beforeEach(() => {
    spy = jest
      .spyOn(globalThis, "WebSocket")
      .mockImplementation(() => ({ close() {} }) as WebSocket);
  });
  afterEach(() => spy.mockRestore());
}
