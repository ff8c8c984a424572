import { foldText } from "@/lib/text";

/** Matches as the server does: `text` holds every word of `query`, ignoring accents and case. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
