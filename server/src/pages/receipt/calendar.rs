//! The due date as an iCalendar file.

use actix_web::HttpResponse;
use actix_web::http::header::ContentDisposition;
use chrono::NaiveDate;
use icalendar::{Calendar, Component, Event, EventLike};

use super::Receipt;
use crate::agreements::{Access, Snapshot};
use crate::error::{ErrorCode, Result};
use crate::pages::Page;

/// The due date in force, which a revision changes only once everyone has confirmed it.
pub(super) fn find_due_terms(access: &Access) -> Option<(&Snapshot, NaiveDate)> {
    let record = &access.record;
    let terms = &access.viewer.find_balance_version(record)?.terms;
    Some((terms, terms.due_date?)).filter(|_| record.cancelled_at.is_none())
}

/// The event holds no link, because calendars are often shared and the receipt is private.
pub async fn download_due_date(page: Page) -> Result<HttpResponse> {
    let receipt = Receipt::open(&page).await?;
    let (terms, due_date) = find_due_terms(&receipt.access).ok_or(ErrorCode::NotFound)?;
    let summary = page
        .translate("calendar-summary")
        .with("title", &terms.title);
    let description = page
        .translate("calendar-description")
        .with("author", &terms.author_name);
    // With the same UID and a higher sequence, a revised date replaces the event imported earlier.
    let event = Event::new()
        .uid(&terms.agreement_id.to_string())
        .sequence(u32::try_from(terms.version).map_err(anyhow::Error::from)?)
        .timestamp(page.state().clock.now())
        .summary(&summary.to_string())
        .description(&description.to_string())
        // A date without an end is a whole day. `all_day` would write an end equal to the start.
        .starts(due_date)
        .done();
    Ok(HttpResponse::Ok()
        .content_type("text/calendar; charset=utf-8")
        .insert_header(ContentDisposition::attachment("consta.ics"))
        .body(Calendar::new().push(event).to_string()))
}
