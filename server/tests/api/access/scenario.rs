use serde_json::{Value, json};
use uuid::Uuid;

use crate::harness::*;

#[derive(Debug, Clone, Copy)]
pub enum Viewer {
    Author,
    BoundParticipant,
    RemovedParticipant,
    ReceiptHolder,
    LinkHolder,
    OtherUser,
    Anonymous,
}

use Viewer::*;

pub const VIEWERS: [Viewer; 7] = [
    Author,
    BoundParticipant,
    RemovedParticipant,
    ReceiptHolder,
    LinkHolder,
    OtherUser,
    Anonymous,
];

const PAGE_PREFIXES: [&str; 4] = ["/a/", "/r/", "/account/", "/reminders/"];

/// A loan at version 2, which removed Sam and added a file. Ana is bound and has reported a payment.
/// Requests name version 2, that file, and Ana's slot and payment.
pub struct Scenario {
    agreement: TestAgreement,
    ana: Client,
    ana_receipt: Value,
    sam: Client,
    sam_receipt: Value,
    replaced_share_token: Value,
    attachment_id: Value,
    payment_id: Value,
}

impl Scenario {
    pub async fn create(app: &TestApp) -> Self {
        let content = merge_json(
            build_loan_content(&["Ana", "Sam", "Lee"], 9000),
            json!({ "dueDate": "2099-01-01" }),
        );
        let sign_in = async |name| app.sign_in(&generate_email(), name).await;
        let mut agreement = TestAgreement::create(&sign_in("Maya").await, content).await;
        let (ana, sam) = (sign_in("Ana").await, sign_in("Sam").await);
        let ana_receipt = agreement.respond(&ana, 0, "decline").await.expect_json();
        let sam_receipt = agreement.respond(&sam, 1, "decline").await.expect_json();
        let payment_id =
            agreement.pay(&ana, 0, 1000).await.expect_json()["payments"][0]["id"].take();
        let replaced_share_token = agreement.view["shareToken"].clone();

        let attachment_id = agreement.upload("quote.pdf", SAMPLE_PDF).await["id"].take();
        agreement.content["attachmentIds"] = json!([attachment_id]);
        agreement.remove_participant(1).await;
        Self {
            agreement,
            ana,
            ana_receipt,
            sam,
            sam_receipt,
            replaced_share_token,
            attachment_id,
            payment_id,
        }
    }

    pub async fn send(
        &self,
        app: &TestApp,
        viewer: Viewer,
        method: &str,
        pattern: &str,
    ) -> TestResponse {
        let client = match viewer {
            Author => self.agreement.author.clone(),
            BoundParticipant => self.ana.clone(),
            RemovedParticipant => self.sam.clone(),
            ReceiptHolder => Client::from_receipt(&app.base_url, &self.ana_receipt),
            OtherUser => app.sign_in_as("Eve").await,
            LinkHolder | Anonymous => Client::new(&app.base_url, None),
        };
        let request =
            client.build_request(method.parse().unwrap(), &self.fill_path(viewer, pattern));
        let is_page = PAGE_PREFIXES
            .iter()
            .any(|prefix| pattern.starts_with(prefix));
        send_request(match method {
            "GET" => request,
            _ if is_page => request.form(&self.build_form(pattern)),
            _ if pattern.ends_with("/attachments") => {
                request.multipart(build_upload_form(Uuid::new_v4(), "a.pdf", SAMPLE_PDF))
            }
            _ => request.json(&self.build_body(pattern)),
        })
        .await
    }

    /// Each viewer uses the tokens that they would have, and an invalid token for the others.
    fn fill_path(&self, viewer: Viewer, pattern: &str) -> String {
        let share_token = match viewer {
            Author | BoundParticipant | ReceiptHolder | LinkHolder => {
                self.agreement.view["shareToken"].as_str()
            }
            RemovedParticipant => self.replaced_share_token.as_str(),
            OtherUser | Anonymous => None,
        };
        let ana_receipt_token = self.ana_receipt["receiptToken"].as_str().unwrap();
        let receipt_token = match viewer {
            BoundParticipant | ReceiptHolder => ana_receipt_token,
            RemovedParticipant => self.sam_receipt["receiptToken"].as_str().unwrap(),
            Author | LinkHolder | OtherUser | Anonymous => {
                &ana_receipt_token[..ana_receipt_token.len() - 4]
            }
        };
        pattern
            .replace("{id}", &self.agreement.id.to_string())
            .replace("{shareToken}", share_token.unwrap_or(&"a".repeat(32)))
            .replace("{receiptToken}", receipt_token)
            .replace("{token}", receipt_token)
            .replace("{version}", "2")
            .replace("{participantId}", self.agreement.get_participant_id(0))
            .replace("{attachmentId}", self.attachment_id.as_str().unwrap())
            .replace(
                "{paymentId}/review",
                &format!("{}/review", self.payment_id.as_str().unwrap()),
            )
            .replace("{paymentId}", &Uuid::new_v4().to_string())
            .replace("{destination:receipt|payment}", "receipt")
    }

    fn build_body(&self, pattern: &str) -> Value {
        let agreement = &self.agreement;
        match pattern.rsplit('/').next().unwrap() {
            "{id}" | "finalize" => build_save_request(json!({}), 1),
            "revise" => agreement.build_revision(json!({ "body": "New terms." })),
            "{participantId}" => json!({ "contact": "new@example.com" }),
            "{paymentId}" => agreement.build_payment(0, 100),
            "review" => json!({ "status": "received" }),
            "response" => agreement.build_response(0, "decline"),
            "code" | "receipt" | "verify" => {
                json!({ "email": generate_email(), "language": "en", "verificationCode": "000000" })
            }
            "draft" => json!({ "text": "I will pay you back on Friday.", "language": "en" }),
            _ => build_mutation(),
        }
    }

    fn build_form(&self, pattern: &str) -> Value {
        match pattern {
            "/r/{receiptToken}" => json!({ "paymentId": self.payment_id, "status": "received" }),
            "/r/{receiptToken}/payment" => {
                json!({ "paymentId": Uuid::new_v4(), "amount": "1", "currency": "USD" })
            }
            _ => merge_json(
                self.agreement.build_response(0, "confirm"),
                json!({ "email": generate_email() }),
            ),
        }
    }
}

/// An address with no cooldown, no code and no slot.
fn generate_email() -> String {
    format!("{}@example.com", Uuid::new_v4())
}
