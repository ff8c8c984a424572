import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { queryKeys, usePagedQuery, type Schemas } from "@/api";
import {
  Avatar,
  Button,
  ErrorBanner,
  NextPageButton,
  Section,
  Skeleton,
  SkeletonBlock,
  Text,
} from "@/components";
import { useDateFormat, useTranslation } from "@/i18n";

import { describeEvent, EVENT_APPEARANCES } from "../lib/describe-event";

const COLLAPSED_EVENT_COUNT = 5;

/** One agreement's events, newest first. For its parties only. */
export function Timeline({ agreementId }: { agreementId: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const query = usePagedQuery<Schemas["Event"]>({
    queryKey: queryKeys.events(agreementId),
    path: `/agreements/${agreementId}/events`,
  });

  function renderContent(): ReactElement {
    if (!query.data && query.error) {
      return <ErrorBanner error={query.error} onRetry={query.refetch} />;
    }
    if (!query.data) {
      return (
        <Skeleton>
          <SkeletonBlock width="70%" />
          <SkeletonBlock width="55%" />
        </Skeleton>
      );
    }
    const events = isExpanded ? query.data : query.data.slice(0, COLLAPSED_EVENT_COUNT);
    const isRevised = query.data.some(({ version }) => version > 1);
    return (
      <View>
        {events.map((event, index) => (
          <TimelineEntry
            key={event.id}
            event={event}
            showsVersion={isRevised}
            isLast={index === events.length - 1}
          />
        ))}
        {events.length < query.data.length ? (
          <Button variant="text" label={t("common.showMore")} onPress={() => setIsExpanded(true)} />
        ) : (
          <NextPageButton query={query} />
        )}
      </View>
    );
  }

  return <Section label={t("activity.timeline")}>{renderContent()}</Section>;
}

type TimelineEntryProps = { event: Schemas["Event"]; showsVersion: boolean; isLast: boolean };

function TimelineEntry({ event, showsVersion, isLast }: TimelineEntryProps): ReactElement {
  const translation = useTranslation();
  const { formatDateTime } = useDateFormat();
  const time = formatDateTime(event.at);
  const version = translation.t("activity.version", { version: event.version });

  return (
    <View accessible style={styles.entry}>
      <View style={styles.track}>
        <Avatar {...EVENT_APPEARANCES[event.type]} size={32} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={styles.texts(isLast)}>
        <Text variant="bodySmall">{describeEvent(translation, event)}</Text>
        <Text variant="caption" color="textMuted">
          {showsVersion ? `${time} · ${version}` : time}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  entry: { flexDirection: "row", gap: theme.space.md },
  track: { alignItems: "center" },
  connector: { flex: 1, width: 1.5, marginVertical: 3, backgroundColor: theme.colors.track },
  texts: (isLast: boolean) => ({ flex: 1, paddingBottom: isLast ? 0 : theme.space.lg }),
}));
