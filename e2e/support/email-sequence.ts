import { foldText } from "@/lib/text";

const MAX_NAME_WORDS = 2;

/**
 * Returns a generator of addresses that look real in a screenshot: "maya.chen@example.com", then
 * "maya.chen2@example.com". They are unique only on a server that no other worker uses.
 */
export function createEmailSequence(): (name: string) => string {
  const counts = new Map<string, number>();
  return (name) => {
    const words = foldText(name).match(/[a-z]+/g) ?? ["user"];
    const localPart = words.slice(0, MAX_NAME_WORDS).join(".");
    const count = (counts.get(localPart) ?? 0) + 1;
    counts.set(localPart, count);
    return `${localPart}${count > 1 ? count : ""}@example.com`;
  };
}
