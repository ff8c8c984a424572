import { act, waitFor } from "@testing-library/react-native";

import type { DialogRequest, Dialogs } from "@/services";

type OpenDialog = { request: DialogRequest; close(isConfirmed: boolean): void };

export type FakeDialogs = Dialogs & {
  /** Every dialog shown so far, oldest first. */
  requests: DialogRequest[];
  /** Waits until a dialog is open and returns its content. */
  findOpen(): Promise<DialogRequest>;
  /** Waits until a dialog is open and presses the button with `label`. */
  press(label: string): Promise<void>;
};

/** A dialog stays open until the test presses one of its buttons, as it does for a user. */
export function createFakeDialogs(): FakeDialogs {
  const requests: DialogRequest[] = [];
  const openDialogs: OpenDialog[] = [];

  function waitForDialog(): Promise<OpenDialog> {
    return waitFor(() => {
      const [dialog] = openDialogs;
      if (!dialog) throw new Error("No dialog is open");
      return dialog;
    });
  }

  return {
    requests,
    confirm: (request) =>
      new Promise((close) => {
        requests.push(request);
        openDialogs.push({ request, close });
      }),
    findOpen: async () => (await waitForDialog()).request,
    async press(label) {
      const { request, close } = await waitForDialog();
      expect([request.cancelLabel, request.confirmLabel]).toContain(label);
      openDialogs.shift();
      await act(async () => close(label === request.confirmLabel));
    },
  };
}
