import "@shopify/flash-list/jestSetup";
import "react-native-gesture-handler/jestSetup";
import "react-native-unistyles/mocks";
import "@/styles/unistyles";

import { subscribe, unsubscribe } from "node:diagnostics_channel";
import type { Socket } from "node:net";
import timers from "node:timers";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

import { usePreferences } from "@/lib/preferences";

import { resetNetwork } from "./network";

// Screen readers skip an icon's glyph, but Testing Library would count it in a control's name.
jest.mock("@expo/vector-icons/Feather", () =>
  Object.assign(() => null, { loadFont: async () => undefined, getImageSource: async () => null }),
);
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
// Expo Router's testing library swaps in Reanimated's mock, which lacks the CSS animation API.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("expo-crypto", () => {
  const { createHash, randomUUID } = jest.requireActual("node:crypto");
  return {
    ...jest.requireActual("expo-crypto"),
    randomUUID,
    digestStringAsync: async (algorithm: string, data: string) =>
      createHash(algorithm.replace("-", "")).update(data).digest("hex"),
  };
});

configure({ asyncUtilTimeout: 30_000 });

// A real server responds whenever it is ready, so state updates outside `act` are expected.
beforeAll(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

// The tabs are the anchor of a linked screen and are also protected. Expo Router handles that as
// intended, by leaving them out while signed out, but warns on every such start.
const { warn: logWarning } = console;
console.warn = (message, ...args) => {
  if (!String(message).includes('skipped the anchor "(tabs)"')) logWarning(message, ...args);
};

// The garbage collection timer of a search query outlives its test, and would block the exit.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => timers.setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => timers.setInterval(callback, delayMs).unref(),
  clearTimeout: timers.clearTimeout,
  clearInterval: timers.clearInterval,
});

// Node can hold a closed WebSocket's connection until the server drops it, and so block the exit.
const sockets: Socket[] = [];
const recordSocket = (event: unknown) => sockets.push((event as { socket: Socket }).socket);
subscribe("undici:client:connected", recordSocket);
afterAll(() => {
  unsubscribe("undici:client:connected", recordSocket);
  for (const socket of sockets) socket.unref();
});

beforeEach(async () => {
  resetNetwork();
  usePreferences.setState(usePreferences.getInitialState());
  await AsyncStorage.clear();
});
