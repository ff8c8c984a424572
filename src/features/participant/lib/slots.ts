import type { Schemas } from "@/api";

type Participant = Schemas["Participant"];

export function findOwnSlot(agreement: Schemas["Agreement"]): Participant | undefined {
  return agreement.participants.find(({ id }) => id === agreement.viewerParticipantId);
}

/** The slots to offer the viewer. The server decides whether their email may take one. */
export function listOpenSlots(agreement: Schemas["Agreement"]): Participant[] {
  if (!agreement.actions.includes("respond")) return [];
  const ownSlot = findOwnSlot(agreement);
  if (ownSlot) return [ownSlot];
  return agreement.participants.filter(({ status, deleted }) => status !== "confirmed" && !deleted);
}
