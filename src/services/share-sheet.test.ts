import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { shareSheet } from "./share-sheet";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const FILE = { uri: "file:///quote.pdf", fileName: "quote.pdf", mediaType: "application/pdf" };

describe("shareText", () => {
  test("puts the link in the message, which both platforms share", async () => {
    const share = jest
      .spyOn(Share, "share")
      .mockResolvedValue({ action: "sharedAction", activityType: undefined });

    await shareSheet.shareText({ message: "https://consta.test/a/token", subject: "Loan" });

    expect(share).toHaveBeenCalledWith(
      { message: "https://consta.test/a/token", title: "Loan" },
      { subject: "Loan" },
    );
  });

  test("does not treat a dismissed sheet as a failure", async () => {
    jest
      .spyOn(Share, "share")
      .mockResolvedValue({ action: "dismissedAction", activityType: undefined });

    await expect(shareSheet.shareText({ message: "Hello" })).resolves.toBeUndefined();
  });
});

describe("shareFile", () => {
  test("names the media type, by which Android lists the apps", async () => {
    await shareSheet.shareFile(FILE);

    expect(shareAsync).toHaveBeenCalledWith(
      FILE.uri,
      expect.objectContaining({ mimeType: "application/pdf" }),
    );
  });

  test("rejects when the file cannot be shared", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error("Not allowed to read file"));

    await expect(shareSheet.shareFile(FILE)).rejects.toThrow("Not allowed to read file");
  });
});
