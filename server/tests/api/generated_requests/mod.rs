//! Sends requests generated from the OpenAPI document. `GENERATED_REQUESTS_SEED` changes them.

mod generator;
mod validator;

use std::env;

use chrono::TimeDelta;
use consta_server::openapi::build_document;
use percent_encoding::{NON_ALPHANUMERIC, utf8_percent_encode};
use rand::SeedableRng;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use reqwest::header::CONTENT_TYPE;
use reqwest::multipart::{Form, Part};
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::harness::{
    Client, SAMPLE_PDF, TestAgreement, TestApp, build_loan_content, send_request,
};
use generator::Generator;
use validator::ResponseValidator;

const REQUEST_COUNT_WITH_BODY: usize = 30;
const REQUEST_COUNT_WITHOUT_BODY: usize = 6;
const MAX_REQUEST_COUNT: usize = 300;
const CONTENT_TYPES: [&str; 6] = [
    "application/json",
    "application/json; charset=utf-16",
    "application/x-www-form-urlencoded",
    "multipart/form-data",
    "multipart/form-data; boundary=x",
    "text/plain",
];
const MALFORMED_BODIES: [&[u8]; 6] = [
    b"",
    b"{",
    b"[]",
    b"\xff\0",
    br#"{"title":"\ud800"}"#,
    b"--x\r\n\r\n--x--",
];

#[actix_web::test]
async fn every_answer_is_a_documented_success_or_refusal() {
    let seed = env::var("GENERATED_REQUESTS_SEED").map_or(1, |text| text.parse().unwrap());
    let random = &mut StdRng::seed_from_u64(seed);
    let document = &json!(build_document());
    let app = TestApp::start().await;
    // Rendering the emails and their PDFs would take most of the test's time.
    app.execute_sql(
        "CREATE TRIGGER discard BEFORE INSERT ON outbox BEGIN SELECT RAISE(IGNORE); END",
    )
    .await;

    for (path, path_item) in document["paths"].as_object().unwrap() {
        for (method, operation) in path_item.as_object().unwrap() {
            // Restores the limit on code requests.
            app.clock.advance(TimeDelta::minutes(10));
            let method: Method = method.to_uppercase().parse().unwrap();
            let (clients, known_values) = create_scenario(&app, path).await;
            let generator = &mut Generator {
                document,
                known_values,
                injects_faults: false,
                random,
            };
            check_operation(generator, &clients, method, path, operation).await;
        }
    }
}

/// Continues until a request has succeeded, which shows that the requests reach the handler.
async fn check_operation(
    generator: &mut Generator<'_>,
    clients: &[Client],
    method: Method,
    path: &str,
    operation: &Value,
) {
    let validator = ResponseValidator::new(generator.document, operation);
    let min_request_count = match operation.get("requestBody") {
        Some(_) => REQUEST_COUNT_WITH_BODY,
        None => REQUEST_COUNT_WITHOUT_BODY,
    };
    // Only a WebSocket handshake succeeds on `/live`.
    let mut needs_success = path != "/live";
    for (index, client) in clients.iter().cycle().take(MAX_REQUEST_COUNT).enumerate() {
        generator.injects_faults = index % 3 != 0;
        let request = generate_request(generator, client, method.clone(), path, operation);
        let description = format!("request {index} of {method} {path}: {request:?}");

        let response = send_request(request).await;

        if let Err(error) = validator.check_response(&response) {
            panic!(
                "{error}: {} {} for {description}",
                response.status,
                response.text()
            );
        }
        needs_success &= response.status >= 300;
        if !needs_success && index + 1 >= min_request_count {
            return;
        }
    }
    panic!("no request succeeded for {method} {path}");
}

/// Returns the clients to cycle through, and the values that are valid for them on `path`.
async fn create_scenario(app: &TestApp, path: &str) -> ([Client; 5], Value) {
    let [author_email, email] = [(); 2].map(|()| format!("{}@example.com", Uuid::new_v4()));
    let author = app.sign_in(&author_email, "Maya").await;
    let participant = app.sign_in(&email, "Ana").await;
    let draft = TestAgreement::create_draft(&author, build_loan_content(&["Ana"], 5000)).await;
    let mut agreement =
        TestAgreement::create_draft(&author, build_loan_content(&["Ana", "Jo"], 5000)).await;
    let attachment = agreement.upload("quote.pdf", SAMPLE_PDF).await;
    agreement.save_attachments(&[&attachment]).await;
    agreement.view = agreement.finalize().await.expect_json();
    let receipt = agreement
        .respond(&participant, 0, "decline")
        .await
        .expect_json();
    let view = agreement.pay(&participant, 0, 1000).await.expect_json();
    let code_path = match path {
        "/auth/verify" => Some("/auth/code".to_owned()),
        "/links/{shareToken}/receipt" | "/links/{shareToken}/response" => {
            Some(agreement.build_link_path("/code"))
        }
        _ => None,
    };
    let mut verification_code = String::new();
    if let Some(code_path) = code_path {
        let body = json!({ "email": email, "language": "en" });
        app.anonymous
            .post(&code_path, body)
            .await
            .expect_status(204);
        verification_code = app.mailer.get_last_code(&email);
    }
    let known_values = json!({
        "agreementIds": [agreement.id, agreement.id, draft.id],
        "shareToken": [view["shareToken"]],
        "receiptToken": [receipt["receiptToken"]],
        "participantId": [agreement.get_participant_id(0), agreement.get_participant_id(1)],
        "paymentId": [view["payments"][0]["id"], Uuid::new_v4()],
        "attachmentId": [attachment["id"]],
        "attachmentIds": [[], [attachment["id"]]],
        "participants": [agreement.content["participants"], draft.content["participants"]],
        "contentHash": [view["contentHash"]],
        "lockVersion": [1], "baseVersion": [1], "version": [1],
        "amountMinor": [1, 5000, 100_000_000], "handles": [{}, { "venmo": "maya-chen" }],
        "text": ["Me: I lend you 50"], "title": ["Loan"], "body": ["Terms"], "name": ["Ana"], "currency": ["USD", "USD", "JPY"],
        "email": [email],
        "verificationCode": [verification_code],
        "timeZone": ["Pacific/Kiritimati"],
    });
    let receipt_holder = Client::from_receipt(&app.base_url, &receipt);
    (
        [
            author.clone(),
            participant,
            author,
            receipt_holder,
            app.anonymous.clone(),
        ],
        known_values,
    )
}

fn generate_request(
    generator: &mut Generator,
    client: &Client,
    method: Method,
    path: &str,
    operation: &Value,
) -> RequestBuilder {
    let mut path = path.to_owned();
    let mut query = Vec::new();
    for parameter in operation["parameters"].as_array().into_iter().flatten() {
        let name = parameter["name"].as_str().unwrap();
        // In a body, `id` is a participant's or an attachment's.
        let known_name = if name == "id" { "agreementIds" } else { name };
        let text = convert_to_text(generator.generate_field(known_name, &parameter["schema"]));
        if parameter["in"] == "path" {
            let segment = utf8_percent_encode(&text, NON_ALPHANUMERIC).to_string();
            path = path.replace(&format!("{{{name}}}"), &segment);
        } else if parameter["required"] == true || generator.draw_fault(0.6) {
            query.push((name, text));
        }
    }
    assert!(!path.contains('{'), "{path} has an undocumented parameter");

    let request = client.build_request(method, &path).query(&query);
    let content = &operation["requestBody"]["content"];
    if content.is_object() && generator.draw_fault(0.15) {
        return request
            .header(
                CONTENT_TYPE,
                *CONTENT_TYPES.choose(generator.random).unwrap(),
            )
            .body(*MALFORMED_BODIES.choose(generator.random).unwrap());
    }
    if let Some(media_type) = content.get("application/json") {
        return request.json(&generator.generate_value(&media_type["schema"]));
    }
    if let Some(media_type) = content.get("multipart/form-data") {
        return request.multipart(convert_to_form(
            generator.generate_value(&media_type["schema"]),
        ));
    }
    request
}

fn convert_to_form(fields: Value) -> Form {
    let mut form = Form::new();
    for name in ["id", "fileName"] {
        if let Some(value) = fields.get(name) {
            form = form.text(name, convert_to_text(value.clone()));
        }
    }
    form.part(
        "file",
        Part::text(format!("%PDF-1.7 {}", fields["file"])).file_name("file.pdf"),
    )
}

fn convert_to_text(value: Value) -> String {
    value
        .as_str()
        .map_or_else(|| value.to_string(), str::to_owned)
}
