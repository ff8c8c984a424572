import { Alert } from "react-native";

import { dialogs } from "./dialogs";

const REQUEST = {
  title: "Delete?",
  cancelLabel: "Keep",
  confirmLabel: "Delete",
  isDestructive: true,
};

function mockPress(label: string): jest.SpiedFunction<typeof Alert.alert> {
  return jest.spyOn(Alert, "alert").mockImplementation((_title, _message, buttons) => {
    buttons?.find(({ text }) => text === label)?.onPress?.();
  });
}

afterEach(() => jest.restoreAllMocks());

describe("dialogs", () => {
  test.each([
    ["Delete", true],
    ["Keep", false],
  ])("resolves a press on %s to %s", async (label, expected) => {
    mockPress(label);

    expect(await dialogs.confirm(REQUEST)).toBe(expected);
  });

  test("puts the confirming button last, which Android treats as positive", async () => {
    const alert = mockPress("Keep");

    await dialogs.confirm(REQUEST);

    expect(alert.mock.calls[0]?.[2]).toMatchObject([
      { text: "Keep", style: "cancel" },
      { text: "Delete", style: "destructive" },
    ]);
  });

  test("resolves to false when Android's back button dismisses the dialog", async () => {
    jest
      .spyOn(Alert, "alert")
      .mockImplementation((_title, _message, _buttons, options) => options?.onDismiss?.());

    expect(await dialogs.confirm(REQUEST)).toBe(false);
  });
});
