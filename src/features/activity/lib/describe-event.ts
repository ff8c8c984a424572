import type { Schemas } from "@/api";
import type { IconName } from "@/components";
import type { Translation } from "@/i18n";
import { formatMoneyWithCode } from "@/lib/money";
import type { Tone } from "@/styles/colors";

type Event = Schemas["Event"];

export const EVENT_APPEARANCES: Record<Schemas["EventType"], { icon: IconName; tone: Tone }> = {
  finalized: { icon: "lock", tone: "primary" },
  viewed: { icon: "eye", tone: "neutral" },
  confirmed: { icon: "check", tone: "success" },
  declined: { icon: "x", tone: "danger" },
  revised: { icon: "edit-3", tone: "primary" },
  cancelled: { icon: "slash", tone: "neutral" },
  paid_claim: { icon: "clock", tone: "pending" },
  paid: { icon: "credit-card", tone: "success" },
  payment_not_received: { icon: "alert-circle", tone: "danger" },
  payment_voided: { icon: "rotate-ccw", tone: "neutral" },
  slot_reset: { icon: "user-x", tone: "neutral" },
  link_replaced: { icon: "link", tone: "neutral" },
};

export function describeEvent(translation: Translation, event: Event): string {
  const { t } = translation;
  return t(`activity.${event.actorIsViewer ? "byViewer" : "byOther"}.${event.type}`, {
    actor: event.actor ?? t("activity.someone"),
    participant: event.participantName ?? t("activity.someone"),
    payment: describePayment(translation, event),
  });
}

function describePayment({ t, locale }: Translation, event: Event): string {
  const { type, amountMinor, currency, actor, participantName } = event;
  if (!amountMinor || !currency) return "";
  const amount = formatMoneyWithCode(amountMinor, currency, locale);
  // Only the payee acts in these two, so a `participantName` other than the actor is the payer.
  const isReview = type === "paid" || type === "payment_not_received";
  return isReview && participantName && participantName !== actor
    ? t("activity.paymentFrom", { amount, participant: participantName })
    : amount;
}
