import { waitFor } from "@testing-library/react-native";

import { createApi } from "@/api";
import { STALL_TIMEOUT_MS } from "@/lib/stall-timeout";
import { saveDraft } from "@test/agreements";
import { createPdfBytes } from "@test/attachments";
import { createFakeServices } from "@test/fake-services";
import { interceptRequests } from "@test/network";
import { server } from "@test/render-app";

import { copyAttachment, getAttachmentFileUri } from "./attachment-file";
import { deleteDeviceCopies, importAttachment } from "./draft-attachment";
import { uploadAttachment } from "./upload-attachment";
import { useUploadStore } from "./upload-store";

const UPLOAD_PATH = /\/attachments$/;

async function setUpUpload(bytes: Uint8Array = createPdfBytes()) {
  const { files, secureStorage } = createFakeServices();
  const session = await server.createSession();
  const api = createApi(secureStorage);
  api.sessionStore.setState({ session });
  const dependencies = { api, files };
  const { id: agreementId } = await saveDraft(server, session);
  const attachment = await importAttachment(files, files.createPickedFile("a.pdf", bytes), "pdf");
  const upload = () => uploadAttachment(dependencies, agreementId, attachment);
  return { dependencies, files, session, attachment, upload };
}

afterEach(() => jest.useRealTimers());

test("an uploaded file downloads with the same bytes after its device copy is deleted", async () => {
  const { dependencies, files, upload } = await setUpUpload();

  const uploaded = await upload();
  await deleteDeviceCopies(files, [uploaded]);

  expect(files.listLocalNames()).toEqual([]);
  const uri = await getAttachmentFileUri(dependencies, uploaded);
  expect(createPdfBytes().equals(files.readBytes(uri))).toBe(true);
});

test("an upload publishes its progress and clears it at the end", async () => {
  const { attachment, upload } = await setUpUpload();
  const states: unknown[] = [];
  const unsubscribe = useUploadStore.subscribe((store) => states.push(store[attachment.id]));

  await upload();
  unsubscribe();

  expect(states[0]).toMatchObject({ status: "uploading", fraction: 0 });
  expect(states).toContainEqual(expect.objectContaining({ fraction: 1 }));
  expect(states.at(-1)).toBeUndefined();
});

test("an upload whose response was lost can be repeated", async () => {
  const { attachment, upload } = await setUpUpload();
  const removeInterception = interceptRequests("POST", UPLOAD_PATH, "lose-response");
  await expect(upload()).rejects.toMatchObject({ code: "offline" });
  removeInterception();

  expect((await upload()).url).toContain(attachment.id);
});

test("an upload without progress fails as a timeout", async () => {
  const { attachment, upload } = await setUpUpload();
  interceptRequests("POST", UPLOAD_PATH, "hang");
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });

  const outcome = upload().catch((error: unknown) => error);
  while (useUploadStore.getState()[attachment.id]?.status === "uploading") {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);
  }

  expect(await outcome).toMatchObject({ code: "timeout" });
});

test("a file that the server refused is not sent again", async () => {
  const { files, upload } = await setUpUpload(Buffer.from("plain text"));

  await expect(upload()).rejects.toMatchObject({ code: "file_type_unsupported" });
  await expect(upload()).rejects.toMatchObject({ code: "file_type_unsupported" });

  expect(files.appendToForm).toHaveBeenCalledTimes(1);
});

test("a missing device copy is not reported as a network failure", async () => {
  const { files, attachment, upload } = await setUpUpload();
  await deleteDeviceCopies(files, [attachment]);

  await expect(upload()).rejects.toMatchObject({ code: "attachment_conflict" });
});

test("a file that only the server holds can be copied to another draft", async () => {
  const { dependencies, files, session, upload } = await setUpUpload();
  const uploaded = await upload();
  await deleteDeviceCopies(files, [uploaded]);
  const otherDraft = await saveDraft(server, session);

  const copy = await copyAttachment(dependencies, uploaded);

  expect((await uploadAttachment(dependencies, otherDraft.id, copy)).url).toContain(otherDraft.id);
});

test("deleting the device copy aborts its upload, which is not marked as failed", async () => {
  const { files, attachment, upload } = await setUpUpload();
  interceptRequests("POST", UPLOAD_PATH, "hang");
  const result = upload().catch(() => "aborted");
  await waitFor(() => expect(files.appendToForm).toHaveBeenCalled());

  await deleteDeviceCopies(files, [attachment]);

  expect(await result).toBe("aborted");
  expect(useUploadStore.getState()[attachment.id]).toBeUndefined();
});
