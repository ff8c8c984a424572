import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Screen, ScreenHeader } from "@/components";
import type { Agreement } from "@/features/drafts/lib/draft-context";
import { isRevision, type LocalDraft } from "@/features/drafts/lib/local-draft";

import { DiscardButton } from "./discard-button";
import { EditorFields } from "./editor-fields";
import { EditorFooter } from "./editor-footer";
import { EditorNotices } from "./editor-notices";
import { RevisionNotice } from "./revision-notice";
import { SaveDraftButton } from "./save-draft-button";
import { TemplateChips } from "./template-chips";
import { useDraftSession } from "../hooks/use-draft-session";
import { useEditorForm } from "../hooks/use-editor-form";
import { useErrorScroll } from "../hooks/use-error-scroll";
import { useSubmission } from "../hooks/use-submission";

type EditorProps = {
  title: string;
  initialDraft: LocalDraft;
  /** The agreement being revised, as last fetched. */
  latest?: Agreement;
};

/** Holds no field value itself, so that a keystroke renders only the field that it changes. */
export function Editor({ title, initialDraft, latest }: EditorProps): ReactElement {
  const isRevising = isRevision(initialDraft);
  const boundParticipants = latest?.participants.filter(({ bound }) => bound) ?? [];
  const session = useDraftSession(initialDraft);
  const form = useEditorForm(
    session,
    boundParticipants.map(({ id }) => id),
  );
  const { scrollRef, contentRef, registerSection, scrollToFirstError } = useErrorScroll();
  const submission = useSubmission(form, session, scrollToFirstError);
  const { isSubmitting } = submission;

  return (
    <Screen scrollRef={scrollRef} footer={<EditorFooter session={session} {...submission} />}>
      <ScreenHeader
        leading="close"
        title={title}
        trailing={
          isRevising ? undefined : <SaveDraftButton session={session} disabled={isSubmitting} />
        }
      />
      <View ref={contentRef} collapsable={false} style={styles.content(isSubmitting)}>
        <EditorNotices initialDraft={initialDraft} />
        {isRevising ? (
          <RevisionNotice session={session} latest={latest} />
        ) : (
          <TemplateChips form={form} />
        )}
        <EditorFields
          form={form}
          session={session}
          boundParticipants={boundParticipants}
          registerSection={registerSection}
        />
        <DiscardButton session={session} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  // What is finalized must be what was checked, so the fields take no input meanwhile.
  content: (isSubmitting: boolean) => ({
    gap: theme.space.section,
    opacity: isSubmitting ? 0.6 : 1,
    pointerEvents: isSubmitting ? "none" : "auto",
  }),
}));
