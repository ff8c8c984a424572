import { createContext, use, useState } from "react";
import { useStore } from "zustand";

import type { DraftManager } from "../lib/draft-manager";
import type { DraftState } from "../lib/draft-store";

export const DraftManagerContext = createContext<DraftManager | null>(null);

/** For protected screens. */
export function useDraftManager(): DraftManager {
  const manager = use(DraftManagerContext);
  // A protected screen can render once more after sign-out, while it is being removed.
  const [initialManager] = useState(manager);
  const currentManager = manager ?? initialManager;
  if (!currentManager) throw new Error("useDraftManager was called without a session");
  return currentManager;
}

export function useDraftState<Value>(selector: (state: DraftState) => Value): Value {
  return useStore(useDraftManager().store.state, selector);
}
