use anyhow::Result;
use chrono::{NaiveDate, TimeDelta};
use serde_json::{Value, json};

use super::api::{Person, SeedApi};
use super::quote_pdf::build_quote_pdf;

pub fn build_handles() -> Value {
    json!({ "venmo": "maya-chen-sample", "zelle": "maya@example.com" })
}

/// Oldest first, so that the activity feed is in order.
pub async fn add_agreements(api: &SeedApi, maya: &Person) -> Result<()> {
    add_declined_parking_spot(api, maya).await?;
    add_confirmed_camera_loan(api, maya).await?;
    add_revised_shared_bill(api, maya).await?;
    add_pending_logo_job(api, maya).await?;
    add_confirmed_car_loan(api, maya).await?;
    add_draft(api, maya).await?;
    add_partly_paid_cabin_weekend(api, maya).await
}

fn get_date_after_days(api: &SeedApi, day_count: i64) -> NaiveDate {
    (api.start_time + TimeDelta::days(day_count)).date_naive()
}

async fn add_declined_parking_spot(api: &SeedApi, maya: &Person) -> Result<()> {
    api.set_age(TimeDelta::hours(13 * 24 + 3));
    let content = json!({
        "title": "Parking spot",
        "body": "Tom uses my parking spot for the next month and pays me for it.",
        "participants": ["Tom Becker"],
        "amountMinor": 6000, "currency": "USD", "handles": build_handles(),
    });
    let agreement = api.create_agreement(maya, content).await?;
    api.set_age(TimeDelta::days(13));
    let reason = "I only need it on weekdays. Could we make it $45?";
    api.respond(&api.sign_in("Tom Becker").await?, &agreement, Some(reason))
        .await?;
    Ok(())
}

async fn add_confirmed_camera_loan(api: &SeedApi, maya: &Person) -> Result<()> {
    api.set_age(TimeDelta::hours(7 * 24 + 1));
    let content = json!({
        "title": "Camera on loan",
        "body": "Sam borrows my camera, the 35 mm lens and two batteries for his trip, and brings them back in the same shape.",
        "participants": ["Sam Kim"],
        "dueDate": get_date_after_days(api, 30),
    });
    let agreement = api.create_agreement(maya, content).await?;
    api.set_age(TimeDelta::days(7));
    api.respond(&api.sign_in("Sam Kim").await?, &agreement, None)
        .await?;
    Ok(())
}

/// Ana shares it with Maya, and its second version waits for Maya's answer.
async fn add_revised_shared_bill(api: &SeedApi, maya: &Person) -> Result<()> {
    api.set_age(TimeDelta::hours(6 * 24 + 2));
    let ana = api.sign_in("Ana Núñez").await?;
    let content = json!({
        "title": "Concert tickets",
        "body": "I bought our two tickets for the Friday show. Maya pays me back for hers.",
        "participants": ["Maya Chen"],
        "amountMinor": 8500, "currency": "USD", "dueDate": get_date_after_days(api, 26),
        "handles": { "venmo": "ana-nunez-sample", "paypal": "ananunezsample" },
    });
    let agreement = api.create_agreement(&ana, content).await?;
    api.set_age(TimeDelta::days(6));
    api.respond(maya, &agreement, None).await?;
    api.set_age(TimeDelta::days(4));
    let body = "I bought our two tickets for the Saturday show. Maya pays me back for hers.";
    api.revise(&ana, &agreement, json!({ "body": body }))
        .await?;
    Ok(())
}

async fn add_pending_logo_job(api: &SeedApi, maya: &Person) -> Result<()> {
    api.set_age(TimeDelta::days(3));
    let content = json!({
        "title": "Logo for the bakery",
        "body": "I design a logo for Lucía’s bakery: three sketches and two rounds of changes. She pays when I deliver the final files.",
        "participants": ["Lucía Ortega"],
        "amountMinor": 40000, "currency": "USD", "handles": build_handles(),
    });
    api.create_agreement(maya, content).await?;
    Ok(())
}

async fn add_confirmed_car_loan(api: &SeedApi, maya: &Person) -> Result<()> {
    api.set_age(TimeDelta::days(1) + TimeDelta::minutes(2));
    let due_date = get_date_after_days(api, 22);
    let body = format!(
        "I lend Diego the money for the new clutch. He pays it back by {}, no interest.",
        due_date.format("%B %-d")
    );
    let content = json!({
        "title": "Car repair loan",
        "body": body,
        "participants": ["Diego Ramos"],
        "amountMinor": 75000, "currency": "USD", "dueDate": due_date, "handles": build_handles(),
    });
    let draft = api.save_draft(maya, content).await?;
    let draft = api
        .attach_file(maya, draft, "garage-quote.pdf", &build_quote_pdf())
        .await?;
    let agreement = api.finalize(maya, &draft).await?;
    api.set_age(TimeDelta::days(1));
    api.respond(&api.sign_in("Diego Ramos").await?, &agreement, None)
        .await?;
    Ok(())
}

async fn add_draft(api: &SeedApi, maya: &Person) -> Result<()> {
    api.set_age(TimeDelta::hours(5));
    let content = json!({
        "title": "Dog sitting",
        "body": "Jo looks after Miso for the long weekend: two walks a day, and I leave the food.",
        "participants": ["Jo Walker"],
        "amountMinor": 9000, "currency": "USD", "payer": "author",
    });
    api.save_draft(maya, content).await?;
    Ok(())
}

async fn add_partly_paid_cabin_weekend(api: &SeedApi, maya: &Person) -> Result<()> {
    api.set_age(TimeDelta::minutes(39));
    let content = json!({
        "title": "Cabin weekend",
        "body": "I booked the cabin for next weekend. Each of you pays me back $160.",
        "participants": ["Ana Núñez", "Jo Walker", "Sam Kim"],
        "amountMinor": 48000, "currency": "USD", "dueDate": get_date_after_days(api, 12),
        "handles": build_handles(),
    });
    let agreement = api.create_agreement(maya, content).await?;
    let (ana, jo) = (
        api.sign_in("Ana Núñez").await?,
        api.sign_in("Jo Walker").await?,
    );
    api.set_age(TimeDelta::minutes(26));
    api.respond(&ana, &agreement, None).await?;
    api.set_age(TimeDelta::minutes(20));
    api.add_payment(maya, &agreement, &ana, 16000).await?;
    api.set_age(TimeDelta::minutes(4));
    api.respond(&jo, &agreement, None).await?;
    api.set_age(TimeDelta::minutes(2));
    api.add_payment(&jo, &agreement, &jo, 8000).await?;
    Ok(())
}
