import { useState, type ReactElement } from "react";

import type { Schemas } from "@/api";
import { Sheet } from "@/components";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

import { ContactForm } from "./contact-form";
import type { ParticipantRowOptions } from "./participant-row";
import { PeopleSection } from "./people-section";
import { SlotReset } from "./slot-reset";
import { useNewConfirmations } from "../hooks/use-new-confirmations";
import { buildReminderMessage } from "../lib/share-messages";
import type { FinalizedAgreement } from "../lib/snapshot";

/** The people of the newest version, with the author's actions on each. */
export function CurrentPeople({ agreement }: { agreement: FinalizedAgreement }): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useServices();
  const newConfirmations = useNewConfirmations(agreement);
  const [managedId, setManagedId] = useState<string>();
  const managedSlot = agreement.participants.find(({ id }) => id === managedId);
  const isAuthor = agreement.viewerRole === "author";
  const canManageSlots = agreement.actions.includes("manage_slots");

  function isManageable({ bound, canReset }: Schemas["Participant"]): boolean {
    return canReset || (canManageSlots && !bound);
  }

  function getRowOptions(participant: Schemas["Participant"]): ParticipantRowOptions {
    const { id, name, status, deleted } = participant;
    const balance = agreement.balance?.participants.find(
      ({ participantId }) => participantId === id,
    );
    return {
      isViewer: id === agreement.viewerParticipantId,
      isPaid: balance && balance.paidMinor > 0 && balance.outstandingMinor === 0,
      isNewlyConfirmed: newConfirmations.includes(participant),
      onRemind:
        canManageSlots && status === "invited" && !deleted
          ? () => shareSheet.shareText(buildReminderMessage(t, agreement, name))
          : undefined,
      onManage: isManageable(participant) ? () => setManagedId(id) : undefined,
    };
  }

  function closeSheet(): void {
    setManagedId(undefined);
  }

  const SlotForm = managedSlot?.bound ? SlotReset : ContactForm;
  const authorEmail = isAuthor ? null : agreement.authorEmail;

  return (
    <>
      <PeopleSection
        author={{
          name: agreement.authorName,
          finalizedAt: agreement.finalizedAt,
          isViewer: isAuthor,
          caption: agreement.authorDeleted ? t("detail.people.deleted") : authorEmail,
        }}
        participants={agreement.participants}
        hint={agreement.participants.some(isManageable) ? t("detail.people.hint") : undefined}
        getRowOptions={getRowOptions}
      />
      {managedSlot && (
        <Sheet isOpen title={managedSlot.name} onClose={closeSheet}>
          <SlotForm agreementId={agreement.id} participant={managedSlot} onDone={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
