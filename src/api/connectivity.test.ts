import NetInfo, { type NetInfoState } from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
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

test("a connection that returned in the background is detected in the foreground", () => {
  emitNetworkState(false);
  emitAppState("background");
  netInfo.refresh.mockImplementationOnce(() => {
    emitNetworkState(true);
    return netInfo.fetch();
  });

  emitAppState("active");

  expect(onlineManager.isOnline()).toBe(true);
});
