import { setStringAsync } from "expo-clipboard";
import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";

import type { Schemas } from "@/api";
import { ActionSheet, showToast, type SheetAction } from "@/components";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

import { QrCodeSheet } from "./qr-code-sheet";
import type { AuthorAction } from "../hooks/use-author-action";
import { useShareRecordPdf } from "../hooks/use-share-record-pdf";
import { openRevisionEditor } from "../lib/navigation";

type DetailMenuProps = {
  agreement: Schemas["Agreement"];
  isOpen: boolean;
  onClose(): void;
  onAuthorAction(action: AuthorAction): void;
};

export function DetailMenu({
  agreement,
  onAuthorAction,
  ...sheetProps
}: DetailMenuProps): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const sharePdf = useShareRecordPdf(agreement);
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);
  const { id, shareUrl, actions } = agreement;

  async function copyLink(url: string): Promise<void> {
    await setStringAsync(url);
    showToast(t("detail.menu.linkCopied"), "success");
  }

  function startPdfShare(): void {
    showToast(t("detail.record.preparingPdf"), "info");
    if (!sharePdf.isPending) sharePdf.mutate();
  }

  async function replaceLink(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("detail.replaceLink.title"),
      message: t("detail.replaceLink.message"),
      confirmLabel: t("detail.menu.replaceLink"),
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onAuthorAction({
      method: "POST",
      path: "rotate-share-token",
      body: { mutationId: randomUUID() },
      successMessage: t("detail.replaceLink.done"),
    });
  }

  async function cancelAgreement(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("detail.cancel.title"),
      message: t("detail.cancel.message"),
      confirmLabel: t("detail.menu.cancel"),
      cancelLabel: t("detail.cancel.keep"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onAuthorAction({ method: "POST", path: "cancel", successMessage: t("detail.cancel.done") });
  }

  const items: SheetAction[] = [];
  if (shareUrl) {
    items.push(
      { icon: "link", label: t("detail.menu.copyLink"), onPress: () => copyLink(shareUrl) },
      { icon: "maximize", label: t("detail.menu.qrCode"), onPress: () => setIsQrCodeOpen(true) },
    );
  }
  if (actions.includes("revise")) {
    items.push({
      icon: "edit-2",
      label: t("detail.menu.revise"),
      onPress: () => openRevisionEditor(id),
    });
  }
  items.push({ icon: "file-text", label: t("detail.record.sharePdf"), onPress: startPdfShare });
  if (actions.includes("replace_link")) {
    items.push({ icon: "refresh-cw", label: t("detail.menu.replaceLink"), onPress: replaceLink });
  }
  if (actions.includes("cancel")) {
    items.push({
      icon: "slash",
      label: t("detail.menu.cancel"),
      isDestructive: true,
      onPress: cancelAgreement,
    });
  }

  return (
    <>
      <ActionSheet title={t("common.moreActions")} actions={items} {...sheetProps} />
      {shareUrl ? (
        <QrCodeSheet url={shareUrl} isOpen={isQrCodeOpen} onClose={() => setIsQrCodeOpen(false)} />
      ) : null}
    </>
  );
}
