import { createContext, use, useEffect } from "react";

export const SetSheetHasChangesContext = createContext<((hasChanges: boolean) => void) | null>(
  null,
);

/** Makes the enclosing `Sheet` ask before it is dismissed while `hasChanges` is true. */
export function useSheetDiscardGuard(hasChanges: boolean): void {
  const setHasChanges = use(SetSheetHasChangesContext);

  useEffect(() => {
    if (!hasChanges || !setHasChanges) return;
    setHasChanges(true);
    return () => setHasChanges(false);
  }, [hasChanges, setHasChanges]);
}
