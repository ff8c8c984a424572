import { Alert } from "react-native";

import { createDialogs } from "./create-dialogs";

export const dialogs = createDialogs(
  ({ title, message, choices }) =>
    new Promise((resolve) => {
      const buttons = choices.map(({ value, label, style }) => ({
        text: label,
        style,
        onPress: () => resolve(value),
      }));
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(null) });
    }),
);
