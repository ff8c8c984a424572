import { create } from "zustand";

import type { ApiError } from "@/api";

export type UploadState =
  { status: "uploading"; fraction: number } | { status: "failed"; error: ApiError };

/** Keyed by attachment id. An attachment that is waiting or uploaded has no entry. */
export type UploadStates = Record<string, UploadState | undefined>;

export const useUploadStore = create<UploadStates>(() => ({}));

export function setUploadState(attachmentId: string, state: UploadState | undefined): void {
  useUploadStore.setState({ [attachmentId]: state });
}
