import fc from "fast-check";

import type { RecognizedLine } from "@/services";

import { buildTranscript } from "./build-transcript";

const LABELS = { left: "Them", right: "Me" };

function createLine(
  text: string,
  left: number,
  top: number,
  width: number,
  height = 40,
): RecognizedLine {
  return { text, frame: { left, top, width, height } };
}

const CHAT_LINES = [
  createLine("Today", 480, 100, 120),
  createLine("Can you lend me $750 for", 60, 200, 620),
  createLine("the clutch?", 60, 250, 260),
  createLine("6:02 PM", 560, 296, 110, 24),
  createLine("Sure. Pay me back by", 500, 400, 520),
  createLine("February 1", 500, 450, 240),
  createLine("Deal", 60, 580, 100),
  createLine("Thanks!", 60, 690, 170),
];

const CHAT_TRANSCRIPT = [
  "Today",
  "Them: Can you lend me $750 for the clutch?",
  "Me: Sure. Pay me back by February 1",
  "Them: Deal",
  "Them: Thanks!",
].join("\n");

describe("buildTranscript", () => {
  test("joins each bubble's lines and tells speakers apart by their side", () => {
    expect(buildTranscript(CHAT_LINES, LABELS)).toBe(CHAT_TRANSCRIPT);
  });

  test("gives the same transcript for any order of the lines", () => {
    const permutations = fc.shuffledSubarray(CHAT_LINES, { minLength: CHAT_LINES.length });
    fc.assert(
      fc.property(permutations, (lines) => buildTranscript(lines, LABELS) === CHAT_TRANSCRIPT),
      { seed: 20270110 },
    );
  });

  test("keeps a time that is itself a message", () => {
    const lines = [createLine("What time?", 60, 100, 260), createLine("5:30", 920, 220, 100)];

    expect(buildTranscript(lines, LABELS)).toBe("Them: What time?\nMe: 5:30");
  });

  test("reads slightly skewed fragments of one row from left to right", () => {
    const lines = [createLine("$40", 800, 96, 90), createLine("Groceries", 60, 104, 240)];

    expect(buildTranscript(lines, LABELS)).toBe("Groceries $40");
  });

  test("labels no speaker in a note whose text is all on one side", () => {
    const lines = [createLine("I owe Ana 200 pesos.", 60, 100, 700), createLine("Jo", 60, 260, 60)];

    expect(buildTranscript(lines, LABELS)).toBe("I owe Ana 200 pesos.\nJo");
  });

  test("keeps the engine's order when a line has no frame", () => {
    const lines = [createLine("First", 60, 500, 100), { text: "Second" }];

    expect(buildTranscript(lines, LABELS)).toBe("First\nSecond");
  });

  test("returns an empty transcript for blank lines", () => {
    expect(buildTranscript([createLine(" \n", 0, 0, 10)], LABELS)).toBe("");
  });

  test("loses no word, wherever the lines are", () => {
    const coordinates = fc.integer({ min: 0, max: 2000 });
    const frames = fc.record({
      left: coordinates,
      top: coordinates,
      width: coordinates,
      height: fc.integer({ min: 0, max: 80 }),
    });
    fc.assert(
      fc.property(fc.array(frames), (frameList) => {
        const lines = frameList.map((frame, index) => ({ text: `word${index}`, frame }));
        const words = buildTranscript(lines, LABELS).match(/word\d+/g) ?? [];
        expect([...words].sort()).toEqual(lines.map(({ text }) => text).sort());
      }),
      { seed: 20270110 },
    );
  });
});
