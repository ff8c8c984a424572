//! Sample files, and uploads that go through the API as the app's do.

use std::io::Cursor;

use image::{DynamicImage, ImageFormat};
use reqwest::Method;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};
use uuid::Uuid;

use super::{Client, TestAgreement, TestApp, TestResponse, merge_json, send_request};

pub const SAMPLE_PDF: &[u8] = b"%PDF-1.7\nThe garage's quote\n%%EOF";

pub fn encode_image(width: u32, height: u32, format: ImageFormat) -> Vec<u8> {
    let mut output = Cursor::new(Vec::new());
    DynamicImage::new_rgb8(width, height)
        .write_to(&mut output, format)
        .unwrap();
    output.into_inner()
}

pub fn build_upload_form(id: Uuid, file_name: &str, content: &[u8]) -> Form {
    Form::new().text("id", id.to_string()).part(
        "file",
        Part::bytes(content.to_vec()).file_name(file_name.to_owned()),
    )
}

impl TestAgreement {
    pub async fn send_upload(&self, client: &Client, form: Form) -> TestResponse {
        send_request(
            client
                .build_request(Method::POST, &self.build_path("/attachments"))
                .multipart(form),
        )
        .await
    }

    pub async fn try_upload(&self, file_name: &str, content: &[u8]) -> TestResponse {
        self.send_upload(
            &self.author,
            build_upload_form(Uuid::new_v4(), file_name, content),
        )
        .await
    }

    /// Uploads as the author, and returns the attachment.
    pub async fn upload(&self, file_name: &str, content: &[u8]) -> Value {
        self.try_upload(file_name, content).await.expect_json()
    }

    /// Saves the draft so that it names exactly `attachments`.
    pub async fn save_attachments(&mut self, attachments: &[&Value]) {
        let ids: Vec<_> = attachments
            .iter()
            .map(|attachment| &attachment["id"])
            .collect();
        self.content = merge_json(self.content.take(), json!({ "attachmentIds": ids }));
        let lock_version = self.view["lockVersion"].as_i64().unwrap();
        self.view = self
            .try_save(self.content.clone(), lock_version)
            .await
            .expect_json();
    }
}

impl TestApp {
    /// Finalizes an agreement with `SAMPLE_PDF` attached, and also returns that attachment.
    pub async fn create_agreement_with_file(&self, content: Value) -> (TestAgreement, Value) {
        let mut agreement = self.create_draft(content).await;
        let attachment = agreement.upload("Préstamo 🏠.pdf", SAMPLE_PDF).await;
        agreement.save_attachments(&[&attachment]).await;
        agreement.view = agreement.finalize().await.expect_json();
        (agreement, attachment)
    }

    /// Counts the files at any depth of `directory_name` in the data directory.
    pub fn count_files(&self, directory_name: &str) -> usize {
        let mut pending_paths = vec![self.state.config.data_directory.join(directory_name)];
        let mut file_count = 0;
        while let Some(path) = pending_paths.pop() {
            match path.read_dir() {
                Ok(entries) => pending_paths.extend(entries.map(|entry| entry.unwrap().path())),
                Err(_) => file_count += usize::from(path.is_file()),
            }
        }
        file_count
    }
}
