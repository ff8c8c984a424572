import { useState, type ReactElement } from "react";

import { Icon, ListRow, RowGroup, Sheet } from "@/components";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

import { AttachmentSources } from "./attachment-sources";
import { DraftAttachmentRow } from "./draft-attachment-row";
import { useAttachmentPicker } from "../hooks/use-attachment-picker";
import { useFailedUploadCount } from "../hooks/use-upload-states";
import { openAttachment } from "../lib/attachment-viewer";
import {
  deleteDeviceCopies,
  maxAttachmentCount,
  type DraftAttachment,
} from "../lib/draft-attachment";
import { setUploadState } from "../lib/upload-store";

type AttachmentsFieldProps = {
  agreementId: string;
  value: DraftAttachment[];
  onChange(attachments: DraftAttachment[]): void;
  /** Asks the owner to upload the pending attachments again. */
  onRetry(): void;
};

/** The Editor's row for photos and PDFs, and the sheet that it opens. It does not upload. */
export function AttachmentsField({
  agreementId,
  value,
  onChange,
  onRetry,
}: AttachmentsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { files } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const picker = useAttachmentPicker(agreementId, value, onChange);
  const failedCount = useFailedUploadCount(value);

  function closeSheet(): void {
    setIsOpen(false);
    picker.clearFailures();
  }

  function removeAttachment(attachment: DraftAttachment): void {
    picker.clearFailures();
    onChange(value.filter(({ id }) => id !== attachment.id));
    void deleteDeviceCopies(files, [attachment]);
  }

  return (
    <>
      <ListRow
        icon="paperclip"
        label={t("attachments.title")}
        value={
          value.length > 0 ? t("attachments.count", { count: value.length }) : t("attachments.none")
        }
        description={
          failedCount > 0 ? t("attachments.failedCount", { count: failedCount }) : undefined
        }
        trailing={
          failedCount > 0 ? <Icon name="alert-circle" size={18} color="danger" /> : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t("attachments.title")}>
        <AttachmentSources picker={picker} isFull={value.length >= maxAttachmentCount} />
        {value.length > 0 && (
          <RowGroup>
            {value.map((attachment) => (
              <DraftAttachmentRow
                key={attachment.id}
                attachment={attachment}
                onOpen={() => {
                  closeSheet();
                  openAttachment(attachment, value);
                }}
                onRemove={() => removeAttachment(attachment)}
                onRetry={() => {
                  setUploadState(attachment.id, undefined);
                  onRetry();
                }}
              />
            ))}
          </RowGroup>
        )}
      </Sheet>
    </>
  );
}
