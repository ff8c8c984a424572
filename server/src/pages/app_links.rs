//! The files with which iOS and Android let the app open shared links.

use actix_web::{HttpResponse, web};
use serde_json::json;

use super::get_or_head;
use crate::constants::APP_ID;
use crate::error::{ErrorCode, Result};
use crate::state::AppState;

pub fn configure(config: &mut web::ServiceConfig) {
    config
        .service(
            web::resource("/.well-known/apple-app-site-association")
                .route(get_or_head().to(get_apple_association)),
        )
        .service(
            web::resource("/.well-known/assetlinks.json")
                .route(get_or_head().to(get_android_asset_links)),
        );
}

async fn get_apple_association(state: web::Data<AppState>) -> Result<HttpResponse> {
    let app_id = state
        .config
        .ios_app_id
        .as_ref()
        .ok_or(ErrorCode::NotFound)?;
    // The steps below a shared link stay in the browser, which holds their cookies.
    let components = json!([{ "/": "/a/*/*", "exclude": true }, { "/": "/a/*" }]);
    Ok(HttpResponse::Ok().json(json!({
        "applinks": { "details": [{ "appIDs": [app_id], "components": components }] },
    })))
}

async fn get_android_asset_links(state: web::Data<AppState>) -> Result<HttpResponse> {
    let certificate_digest = state.config.android_certificate_sha256.as_ref();
    Ok(HttpResponse::Ok().json(json!([{
        "relation": ["delegate_permission/common.handle_all_urls"],
        "target": {
            "namespace": "android_app",
            "package_name": APP_ID,
            "sha256_cert_fingerprints": [certificate_digest.ok_or(ErrorCode::NotFound)?],
        },
    }])))
}
