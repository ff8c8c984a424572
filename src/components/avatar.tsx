import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { getInitials } from "@/lib/text";
import { tones, type Tone } from "@/styles/colors";

import { Icon, type IconName } from "./icon";
import { Text } from "./text";

const RING_WIDTH = 2.5;
const RING_INSET = 5;
const SEGMENT_GAP = 3;

export type RingSegment = "success" | "danger" | "track";

type AvatarProps = {
  name?: string;
  /** Replaces the initials. */
  icon?: IconName;
  tone?: Tone;
  /** The size of the whole box. The ring is drawn inside it, so it never shifts the layout. */
  size?: number;
  /** One segment per participant, clockwise from the top. */
  ring?: RingSegment[];
};

export function Avatar({
  name = "",
  icon,
  tone = "primary",
  size = 46,
  ring,
}: AvatarProps): ReactElement {
  const { color } = tones[tone];
  const initials = getInitials(name);

  return (
    <View style={styles.box(size)} aria-hidden>
      {ring && <Ring segments={ring} size={size} />}
      <View style={styles.disc(ring ? size - 2 * RING_INSET : size, tone)}>
        {icon || !initials ? (
          <Icon name={icon ?? "user"} size={16} color={color} />
        ) : (
          <Text
            variant={size > 46 ? "header" : "captionStrong"}
            color={color}
            allowFontScaling={false}
          >
            {initials}
          </Text>
        )}
      </View>
    </View>
  );
}

function Ring({ segments, size }: { segments: RingSegment[]; size: number }): ReactElement {
  const { theme } = useUnistyles();
  const center = size / 2;
  const radius = center - RING_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const gap = segments.length > 1 ? SEGMENT_GAP : 0;
  const arcLength = circumference / segments.length - gap;

  return (
    <View style={styles.ring}>
      <Svg width={size} height={size}>
        {segments.map((color, index) => (
          <Circle
            key={index}
            cx={center}
            cy={center}
            r={radius}
            fill="none"
            stroke={theme.colors[color]}
            strokeWidth={RING_WIDTH}
            strokeDasharray={[arcLength, circumference - arcLength]}
            strokeDashoffset={circumference - index * (arcLength + gap) - gap / 2}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  box: (size: number) => ({
    width: size,
    height: size,
    alignItems: "center",
    justifyContent: "center",
  }),
  disc: (size: number, tone: Tone) => ({
    width: size,
    height: size,
    borderRadius: theme.radius.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.colors[tones[tone].fill],
  }),
  // An SVG circle starts at three o'clock.
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
}));
