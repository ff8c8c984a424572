import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import {
  Fab,
  FAB_CLEARANCE,
  IconButton,
  PagedList,
  SegmentedControl,
  Skeleton,
  SkeletonBlock,
  TabScreen,
} from "@/components";
import { useTranslation } from "@/i18n";
import { useCurrentTime } from "@/lib/use-current-time";

import { AgreementRow, AgreementRowDivider } from "../components/agreement-row";
import { EmptyList } from "../components/empty-list";
import { OverviewCard } from "../components/overview-card";
import { useAgreementList } from "../hooks/use-agreement-list";
import { useOverview } from "../hooks/use-overview";
import { SCOPES, type Scope } from "../lib/list-item";

export function AgreementsScreen(): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const [scope, setScope] = useState<Scope>("mine");
  // All three load at once, so that switching is instant and each is cached for offline use.
  const lists = {
    mine: useAgreementList("mine"),
    shared: useAgreementList("shared"),
    drafts: useAgreementList("drafts"),
  };
  const overview = useOverview();
  const { query, items } = lists[scope];
  const hasAgreements = lists.mine.items.length > 0 || lists.shared.items.length > 0;
  const hasOverview = hasAgreements || lists.mine.query.isLoading;
  const awaitingCount = overview.data?.awaitingResponseCount ?? 0;

  const segments = SCOPES.map((value) => ({
    value,
    label: t(`agreements.scopes.${value}`),
    ...(value === "shared" &&
      awaitingCount > 0 && {
        badgeCount: awaitingCount,
        accessibilityLabel: t("agreements.awaitingCount", { count: awaitingCount }),
      }),
  }));

  function refreshList(): Promise<unknown> {
    return Promise.all([overview.refetch(), ...SCOPES.map((key) => lists[key].query.refetch())]);
  }

  return (
    <TabScreen
      title={t("common.tabs.agreements")}
      actions={
        <>
          <IconButton
            icon="camera"
            label={t("photoDraft.title")}
            onPress={() => router.push("/photo-draft")}
          />
          <IconButton
            icon="search"
            label={t("agreements.search.title")}
            onPress={() => router.push("/search")}
          />
        </>
      }
    >
      <PagedList
        testID="agreement-list"
        query={query}
        rows={items}
        renderItem={({ item }) => <AgreementRow item={item} now={now} />}
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={AgreementRowDivider}
        onRefresh={refreshList}
        bottomPadding={FAB_CLEARANCE}
        emptyState={
          <EmptyList
            scope={scope}
            draftCount={lists.drafts.items.length}
            onShowDrafts={() => setScope("drafts")}
          />
        }
        header={
          <>
            {hasOverview && overview.data && <OverviewCard overview={overview.data} now={now} />}
            {hasOverview && overview.isLoading && (
              <Skeleton>
                <SkeletonBlock height={116} radius={16} />
              </Skeleton>
            )}
            <SegmentedControl<Scope>
              segmentRole="tab"
              label={t("agreements.scopes.label")}
              segments={segments}
              value={scope}
              onChange={setScope}
            />
          </>
        }
      />
      <Fab icon="plus" label={t("agreements.create")} onPress={() => router.push("/editor")} />
    </TabScreen>
  );
}
