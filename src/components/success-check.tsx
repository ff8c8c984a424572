import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useReducedMotion, type CSSAnimationProperties } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "./icon";

const RING_SCALE = 1.25;

const RING_ANIMATION: CSSAnimationProperties = {
  animationName: {
    "0%": { transform: [{ scale: 0.6 }], opacity: 0 },
    "60%": { transform: [{ scale: 1.15 }], opacity: 1 },
    "100%": { transform: [{ scale: 1 }], opacity: 1 },
  },
  animationDuration: 600,
  animationTimingFunction: "ease-out",
};

const DISC_ANIMATION: CSSAnimationProperties = {
  animationName: { from: { transform: [{ scale: 0.5 }] }, to: { transform: [{ scale: 1 }] } },
  animationDuration: 250,
  animationTimingFunction: "ease-out",
};

/** Marks a confirmation. It animates once, when it mounts. `size` includes the ring. */
export function SuccessCheck({ size = 96 }: { size?: number }): ReactElement {
  const isAnimated = !useReducedMotion();
  const discSize = size / RING_SCALE;

  return (
    <View style={styles.box(size)} aria-hidden>
      <Animated.View style={[{ position: "absolute" }, isAnimated && RING_ANIMATION]}>
        <View style={styles.circle(size, "successSoft")} />
      </Animated.View>
      <Animated.View style={isAnimated && DISC_ANIMATION}>
        <View style={styles.circle(discSize, "success")}>
          <Icon name="check" size={discSize * 0.55} color="card" />
        </View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: (size: number) => ({
    width: size,
    height: size,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  }),
  circle: (size: number, color: "success" | "successSoft") => ({
    width: size,
    height: size,
    borderRadius: theme.radius.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.colors[color],
  }),
}));
