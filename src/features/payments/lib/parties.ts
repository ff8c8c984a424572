import type { Schemas } from "@/api";

type Agreement = Schemas["Agreement"];
type Balance = Schemas["Balance"];
type Payment = Schemas["Payment"];

/** The author is a party to every participant's payments, and a participant only to their own. */
export function listViewerBalances(
  { viewerRole, viewerParticipantId }: Agreement,
  balance: Balance,
): Schemas["ParticipantBalance"][] {
  return balance.participants.filter(
    ({ participantId }) => viewerRole === "author" || participantId === viewerParticipantId,
  );
}

/** Returns the claims that the viewer may review or withdraw. */
export function listOpenClaims({ payments }: Agreement): Payment[] {
  return payments.filter(({ status, nextStatuses }) => status === "claimed" && nextStatuses.length);
}

export function getPayerName({ authorName }: Agreement, payment: Payment): string {
  return payment.payer === "author" ? authorName : payment.participantName;
}

export function getPayeeName(
  { authorName }: Agreement,
  { payer, participantName }: Pick<Payment, "payer" | "participantName">,
): string {
  return payer === "author" ? participantName : authorName;
}

export function isPaidByViewer(agreement: Agreement, payment: Payment): boolean {
  return payment.payer === "author"
    ? agreement.viewerRole === "author"
    : agreement.viewerParticipantId === payment.participantId;
}
