use actix_web::dev::Payload;
use actix_web::{FromRequest, HttpRequest};
use futures_util::future::LocalBoxFuture;
use uuid::Uuid;

use crate::auth::{AuthenticatedUser, OptionalUser};
use crate::error::{Error, ErrorCode, Result};

/// Lets a receipt holder without a session call the `/agreements/{id}` routes.
pub const RECEIPT_TOKEN_HEADER: &str = "X-Receipt-Token";

/// What a request presents in order to reach one agreement.
#[derive(Clone)]
pub enum Credential {
    User {
        agreement_id: Uuid,
        user_id: Uuid,
    },
    Link {
        share_token: String,
        user_id: Option<Uuid>,
    },
    /// `agreement_id`, when the request names one, must be the token's.
    Receipt {
        receipt_token: String,
        agreement_id: Option<Uuid>,
    },
}

/// Reads the path parameter `shareToken`, `receiptToken` or `id`, whichever the route has.
impl FromRequest for Credential {
    type Error = actix_web::Error;
    type Future = LocalBoxFuture<'static, Result<Self, Self::Error>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let request = request.clone();
        Box::pin(async move {
            let parameters = request.match_info();
            if let Some(share_token) = parameters.get("shareToken") {
                let OptionalUser(user) = OptionalUser::extract(&request).await?;
                return Ok(Self::Link {
                    share_token: share_token.to_owned(),
                    user_id: user.map(|user| user.id),
                });
            }
            if let Some(receipt_token) = parameters.get("receiptToken") {
                return Ok(Self::Receipt {
                    receipt_token: receipt_token.to_owned(),
                    agreement_id: None,
                });
            }

            let agreement_id = parameters
                .query("id")
                .parse()
                .map_err(|_| Error::from(ErrorCode::NotFound))?;
            Ok(match request.headers().get(RECEIPT_TOKEN_HEADER) {
                Some(header) => Self::Receipt {
                    receipt_token: header.to_str().unwrap_or_default().to_owned(),
                    agreement_id: Some(agreement_id),
                },
                None => Self::User {
                    agreement_id,
                    user_id: AuthenticatedUser::extract(&request).await?.id,
                },
            })
        })
    }
}
