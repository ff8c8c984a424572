use actix_web::HttpResponse;
use actix_web::web::Path;
use askama::Template;
use serde::Deserialize;

use super::Receipt;
use crate::agreements::{Agreement, AgreementVersion};
use crate::error::Result;
use crate::pages::Page;
use crate::pages::components::{Changes, Parties, TermsCard};

#[derive(Deserialize)]
pub struct VersionPath {
    version: i64,
}

#[derive(Template)]
#[template(path = "pages/receipt/version.html")]
struct VersionPage<'a> {
    page: &'a Page,
    path: &'a str,
    agreement: &'a Agreement,
    version: &'a AgreementVersion,
    changes: Option<Changes<'a>>,
    terms_card: TermsCard<'a>,
    parties: Parties<'a>,
}

pub async fn show_version(page: Page, path: Path<VersionPath>) -> Result<HttpResponse> {
    let page = &page;
    let receipt = Receipt::open(page).await?;
    let access = &receipt.access;
    let agreement = &access.build_view(page.state())?;
    let version = &access.build_version_view(page.state(), path.version)?;
    page.render(&VersionPage {
        page,
        path: &receipt.path,
        agreement,
        version,
        changes: Changes::new(page, version.differences.as_ref()),
        terms_card: TermsCard {
            page,
            terms: &version.terms,
            attachments: &version.attachments,
            reader_id: agreement.viewer_participant_id,
            shows_handles: true,
        },
        parties: Parties {
            page,
            title: &page.translate("link-people").to_string(),
            version: access.get_readable_version(path.version)?,
            status: version.summary.status,
            author_email: agreement.author_email.as_deref(),
            participants: &version.participants,
        },
    })
}
