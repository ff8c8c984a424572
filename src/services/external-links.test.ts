import * as Linking from "expo-linking";

import { externalLinks } from "./external-links";

jest.mock("expo-linking", () => ({ openURL: jest.fn(), openSettings: jest.fn() }));

describe("externalLinks", () => {
  test("reports an opened URL", async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(true);

    expect(await externalLinks.openUrl("venmo://paycharge")).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith("venmo://paycharge");
  });

  test("reports a URL that no app handles", async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error("No Activity found to handle Intent"));

    expect(await externalLinks.openUrl("venmo://paycharge")).toBe(false);
  });

  test("opens the app's page in the system settings", async () => {
    await externalLinks.openSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});
