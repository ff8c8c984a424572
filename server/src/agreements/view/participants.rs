use super::types::Participant;
use crate::agreements::contact::mask_email;
use crate::agreements::{
    Access, Decision, ParticipantContent, Slot, SnapshotParticipant, Version, Viewer,
};
use crate::payments::PaymentStatus;

impl From<&ParticipantContent> for Participant {
    fn from(content: &ParticipantContent) -> Self {
        Self {
            id: content.id,
            name: content.name.clone(),
            allocation_minor: content.allocation_minor,
            contact: content.contact.clone(),
            ..Self::default()
        }
    }
}

impl Access {
    pub(crate) fn build_participants(&self, version: &Version) -> Vec<Participant> {
        let build_participant = |terms: &SnapshotParticipant| {
            let slot = self.record.find_slot_in_version(terms.id, version.number)?;
            Some(self.build_participant(version, terms, slot))
        };
        version
            .terms
            .participants
            .iter()
            .filter_map(build_participant)
            .collect()
    }

    fn build_participant(
        &self,
        version: &Version,
        terms: &SnapshotParticipant,
        slot: &Slot,
    ) -> Participant {
        let response = self.record.find_response(slot, &version.content_hash);
        // A removed participant does not learn who took a slot after they left.
        let can_identify = response.is_some() || !self.viewer.is_removed(&self.record);
        let mut participant = Participant {
            id: terms.id,
            name: terms.name.clone(),
            allocation_minor: terms.allocation_minor,
            status: response.into(),
            responded_at: response.map(|response| response.responded_at),
            confirmed_hash: response
                .filter(|response| response.decision == Decision::Confirm)
                .map(|response| response.content_hash.clone()),
            bound: slot.user_id.is_some(),
            deleted: slot.user_id.is_some() && slot.verified_email.is_none(),
            email_hint: slot
                .reserved_email()
                .filter(|_| can_identify)
                .and_then(mask_email),
            ..Participant::default()
        };

        if self.viewer.is_party() {
            participant.typed_name = response
                .map(|response| response.typed_name.clone())
                .filter(|name| *name != terms.name);
            participant.decline_reason =
                response.and_then(|response| response.decline_reason.clone());
            participant.verified_email = slot.verified_email.clone().filter(|_| can_identify);
        }
        if self.viewer.find_balance_version(&self.record).is_some() {
            let claim = self.record.payments.iter().rfind(|payment| {
                payment.participant_id == terms.id && payment.status == PaymentStatus::Claimed
            });
            participant.paid_claim_at = claim.map(|payment| payment.created_at);
        }
        if self.viewer == Viewer::Author {
            participant.contact = slot.contact.clone();
            participant.can_reset = !slot.is_removed() && self.can_reset_slot(slot);
        }
        participant
    }
}
