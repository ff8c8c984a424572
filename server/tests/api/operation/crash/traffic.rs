use std::cell::RefCell;

use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use sha2::{Digest, Sha256};
use uuid::Uuid;

use crate::harness::{
    Client, build_loan_content, build_save_request, build_upload_form, merge_json,
};

pub const WRITES_PER_AGREEMENT: usize = 6;
const FILE_SIZE_BYTES: usize = 256 * 1024;

/// A write that the server acknowledged.
pub enum Write {
    Draft,
    Upload { path: String, content_hash: String },
    Finalize { content_hash: Value },
    Confirm { responded_at: Value },
    Payment { id: Uuid },
}

/// Each write with its agreement's id.
pub type Journal = RefCell<Vec<(Uuid, Write)>>;

/// Fails when the connection does. Any refusal fails the test.
async fn try_send(request: RequestBuilder) -> reqwest::Result<Value> {
    let response = request.send().await?;
    let status = response.status();
    let body = response.json().await?;
    assert!(status.is_success(), "{body}");
    Ok(body)
}

/// Takes one agreement from its draft to a payment.
pub async fn write_agreement(
    author: &Client,
    participant: &Client,
    journal: &Journal,
) -> reqwest::Result<()> {
    let id = Uuid::new_v4();
    let record_write = |write| journal.borrow_mut().push((id, write));
    let send_json = |client: &Client, method, path: String, body: Value| {
        try_send(client.build_request(method, &path).json(&body))
    };
    let path = format!("/agreements/{id}");
    let content = merge_json(build_loan_content(&["Ana"], 5000), json!({ "title": id }));
    let participant_id = content["participants"][0]["id"].clone();
    send_json(
        author,
        Method::PUT,
        path.clone(),
        build_save_request(content.clone(), 0),
    )
    .await?;
    record_write(Write::Draft);

    let mut file = format!("%PDF-1.7 {id}").into_bytes();
    file.resize(FILE_SIZE_BYTES, b' ');
    let content_hash = hex::encode(Sha256::digest(&file));
    let upload = author.build_request(Method::POST, &format!("{path}/attachments"));
    let form = build_upload_form(Uuid::new_v4(), "quote.pdf", &file);
    let attachment_id = try_send(upload.multipart(form)).await?["id"].take();
    let attachment_path = format!("{path}/attachments/{}", attachment_id.as_str().unwrap());
    record_write(Write::Upload {
        path: attachment_path,
        content_hash,
    });

    let content = merge_json(content, json!({ "attachmentIds": [attachment_id] }));
    send_json(
        author,
        Method::PUT,
        path.clone(),
        build_save_request(content, 1),
    )
    .await?;
    record_write(Write::Draft);

    let agreement = send_json(
        author,
        Method::POST,
        format!("{path}/finalize"),
        json!({ "lockVersion": 2 }),
    )
    .await?;
    let content_hash = &agreement["contentHash"];
    record_write(Write::Finalize {
        content_hash: content_hash.clone(),
    });

    let link_path = format!(
        "/links/{}/response",
        agreement["shareToken"].as_str().unwrap()
    );
    let body = json!({ "participantId": participant_id, "name": "Ana", "decision": "confirm", "contentHash": content_hash });
    let mut receipt = send_json(participant, Method::POST, link_path, body).await?;
    record_write(Write::Confirm {
        responded_at: receipt["respondedAt"].take(),
    });

    let payment_id = Uuid::new_v4();
    let body = json!({ "participantId": participant_id, "amountMinor": 1000, "currency": "USD" });
    send_json(
        participant,
        Method::PUT,
        format!("{path}/payments/{payment_id}"),
        body,
    )
    .await?;
    record_write(Write::Payment { id: payment_id });
    Ok(())
}
