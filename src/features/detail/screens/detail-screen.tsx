import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";

import { DetailRecord } from "../components/detail-record";
import { isNotFound, RecordPlaceholder } from "../components/record-placeholder";
import { useAgreement } from "../hooks/use-agreement";
import { isFinalized } from "../lib/snapshot";

export function DetailScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAgreement(id);
  const agreement = isNotFound(query) ? undefined : query.data;

  if (agreement && isFinalized(agreement)) {
    return <DetailRecord key={id} agreement={agreement} query={query} />;
  }
  // A cached draft may have been finalized since, so only a fresh response redirects.
  if (agreement && !query.isFetching) return <Redirect href={`/editor?id=${id}`} />;
  return (
    <RecordPlaceholder
      query={query}
      notFound={{
        icon: "file-minus",
        title: t("detail.notFound.title"),
        message: t("detail.notFound.message"),
      }}
    />
  );
}
