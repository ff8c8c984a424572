import { Stack, type NativeStackHeaderItem } from "expo-router";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { goBack } from "@/lib/navigation";

import { IconButton } from "./icon-button";

type ScreenHeaderProps = {
  title?: string;
  /** Modals use "close". */
  leading?: "back" | "close";
  onLeadingPress?(): void;
  trailing?: ReactElement;
};

/** Configures the native stack header of the screen that renders it. */
export function ScreenHeader({
  title = "",
  leading = "back",
  onLeadingPress = goBack,
  trailing,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const leadingButton = (
    <IconButton
      icon={leading === "back" ? "chevron-left" : "x"}
      label={t(`common.${leading}`)}
      onPress={() => onLeadingPress()}
    />
  );

  return (
    <Stack.Screen
      options={{
        title,
        headerLeft: () => leadingButton,
        headerRight: () => trailing,
        unstable_headerLeftItems: () => createIosItems(leadingButton),
        unstable_headerRightItems: () => createIosItems(trailing),
      }}
    />
  );
}

// iOS 26 would draw its glass capsule behind buttons that have their own outline.
function createIosItems(element: ReactElement | undefined): NativeStackHeaderItem[] {
  return element ? [{ type: "custom", element, hidesSharedBackground: true }] : [];
}
