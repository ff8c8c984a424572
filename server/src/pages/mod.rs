//! The web pages. They are rendered on the server, work without JavaScript, and call the same
//! functions as the JSON API. GET and HEAD change nothing, because scanners and previews send them.

mod app_links;
pub mod assets;
mod components;
mod cookies;
mod cross_site;
mod delete_account;
mod errors;
mod feedback;
mod format;
mod icons;
mod language;
mod link;
mod page;
mod receipt;
mod site;
mod verification;
mod verify_record;

use actix_web::{Route, guard, web};
use utoipa_actix_web::service_config::ServiceConfig;

pub use errors::render_error_pages;
pub use page::{Page, redirect_to};

pub fn configure(config: &mut ServiceConfig) {
    config.map(|config| {
        config
            .configure(link::configure)
            .configure(receipt::configure)
            .configure(icons::configure)
            .configure(verify_record::configure)
            .configure(delete_account::configure)
            .configure(site::configure)
            .configure(app_links::configure)
    });
}

pub fn get_or_head() -> Route {
    web::route().guard(guard::Any(guard::Get()).or(guard::Head()))
}
