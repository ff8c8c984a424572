import { useEffect, useMemo, type ReactElement, type ReactNode } from "react";

import { useAccountData, useApi, useOptionalUser } from "@/api";
import { showToast } from "@/components";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

import { DraftManagerContext } from "../hooks/use-draft-manager";
import { createDraftManager, type DraftManager } from "../lib/draft-manager";

/** Provides the signed-in account's drafts and keeps them in sync. */
export function DraftsProvider({ children }: { children: ReactNode }): ReactElement {
  const api = useApi();
  const { files } = useServices();
  const accountId = useOptionalUser()?.id;
  const manager = useMemo(
    () => (accountId ? createDraftManager(api, files, accountId) : null),
    [api, files, accountId],
  );

  return (
    <DraftManagerContext value={manager}>
      {manager && <DraftSync manager={manager} />}
      {children}
    </DraftManagerContext>
  );
}

function DraftSync({ manager }: { manager: DraftManager }): null {
  const { t } = useTranslation();
  useAccountData(manager);
  useEffect(() => manager.start(), [manager]);

  // The Editor explains a conflict of the draft that it shows.
  useEffect(
    () =>
      manager.store.state.subscribe(({ drafts, openLocalId }, previous) => {
        const hasNewCopy = Object.values(drafts).some(
          ({ localId, isConflictCopy }) =>
            isConflictCopy &&
            localId !== openLocalId &&
            previous.drafts[localId]?.isConflictCopy === false,
        );
        if (hasNewCopy) showToast(t("editor.conflictCopy"), "info");
      }),
    [manager, t],
  );
  return null;
}
