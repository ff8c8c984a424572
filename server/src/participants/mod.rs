//! What participants do from the shared link, and what the author does to their slots.

mod codes;
mod eligibility;
mod responses;
mod routes;
mod slots;
mod views;

use utoipa_actix_web::service_config::ServiceConfig;

pub use codes::{LinkCodeRequest, recover_receipt, request_link_code};
pub use responses::{Receipt, ResponseRequest, submit_response};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(routes::get_link)
        .service(routes::create_link_view)
        .service(routes::request_link_code)
        .service(routes::submit_response)
        .service(routes::recover_receipt)
        .service(slots::update_contact)
        .service(slots::reset_slot);
}
