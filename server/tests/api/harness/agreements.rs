//! Creates and changes agreements through the API, as the app does.

use serde_json::{Value, json};
use uuid::Uuid;

use super::{
    Client, TestApp, TestResponse, build_mutation, build_participant, build_save_request,
    collect_field, merge_json,
};

pub const AUTHOR_EMAIL: &str = "maya@example.com";

/// An agreement and its author. Participants are addressed by their index in `content`.
pub struct TestAgreement {
    pub author: Client,
    pub id: Uuid,
    pub content: Value,
    /// The answer to the author's last save, finalize or revision.
    pub view: Value,
}

impl TestApp {
    pub async fn sign_in_author(&self) -> Client {
        self.sign_in(AUTHOR_EMAIL, "Maya Chen").await
    }

    /// Signs in `name` with the email `<name in lowercase>@example.com`.
    pub async fn sign_in_as(&self, name: &str) -> Client {
        self.sign_in(&format!("{}@example.com", name.to_lowercase()), name)
            .await
    }

    /// Saves a draft by Maya Chen.
    pub async fn create_draft(&self, content: Value) -> TestAgreement {
        TestAgreement::create_draft(&self.sign_in_author().await, content).await
    }

    /// Finalizes an agreement by Maya Chen.
    pub async fn create_agreement(&self, content: Value) -> TestAgreement {
        TestAgreement::create(&self.sign_in_author().await, content).await
    }
}

impl TestAgreement {
    pub async fn create_draft(author: &Client, content: Value) -> Self {
        let id = Uuid::new_v4();
        let response = author
            .put(
                &format!("/agreements/{id}"),
                build_save_request(content.clone(), 0),
            )
            .await;
        Self {
            author: author.clone(),
            id,
            content,
            view: response.expect_json(),
        }
    }

    pub async fn create(author: &Client, content: Value) -> Self {
        let mut agreement = Self::create_draft(author, content).await;
        agreement.view = agreement.finalize().await.expect_json();
        agreement
    }

    pub fn build_path(&self, suffix: &str) -> String {
        format!("/agreements/{}{suffix}", self.id)
    }

    pub fn build_link_path(&self, suffix: &str) -> String {
        format!(
            "/links/{}{suffix}",
            self.view["shareToken"].as_str().unwrap()
        )
    }

    pub fn get_participant_id(&self, index: usize) -> &str {
        self.content["participants"][index]["id"].as_str().unwrap()
    }

    pub async fn read(&self) -> Value {
        self.read_as(&self.author).await
    }

    pub async fn read_as(&self, client: &Client) -> Value {
        client.get(&self.build_path("")).await.expect_json()
    }

    /// The first page of events, newest first.
    pub async fn list_events(&self) -> Value {
        let response = self.author.get(&self.build_path("/events")).await;
        response.expect_json()["items"].take()
    }

    /// The types of the first page of events, oldest first.
    pub async fn list_event_types(&self) -> Vec<Value> {
        collect_field(&self.list_events().await, "type")
            .into_iter()
            .rev()
            .collect()
    }

    pub async fn finalize(&self) -> TestResponse {
        let body = json!({ "lockVersion": self.view["lockVersion"] });
        self.author.post(&self.build_path("/finalize"), body).await
    }

    pub fn build_revision(&self, overrides: Value) -> Value {
        let metadata = json!({ "baseVersion": self.view["version"], "mutationId": Uuid::new_v4() });
        merge_json(merge_json(self.content.clone(), overrides), metadata)
    }

    pub async fn try_revise(&self, overrides: Value) -> TestResponse {
        self.author
            .post(&self.build_path("/revise"), self.build_revision(overrides))
            .await
    }

    pub async fn revise(&mut self, overrides: Value) {
        self.view = self.try_revise(overrides.clone()).await.expect_json();
        self.content = merge_json(self.content.take(), overrides);
    }

    pub async fn remove_participant(&mut self, index: usize) {
        let mut participants = self.content["participants"].as_array().unwrap().clone();
        participants.remove(index);
        self.revise(json!({ "participants": participants })).await;
    }

    pub async fn add_participant(&mut self, name: &str) {
        let mut participants = self.content["participants"].as_array().unwrap().clone();
        participants.push(build_participant(name));
        self.revise(json!({ "participants": participants })).await;
    }

    pub async fn cancel(&self) -> TestResponse {
        self.author
            .post(&self.build_path("/cancel"), json!({}))
            .await
    }

    pub async fn rotate_share_token(&self) {
        let path = self.build_path("/rotate-share-token");
        self.author
            .post(&path, build_mutation())
            .await
            .expect_status(200);
    }

    /// Saves `content` over the draft, as an edit of `lock_version`.
    pub async fn try_save(&self, content: Value, lock_version: i64) -> TestResponse {
        let request = build_save_request(content, lock_version);
        self.author.put(&self.build_path(""), request).await
    }

    pub async fn try_delete(&self) -> TestResponse {
        self.author.delete(&self.build_path("")).await
    }

    pub async fn reset_slot(&self, index: usize) -> TestResponse {
        let path = self.build_path(&format!(
            "/participants/{}/reset",
            self.get_participant_id(index)
        ));
        self.author.post(&path, build_mutation()).await
    }

    pub fn build_response(&self, index: usize, decision: &str) -> Value {
        json!({
            "participantId": self.get_participant_id(index),
            "name": self.content["participants"][index]["name"],
            "decision": decision,
            "contentHash": self.view["contentHash"],
        })
    }

    /// Responds with the session of `client`.
    pub async fn respond(&self, client: &Client, index: usize, decision: &str) -> TestResponse {
        client
            .post(
                &self.build_link_path("/response"),
                self.build_response(index, decision),
            )
            .await
    }

    /// Signs in the participant at `index` as `sign_in_as` does, confirms, and returns their client.
    pub async fn confirm(&self, app: &TestApp, index: usize) -> Client {
        let client = app
            .sign_in_as(
                self.content["participants"][index]["name"]
                    .as_str()
                    .unwrap(),
            )
            .await;
        self.respond(&client, index, "confirm")
            .await
            .expect_status(200);
        client
    }

    pub async fn request_code(&self, app: &TestApp, index: usize, email: &str) -> TestResponse {
        let body = json!({ "participantId": self.get_participant_id(index), "email": email, "language": "en" });
        app.anonymous
            .post(&self.build_link_path("/code"), body)
            .await
    }

    /// Requests a code, and returns the body of a response that carries it.
    pub async fn build_verified_response(
        &self,
        app: &TestApp,
        index: usize,
        email: &str,
        decision: &str,
    ) -> Value {
        self.request_code(app, index, email)
            .await
            .expect_status(204);
        let proof = json!({ "email": email, "verificationCode": app.mailer.get_last_code(email) });
        merge_json(self.build_response(index, decision), proof)
    }

    /// Confirms with an emailed code, and returns the receipt.
    pub async fn confirm_with_code(&self, app: &TestApp, index: usize, email: &str) -> Value {
        let body = self
            .build_verified_response(app, index, email, "confirm")
            .await;
        app.anonymous
            .post(&self.build_link_path("/response"), body)
            .await
            .expect_json()
    }

    /// Confirms with an emailed code, and returns a client that presents the receipt token.
    pub async fn confirm_without_session(
        &self,
        app: &TestApp,
        index: usize,
        email: &str,
    ) -> Client {
        let receipt = self.confirm_with_code(app, index, email).await;
        Client::from_receipt(&app.base_url, &receipt)
    }

    pub fn build_payment(&self, index: usize, amount_minor: i64) -> Value {
        json!({ "participantId": self.get_participant_id(index), "amountMinor": amount_minor, "currency": "USD" })
    }

    /// Reports or records a new payment of the participant at `index`.
    pub async fn pay(&self, client: &Client, index: usize, amount_minor: i64) -> TestResponse {
        let path = self.build_path(&format!("/payments/{}", Uuid::new_v4()));
        client
            .put(&path, self.build_payment(index, amount_minor))
            .await
    }

    pub async fn review_last_payment(&self, client: &Client, status: &str) -> TestResponse {
        let payment_ids = collect_field(&self.read().await["payments"], "id");
        let payment_id = payment_ids.last().unwrap().as_str().unwrap();
        client
            .post(
                &self.build_path(&format!("/payments/{payment_id}/review")),
                json!({ "status": status }),
            )
            .await
    }
}
