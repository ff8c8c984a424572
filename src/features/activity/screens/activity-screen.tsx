import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { queryKeys, usePagedQuery, type Schemas } from "@/api";
import { Button, Divider, EmptyState, PagedList, SectionLabel, TabScreen } from "@/components";
import { useDateFormat, useTranslation } from "@/i18n";
import { useCurrentTime } from "@/lib/use-current-time";

import { EVENT_TEXT_INSET, EventRow } from "../components/event-row";
import { groupEventsByDay, type ActivityRow } from "../lib/group-events";

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDay } = useDateFormat();
  const now = useCurrentTime();
  const query = usePagedQuery<Schemas["Event"]>({
    queryKey: queryKeys.activity,
    path: "/activity",
  });
  const rows = useMemo(() => groupEventsByDay(query.data ?? []), [query.data]);

  function renderRow({ item: { kind, event } }: { item: ActivityRow }): ReactElement {
    if (kind === "event") return <EventRow event={event} />;
    return (
      <SectionLabel role="heading" style={styles.day}>
        {formatRelativeDay(event.at, now)}
      </SectionLabel>
    );
  }

  return (
    <TabScreen title={t("common.tabs.activity")}>
      <PagedList
        testID="activity-list"
        query={query}
        rows={rows}
        renderItem={renderRow}
        keyExtractor={({ kind, event }) => `${kind}-${event.id}`}
        getItemType={({ kind }) => kind}
        ItemSeparatorComponent={RowSeparator}
        emptyState={
          <EmptyState
            icon="clock"
            title={t("activity.empty.title")}
            message={t("activity.empty.message")}
          >
            <Button
              variant="secondary"
              icon="plus"
              label={t("activity.empty.action")}
              onPress={() => router.push("/editor")}
            />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}

type RowSeparatorProps = { leadingItem: ActivityRow; trailingItem: ActivityRow };

function RowSeparator({ leadingItem, trailingItem }: RowSeparatorProps): ReactElement | null {
  const isBetweenEvents = leadingItem.kind === "event" && trailingItem.kind === "event";
  return isBetweenEvents ? <Divider inset={EVENT_TEXT_INSET} /> : null;
}

const styles = StyleSheet.create((theme) => ({
  day: { paddingTop: theme.space.lg, paddingBottom: theme.space.xs },
}));
