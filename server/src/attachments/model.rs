use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

pub(super) const PDF_CONTENT_TYPE: &str = "application/pdf";

#[derive(Debug, Clone, PartialEq, Eq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct StoredAttachment {
    pub id: Uuid,
    pub file_name: String,
    pub content_type: String,
    pub size_bytes: i64,
    /// Lowercase hex.
    pub sha256: String,
}

impl StoredAttachment {
    pub fn kind(&self) -> AttachmentKind {
        if self.content_type == PDF_CONTENT_TYPE {
            AttachmentKind::Pdf
        } else {
            AttachmentKind::Image
        }
    }
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "lowercase")]
pub enum AttachmentKind {
    Image,
    Pdf,
}

#[derive(Debug, Clone, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Attachment {
    pub id: Uuid,
    pub file_name: String,
    pub kind: AttachmentKind,
    pub content_type: String,
    pub size_bytes: i64,
    pub sha256: String,
    /// Takes the credential of the request that returned it. Add `?size=thumbnail` for a preview of an image.
    pub url: String,
}

impl Attachment {
    pub fn new(stored: &StoredAttachment, url: String) -> Self {
        Self {
            id: stored.id,
            file_name: stored.file_name.clone(),
            kind: stored.kind(),
            content_type: stored.content_type.clone(),
            size_bytes: stored.size_bytes,
            sha256: stored.sha256.clone(),
            url,
        }
    }
}
