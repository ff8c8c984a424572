use chrono::{DateTime, NaiveDate, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::agreements::{Action, AgreementStatus, Differences, ParticipantStatus, Payer, Snapshot};
use crate::attachments::Attachment;
use crate::money::{Currency, Handles, PaymentOption};
use crate::payments::{Balance, Payment};

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq, Serialize, serde::Deserialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum ViewerRole {
    #[default]
    Author,
    Participant,
    /// A link holder who is not known to be a party.
    Visitor,
}

/// An agreement as one viewer may see it: a draft, or the newest version that the viewer may read.
#[derive(Debug, Clone, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Agreement {
    pub id: Uuid,
    pub status: AgreementStatus,
    /// 0 for a draft.
    pub version: i64,
    pub lock_version: i64,
    pub updated_at: DateTime<Utc>,

    pub title: String,
    pub body: String,
    pub amount_minor: Option<i64>,
    pub currency: Option<Currency>,
    pub due_date: Option<NaiveDate>,
    pub handles: Handles,
    pub payer: Payer,
    pub participants: Vec<Participant>,
    pub attachments: Vec<Attachment>,
    pub ai_drafted: bool,

    pub author_name: String,
    /// For parties only.
    pub author_email: Option<String>,
    /// The author has deleted their account, so the agreement is read-only.
    pub author_deleted: bool,

    pub viewer_role: ViewerRole,
    pub viewer_participant_id: Option<Uuid>,
    /// A revision removed the viewer, who sees the last version that named them.
    pub viewer_removed: bool,
    pub actions: Vec<Action>,

    /// Canonical JSON of a `Snapshot`. Absent for a draft, like `contentHash` and `finalizedAt`.
    pub snapshot: Option<String>,
    pub content_hash: Option<String>,
    /// When the author finalized or revised this version, which is their own confirmation.
    pub finalized_at: Option<DateTime<Utc>>,
    pub cancelled_at: Option<DateTime<Utc>>,
    /// Absent for a draft and for a removed participant, like `shareUrl`.
    pub share_token: Option<String>,
    pub share_url: Option<String>,

    /// The versions that the viewer may read, oldest first.
    pub versions: Vec<VersionSummary>,
    /// The last of `versions` that everyone confirmed.
    pub confirmed_version: Option<VersionSummary>,
    /// What a revision changed, until everyone has confirmed it.
    pub differences: Option<Differences>,

    /// For parties, where the version that sets the balance has an amount.
    pub balance: Option<Balance>,
    pub outstanding_minor: Option<i64>,
    pub paid: bool,
    pub paid_at: Option<DateTime<Utc>>,
    /// Oldest first. For parties only.
    pub payments: Vec<Payment>,
    /// One per handle. Empty for the side that is paid, and once the viewer owes nothing.
    pub payment_options: Vec<PaymentOption>,
    /// The amount that `paymentOptions` carry, in `payingCurrency`. Absent for a group's visitor.
    pub paying_minor: Option<i64>,
    pub paying_currency: Option<Currency>,
}

#[derive(Debug, Clone, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Participant {
    pub id: Uuid,
    /// The name that the author wrote.
    pub name: String,
    pub allocation_minor: Option<i64>,
    pub status: ParticipantStatus,
    pub responded_at: Option<DateTime<Utc>>,
    pub confirmed_hash: Option<String>,
    /// Someone has responded in this slot, and only their email can do so again.
    pub bound: bool,
    /// The bound person has deleted their account, so nobody can respond in this slot.
    pub deleted: bool,
    /// The masked form of the only email that can respond in this slot.
    pub email_hint: Option<String>,

    /// The name that the participant typed, where it differs. For parties only, like the next three.
    pub typed_name: Option<String>,
    pub verified_email: Option<String>,
    pub decline_reason: Option<String>,
    /// When the latest payment that awaits review was reported.
    pub paid_claim_at: Option<DateTime<Utc>>,

    /// For the author only.
    pub contact: Option<String>,
    pub can_reset: bool,
}

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct VersionSummary {
    pub version: i64,
    pub created_at: DateTime<Utc>,
    pub content_hash: String,
    /// `pending`, `confirmed` or `declined`.
    pub status: AgreementStatus,
    /// When the last participant confirmed, if all did.
    pub confirmed_at: Option<DateTime<Utc>>,
}

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AgreementVersion {
    #[serde(flatten)]
    pub summary: VersionSummary,
    pub snapshot: String,
    /// `snapshot`, parsed.
    pub terms: Snapshot,
    pub participants: Vec<Participant>,
    pub attachments: Vec<Attachment>,
    /// From the version before, if the viewer may read that one.
    pub differences: Option<Differences>,
}

impl Agreement {
    pub fn find_viewer_participant(&self) -> Option<&Participant> {
        self.participants
            .iter()
            .find(|participant| Some(participant.id) == self.viewer_participant_id)
    }
}
