import { useQuery } from "@tanstack/react-query";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useId, useState, type ReactElement } from "react";

import { hasErrorCode, queryKeys, useApi, useCurrentUser } from "@/api";
import { Button, EmptyState, ErrorState, Screen, ScreenHeader, useIsNarrow } from "@/components";
import { useAgreement } from "@/features/detail/hooks/use-agreement";
import { useDraftManager } from "@/features/drafts/hooks/use-draft-manager";
import { createEmptyValues } from "@/features/drafts/lib/draft-values";
import { createLocalDraft, isRevision, type LocalDraft } from "@/features/drafts/lib/local-draft";
import { useTranslation } from "@/i18n";
import { goBack } from "@/lib/navigation";

import { Editor } from "../components/editor";
import { EditorSkeleton } from "../components/editor-skeleton";
import { loadDraft, type DraftTarget } from "../lib/load-draft";

export function EditorScreen(): ReactElement {
  const { id, revise } = useLocalSearchParams<{ id?: string; revise?: string }>();
  if (!id) return <NewDraftEditor />;
  return <EditorLoader key={id} agreementId={id} isRevising={revise === "1"} />;
}

function NewDraftEditor(): ReactElement {
  const { t } = useTranslation();
  const author = useCurrentUser();
  const [draft] = useState(() => createLocalDraft(createEmptyValues(author)));
  // The full title would reach "Save draft".
  const title = t(useIsNarrow() ? "editor.headers.newShort" : "editor.headers.new");
  return <Editor title={title} initialDraft={draft} />;
}

function RevisionEditor({ revision }: { revision: LocalDraft }): ReactElement {
  const { t } = useTranslation();
  const { data: agreement } = useAgreement(revision.agreementId);
  return <Editor title={t("editor.headers.revision")} initialDraft={revision} latest={agreement} />;
}

function EditorLoader(target: DraftTarget): ReactElement {
  const { t, locale } = useTranslation();
  const api = useApi();
  const author = useCurrentUser();
  const { store } = useDraftManager();
  // The draft is read once per opening: from then on the form holds the newer text.
  const {
    data: draft,
    error,
    refetch,
    isFetching,
  } = useQuery({
    queryKey: queryKeys.editorDraft(useId()),
    queryFn: () => loadDraft({ api, store, author, locale }, target),
    staleTime: "static",
    gcTime: 0,
    meta: { persist: false },
  });

  if (draft === null) return <Redirect href={`/agreements/${target.agreementId}`} />;
  if (draft && isRevision(draft)) return <RevisionEditor revision={draft} />;
  if (draft) return <Editor title={t("editor.headers.draft")} initialDraft={draft} />;

  return (
    <Screen>
      <ScreenHeader
        leading="close"
        title={t(target.isRevising ? "editor.headers.revision" : "editor.headers.draft")}
      />
      {!error ? (
        <EditorSkeleton />
      ) : hasErrorCode(error, "not_found") ? (
        <EmptyState
          icon="file-minus"
          tone="neutral"
          title={t("editor.notFound.title")}
          message={t("editor.notFound.message")}
        >
          <Button variant="secondary" label={t("editor.notFound.action")} onPress={goBack} />
        </EmptyState>
      ) : (
        <ErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
      )}
    </Screen>
  );
}
