use chrono::{DateTime, NaiveDate, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::agreements::{AgreementContent, AgreementStatus, ViewerRole};
use crate::money::Currency;

/// One row of a list. Stored as JSON in `listings`: a new required field needs a migration.
#[derive(Debug, Default, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AgreementSummary {
    pub id: Uuid,
    pub title: String,
    pub status: AgreementStatus,
    pub updated_at: DateTime<Utc>,
    pub viewer_role: ViewerRole,
    /// The first participant for the author, and the author for a participant.
    pub counterparty_name: Option<String>,
    pub participant_count: usize,
    pub confirmed_count: usize,
    pub declined_count: usize,
    /// The viewer is a participant who has yet to respond to the current version.
    pub awaits_viewer: bool,
    pub amount_minor: Option<i64>,
    pub currency: Option<Currency>,
    /// Of the version that sets the balance.
    pub due_date: Option<NaiveDate>,
    /// What is left for the viewer to pay or receive, where there is an amount.
    pub outstanding_minor: Option<i64>,
    /// `outstandingMinor` is 0.
    pub paid: bool,
    /// A payment to or from the viewer awaits review.
    pub has_open_claim: bool,
}

impl AgreementSummary {
    pub fn from_draft(id: Uuid, saved_at: DateTime<Utc>, content: AgreementContent) -> Self {
        Self {
            id,
            title: content.title,
            updated_at: saved_at,
            participant_count: content.participants.len(),
            counterparty_name: content
                .participants
                .into_iter()
                .next()
                .map(|participant| participant.name),
            amount_minor: content.amount_minor,
            currency: content.currency,
            due_date: content.due_date,
            ..Self::default()
        }
    }
}
