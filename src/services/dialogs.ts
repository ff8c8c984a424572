import { Alert, type AlertButton } from "react-native";

import type { Dialogs } from "./types";

export const dialogs: Dialogs = {
  confirm: ({ title, message, cancelLabel, confirmLabel, isDestructive }) =>
    new Promise((resolve) => {
      const buttons: AlertButton[] = [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? "destructive" : "default",
          onPress: () => resolve(true),
        },
      ];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
    }),
};
