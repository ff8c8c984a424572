import { isCancel } from "axios";

import { ApiError, toApiError, type Schemas, type TransferDependencies } from "@/api";
import { runWithStallTimeout } from "@/lib/stall-timeout";

import type { DraftAttachment } from "./draft-attachment";
import { setUploadState, useUploadStore } from "./upload-store";

// Refusals of the file itself. Sending the same bytes again would only waste the user's data.
const FILE_REFUSAL_STATUSES = [413, 415, 422];

/**
 * Uploads the device copy to an agreement that exists on the server, and returns the attachment
 * with its `url`. It can be repeated, since the server recognizes the id. Rejects with `ApiError`.
 */
export async function uploadAttachment(
  dependencies: TransferDependencies,
  agreementId: string,
  attachment: DraftAttachment,
): Promise<DraftAttachment> {
  const previousState = useUploadStore.getState()[attachment.id];
  if (previousState?.status === "failed" && isFileRefusal(previousState.error)) {
    throw previousState.error;
  }

  const abortController = new AbortController();
  setUploadState(attachment.id, { status: "uploading", fraction: 0, abortController });
  try {
    const url = await postFile(dependencies, agreementId, attachment, abortController);
    setUploadState(attachment.id, undefined);
    return { ...attachment, url };
  } catch (cause) {
    const error = isCancel(cause) ? new ApiError({ code: "timeout" }) : toApiError(cause);
    // A cancelled upload has no state, and must not be marked as failed.
    if (isUploading(attachment.id)) setUploadState(attachment.id, { status: "failed", error });
    throw error;
  }
}

function isUploading(attachmentId: string): boolean {
  return useUploadStore.getState()[attachmentId]?.status === "uploading";
}

function isFileRefusal({ status }: ApiError): boolean {
  return status !== undefined && FILE_REFUSAL_STATUSES.includes(status);
}

async function postFile(
  { api, files }: TransferDependencies,
  agreementId: string,
  { id, fileName, contentType, localName }: DraftAttachment,
  abortController: AbortController,
): Promise<string> {
  // React Native would report a missing file as a network failure. This code's message asks the
  // user to add the file again.
  if (!localName || !(await files.getUri(localName)))
    throw new ApiError({ code: "attachment_conflict" });

  const form = new FormData();
  form.append("id", id);
  // The name is its own field because React Native percent-encodes it in the part's header.
  form.append("fileName", fileName);
  await files.appendToForm(form, "file", { localName, fileName, mediaType: contentType });

  const { data } = await runWithStallTimeout((stallSignal, reportProgress) => {
    stallSignal.addEventListener("abort", () => abortController.abort());
    return api.client.post<Schemas["Attachment"]>(`/agreements/${agreementId}/attachments`, form, {
      signal: abortController.signal,
      timeout: 0,
      onUploadProgress({ progress = 0 }) {
        // Progress events are throttled, so one can arrive after the request has settled.
        if (!isUploading(id)) return;
        reportProgress();
        setUploadState(id, { status: "uploading", fraction: progress, abortController });
      },
    });
  });
  return data.url;
}
