import type { ReactElement } from "react";

import { RowGroup, Section } from "@/components";
import { useTranslation } from "@/i18n";

import { AttachmentRow } from "./attachment-row";
import { openAttachment } from "../lib/attachment-viewer";
import type { DraftAttachment } from "../lib/draft-attachment";

type AttachmentListProps = { attachments: DraftAttachment[] };

/** The read-only section of a record. Renders nothing without attachments. */
export function AttachmentList({ attachments }: AttachmentListProps): ReactElement | null {
  const { t } = useTranslation();
  if (attachments.length === 0) return null;

  return (
    <Section label={t("attachments.title")}>
      <RowGroup>
        {attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            onOpen={() => openAttachment(attachment, attachments)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
