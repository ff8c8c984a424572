import type { RecognizedLine, TextFrame } from "@/services";

export type PositionedText = { text: string; frame: TextFrame };

const CLOCK_TIME_PATTERN = /^\d{1,2}:\d{2}(\s?[ap]\.?\s?m\.?)?[\s✓✔/]*$/i;
// Chat apps set timestamps in smaller type than messages.
const TIMESTAMP_HEIGHT_RATIO = 0.85;
// Lines of one bubble are closer than this, in line heights. Padding separates two bubbles.
const MAX_LINE_GAP_RATIO = 0.9;

export function hasFrame(line: RecognizedLine): line is PositionedText {
  return line.frame !== undefined;
}

/** Groups lines into paragraphs, ordered top to bottom, without a chat's timestamps. */
export function groupParagraphs(lines: PositionedText[]): PositionedText[] {
  const lineHeight = getMedian(lines.map(({ frame }) => frame.height));
  const isTimestamp = ({ text, frame }: PositionedText): boolean =>
    CLOCK_TIME_PATTERN.test(text) && frame.height < lineHeight * TIMESTAMP_HEIGHT_RATIO;

  const sortedLines = lines
    .filter((line) => !isTimestamp(line))
    .sort((a, b) => a.frame.top - b.frame.top || a.frame.left - b.frame.left);

  const rows = groupAdjacent(sortedLines, isSameRow).map((row) =>
    mergeTexts(row.sort((a, b) => a.frame.left - b.frame.left)),
  );
  return groupAdjacent(rows, (previous, next) => {
    const gap = next.top - (previous.top + previous.height);
    return (
      gap < lineHeight * MAX_LINE_GAP_RATIO && Math.abs(next.left - previous.left) < lineHeight
    );
  }).map(mergeTexts);
}

function isSameRow(previous: TextFrame, next: TextFrame): boolean {
  return next.top + next.height / 2 < previous.top + previous.height;
}

function groupAdjacent(
  items: PositionedText[],
  isSameGroup: (previous: TextFrame, next: TextFrame) => boolean,
): PositionedText[][] {
  const groups: PositionedText[][] = [];
  for (const item of items) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous && isSameGroup(previous.frame, item.frame)) group.push(item);
    else groups.push([item]);
  }
  return groups;
}

function mergeTexts(items: PositionedText[]): PositionedText {
  return { text: items.map(({ text }) => text).join(" "), frame: getBounds(items) };
}

export function getBounds(items: PositionedText[]): TextFrame {
  const left = Math.min(...items.map(({ frame }) => frame.left));
  const top = Math.min(...items.map(({ frame }) => frame.top));
  const right = Math.max(...items.map(({ frame }) => frame.left + frame.width));
  const bottom = Math.max(...items.map(({ frame }) => frame.top + frame.height));
  return { left, top, width: right - left, height: bottom - top };
}

function getMedian(values: number[]): number {
  return [...values].sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}
