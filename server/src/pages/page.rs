use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::http::StatusCode;
use actix_web::http::header::{self, ContentType};
use actix_web::web::Data;
use actix_web::{FromRequest, HttpMessage, HttpRequest, HttpResponse, HttpResponseBuilder};
use askama::Template;

use super::assets::CONTENT_SECURITY_POLICY;
use super::cross_site::require_same_origin;
use super::language::{build_switch_url, remember_language, resolve_language};
use crate::error::{Error, Result};
use crate::http::get_state;
use crate::language::Language;
use crate::state::AppState;

/// The request for an HTML page. Every template that extends `pages/base.html` has one as `page`.
///
/// As a handler parameter it refuses cross-site form posts, and makes errors render as HTML.
pub struct Page {
    pub language: Language,
    pub(super) request: HttpRequest,
}

/// Marks a request whose handler takes a `Page`.
pub(super) struct PageMarker;

impl FromRequest for Page {
    type Error = Error;
    type Future = Ready<Result<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        request.extensions_mut().insert(PageMarker);
        ready(require_same_origin(request).map(|()| Self::new(request)))
    }
}

impl Page {
    pub(super) fn new(request: &HttpRequest) -> Self {
        Self {
            language: resolve_language(request),
            request: request.clone(),
        }
    }

    pub fn state(&self) -> &Data<AppState> {
        get_state(&self.request)
    }

    pub fn render(&self, template: &impl Template) -> Result<HttpResponse> {
        self.render_with_status(StatusCode::OK, template)
    }

    pub fn render_with_status(
        &self,
        status: StatusCode,
        template: &impl Template,
    ) -> Result<HttpResponse> {
        let html = template.render().map_err(anyhow::Error::from)?;
        let mut response = HttpResponse::build(status);
        response.insert_header(ContentType::html()).insert_header((
            header::CONTENT_SECURITY_POLICY,
            CONTENT_SECURITY_POLICY.clone(),
        ));
        remember_language(self, &mut response);
        Ok(response.body(html))
    }

    pub fn get_other_language(&self) -> Language {
        match self.language {
            Language::En => Language::Es,
            Language::Es => Language::En,
        }
    }

    pub fn build_language_switch_url(&self) -> String {
        build_switch_url(&self.request, self.get_other_language())
    }
}

pub fn redirect_to(location: &str) -> HttpResponseBuilder {
    let mut response = HttpResponse::SeeOther();
    response.insert_header((header::LOCATION, location));
    response
}
