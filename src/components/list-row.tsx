import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { playHaptic } from "@/lib/haptics";

import { Card } from "./card";
import { Divider } from "./divider";
import { Icon, type IconName } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

type ListRowProps = {
  label: string;
  description?: string;
  value?: string;
  icon?: IconName;
  /** An `Avatar` or `IconTile`, in place of `icon`. */
  leading?: ReactNode;
  /** Replaces the chevron. Pass null for nothing. */
  trailing?: ReactNode;
  /** Giving it, true or false, makes the row one choice among several (role "radio"). */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?(): void;
};

/** It has no horizontal padding, so it fits a `RowGroup`, a sheet or the page alike. */
export function ListRow({
  label,
  description,
  value,
  icon,
  leading,
  trailing,
  isSelected,
  isDestructive = false,
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const isChoice = isSelected !== undefined;
  const defaultTrailing = isChoice
    ? isSelected && <Icon name="check" color="primary" />
    : onPress && <Icon name="chevron-right" size={18} color="textMuted" />;

  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={18} color={isDestructive ? "danger" : "textMuted"} />}
      <View style={styles.texts}>
        <View style={styles.line}>
          <Text
            variant="bodyMedium"
            color={isDestructive ? "danger" : "text"}
            style={styles.shrink}
          >
            {label}
          </Text>
          {value ? (
            <Text color="textMuted" numberOfLines={2} style={styles.shrink}>
              {value}
            </Text>
          ) : null}
        </View>
        {description ? (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? defaultTrailing : trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableScale
      role={isChoice ? "radio" : "button"}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => {
        if (isChoice) playHaptic("selection");
        onPress();
      }}
      style={styles.row}
    >
      {content}
    </PressableScale>
  );
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.md,
    minHeight: 50,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  // The value drops under the label when both do not fit.
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: theme.space.md,
  },
  shrink: { flexShrink: 1 },
  group: { gap: 0, paddingVertical: 0 },
}));
