import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text, type TextProps } from "@/components";

type StepIntroProps = { title: string; message: string; variant?: TextProps["variant"] };

export function StepIntro({ title, message, variant = "title" }: StepIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant={variant}>
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  intro: { gap: theme.space.sm, marginBottom: theme.space.xs },
}));
