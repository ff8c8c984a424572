import type { Schemas } from "@/api";
import type { Translate } from "@/i18n";

type SharedAgreement = Pick<Schemas["Agreement"], "title" | "shareUrl" | "status" | "version">;
type ShareMessage = { message: string; subject: string };

/** The link comes last and on its own line, so that chat apps detect all of it. */
export function buildShareMessage(t: Translate, agreement: SharedAgreement): ShareMessage {
  const { title, shareUrl, status, version } = agreement;
  const request = version > 1 ? "revision" : "invitation";
  const kind = status === "confirmed" || status === "cancelled" ? "record" : request;
  return { subject: title, message: `${t(`detail.share.${kind}`, { title })}\n${shareUrl}` };
}

export function buildReminderMessage(
  t: Translate,
  { title, shareUrl }: SharedAgreement,
  name: string,
): ShareMessage {
  return { subject: title, message: `${t("detail.share.reminder", { name, title })}\n${shareUrl}` };
}
