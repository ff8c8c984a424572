import type { Agreement } from "@/features/drafts/lib/draft-context";
import type { LocalDraft } from "@/features/drafts/lib/local-draft";
import type { Translate } from "@/i18n";

/** Lists what submitting `revision` on top of `latest` does to the people involved. */
export function listRevisionEffects(
  revision: LocalDraft,
  latest: Agreement,
  t: Translate,
): string[] {
  const keptIds = revision.values.participants.map(({ id }) => id);
  const removedNames = latest.participants
    .filter(({ id, bound }) => bound && !keptIds.includes(id))
    .map(({ name }) => name);

  const paragraphs = [t("editor.revision.resetsConfirmations")];
  if (latest.version !== revision.baseVersion) {
    paragraphs.unshift(t("editor.revision.replacesNewer", { version: latest.version }));
  }
  if (removedNames.length > 0) {
    paragraphs.push(t("editor.revision.replacesLink", { names: removedNames.join(", ") }));
  }
  return paragraphs;
}
