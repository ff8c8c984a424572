import { act, waitFor } from "@testing-library/react-native";

import type { ChoiceDialogRequest, Dialogs } from "@/services";
import { createDialogs } from "@/services/create-dialogs";

type OpenDialog = { request: ChoiceDialogRequest<string>; close(label: string | null): void };

export type FakeDialogs = Dialogs & {
  /** Every dialog shown so far, oldest first. */
  requests: ChoiceDialogRequest<string>[];
  /** Waits until a dialog is open and returns its content. */
  findOpen(): Promise<ChoiceDialogRequest<string>>;
  /** Waits until a dialog is open and presses the button with `label`. */
  press(label: string): Promise<void>;
  /** Waits until a dialog is open and closes it without a choice, as Android's back does. */
  dismiss(): Promise<void>;
};

/** A dialog stays open until the test answers it, as it does for a user. */
export function createFakeDialogs(): FakeDialogs {
  const requests: ChoiceDialogRequest<string>[] = [];
  const openDialogs: OpenDialog[] = [];

  const dialogs = createDialogs(
    (request) =>
      new Promise((resolve) => {
        requests.push(request);
        openDialogs.push({
          request,
          close: (label) =>
            resolve(request.choices.find((choice) => choice.label === label)?.value ?? null),
        });
      }),
  );

  function waitForDialog(): Promise<OpenDialog> {
    return waitFor(() => {
      const [dialog] = openDialogs;
      if (!dialog) throw new Error("No dialog is open");
      return dialog;
    });
  }

  async function answerDialog(label: string | null): Promise<void> {
    const { request, close } = await waitForDialog();
    if (label !== null) expect(request.choices.map((choice) => choice.label)).toContain(label);
    openDialogs.shift();
    await act(async () => close(label));
  }

  return {
    ...dialogs,
    requests,
    findOpen: async () => (await waitForDialog()).request,
    press: answerDialog,
    dismiss: () => answerDialog(null),
  };
}
