import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { playHaptic } from "@/lib/haptics";

import { PressableScale } from "./pressable-scale";
import { Text } from "./text";

export type Segment<Value extends string> = {
  value: Value;
  label: string;
  accessibilityLabel?: string;
  /** Hidden when it is zero. */
  badgeCount?: number;
};

type SegmentedControlProps<Value extends string> = {
  /** Names the group for screen readers. */
  label: string;
  segments: Segment<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** "tab" when the segments switch the content below, "radio" when they set a value. */
  segmentRole?: "radio" | "tab";
  disabled?: boolean;
};

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
  segmentRole = "radio",
  disabled,
}: SegmentedControlProps<Value>): ReactElement {
  const isTabList = segmentRole === "tab";

  function selectSegment(selectedValue: Value): void {
    if (selectedValue === value) return;
    playHaptic("selection");
    onChange(selectedValue);
  }

  return (
    <View role={isTabList ? "tablist" : "radiogroup"} aria-label={label} style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <PressableScale
            key={segment.value}
            role={segmentRole}
            aria-label={segment.accessibilityLabel}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            disabled={disabled}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => selectSegment(segment.value)}
            style={styles.segment(isSelected)}
          >
            <Text
              variant="captionStrong"
              color={isSelected ? "text" : "textMuted"}
              align="center"
              style={styles.label}
            >
              {segment.label}
            </Text>
            {segment.badgeCount ? (
              <View style={styles.badge}>
                <Text variant="badge" color="onPrimary">
                  {segment.badgeCount}
                </Text>
              </View>
            ) : null}
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: theme.space.xs,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors.surface,
  },
  segment: (isSelected: boolean) => ({
    flexGrow: 1,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: theme.space.xs,
    minWidth: 48,
    minHeight: 36,
    paddingVertical: theme.space.xs,
    paddingHorizontal: theme.space.sm,
    borderRadius: theme.radius.sm,
    backgroundColor: isSelected ? theme.colors.surfaceRaised : "transparent",
    boxShadow: isSelected ? theme.shadow.raised : undefined,
  }),
  label: { flexShrink: 1 },
  badge: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.primary,
  },
}));
