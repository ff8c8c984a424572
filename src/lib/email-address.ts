import { z } from "zod";

const emailSchema = z.email({ pattern: z.regexes.unicodeEmail }).regex(/@[^@.]+(\.[^@.]+)+$/);

/** A loose check for offline use. The server has the last word. */
export function isEmailAddress(text: string): boolean {
  return emailSchema.safeParse(text).success;
}
