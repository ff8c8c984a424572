import { randomUUID } from "node:crypto";

import type { Schemas, Session } from "@/api";

import { buildContent, type ContentOverrides, finalizeDraft, saveDraft } from "./agreements";
import type { ServerClient } from "./server-client";

export type TestFile = { fileName: string; bytes: Uint8Array };

/** An 8 by 8 pixel image. */
export const JPEG_BYTES = Buffer.from(
  "/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDABsSFBcUERsXFhceHBsgKEIrKCUlKFE6PTBCYFVlZF9VXVtqeJmBanGQc1tdhbWGkJ6jq62rZ4C8ybqmx5moq6T/2wBDARweHigjKE4rK06kbl1upKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKSkpKT/wAARCAAIAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAb/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAgX/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCeAUgf/9k=",
  "base64",
);

/** The server checks the signature only, so the rest is padding. */
export function createPdfBytes(sizeBytes = 2048): Buffer {
  const bytes = Buffer.alloc(sizeBytes, " ");
  bytes.write("%PDF-1.7\n");
  return bytes;
}

/** Creates a pending agreement whose attachments are `files`, in that order. */
export async function createAgreementWithFiles(
  server: ServerClient,
  session: Session,
  files: TestFile[],
  overrides?: ContentOverrides,
): Promise<Schemas["Agreement"]> {
  const { id, lockVersion } = await saveDraft(server, session);
  const attachmentIds: string[] = [];
  for (const file of files) attachmentIds.push(await uploadFile(server, session, id, file));

  const body = {
    ...buildContent({ ...overrides, attachmentIds }),
    lockVersion,
    mutationId: randomUUID(),
  };
  const draft = await server.request<Schemas["Agreement"]>("PUT", `/agreements/${id}`, {
    session,
    body,
  });
  return finalizeDraft(server, session, draft);
}

/** Returns the new attachment's id. */
async function uploadFile(
  server: ServerClient,
  session: Session,
  agreementId: string,
  { fileName, bytes }: TestFile,
): Promise<string> {
  const id = randomUUID();
  const form = new FormData();
  form.append("id", id);
  form.append("file", new Blob([new Uint8Array(bytes)]), fileName);
  const response = await fetch(`${server.url}/agreements/${agreementId}/attachments`, {
    method: "POST",
    headers: { Authorization: `Bearer ${session.sessionToken}` },
    body: form,
  });
  if (!response.ok) throw new Error(`Uploading ${fileName} returned status ${response.status}`);
  return id;
}
