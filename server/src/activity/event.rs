use chrono::{DateTime, Utc};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::agreements::{Access, Money};
use crate::database::WriteTransaction;
use crate::error::Result;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(rename_all = "snake_case")]
pub enum EventType {
    Finalized,
    Viewed,
    Confirmed,
    Declined,
    Revised,
    Cancelled,
    PaidClaim,
    Paid,
    PaymentNotReceived,
    PaymentVoided,
    SlotReset,
    LinkReplaced,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Event {
    pub id: i64,
    #[serde(rename = "type")]
    pub event_type: EventType,
    pub at: DateTime<Utc>,
    /// The name of who acted; absent for an anonymous view.
    pub actor: Option<String>,
    pub actor_is_viewer: bool,
    /// Whose payment or slot the event concerns.
    pub participant_name: Option<String>,
    pub amount_minor: Option<i64>,
    pub currency: Option<String>,
    pub agreement_id: Uuid,
    pub version: i64,
    /// The agreement's title in `version`.
    pub title: String,
}

pub struct NewEvent {
    pub event_type: EventType,
    pub actor_id: Option<Uuid>,
    /// A name from the snapshot. Without one, the actor's display name is shown while they have one.
    pub actor_name: Option<String>,
    pub participant_name: Option<String>,
    pub amount: Option<Money>,
}

impl NewEvent {
    pub fn anonymous(event_type: EventType) -> Self {
        Self {
            event_type,
            actor_id: None,
            actor_name: None,
            participant_name: None,
            amount: None,
        }
    }

    pub fn new(event_type: EventType, actor_id: Uuid, actor_name: &str) -> Self {
        Self {
            actor_id: Some(actor_id),
            actor_name: Some(actor_name.to_owned()),
            ..Self::anonymous(event_type)
        }
    }

    /// An event by the party that `access` belongs to, under the name that their newest version gives them.
    pub fn by_viewer(event_type: EventType, access: &Access) -> Result<Self> {
        let record = &access.record;
        let terms = &access.get_newest_version()?.terms;
        let (actor_id, actor_name) = match access.viewer.find_slot(record) {
            Some(slot) => (
                slot.user_id,
                terms
                    .find_participant(slot.participant_id)
                    .map(|participant| participant.name.clone()),
            ),
            None => (Some(record.author_id), Some(terms.author_name.clone())),
        };
        Ok(Self {
            actor_id,
            actor_name,
            ..Self::anonymous(event_type)
        })
    }

    /// Returns `false` for a view that is already logged for this version and actor.
    pub async fn insert(
        &self,
        transaction: &mut WriteTransaction,
        agreement_id: Uuid,
    ) -> Result<bool> {
        let amount_minor = self.amount.map(|amount| amount.amount_minor);
        let currency = self.amount.map(|amount| amount.currency.code());
        let result = sqlx::query!(
            "INSERT INTO events
                 (agreement_id, version, type, at, actor_id, actor_name, participant_name, amount_minor, currency)
             SELECT id, version, ?, ?, ?, ?, ?, ?, ? FROM agreements WHERE id = ?
             ON CONFLICT DO NOTHING",
            self.event_type,
            transaction.now,
            self.actor_id,
            self.actor_name,
            self.participant_name,
            amount_minor,
            currency,
            agreement_id,
        )
        .execute(&mut transaction.connection)
        .await?;
        Ok(result.rows_affected() == 1)
    }
}
