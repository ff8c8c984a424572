import { useState, type ReactElement, type ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export type PressableScaleProps = Omit<
  PressableProps,
  "children" | "onPressIn" | "onPressOut" | "style"
> & {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control. Its role is "button" unless another is given. */
export function PressableScale({ style, ...props }: PressableScaleProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const restingOpacity = props.disabled && !props["aria-busy"] ? 0.45 : 1;

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: isPressed ? 0.8 : restingOpacity,
          transform: [{ scale: isPressed && !isMotionReduced ? 0.98 : 1 }],
          transitionProperty: ["opacity", "transform"],
          transitionDuration: 100,
        },
      ]}
    />
  );
}
