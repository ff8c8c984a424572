import type { ReactElement } from "react";

import { getErrorMessage, hasErrorCode } from "@/api";
import { useTranslation } from "@/i18n";

import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { useAnnouncement } from "./use-announcement";

type ErrorStateProps = { error: unknown; onRetry(): void; isRetrying?: boolean };

/** Stands in for content that failed to load and has no cached copy. */
export function ErrorState({ error, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = hasErrorCode(error, "offline");
  const message = getErrorMessage(t, error);
  useAnnouncement(message);

  return (
    <EmptyState
      icon={isOffline ? "wifi-off" : "alert-circle"}
      tone={isOffline ? "neutral" : "danger"}
      title={t(isOffline ? "errors.offlineTitle" : "errors.title")}
      message={message}
    >
      <Button
        variant="secondary"
        icon="refresh-cw"
        label={t("common.retry")}
        isLoading={isRetrying}
        onPress={() => onRetry()}
      />
    </EmptyState>
  );
}
