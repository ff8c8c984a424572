use actix_web::HttpRequest;
use actix_web::cookie::time::Duration;
use actix_web::cookie::{Cookie, SameSite};

use super::Page;

pub struct CookieSpec {
    pub name: &'static str,
    pub max_age: Duration,
}

impl CookieSpec {
    pub fn read(&self, request: &HttpRequest) -> Option<String> {
        Some(request.cookie(self.name)?.value().to_owned())
    }

    /// The cookie is `Lax`, so that it arrives when a link is opened from a chat or an email.
    pub fn build(&self, page: &Page, path: &str, value: &str) -> Cookie<'static> {
        Cookie::build(self.name, value.to_owned())
            .path(path.to_owned())
            .max_age(self.max_age)
            .http_only(true)
            .same_site(SameSite::Lax)
            .secure(page.state().config.public_url.scheme() == "https")
            .finish()
    }

    pub fn build_removal(&self, page: &Page, path: &str) -> Cookie<'static> {
        let mut cookie = self.build(page, path, "");
        cookie.make_removal();
        cookie
    }
}
