//! Behavior that every route shares.

mod body_timeout;
mod compression;
mod extractors;
mod request_log;
mod security_headers;

pub use body_timeout::enforce_body_timeout;
pub use compression::compress_text;
pub use extractors::{configure_extractors, refuse_unknown_route};
pub use request_log::log_request;
pub use security_headers::add_security_headers;

use actix_web::{HttpRequest, web};

use crate::state::AppState;

pub fn get_state(request: &HttpRequest) -> &web::Data<AppState> {
    request.app_data().expect("create_app registers AppState")
}
