//! Writes each party's row of the `listings` table from the record.

use chrono::NaiveDate;
use sqlx::types::Json;
use uuid::Uuid;

use super::summary::AgreementSummary;
use crate::agreements::record::{RecordKey, load_record};
use crate::agreements::{AgreementStatus, ParticipantStatus, Record, Viewer};
use crate::database::WriteTransaction;
use crate::error::{ErrorCode, Result};
use crate::money::Currency;
use crate::payments::{Balance, PaymentRole};

struct Listing {
    user_id: Uuid,
    scope: &'static str,
    updated_at: i64,
    first_version: i64,
    last_version: i64,
    is_awaiting: bool,
    currency: Option<Currency>,
    receivable_minor: i64,
    payable_minor: i64,
    due_date: Option<NaiveDate>,
    summary: AgreementSummary,
}

/// Rewrites the listings that a migration has marked as outdated.
pub async fn refresh_outdated_listings(transaction: &mut WriteTransaction) -> Result<()> {
    let agreement_ids = sqlx::query_scalar!(
        r#"DELETE FROM outdated_listings RETURNING agreement_id AS "agreement_id!: Uuid""#
    )
    .fetch_all(&mut transaction.connection)
    .await?;
    for agreement_id in agreement_ids {
        refresh_listings(transaction, agreement_id).await?;
    }
    Ok(())
}

/// Rewrites the agreement's listings from its stored state.
pub async fn refresh_listings(
    transaction: &mut WriteTransaction,
    agreement_id: Uuid,
) -> Result<()> {
    let record = load_record(&mut transaction.connection, RecordKey::Id(agreement_id)).await?;
    write_listings(transaction, &record.ok_or(ErrorCode::NotFound)?).await
}

pub async fn write_listings(transaction: &mut WriteTransaction, record: &Record) -> Result<()> {
    for user_id in record.list_party_ids() {
        if let Some(listing) = build_listing(record, user_id) {
            store_listing(transaction, listing).await?;
        }
    }
    Ok(())
}

async fn store_listing(transaction: &mut WriteTransaction, listing: Listing) -> Result<()> {
    let currency_code = listing.currency.map(|currency| currency.code());
    let summary = Json(&listing.summary);
    sqlx::query!(
        "INSERT OR REPLACE INTO listings (agreement_id, last_version, user_id, scope, updated_at, first_version,
                                          is_awaiting, currency, receivable_minor, payable_minor, due_date, summary,
                                          last_event_id)
         VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?12,
                 (SELECT max(id) FROM events WHERE agreement_id = ?1 AND version <= ?2))",
        listing.summary.id,
        listing.last_version,
        listing.user_id,
        listing.scope,
        listing.updated_at,
        listing.first_version,
        listing.is_awaiting,
        currency_code,
        listing.receivable_minor,
        listing.payable_minor,
        listing.due_date,
        summary,
    )
    .execute(&mut transaction.connection)
    .await?;
    Ok(())
}

fn build_listing(record: &Record, user_id: Uuid) -> Option<Listing> {
    let viewer = Viewer::of_user(record, user_id)?;
    let slot = viewer.find_slot(record);
    let version = viewer.find_newest_version(record)?;
    let terms = &version.terms;
    let status = record.derive_status(version);
    let is_open = record.require_open().is_ok();

    let balance_version = viewer.find_balance_version(record);
    let balance = balance_version.and_then(|version| Balance::calculate(record, version));
    let own_parts = || {
        let parts = balance.iter().flat_map(|balance| &balance.participants);
        parts.filter(|part| viewer.is_payment_party(record, part.participant_id))
    };
    let outstanding_minor = balance
        .as_ref()
        .map(|_| own_parts().map(|part| part.outstanding_minor).sum());
    // Totals and reminders count only terms that everyone confirmed.
    let is_counted = is_open
        && balance_version.is_some_and(|version| record.find_confirmed_at(version).is_some());
    let counted_minor = outstanding_minor.filter(|_| is_counted).unwrap_or(0);
    let is_payer = viewer.find_payment_role(record) == Some(PaymentRole::Payer);

    let summary = AgreementSummary {
        id: record.id,
        title: terms.title.clone(),
        status,
        updated_at: viewer.get_updated_at(record, version),
        viewer_role: viewer.into(),
        counterparty_name: match slot {
            Some(_) => Some(terms.author_name.clone()),
            None => terms
                .participants
                .first()
                .map(|participant| participant.name.clone()),
        },
        participant_count: terms.participants.len(),
        confirmed_count: record.count_participants(version, ParticipantStatus::Confirmed),
        declined_count: record.count_participants(version, ParticipantStatus::Declined),
        awaits_viewer: is_open
            && slot.is_some_and(|slot| {
                !slot.is_removed() && record.find_response(slot, &version.content_hash).is_none()
            }),
        amount_minor: terms.amount_minor,
        currency: terms.currency,
        due_date: balance_version.unwrap_or(version).terms.due_date,
        outstanding_minor,
        paid: outstanding_minor == Some(0),
        has_open_claim: is_open && own_parts().any(|part| part.claimed_minor > 0),
    };
    Some(Listing {
        user_id,
        scope: if slot.is_some() { "shared" } else { "mine" },
        updated_at: summary.updated_at.timestamp_millis(),
        first_version: slot.map_or(1, |slot| slot.first_version),
        last_version: version.number,
        is_awaiting: if slot.is_some() {
            summary.awaits_viewer
        } else {
            status == AgreementStatus::Pending
        },
        currency: balance.as_ref().map(|balance| balance.currency),
        receivable_minor: if is_payer { 0 } else { counted_minor },
        payable_minor: if is_payer { counted_minor } else { 0 },
        due_date: summary.due_date.filter(|_| counted_minor > 0),
        summary,
    })
}
