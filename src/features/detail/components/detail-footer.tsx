import { router } from "expo-router";
import type { ReactElement } from "react";

import type { Schemas } from "@/api";
import { Button, ErrorBanner, LegalFooter } from "@/components";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

import type { AuthorActionMutation } from "../hooks/use-author-action";
import { useShareRecordPdf } from "../hooks/use-share-record-pdf";
import { buildShareMessage } from "../lib/share-messages";

type DetailFooterProps = { agreement: Schemas["Agreement"]; authorAction: AuthorActionMutation };

export function DetailFooter({ agreement, authorAction }: DetailFooterProps): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const sharePdf = useShareRecordPdf(agreement);

  function renderMainAction(): ReactElement {
    if (agreement.actions.includes("respond")) {
      return (
        <Button
          label={t("detail.respond")}
          onPress={() => router.push(`/a/${agreement.shareToken}`)}
        />
      );
    }
    if (agreement.viewerRole === "author" && !agreement.cancelledAt) {
      return (
        <Button
          icon="share"
          label={t("detail.shareAgain")}
          isLoading={authorAction.isPending}
          onPress={() => shareSheet.shareText(buildShareMessage(t, agreement))}
        />
      );
    }
    return (
      <Button
        variant="secondary"
        icon="file-text"
        label={t("detail.record.sharePdf")}
        isLoading={sharePdf.isPending}
        onPress={() => sharePdf.mutate()}
      />
    );
  }

  return (
    <>
      {authorAction.isError && (
        <ErrorBanner
          error={authorAction.error}
          onRetry={() => authorAction.mutate(authorAction.variables)}
        />
      )}
      {renderMainAction()}
      <LegalFooter />
    </>
  );
}
