//! Secrets that are generated on the first start and kept in `DATA_DIRECTORY/keys`.

use std::fs;
use std::io::{ErrorKind, Write};
use std::path::Path;

use anyhow::{Context, anyhow};
use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use hmac::{Hmac, KeyInit, Mac};
use sha2::Sha256;
use tempfile::NamedTempFile;

use crate::file_system::{create_private_directory, sync_path};

pub const KEY_DIRECTORY_NAME: &str = "keys";

pub struct Keys {
    mac: Hmac<Sha256>,
}

impl Keys {
    pub fn load(data_directory: &Path) -> anyhow::Result<Self> {
        let secret = load_or_generate_key(data_directory, "server-secret")?;
        Ok(Self {
            mac: Hmac::new_from_slice(&secret)?,
        })
    }

    /// A URL-safe HMAC of `message` that is valid only for `purpose`.
    pub fn sign_token(&self, purpose: &str, message: &[u8]) -> String {
        URL_SAFE_NO_PAD.encode(self.start_mac(purpose, message).finalize().into_bytes())
    }

    /// Compares in constant time.
    pub fn verify_token(&self, purpose: &str, message: &[u8], signature: &str) -> bool {
        URL_SAFE_NO_PAD
            .decode(signature)
            .is_ok_and(|tag| self.start_mac(purpose, message).verify_slice(&tag).is_ok())
    }

    fn start_mac(&self, purpose: &str, message: &[u8]) -> Hmac<Sha256> {
        self.mac
            .clone()
            .chain_update(purpose)
            .chain_update([0])
            .chain_update(message)
    }
}

/// Reads the 256-bit key `file_name`, after generating it with mode 600 if it does not exist.
pub fn load_or_generate_key(data_directory: &Path, file_name: &str) -> anyhow::Result<[u8; 32]> {
    let directory = data_directory.join(KEY_DIRECTORY_NAME);
    let path = directory.join(file_name);
    match fs::read(&path) {
        Ok(bytes) => bytes
            .try_into()
            .map_err(|_| anyhow!("expected a key of 32 bytes")),
        Err(error) if error.kind() == ErrorKind::NotFound => generate_key(&directory, &path),
        Err(error) => Err(error.into()),
    }
    .with_context(|| format!("failed to load {}", path.display()))
}

fn generate_key(directory: &Path, path: &Path) -> anyhow::Result<[u8; 32]> {
    create_private_directory(directory)?;
    let key: [u8; 32] = rand::random();
    let mut file = NamedTempFile::new_in(directory)?;
    file.write_all(&key)?;
    file.as_file().sync_all()?;
    file.persist_noclobber(path)?;
    sync_path(directory)?;
    Ok(key)
}

#[cfg(test)]
mod tests {
    use std::os::unix::fs::PermissionsExt;

    use super::*;

    #[test]
    fn signature_stays_valid_after_a_restart() {
        let directory = tempfile::tempdir().unwrap();
        let signature = Keys::load(directory.path())
            .unwrap()
            .sign_token("receipt", b"1");

        let keys = Keys::load(directory.path()).unwrap();

        assert!(keys.verify_token("receipt", b"1", &signature));
    }

    #[test]
    fn signature_is_invalid_for_another_purpose_or_message() {
        let directory = tempfile::tempdir().unwrap();
        let keys = Keys::load(directory.path()).unwrap();
        let signature = keys.sign_token("receipt", b"1");

        assert!(!keys.verify_token("unsubscribe", b"1", &signature));
        assert!(!keys.verify_token("receipt", b"2", &signature));
        assert!(!keys.verify_token("receipt", b"1", ""));
    }

    #[test]
    fn key_file_is_readable_only_by_its_owner() {
        let directory = tempfile::tempdir().unwrap();
        Keys::load(directory.path()).unwrap();

        let metadata = fs::metadata(directory.path().join("keys/server-secret")).unwrap();

        assert_eq!(metadata.permissions().mode() & 0o777, 0o600);
    }

    #[test]
    fn truncated_key_file_is_an_error() {
        let directory = tempfile::tempdir().unwrap();
        Keys::load(directory.path()).unwrap();
        fs::write(directory.path().join("keys/server-secret"), b"short").unwrap();

        assert!(Keys::load(directory.path()).is_err());
    }
}
