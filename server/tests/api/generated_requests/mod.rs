//! Sends requests generated from the OpenAPI document. `GENERATED_REQUESTS_SEED` changes them.

mod generator;

use std::env;

use consta_server::openapi::build_document;
use percent_encoding::{NON_ALPHANUMERIC, utf8_percent_encode};
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use reqwest::multipart::{Form, Part};
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::harness::{
    Client, SAMPLE_PDF, TestAgreement, TestApp, TestResponse, build_loan_content, send_request,
};
use generator::Generator;

const REQUEST_COUNT_WITH_BODY: usize = 40;
const REQUEST_COUNT_WITHOUT_BODY: usize = 4;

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
            let method: Method = method.to_uppercase().parse().unwrap();
            let (clients, known_values) = create_scenario(&app).await;
            let generator = &mut Generator {
                document,
                known_values,
                random,
            };
            let request_count = match operation.get("requestBody") {
                Some(_) => REQUEST_COUNT_WITH_BODY,
                None => REQUEST_COUNT_WITHOUT_BODY,
            };
            for client in clients.iter().cycle().take(request_count) {
                let request = generate_request(generator, client, method.clone(), path, operation);
                let description = format!("{method} {path}, seed {seed}: {request:?}");

                let response = send_request(request).await;
                println!("{method} {path} {}", response.status);

                assert!(
                    is_documented(operation, &response),
                    "{} {} for {description}",
                    response.status,
                    response.text()
                );
            }
        }
    }
}

/// Returns the clients to take turns, and the values that are valid for them.
async fn create_scenario(app: &TestApp) -> ([Client; 4], Value) {
    let sign_in = async || {
        app.sign_in(&format!("{}@example.com", Uuid::new_v4()), "Maya")
            .await
    };
    let (author, participant) = (sign_in().await, sign_in().await);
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
        "title": ["Loan"], "body": ["Terms"], "name": ["Ana"], "currency": ["USD", "USD", "JPY"],
        "email": [format!("{}@example.com", Uuid::new_v4())],
        "verificationCode": ["123456"],
        "timeZone": ["Pacific/Kiritimati"],
    });
    (
        [author.clone(), participant, author, app.anonymous.clone()],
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
        } else if parameter["required"] == true || generator.random.random_bool(0.5) {
            query.push((name, text));
        }
    }
    assert!(!path.contains('{'), "{path} has an undocumented parameter");

    let request = client.build_request(method, &path).query(&query);
    let content = &operation["requestBody"]["content"];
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

fn is_documented(operation: &Value, response: &TestResponse) -> bool {
    let key = if (400..500).contains(&response.status) {
        "4XX".to_owned()
    } else {
        response.status.to_string()
    };
    let Some(documented) = operation["responses"].get(key) else {
        return false;
    };
    match documented["content"].as_object() {
        Some(content) => {
            content.contains_key("*/*") || content.contains_key(response.get_header("content-type"))
        }
        None => response.body.is_empty(),
    }
}
