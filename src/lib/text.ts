/** The server's length limits count code points, where `String.length` counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Returns the first letters of the first and last words, or "" for a name without letters. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u)?.[0] ?? []);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return initials.join("").toUpperCase();
}

/** Trims `text` and replaces each run of whitespace with one space, as the server does. */
export function normalizeLine(text: string): string {
  return text.trim().replace(/\s+/g, " ");
}

export function truncateCodePoints(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : Array.from(text).slice(0, maxLength).join("");
}

/** Removes accents and letter case, for matching a search query. */
export function foldText(text: string): string {
  return text.normalize("NFKD").replace(/\p{M}/gu, "").toLowerCase();
}
