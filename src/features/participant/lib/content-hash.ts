import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

import type { FinalizedAgreement } from "@/features/detail/lib/snapshot";

export class SnapshotMismatchError extends Error {
  constructor(contentHash: string, digest: string) {
    super(`The snapshot's SHA-256 is ${digest}, but contentHash is ${contentHash}`);
    this.name = "SnapshotMismatchError";
  }
}

/** Rejects unless `contentHash`, which a confirmation stores, covers the terms on screen. */
export async function verifyContentHash({
  snapshot,
  contentHash,
}: Pick<FinalizedAgreement, "snapshot" | "contentHash">): Promise<void> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, snapshot);
  if (digest !== contentHash) throw new SnapshotMismatchError(contentHash, digest);
}
