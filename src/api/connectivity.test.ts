import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { AppState, type AppStateStatus } from "react-native";

import { watchConnectivity } from "./connectivity";

const netInfo = jest.mocked(NetInfo);

function emitNetworkState(isConnected: boolean | null): void {
  netInfo.addEventListener.mock.lastCall?.[0]({ isConnected } as NetInfoState);
}

function emitAppState(state: AppStateStatus): void {
  jest.mocked(AppState.addEventListener<"change">).mock.lastCall?.[1](state);
}

beforeEach(() => {
  jest.spyOn(AppState, "addEventListener").mockReturnValue({ remove() {} });
  watchConnectivity();
});

test.each([
  [false, false],
  [true, true],
  [null, true],
])("isConnected %s sets the online state to %s", (isConnected, expected) => {
  onlineManager.setOnline(!expected);

  emitNetworkState(isConnected);

  expect(onlineManager.isOnline()).toBe(expected);
});

test("the app is not focused in the background", () => {
  emitAppState("background");

  expect(focusManager.isFocused()).toBe(false);
});

test("a connection that returned in the background is detected in the foreground", async () => {
  emitNetworkState(false);
  emitAppState("background");

  emitAppState("active");

  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});

test("the app stays offline in the foreground while the server is unreachable", async () => {
  const request = jest.spyOn(axios, "get").mockRejectedValueOnce(new Error("Network Error"));
  emitNetworkState(false);

  await act(async () => emitAppState("active"));

  expect(request).toHaveBeenCalled();
  expect(onlineManager.isOnline()).toBe(false);
});
