import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { useIsOnline, type PagedQuery } from "@/api";
import { useTranslation } from "@/i18n";

import { ErrorBanner, OfflineBanner } from "./banner";
import { Button } from "./button";
import { ErrorState } from "./error-state";
import { SkeletonRows } from "./skeleton";
import { useTabBarInset } from "./tab-screen";
import { usePullToRefresh } from "./use-pull-to-refresh";

// FlashList's default would keep a row that arrives at the top out of view.
const KEEP_SCROLL_OFFSET = { disabled: true };

type PagedListProps<Row> = Pick<
  FlashListProps<Row>,
  "getItemType" | "ItemSeparatorComponent" | "keyExtractor" | "renderItem" | "testID"
> & {
  query: PagedQuery<unknown>;
  /** Built from `query.data`. */
  rows: Row[];
  emptyState: ReactElement;
  header?: ReactNode;
  /** Space under the last row, in addition to the tab bar's. */
  bottomPadding?: number;
  /** Defaults to refetching `query`. */
  onRefresh?(): Promise<unknown>;
};

/** A tab's virtualized list, with its loading, empty, error and offline states. */
export function PagedList<Row>({
  query,
  rows,
  emptyState,
  header,
  bottomPadding = 0,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Row>): ReactElement {
  const { theme } = useUnistyles();
  const tabBarInset = useTabBarInset();
  const { height } = useWindowDimensions();
  const isOnline = useIsOnline();
  const refreshProps = usePullToRefresh(onRefresh);
  const hasContent = rows.length > 0 || query.data !== undefined;
  const refetchError = isOnline && hasContent && !query.isFetchNextPageError && query.error;

  function renderPlaceholder(): ReactElement {
    if (!query.data && !query.error) return <SkeletonRows />;
    return (
      <View style={styles.message(height)}>
        {query.data ? (
          emptyState
        ) : (
          <ErrorState error={query.error} onRetry={onRefresh} isRetrying={query.isFetching} />
        )}
      </View>
    );
  }

  function fetchNextPage(): void {
    if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
  }

  return (
    <FlashList
      {...listProps}
      {...refreshProps}
      data={rows}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={{
        paddingHorizontal: theme.space.page,
        paddingBottom: tabBarInset + bottomPadding,
      }}
      ListHeaderComponent={
        <View style={styles.header}>
          {hasContent && <OfflineBanner />}
          <ErrorBanner error={refetchError} onRetry={onRefresh} />
          {header}
        </View>
      }
      ListEmptyComponent={<View style={styles.placeholder}>{renderPlaceholder()}</View>}
      ListFooterComponent={<NextPageButton query={query} />}
    />
  );
}

/** Loads the next page of `query`, and shows why that failed. Null after the last page. */
export function NextPageButton({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  if (query.isFetchNextPageError && !query.isFetching) {
    return <ErrorBanner error={query.error} onRetry={query.fetchNextPage} />;
  }
  return (
    <Button
      variant="text"
      label={t("common.showMore")}
      isLoading={query.isFetching}
      onPress={() => query.fetchNextPage()}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.space.lg, paddingBottom: theme.space.xs },
  // On a tall phone the message then sits near the middle of the screen.
  message: (windowHeight: number) => ({ minHeight: windowHeight * 0.55 }),
  placeholder: { paddingTop: theme.space.md },
}));
