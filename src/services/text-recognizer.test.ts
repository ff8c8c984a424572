import TextRecognition, { type TextLine } from "@react-native-ml-kit/text-recognition";

import { textRecognizer } from "./text-recognizer";

const FRAME = { left: 10, top: 20, width: 200, height: 30 };

function mockBlocks(blocks: Pick<TextLine, "text" | "frame">[][]): void {
  jest.spyOn(TextRecognition, "recognize").mockResolvedValue({
    text: "",
    blocks: blocks.map((lines) => ({
      text: "",
      recognizedLanguages: [],
      lines: lines.map((line) => ({ ...line, elements: [], recognizedLanguages: [] })),
    })),
  });
}

afterEach(() => jest.restoreAllMocks());

describe("recognizeLines", () => {
  test("returns the lines of every block, with or without a frame", async () => {
    mockBlocks([[{ text: "Hi", frame: FRAME }, { text: "there" }], [{ text: "Deal" }]]);

    expect(await textRecognizer.recognizeLines("file:///chat.jpg")).toEqual([
      { text: "Hi", frame: FRAME },
      { text: "there" },
      { text: "Deal" },
    ]);
  });

  test("returns no lines for an image without text", async () => {
    mockBlocks([]);

    expect(await textRecognizer.recognizeLines("file:///cat.jpg")).toEqual([]);
  });

  test("rejects in a build without the native module", async () => {
    await expect(textRecognizer.recognizeLines("file:///chat.jpg")).rejects.toThrow(/linked/);
  });
});
