import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import {
  EmptyState,
  ErrorBanner,
  ErrorState,
  NextPageButton,
  SectionLabel,
  SkeletonRows,
} from "@/components";
import { useTranslation } from "@/i18n";
import { useCurrentTime } from "@/lib/use-current-time";

import { AgreementRow, AgreementRowDivider } from "./agreement-row";
import { useAgreementList, type AgreementList } from "../hooks/use-agreement-list";
import type { ListItem } from "../lib/list-item";

type ResultRow =
  | { kind: "item"; key: string; item: ListItem }
  | { kind: "heading" | "next-page"; key: string; list: AgreementList };

/** The matches of each scope under its own heading. `searchQuery` is not empty. */
export function SearchResults({ searchQuery }: { searchQuery: string }): ReactElement {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const lists = [
    useAgreementList("mine", searchQuery),
    useAgreementList("shared", searchQuery),
    useAgreementList("drafts", searchQuery),
  ];
  const rows = lists.flatMap(listResultRows);
  const error = lists.find(({ query }) => query.error && !query.isFetchNextPageError)?.query.error;

  function retrySearch(): void {
    for (const { query } of lists) void query.refetch();
  }

  function renderRow({ item: row }: { item: ResultRow }): ReactElement {
    if (row.kind === "item") return <AgreementRow item={row.item} now={now} />;
    if (row.kind === "next-page") return <NextPageButton query={row.list.query} />;
    return (
      <SectionLabel role="heading" style={styles.heading}>
        {t(`agreements.scopes.${row.list.scope}`)}
      </SectionLabel>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={retrySearch} />;
    if (lists.some(({ query }) => query.isPending || query.isPlaceholderData)) {
      return <SkeletonRows count={3} />;
    }
    return (
      <EmptyState
        icon="search"
        tone="neutral"
        title={t("agreements.search.emptyTitle")}
        message={t("agreements.search.emptyMessage", { query: searchQuery })}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      ItemSeparatorComponent={ResultSeparator}
      ListHeaderComponent={<ErrorBanner error={rows.length > 0 && error} onRetry={retrySearch} />}
      ListEmptyComponent={renderPlaceholder()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: theme.space.page,
        paddingBottom: insets.bottom + theme.space.xl,
      }}
    />
  );
}

function listResultRows(list: AgreementList): ResultRow[] {
  if (list.items.length === 0) return [];
  const rows: ResultRow[] = [
    { kind: "heading", key: `heading-${list.scope}`, list },
    ...list.items.map((item) => ({ kind: "item" as const, key: `${list.scope}-${item.id}`, item })),
  ];
  if (list.query.hasNextPage) rows.push({ kind: "next-page", key: `next-${list.scope}`, list });
  return rows;
}

type ResultSeparatorProps = { leadingItem: ResultRow; trailingItem: ResultRow };

function ResultSeparator({ leadingItem, trailingItem }: ResultSeparatorProps): ReactElement | null {
  return leadingItem.kind === "item" && trailingItem.kind === "item" ? (
    <AgreementRowDivider />
  ) : null;
}

const styles = StyleSheet.create((theme) => ({
  heading: { paddingTop: theme.space.md },
}));
