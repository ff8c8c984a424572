import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import {
  Avatar,
  Divider,
  Icon,
  IconButton,
  PressableScale,
  STATUS_TONES,
  StatusChip,
  Text,
  type RingSegment,
} from "@/components";
import { useDeleteDraft } from "@/features/drafts";
import { useDateFormat, useTranslation } from "@/i18n";
import { formatMoney, formatMoneyWithCode, getDefaultCurrencyCode } from "@/lib/money";

import type { ListItem } from "../lib/list-item";
import { getRowNote } from "../lib/row-note";

const AVATAR_SIZE = 46;
const AVATAR_GAP = 12;
/** Where the amount would leave the title less than this, it moves under the title. */
const MIN_TITLE_WIDTH = 100;

type AgreementRowProps = { item: ListItem; now: Date };

export const AgreementRow = memo(function AgreementRow({
  item,
  now,
}: AgreementRowProps): ReactElement {
  const { t, locale } = useTranslation();
  const { formatRelativeTime, formatCalendarDate } = useDateFormat();
  const { fontScale } = useWindowDimensions();
  const { id, status, confirmedCount, participantCount } = item;
  const isDraft = status === "draft";
  const title = item.title || t("agreements.row.untitled");
  const statusLabel = t(`common.status.${status}`);
  const amount = formatRowAmount(item, locale);
  const time = formatRelativeTime(item.updatedAt, now);
  const note = getRowNote(item, { t, formatCalendarDate, now });
  const confirmations =
    !isDraft &&
    t("agreements.row.confirmations", { confirmed: confirmedCount, total: participantCount });
  const labelParts = [
    title,
    item.counterpartyName,
    statusLabel,
    confirmations,
    amount,
    note?.text,
    time,
  ];

  return (
    <View style={styles.line}>
      <PressableScale
        aria-label={labelParts.filter(Boolean).join(", ")}
        onPress={() => router.push(isDraft ? `/editor?id=${id}` : `/agreements/${id}`)}
        style={styles.row}
      >
        <Avatar
          name={item.counterpartyName ?? undefined}
          icon={getAvatarIcon(item)}
          tone={isDraft || status === "cancelled" ? "neutral" : "primary"}
          size={AVATAR_SIZE}
          ring={isDraft ? undefined : listRingSegments(item)}
        />
        <View style={styles.texts}>
          <View style={[styles.line, styles.wrap]}>
            <Text variant="rowTitle" numberOfLines={2} style={styles.title(fontScale)}>
              {title}
            </Text>
            {amount ? (
              <Text variant="amountSmall" style={styles.amount}>
                {amount}
              </Text>
            ) : null}
          </View>
          <View style={[styles.line, styles.wrap]}>
            <StatusChip label={statusLabel} tone={STATUS_TONES[status]} />
            {!isDraft && (
              <Text variant="caption" color="textMuted">
                {confirmedCount}/{participantCount}
              </Text>
            )}
            <Text variant="caption" color="textMuted" style={styles.time}>
              {time}
            </Text>
          </View>
          {note && (
            <View style={styles.note}>
              <Icon name={note.icon} size={13} color={note.color} />
              <Text variant="badge" color={note.color} style={styles.noteText}>
                {note.text}
              </Text>
            </View>
          )}
        </View>
      </PressableScale>
      {/* The list recycles rows, and the key keeps a pending deletion with its own draft. */}
      {isDraft && <DeleteDraftButton key={id} agreementId={id} title={title} />}
    </View>
  );
});

export function AgreementRowDivider(): ReactElement {
  return <Divider inset={AVATAR_SIZE + AVATAR_GAP} />;
}

function DeleteDraftButton({
  agreementId,
  title,
}: {
  agreementId: string;
  title: string;
}): ReactElement {
  const { t } = useTranslation();
  const { deleteDraft, isDeleting } = useDeleteDraft();
  return (
    <IconButton
      variant="plain"
      icon="trash-2"
      color="textMuted"
      label={t("agreements.row.delete", { title })}
      disabled={isDeleting}
      onPress={() => deleteDraft(agreementId)}
      style={styles.deleteButton}
    />
  );
}

/** Many currencies share "$", so any but the device's own also shows its code. */
function formatRowAmount({ amountMinor, currency }: ListItem, locale: string): string | undefined {
  if (!amountMinor || !currency) return undefined;
  const formatValue = currency === getDefaultCurrencyCode() ? formatMoney : formatMoneyWithCode;
  return formatValue(amountMinor, currency, locale);
}

function getAvatarIcon(item: ListItem): "users" | "file-text" | undefined {
  if (item.viewerRole === "author" && item.participantCount > 1) return "users";
  return item.counterpartyName ? undefined : "file-text";
}

function listRingSegments(item: ListItem): RingSegment[] {
  if (item.status === "cancelled") return ["track"];
  return Array.from({ length: item.participantCount }, (_, index) => {
    if (index < item.confirmedCount) return "success";
    return index < item.confirmedCount + item.declinedCount ? "danger" : "track";
  });
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: AVATAR_GAP,
    paddingVertical: theme.space.md,
  },
  texts: { flex: 1, gap: 3 },
  line: { flexDirection: "row", alignItems: "center", columnGap: theme.space.sm },
  wrap: { flexWrap: "wrap" },
  title: (fontScale: number) => ({
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: MIN_TITLE_WIDTH * fontScale,
  }),
  amount: { alignSelf: "flex-start", maxWidth: "100%" },
  time: { marginLeft: "auto" },
  note: { flexDirection: "row", alignItems: "center", gap: 5, marginTop: 2 },
  noteText: { flex: 1 },
  deleteButton: { marginRight: -theme.space.sm },
}));
