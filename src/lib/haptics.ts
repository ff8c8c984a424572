import * as Haptics from "expo-haptics";

const effects = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof effects): void {
  // A device without a vibration motor rejects, which must not fail the action.
  effects[effect]().catch(() => undefined);
}
