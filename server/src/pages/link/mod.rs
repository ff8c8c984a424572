//! The pages of a shared link: the terms, the response, and the way back to a receipt.

mod identity;
mod recovery;
mod response;
mod terms;

use actix_web::cookie::Cookie;
use actix_web::cookie::time::Duration;
use actix_web::{HttpResponse, web};
use uuid::Uuid;

use super::cookies::CookieSpec;
use super::{Page, get_or_head, redirect_to};
use crate::agreements::{Access, Credential, authorize};
use crate::auth::ClientAddress;
use crate::auth::codes::CodeScope;
use crate::error::{ErrorCode, Result};
use crate::participants::{LinkCodeRequest, request_link_code};

/// Browsers keep no cookie for longer.
const RECEIPT_COOKIE: CookieSpec = CookieSpec {
    name: "receipt",
    max_age: Duration::days(400),
};

pub fn configure(config: &mut web::ServiceConfig) {
    config.service(
        web::scope("/a")
            .service(
                web::resource("/{shareToken}")
                    .route(get_or_head().to(terms::show_terms))
                    .post(terms::submit_identity),
            )
            .service(
                web::resource("/{shareToken}/code")
                    .route(get_or_head().to(response::show_code_step))
                    .post(response::submit_code),
            )
            .service(
                web::resource("/{shareToken}/{destination:receipt|payment}")
                    .route(get_or_head().to(recovery::show_email_step))
                    .post(recovery::submit_email),
            )
            .service(
                web::resource("/{shareToken}/{destination:receipt|payment}/code")
                    .route(get_or_head().to(recovery::show_code_step))
                    .post(recovery::submit_code),
            )
            .service(web::resource("/{shareToken}/forget").post(forget_receipt)),
    );
}

/// A shared link as this browser may see it.
struct Link {
    share_token: String,
    path: String,
    access: Access,
    /// The valid token that this browser remembers, whose holder is then the viewer.
    receipt_token: Option<String>,
}

impl Link {
    async fn open(page: &Page) -> Result<Self> {
        let share_token = page.request.match_info().query("shareToken").to_owned();
        let credential = Credential::Link {
            share_token: share_token.clone(),
            user_id: None,
        };
        let (access, receipt_token) = match find_remembered_access(page, &share_token).await? {
            // With the link's credential, no attachment URL on the page holds the receipt token.
            Some((access, receipt_token)) => (
                Access {
                    credential,
                    ..access
                },
                Some(receipt_token),
            ),
            None => (authorize(page.state(), &credential).await?, None),
        };
        Ok(Self {
            path: format!("/a/{share_token}"),
            share_token,
            access,
            receipt_token,
        })
    }

    fn get_code_scope(&self) -> CodeScope {
        CodeScope::Agreement(self.access.record.id)
    }

    async fn request_code(
        &self,
        page: &Page,
        participant_id: Option<Uuid>,
        email: &str,
        client_address: ClientAddress,
    ) -> Result<()> {
        let request = LinkCodeRequest {
            participant_id,
            email: email.to_owned(),
            language: page.language,
        };
        request_link_code(page.state(), &self.share_token, &request, client_address).await
    }

    fn build_receipt_cookie(&self, page: &Page, receipt_token: &str) -> Cookie<'static> {
        RECEIPT_COOKIE.build(page, &self.path, receipt_token)
    }
}

async fn find_remembered_access(
    page: &Page,
    share_token: &str,
) -> Result<Option<(Access, String)>> {
    let Some(receipt_token) = RECEIPT_COOKIE.read(&page.request) else {
        return Ok(None);
    };
    let credential = Credential::Receipt {
        receipt_token: receipt_token.clone(),
        agreement_id: None,
    };
    let access = match authorize(page.state(), &credential).await {
        Err(error) if error.code() == ErrorCode::NotFound => return Ok(None),
        result => result?,
    };
    let is_current = access.record.share_token.as_deref() == Some(share_token)
        && !access.viewer.is_removed(&access.record);
    Ok(is_current.then_some((access, receipt_token)))
}

/// Lets someone else use the link in this browser.
async fn forget_receipt(page: Page) -> Result<HttpResponse> {
    let link = Link::open(&page).await?;
    Ok(redirect_to(&link.path)
        .cookie(RECEIPT_COOKIE.build_removal(&page, &link.path))
        .finish())
}
