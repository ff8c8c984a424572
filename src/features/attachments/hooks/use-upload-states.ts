import { useIsOnline } from "@/api";

import { isUploadPending, type DraftAttachment } from "../lib/draft-attachment";
import { useUploadStore, type UploadState, type UploadStates } from "../lib/upload-store";

export function useUploadState(attachment: DraftAttachment): UploadState | undefined {
  const isOnline = useIsOnline();
  return useUploadStore((states) => selectVisibleState(states, attachment, isOnline));
}

export function useFailedUploadCount(attachments: DraftAttachment[]): number {
  const isOnline = useIsOnline();
  return useUploadStore(
    (states) =>
      attachments.filter(
        (attachment) => selectVisibleState(states, attachment, isOnline)?.status === "failed",
      ).length,
  );
}

// Offline, a pending attachment is only waiting: the sync resumes it on reconnection.
function selectVisibleState(
  states: UploadStates,
  attachment: DraftAttachment,
  isOnline: boolean,
): UploadState | undefined {
  return isOnline && isUploadPending(attachment) ? states[attachment.id] : undefined;
}
