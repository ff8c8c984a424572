//! Agreements: drafts, finalized versions, and what each viewer may read of them or do to them.

mod access;
mod change;
mod contact;
mod content;
mod differences;
mod drafts;
mod lists;
mod notifications;
mod record;
mod routes;
mod share_token;
mod snapshot;
mod versions;
mod view;

use utoipa_actix_web::service_config::ServiceConfig;

pub use access::{Access, Action, Credential, RECEIPT_TOKEN_HEADER, Viewer, authorize};
pub(crate) use change::{Effects, change_agreement, is_repeated_mutation};
pub(crate) use contact::{normalize_contact, validate_contact};
pub use content::{AgreementContent, ParticipantContent, Payer};
pub use differences::{Differences, FieldChange, Money, SegmentKind, TextSegment};
pub(crate) use lists::{refresh_listings, refresh_outdated_listings};
pub use notifications::Notification;
pub(crate) use record::RecordUpdate;
pub use record::{AgreementStatus, Decision, ParticipantStatus, Record, Response, Slot, Version};
pub(crate) use routes::{AgreementQuery, MutationRequest};
pub use snapshot::{Snapshot, SnapshotAttachment, SnapshotParticipant};
pub use view::{Agreement, AgreementVersion, Participant, VersionSummary, ViewerRole};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(lists::list_agreements)
        .service(lists::get_overview)
        .service(lists::list_people)
        .service(routes::get_agreement)
        .service(routes::save_draft)
        .service(routes::delete_draft)
        .service(routes::finalize_agreement)
        .service(routes::revise_agreement)
        .service(routes::cancel_agreement)
        .service(routes::rotate_share_token)
        .service(routes::get_version);
}
