import type { RecognizedLine, TextFrame } from "@/services";

import { getBounds, groupParagraphs, hasFrame } from "./reading-order";

/** Chat apps put the phone owner's messages on the right and everyone else's on the left. */
export type SpeakerLabels = { left: string; right: string };

type Alignment = "left" | "right" | "center";

// Margins that differ by less than this fraction of the text's width count as equal.
const MARGIN_TOLERANCE_RATIO = 0.06;

/**
 * Puts recognized lines in reading order, one paragraph a line. When the image has paragraphs
 * on both sides, as a chat does, each gets the label of its speaker.
 */
export function buildTranscript(recognizedLines: RecognizedLine[], labels: SpeakerLabels): string {
  const lines = recognizedLines
    .map((line) => ({ ...line, text: line.text.trim() }))
    .filter(({ text }) => text !== "");
  if (!lines.every(hasFrame)) return lines.map(({ text }) => text).join("\n");

  const paragraphs = groupParagraphs(lines);
  const bounds = getBounds(paragraphs);
  const messages = paragraphs.map(({ text, frame }) => ({
    text,
    alignment: getAlignment(frame, bounds),
  }));
  const alignments = new Set(messages.map(({ alignment }) => alignment));
  const isChat = alignments.has("left") && alignments.has("right");

  return messages
    .map(({ text, alignment }) =>
      isChat && alignment !== "center" ? `${labels[alignment]}: ${text}` : text,
    )
    .join("\n");
}

function getAlignment(frame: TextFrame, bounds: TextFrame): Alignment {
  const leftMargin = frame.left - bounds.left;
  const rightMargin = bounds.width - frame.width - leftMargin;
  if (Math.abs(leftMargin - rightMargin) < bounds.width * MARGIN_TOLERANCE_RATIO) return "center";
  return leftMargin < rightMargin ? "left" : "right";
}
