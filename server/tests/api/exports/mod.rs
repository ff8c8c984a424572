//! These tests read the downloads with the tools that a person would use: Poppler, unzip and OpenSSL.

mod archives;
mod pdf;
mod verification;

use std::fs;
use std::path::Path;
use std::process::{Command, Output};

use serde_json::Value;
use tempfile::TempDir;

use crate::harness::Client;

/// Downloads `target` into a new directory as `file_name`.
async fn download_file(client: &Client, target: &str, file_name: &str) -> TempDir {
    let directory = TempDir::new().unwrap();
    fs::write(
        directory.path().join(file_name),
        &client.get(target).await.expect_status(200).body,
    )
    .unwrap();
    directory
}

async fn download_and_unzip(client: &Client, target: &str) -> TempDir {
    let directory = download_file(client, target, "archive.zip").await;
    expect_success(directory.path(), "unzip -q archive.zip && rm archive.zip");
    directory
}

fn run_script(directory: &Path, script: &str) -> Output {
    Command::new("sh")
        .args(["-ec", script])
        .current_dir(directory)
        .env("LC_ALL", "C.UTF-8")
        .output()
        .unwrap()
}

/// Returns the standard output of `script`.
#[track_caller]
fn expect_success(directory: &Path, script: &str) -> String {
    let output = run_script(directory, script);
    assert!(output.status.success(), "{script}: {output:?}");
    String::from_utf8(output.stdout).unwrap()
}

fn read_json(path: &Path) -> Value {
    serde_json::from_slice(&fs::read(path).unwrap()).unwrap()
}
