//! The pages that hold only fixed text.

use actix_web::{HttpResponse, web};
use askama::Template;

use super::{Page, get_or_head};
use crate::error::Result;

#[derive(Template)]
#[template(path = "pages/home.html")]
struct HomePage<'a> {
    page: &'a Page,
}

#[derive(Template)]
#[template(path = "pages/privacy.html")]
struct PrivacyPage<'a> {
    page: &'a Page,
}

pub fn configure(config: &mut web::ServiceConfig) {
    config
        .service(web::resource("/").route(get_or_head().to(show_home)))
        .service(web::resource("/privacy").route(get_or_head().to(show_privacy)));
}

async fn show_home(page: Page) -> Result<HttpResponse> {
    page.render(&HomePage { page: &page })
}

async fn show_privacy(page: Page) -> Result<HttpResponse> {
    page.render(&PrivacyPage { page: &page })
}
