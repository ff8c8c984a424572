use sqlx::types::Json;
use uuid::Uuid;

use crate::agreements::lists::build_search_text;
use crate::agreements::share_token::generate_share_token;
use crate::agreements::{ParticipantContent, Record, Slot, Snapshot, Version};
use crate::attachments::StoredAttachment;
use crate::database::WriteTransaction;
use crate::error::Result;

pub struct NewVersion {
    pub terms: Snapshot,
    pub attachments: Vec<StoredAttachment>,
    /// The participants of `terms`, with their contacts.
    pub participants: Vec<ParticipantContent>,
}

/// The first version also ends the draft and issues the link.
pub async fn add_version(
    transaction: &mut WriteTransaction,
    record: &mut Record,
    new_version: NewVersion,
) -> Result<()> {
    let NewVersion {
        terms,
        attachments,
        participants,
    } = new_version;
    let (snapshot, content_hash) = terms.serialize_and_hash()?;
    let version = Version {
        number: terms.version,
        created_at: transaction.now,
        content_hash,
        snapshot,
        terms,
        attachments,
    };
    update_slots(&mut record.slots, participants, version.number);
    if record.draft.take().is_some() {
        record.share_token = Some(generate_share_token());
        record.share_token_version = version.number;
    }
    store_version(transaction, record, &version).await?;
    record.versions.push(version);
    Ok(())
}

/// Ends the slots that version `number` leaves out, adds one for each new participant, and
/// updates the contacts of unbound ones.
fn update_slots(slots: &mut Vec<Slot>, participants: Vec<ParticipantContent>, number: i64) {
    let mut new_participants = participants;
    for slot in slots.iter_mut().filter(|slot| !slot.is_removed()) {
        let participant = new_participants
            .extract_if(.., |participant| participant.id == slot.participant_id)
            .next();
        match participant {
            None => slot.last_version = Some(number - 1),
            Some(participant) if slot.user_id.is_none() => slot.contact = participant.contact,
            Some(_) => {}
        }
    }
    slots.extend(new_participants.into_iter().map(|participant| Slot {
        // Time-ordered keys are appended to their index, which writes fewer pages.
        key: Uuid::now_v7(),
        participant_id: participant.id,
        contact: participant.contact,
        first_version: number,
        ..Slot::default()
    }));
}

async fn store_version(
    transaction: &mut WriteTransaction,
    record: &Record,
    version: &Version,
) -> Result<()> {
    let terms = &version.terms;
    let names = terms
        .participants
        .iter()
        .map(|participant| participant.name.as_str());
    let texts = [terms.title.as_str(), &terms.author_name, &terms.body];
    let search_text = build_search_text(texts.into_iter().chain(names));
    let attachments = Json(&version.attachments);
    let slots: Vec<&Slot> = record
        .slots
        .iter()
        .filter(|slot| {
            slot.last_version
                .is_none_or(|last| last == version.number - 1)
        })
        .collect();
    let slots = Json(slots);
    sqlx::query!(
        "INSERT INTO versions (agreement_id, version, created_at, content_hash, title, attachments, search_text, snapshot)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?);

         UPDATE agreements
         SET version = ?, share_token = ?, share_token_version = ?, draft_content = NULL, draft_search_text = NULL
         WHERE id = ?;

         INSERT INTO participants (key, agreement_id, id, contact, first_version, last_version)
         SELECT unhex(value ->> 'key', '-'), ?, unhex(value ->> 'participant_id', '-'), value ->> 'contact',
                value ->> 'first_version', value ->> 'last_version'
         FROM json_each(?) WHERE TRUE
         ON CONFLICT DO UPDATE SET contact = excluded.contact, last_version = excluded.last_version",
        record.id,
        version.number,
        version.created_at,
        version.content_hash,
        terms.title,
        attachments,
        search_text,
        version.snapshot,
        version.number,
        record.share_token,
        record.share_token_version,
        record.id,
        record.id,
        slots,
    )
    .execute(&mut transaction.connection)
    .await?;
    Ok(())
}
