import { randomUUID } from "node:crypto";

import type { Schemas, Session } from "@/api";

import type { ServerClient } from "./server-client";

type Agreement = Schemas["Agreement"];
type ParticipantContent = Schemas["ParticipantContent"];

/** A participant is a name, or any part of its content with a name. */
export type ContentOverrides = Omit<Schemas["AgreementContent"], "participants"> & {
  participants?: (string | (Partial<ParticipantContent> & { name: string }))[];
};

type ResponseOptions = {
  participantIndex?: number;
  decision?: Schemas["Decision"];
  declineReason?: string;
};

export type ConfirmedAgreement = {
  author: Session;
  /** In the order of `agreement.participants`. */
  participants: Session[];
  /** As the author sees it. */
  agreement: Agreement;
};

export const GROUP_NAMES = ["Ana Núñez", "Jo Walker", "Sam Kim"];

const DEFAULT_CONTENT = {
  title: "Car repair loan",
  body: "I lend Diego the money for the new clutch.",
  participants: ["Diego Ramos"],
} satisfies ContentOverrides;

/** Fills in a title, a body, one participant and, for an amount, USD. */
export function buildContent(overrides: ContentOverrides = {}): Schemas["AgreementContent"] {
  const { participants, ...content } = { ...DEFAULT_CONTENT, ...overrides };
  return {
    currency: overrides.amountMinor ? "USD" : undefined,
    ...content,
    participants: participants.map((participant) => ({
      id: randomUUID(),
      ...(typeof participant === "string" ? { name: participant } : participant),
    })),
  };
}

export function getAgreement(
  server: ServerClient,
  session: Session,
  agreementId: string,
): Promise<Agreement> {
  return server.request("GET", `/agreements/${agreementId}`, { session });
}

export function saveDraft(
  server: ServerClient,
  session: Session,
  overrides?: ContentOverrides,
): Promise<Agreement> {
  const body = { ...buildContent(overrides), lockVersion: 0, mutationId: randomUUID() };
  return server.request("PUT", `/agreements/${randomUUID()}`, { session, body });
}

export function finalizeDraft(
  server: ServerClient,
  session: Session,
  { id, lockVersion }: Agreement,
): Promise<Agreement> {
  return server.request("POST", `/agreements/${id}/finalize`, { session, body: { lockVersion } });
}

/** Saves and finalizes an agreement, which is then pending. */
export async function createAgreement(
  server: ServerClient,
  session: Session,
  overrides?: ContentOverrides,
): Promise<Agreement> {
  return finalizeDraft(server, session, await saveDraft(server, session, overrides));
}

/** Confirms or declines as the signed-in user of `session`. */
export function respondToAgreement(
  server: ServerClient,
  session: Session,
  { participants, shareToken, contentHash }: Agreement,
  { participantIndex = 0, decision = "confirm", declineReason }: ResponseOptions = {},
): Promise<Schemas["Receipt"]> {
  const participant = participants[participantIndex];
  if (!participant) throw new Error(`participantIndex ${participantIndex} is out of range`);
  const { id: participantId, name } = participant;
  const body = { participantId, name, decision, declineReason, contentHash };
  return server.request("POST", `/links/${shareToken}/response`, { session, body });
}

/** Responds as a new user with the participant's name, and returns that user's session. */
export async function respondAsNewUser(
  server: ServerClient,
  agreement: Agreement,
  options: ResponseOptions = {},
): Promise<Session> {
  const displayName = agreement.participants[options.participantIndex ?? 0]?.name;
  const session = await server.createSession({ displayName });
  await respondToAgreement(server, session, agreement, options);
  return session;
}

/** Creates an agreement that a new user has confirmed in every slot. */
export async function createConfirmedAgreement(
  server: ServerClient,
  overrides?: ContentOverrides,
  authorSession?: Session,
): Promise<ConfirmedAgreement> {
  const author = authorSession ?? (await server.createSession());
  const pending = await createAgreement(server, author, overrides);
  const participants: Session[] = [];
  for (const participantIndex of pending.participants.keys()) {
    participants.push(await respondAsNewUser(server, pending, { participantIndex }));
  }
  return { author, participants, agreement: await getAgreement(server, author, pending.id) };
}

/** Keeps whatever `changes` leaves out. A new amount is split equally among the participants. */
export function reviseAgreement(
  server: ServerClient,
  session: Session,
  agreement: Agreement,
  changes: ContentOverrides,
): Promise<Agreement> {
  const { title, body, amountMinor, currency, dueDate, handles, payer } = agreement;
  const content = buildContent({
    ...{ title, body, amountMinor, currency, dueDate, handles, payer },
    participants: agreement.participants.map(({ id, name, contact, allocationMinor }) => ({
      id,
      name,
      contact,
      allocationMinor: "amountMinor" in changes ? undefined : allocationMinor,
    })),
    attachmentIds: agreement.attachments.map(({ id }) => id),
    ...changes,
  });
  return server.request("POST", `/agreements/${agreement.id}/revise`, {
    session,
    body: { ...content, baseVersion: agreement.version, mutationId: randomUUID() },
  });
}

export function cancelAgreement(
  server: ServerClient,
  session: Session,
  { id }: Agreement,
): Promise<Agreement> {
  return server.request("POST", `/agreements/${id}/cancel`, { session });
}

/** Frees the first participant's slot. */
export function resetSlot(
  server: ServerClient,
  session: Session,
  { id, participants }: Agreement,
): Promise<Agreement> {
  const path = `/agreements/${id}/participants/${participants[0]?.id}/reset`;
  return server.request("POST", path, { session, body: { mutationId: randomUUID() } });
}

/** Adds a claim when `session` is the payer's, and a received payment when it is the payee's. */
export function addPayment(
  server: ServerClient,
  session: Session,
  { id, participants, currency }: Agreement,
  { amountMinor, participantIndex = 0 }: { amountMinor: number; participantIndex?: number },
): Promise<Agreement> {
  const body = { participantId: participants[participantIndex]?.id, amountMinor, currency };
  return server.request("PUT", `/agreements/${id}/payments/${randomUUID()}`, { session, body });
}

/** Gives the newest payment of `agreement` a new `status`. */
export function reviewLastPayment(
  server: ServerClient,
  session: Session,
  { id, payments }: Agreement,
  status: Schemas["PaymentStatus"],
): Promise<Agreement> {
  const path = `/agreements/${id}/payments/${payments.at(-1)?.id}/review`;
  return server.request("POST", path, { session, body: { status } });
}
