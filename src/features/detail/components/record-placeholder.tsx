import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { toApiError } from "@/api";
import {
  Button,
  EmptyState,
  ErrorState,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  type IconName,
} from "@/components";
import { useTranslation } from "@/i18n";
import { goBack } from "@/lib/navigation";

type RecordPlaceholderProps = {
  query: UseQueryResult;
  notFound: { icon: IconName; title: string; message: string };
};

/** A 404 outranks cached data: the viewer has lost access to it. */
export function isNotFound({ error }: UseQueryResult): boolean {
  return toApiError(error).status === 404;
}

/** The whole screen while a record is loading, has failed to load or does not exist. */
export function RecordPlaceholder({ query, notFound }: RecordPlaceholderProps): ReactElement {
  const { t } = useTranslation();

  function renderState(): ReactElement {
    if (isNotFound(query)) {
      return (
        <EmptyState tone="neutral" {...notFound}>
          <Button
            variant="secondary"
            label={t("detail.notFound.action")}
            onPress={() => goBack()}
          />
        </EmptyState>
      );
    }
    if (query.error) {
      return (
        <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
      );
    }
    return (
      <Skeleton>
        <SkeletonBlock width="65%" height={28} />
        <SkeletonBlock height={128} radius={16} />
        <SkeletonBlock width="35%" />
        <SkeletonBlock />
        <SkeletonBlock width="80%" />
        <SkeletonBlock height={96} radius={16} />
      </Skeleton>
    );
  }

  return (
    <Screen>
      <ScreenHeader />
      {renderState()}
    </Screen>
  );
}
