//! The audit trail: one agreement's timeline, and the feed across a user's agreements.

mod event;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use event::{Event, EventType, NewEvent};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(routes::list_agreement_events)
        .service(routes::list_activity);
}
