import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { UnistylesRuntime } from "react-native-unistyles";

import type { Session, User } from "@/api";
import { interceptRequests, OFFLINE_MESSAGE, setOnline } from "@test/network";
import { server } from "@test/render-app";
import { renderSettings } from "@test/settings";
import { pressControl } from "@test/user-steps";

// Jest renders the other tabs too, and their error states have the same text.
function findOfflineAlert() {
  return screen.findByRole("alert", { name: OFFLINE_MESSAGE });
}

function fetchProfile(session: Session): Promise<User> {
  return server.request("GET", "/me", { session });
}

describe("preferences", () => {
  test("switching to Spanish translates every label at once", async () => {
    await renderSettings();

    await pressControl(/Language/);
    await pressControl("Español", "radio");

    for (const label of ["Idioma", "Apariencia", "Exportar mis datos", "Cerrar sesión"]) {
      expect(screen.getByText(label)).toBeOnTheScreen();
    }
    expect(screen.getByRole("heading", { name: "Ajustes" })).toBeOnTheScreen();
  });

  test("a language chosen offline survives a restart and reaches the server later", async () => {
    const { restart, session } = await renderSettings();
    await setOnline(false);
    await pressControl(/Language/);
    await pressControl("Español", "radio");

    await restart("/settings");
    await screen.findByText("Idioma");
    await setOnline(true);

    await waitFor(async () => expect((await fetchProfile(session)).resolvedLanguage).toBe("es"));
  });

  test("choosing Dark applies the dark theme", async () => {
    const setTheme = jest.spyOn(UnistylesRuntime, "setTheme");
    await renderSettings();

    await pressControl(/Appearance/);
    await pressControl("Dark", "radio");

    expect(setTheme).toHaveBeenLastCalledWith("dark");
  });

  test("turning reminders off is saved", async () => {
    const { session } = await renderSettings();

    await fireEvent(screen.getByLabelText("Reminders"), "valueChange", false);

    await waitFor(async () => expect((await fetchProfile(session)).remindersEnabled).toBe(false));
  });
});

describe("display name", () => {
  async function renderEditedName() {
    const app = await renderSettings();
    await pressControl("Display name");
    await app.user.paste(await screen.findByLabelText("Your name"), "張偉");
    return app;
  }

  test("a saved name shows in Settings", async () => {
    const { getPathname } = await renderEditedName();

    await pressControl("Save");

    await waitFor(() => expect(getPathname()).toBe("/settings"));
    expect(screen.getByText("張偉")).toBeOnTheScreen();
  });

  test("a failed save keeps what was typed", async () => {
    await renderEditedName();
    await setOnline(false);

    await pressControl("Save");

    expect(await findOfflineAlert()).toBeOnTheScreen();
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("張偉");
  });

  test.each([
    ["Keep editing", "/settings/name"],
    ["Discard", "/settings"],
  ])("going back with changes asks first, and %s leads to %s", async (choice, expectedPathname) => {
    const { services, getPathname } = await renderEditedName();

    await pressControl("Back");
    await services.dialogs.press(choice);

    await waitFor(() => expect(getPathname()).toBe(expectedPathname));
  });
});

describe("default payment methods", () => {
  test("a pasted profile link is saved as the bare handle", async () => {
    const { user, session } = await renderSettings();

    await pressControl(/Payment methods/);
    await user.paste(await screen.findByLabelText("Venmo"), "https://venmo.com/u/sam-k");
    await pressControl("Save");

    expect(await screen.findByRole("button", { name: /Payment methods.*Venmo/ })).toBeOnTheScreen();
    expect((await fetchProfile(session)).defaultHandles).toEqual({ venmo: "sam-k" });
  });

  test("an invalid handle gets an error and is not saved", async () => {
    const { user, session } = await renderSettings();

    await pressControl(/Payment methods/);
    await user.paste(await screen.findByLabelText("Venmo"), "no!");
    await pressControl("Save");

    expect(await screen.findByRole("alert")).toBeOnTheScreen();
    expect((await fetchProfile(session)).defaultHandles).toEqual({});
  });
});

describe("export", () => {
  test("the archive is shared as a ZIP file", async () => {
    const { services } = await renderSettings();

    await pressControl(/Export my data/);

    await waitFor(() => expect(services.shareSheet.shareFile).toHaveBeenCalled());
    const [{ uri, fileName }] = services.shareSheet.shareFile.mock.calls[0]!;
    expect(fileName).toMatch(/^consta-.*\.zip$/);
    expect(Buffer.from(services.files.readBytes(uri)).toString("latin1", 0, 2)).toBe("PK");
  });

  test("a failed download says so", async () => {
    const { services } = await renderSettings();
    services.files.downloadFile.mockRejectedValueOnce(new Error("The transfer stalled"));

    await pressControl(/Export my data/);

    expect(await screen.findByText("The export didn't finish. Try again.")).toBeOnTheScreen();
  });

  test("exporting offline says so", async () => {
    await renderSettings();
    await setOnline(false);

    await pressControl(/Export my data/);

    expect(await findOfflineAlert()).toBeOnTheScreen();
  });
});

describe("account deletion", () => {
  test("the dialog says what stays, and cancelling deletes nothing", async () => {
    const { services, session } = await renderSettings();

    await pressControl("Delete account");
    const { message } = await services.dialogs.findOpen();
    await services.dialogs.press("Cancel");

    expect(message).toContain("The others in your agreements keep their record");
    expect((await fetchProfile(session)).id).toBe(session.user.id);
  });

  test("confirming deletes the account and returns to Welcome", async () => {
    const { services, session } = await renderSettings();

    await pressControl("Delete account");
    await services.dialogs.press("Delete account");

    expect(await screen.findByText("Your account was deleted")).toBeOnTheScreen();
    expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
    await expect(fetchProfile(session)).rejects.toThrow("401");
  });

  test("a failed deletion leaves the user signed in", async () => {
    const { services, getPathname } = await renderSettings();
    interceptRequests("DELETE", "/me", "unreachable");

    await pressControl("Delete account");
    await services.dialogs.press("Delete account");

    expect(await findOfflineAlert()).toBeOnTheScreen();
    expect(getPathname()).toBe("/settings");
  });
});

describe("About", () => {
  test("it says what is stored", async () => {
    await renderSettings();

    await pressControl("About and privacy");

    expect(await screen.findByRole("heading", { name: "What is stored" })).toBeOnTheScreen();
  });

  test("it opens the privacy page", async () => {
    const { services } = await renderSettings();
    await pressControl("About and privacy");

    await pressControl("Read the privacy page", "link");

    expect(services.externalLinks.openUrl).toHaveBeenCalledWith(`${server.url}/privacy?lang=en`);
  });
});
