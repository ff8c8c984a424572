import type { ReactElement, ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { useTranslation } from "@/i18n";

const PULSE_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.5 } },
  animationDuration: 800,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

/** Pulses the `SkeletonBlock`s inside it, which screen readers hear as one "Loading". */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={isMotionReduced ? undefined : PULSE_ANIMATION}
    >
      <View style={styles.skeleton}>{children}</View>
    </Animated.View>
  );
}

type SkeletonBlockProps = { width?: DimensionValue; height?: number; radius?: number };

export function SkeletonBlock({
  width = "100%",
  height = 14,
  radius = 7,
}: SkeletonBlockProps): ReactElement {
  return <View style={styles.block(width, height, radius)} />;
}

export function SkeletonRows({ count = 5 }: { count?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={46} height={46} radius={23} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 === 0 ? "70%" : "55%"} />
            <SkeletonBlock width="35%" />
          </View>
          <SkeletonBlock width={56} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  skeleton: { gap: theme.space.lg },
  block: (width: DimensionValue, height: number, radius: number) => ({
    width,
    height,
    borderRadius: radius,
    backgroundColor: theme.colors.surface,
  }),
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.md,
    paddingVertical: theme.space.xs,
  },
  lines: { flex: 1, gap: 10 },
}));
