//! Payments between the parties. Each is a claim that people make: no money moves here.

mod balance;
mod changes;
mod payment;
mod request;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub use balance::{Balance, ParticipantBalance};
pub use changes::{NewPayment, add_payment, mark_paid, review_payment};
pub use payment::{Payment, PaymentRole, PaymentStatus, StoredPayment};
pub(crate) use payment::{list_payments, require_compatible_payments};
pub(crate) use request::build_payment_request;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(routes::put_payment)
        .service(routes::review_payment)
        .service(routes::mark_paid);
}
