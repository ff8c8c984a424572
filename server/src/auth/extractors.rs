use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use super::sessions::{SessionToken, authenticate};
use crate::error::{Error, ErrorCode, Result};
use crate::http::get_state;

/// The user of the request's bearer token. A missing or invalid token is a 401.
#[derive(Clone)]
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub email: String,
    pub display_name: Option<String>,
}

/// `None` when the request has no `Authorization` header. An invalid token is a 401.
pub struct OptionalUser(pub Option<AuthenticatedUser>);

impl FromRequest for AuthenticatedUser {
    type Error = Error;
    type Future = LocalBoxFuture<'static, Result<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move { authenticate_request(&request).await })
    }
}

impl FromRequest for OptionalUser {
    type Error = Error;
    type Future = LocalBoxFuture<'static, Result<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            if !request.headers().contains_key(AUTHORIZATION) {
                return Ok(Self(None));
            }
            Ok(Self(Some(authenticate_request(&request).await?)))
        })
    }
}

async fn authenticate_request(request: &HttpRequest) -> Result<AuthenticatedUser> {
    authenticate(get_state(request), &parse_bearer_token(request)?).await
}

pub(super) fn parse_bearer_token(request: &HttpRequest) -> Result<SessionToken> {
    request
        .headers()
        .get(AUTHORIZATION)
        .and_then(|value| value.to_str().ok()?.split_once(' '))
        .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("Bearer"))
        .and_then(|(_, token)| SessionToken::parse(token))
        .ok_or(ErrorCode::SessionInvalid.into())
}
