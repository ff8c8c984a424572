use actix_web::HttpRequest;
use actix_web::http::header::ORIGIN;

use crate::error::{ErrorCode, Result};
use crate::http::get_state;

/// Refuses a post that a browser made on behalf of another origin.
///
/// Browsers send at least one of the two headers with every post. A request with neither comes
/// from another kind of client, which holds nobody's cookies.
pub fn require_same_origin(request: &HttpRequest) -> Result<()> {
    if request.method().is_safe() {
        return Ok(());
    }
    let headers = request.headers();
    let is_same_origin = match (headers.get("sec-fetch-site"), headers.get(ORIGIN)) {
        (Some(site), _) => site == "same-origin" || site == "none",
        (None, Some(origin)) => {
            let public_origin = get_state(request).config.public_url.origin();
            *origin == public_origin.ascii_serialization()
        }
        (None, None) => true,
    };
    if is_same_origin {
        Ok(())
    } else {
        Err(ErrorCode::Forbidden.into())
    }
}
