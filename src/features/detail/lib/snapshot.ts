import type { Schemas } from "@/api";

/** An agreement that is not a draft. */
export type FinalizedAgreement = Schemas["Agreement"] & {
  snapshot: string;
  contentHash: string;
  finalizedAt: string;
};

export function isFinalized(agreement: Schemas["Agreement"]): agreement is FinalizedAgreement {
  return agreement.status !== "draft";
}

/** Terms are shown from the snapshot, because that is the text that the content hash covers. */
export function parseSnapshot(snapshot: string): Schemas["Snapshot"] {
  return JSON.parse(snapshot);
}

/** Returns the first 16 digits of `contentHash`, in four groups of four. */
export function formatFingerprint(contentHash: string): string {
  return contentHash
    .slice(0, 16)
    .toUpperCase()
    .replace(/(.{4})(?=.)/g, "$1 ");
}
