import { useNavigationState } from "expo-router/react-navigation";
import { useState, type ReactElement } from "react";
import { Platform } from "react-native";

import { SheetHost } from "@/components";

const MODAL_ROUTE_NAMES = ["attachment", "editor", "photo-draft"];

/**
 * An iOS modal covers the root sheet host, so it gets its own, as does a screen that a link opens
 * above it. Elsewhere the root host is kept, since its backdrop also covers the header.
 */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return Platform.OS === "ios" ? <ModalSheetHost>{children}</ModalSheetHost> : children;
}

function ModalSheetHost({ children }: { children: ReactElement }): ReactElement {
  const hasModal = useNavigationState(({ routes }) =>
    routes.some(({ name }) => MODAL_ROUTE_NAMES.includes(name)),
  );
  // Fixed on mount: a modal that opens later is above this screen, and must not remount it.
  const [isInModal] = useState(hasModal);
  return isInModal ? <SheetHost>{children}</SheetHost> : children;
}
