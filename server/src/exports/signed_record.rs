//! The files that prove a record without the server.

use serde_json::{Value, json};

use super::RecordSigner;
use super::issue::{IssuedRecord, IssuedVersion};
use super::pdf::EmbeddedFile;
use crate::agreements::Participant;
use crate::payments::Payment;

pub const PUBLIC_KEY_FILE_NAME: &str = "consta-signing-key.pem";
pub const PUBLIC_KEY_CONTENT_TYPE: &str = "application/x-pem-file";
const FORMAT_VERSION: i64 = 1;

/// Returns the signed record, its signature, the public key, and each version's snapshot.
pub fn build_proof_files(signer: &RecordSigner, record: &IssuedRecord) -> Vec<EmbeddedFile> {
    let create_file = |name: &str, content_type, content: &[u8]| EmbeddedFile {
        name: name.to_owned(),
        content_type,
        content: content.to_vec(),
    };
    let json = format!("{:#}\n", describe_record(record));
    let mut files = vec![
        create_file("record.json", "application/json", json.as_bytes()),
        create_file(
            "record.sig",
            "application/octet-stream",
            &signer.sign(json.as_bytes()),
        ),
        create_file(
            PUBLIC_KEY_FILE_NAME,
            PUBLIC_KEY_CONTENT_TYPE,
            signer.public_key_pem().as_bytes(),
        ),
    ];
    files.extend(record.versions.iter().map(|version| {
        let name = format!("snapshot-v{}.json", version.summary.version);
        create_file(&name, "application/json", version.snapshot.as_bytes())
    }));
    files
}

/// Lists its fields one by one, so that no field added to the API's view is signed by accident.
fn describe_record(record: &IssuedRecord) -> Value {
    let agreement = &record.agreement;
    json!({
        "formatVersion": FORMAT_VERSION,
        "issuer": record.issuer_url,
        "issuedAt": record.issued_at,
        "agreementId": agreement.id,
        "status": agreement.status,
        "cancelledAt": agreement.cancelled_at,
        "authorEmail": agreement.author_email,
        "version": agreement.version,
        "snapshot": agreement.snapshot,
        "lastConfirmedVersion": agreement.confirmed_version.as_ref().map(|summary| summary.version),
        "versions": record.versions.iter().map(describe_version).collect::<Value>(),
        "payments": agreement.payments.iter().map(describe_payment).collect::<Value>(),
    })
}

fn describe_version(version: &IssuedVersion) -> Value {
    json!({
        "version": version.summary.version,
        "contentHash": version.summary.content_hash,
        "status": version.summary.status,
        "finalizedAt": version.summary.created_at,
        "confirmedAt": version.summary.confirmed_at,
        "responses": version.participants.iter().filter_map(describe_response).collect::<Value>(),
    })
}

fn describe_response(participant: &Participant) -> Option<Value> {
    let responded_at = participant.responded_at?;
    Some(json!({
        "participantId": participant.id,
        "name": participant.name,
        "typedName": participant.typed_name,
        "verifiedEmail": participant.verified_email,
        "status": participant.status,
        "respondedAt": responded_at,
        "declineReason": participant.decline_reason,
    }))
}

fn describe_payment(payment: &Payment) -> Value {
    json!({
        "id": payment.id,
        "participantId": payment.participant_id,
        "payer": payment.payer,
        "amountMinor": payment.amount_minor,
        "currency": payment.currency,
        "status": payment.status,
        "createdAt": payment.created_at,
        "updatedAt": payment.updated_at,
    })
}
