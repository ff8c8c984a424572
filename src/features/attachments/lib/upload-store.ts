import { create } from "zustand";

import type { ApiError } from "@/api";

export type UploadState =
  | { status: "uploading"; fraction: number; abortController: AbortController }
  | { status: "failed"; error: ApiError };

/** Keyed by attachment id. An attachment that is waiting or uploaded has no entry. */
export type UploadStates = Record<string, UploadState | undefined>;

export const useUploadStore = create<UploadStates>(() => ({}));

export function setUploadState(attachmentId: string, state: UploadState | undefined): void {
  useUploadStore.setState({ [attachmentId]: state });
}

/** Stops the attachment's upload if it is running, and forgets a failure. */
export function cancelUpload(attachmentId: string): void {
  const state = useUploadStore.getState()[attachmentId];
  setUploadState(attachmentId, undefined);
  if (state?.status === "uploading") state.abortController.abort();
}
