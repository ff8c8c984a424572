import { router } from "expo-router";
import { createStore } from "zustand";

import type { DraftAttachment } from "./draft-attachment";

export type ViewerSelection = { attachment: DraftAttachment; siblings: DraftAttachment[] };

// Not route parameters: a crafted link could then have the session token sent to any URL.
export const viewerStore = createStore<{ selection: ViewerSelection | null }>(() => ({
  selection: null,
}));

/** Opens `attachment` full screen. For an image, swiping reaches the images among `siblings`. */
export function openAttachment(attachment: DraftAttachment, siblings: DraftAttachment[]): void {
  viewerStore.setState({ selection: { attachment, siblings } });
  router.navigate("/attachment");
}

export function clearViewerSelection(): void {
  viewerStore.setState({ selection: null });
}
