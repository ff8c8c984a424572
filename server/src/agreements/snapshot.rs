//! The locked terms of one version. The format is specified in `docs/record-format.md`.

use chrono::NaiveDate;
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use utoipa::ToSchema;
use uuid::Uuid;

use super::content::{AgreementContent, Payer};
use crate::attachments::StoredAttachment;
use crate::money::{Currency, Handles};

const FORMAT_VERSION: i64 = 1;

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Snapshot {
    pub format_version: i64,
    pub agreement_id: Uuid,
    pub version: i64,
    pub author_name: String,
    pub title: String,
    pub body: String,
    pub amount_minor: Option<i64>,
    pub currency: Option<Currency>,
    pub due_date: Option<NaiveDate>,
    pub handles: Handles,
    pub payer: Payer,
    pub participants: Vec<SnapshotParticipant>,
    pub attachments: Vec<SnapshotAttachment>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SnapshotParticipant {
    pub id: Uuid,
    pub name: String,
    pub allocation_minor: Option<i64>,
}

#[derive(Debug, Clone, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SnapshotAttachment {
    pub file_name: String,
    pub sha256: String,
}

impl Snapshot {
    /// Builds the snapshot of complete `content`. Without an amount, the currency, handles and
    /// payer mean nothing and are left at their defaults.
    pub fn new(
        agreement_id: Uuid,
        version: i64,
        author_name: &str,
        content: &AgreementContent,
        attachments: &[StoredAttachment],
    ) -> Self {
        let (currency, handles, payer) = match content.amount_minor {
            Some(_) => (content.currency, content.handles.clone(), content.payer),
            None => Default::default(),
        };
        let participants = content
            .participants
            .iter()
            .zip(content.resolve_allocations());
        Self {
            format_version: FORMAT_VERSION,
            agreement_id,
            version,
            author_name: author_name.to_owned(),
            title: content.title.clone(),
            body: content.body.clone(),
            amount_minor: content.amount_minor,
            currency,
            due_date: content.due_date,
            handles,
            payer,
            participants: participants
                .map(|(participant, allocation_minor)| SnapshotParticipant {
                    id: participant.id,
                    name: participant.name.clone(),
                    allocation_minor,
                })
                .collect(),
            attachments: attachments
                .iter()
                .map(|attachment| SnapshotAttachment {
                    file_name: attachment.file_name.clone(),
                    sha256: attachment.sha256.clone(),
                })
                .collect(),
        }
    }

    /// Returns the RFC 8785 canonical JSON and its lowercase hex SHA-256.
    pub fn serialize_and_hash(&self) -> anyhow::Result<(String, String)> {
        let canonical_json = serde_json_canonicalizer::to_string(self)?;
        let content_hash = hex::encode(Sha256::digest(&canonical_json));
        Ok((canonical_json, content_hash))
    }

    pub fn find_participant(&self, participant_id: Uuid) -> Option<&SnapshotParticipant> {
        self.participants
            .iter()
            .find(|participant| participant.id == participant_id)
    }
}
