//! The pages of a private receipt link: the record, its versions and its payments.

mod calendar;
mod overview;
mod payments;
mod version;

use actix_web::web;

use super::{Page, get_or_head};
use crate::agreements::{Access, Credential, authorize};
use crate::error::Result;

pub fn configure(config: &mut web::ServiceConfig) {
    config.service(
        web::scope("/r")
            .service(
                web::resource("/{receiptToken}")
                    .route(get_or_head().to(overview::show_receipt))
                    .post(payments::submit_review),
            )
            .service(
                web::resource("/{receiptToken}/payment")
                    .route(get_or_head().to(payments::show_payment_form))
                    .post(payments::submit_payment),
            )
            .service(
                web::resource("/{receiptToken}/versions/{version}")
                    .route(get_or_head().to(version::show_version)),
            )
            .service(
                web::resource("/{receiptToken}/due-date.ics")
                    .route(get_or_head().to(calendar::download_due_date)),
            ),
    );
}

struct Receipt {
    token: String,
    path: String,
    access: Access,
}

impl Receipt {
    async fn open(page: &Page) -> Result<Self> {
        let token = page.request.match_info().query("receiptToken").to_owned();
        let credential = Credential::Receipt {
            receipt_token: token.clone(),
            agreement_id: None,
        };
        Ok(Self {
            access: authorize(page.state(), &credential).await?,
            path: format!("/r/{token}"),
            token,
        })
    }
}
