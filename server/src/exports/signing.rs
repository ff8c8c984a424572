use std::path::Path;

use ed25519_dalek::pkcs8::EncodePublicKey;
use ed25519_dalek::pkcs8::spki::der::pem::LineEnding;
use ed25519_dalek::{SIGNATURE_LENGTH, Signature, Signer, SigningKey};

use crate::keys::load_or_generate_key;

const KEY_FILE_NAME: &str = "record-signing-key";

/// The server's Ed25519 key, which signs records and seals PDFs.
pub struct RecordSigner {
    key: SigningKey,
    public_key_pem: String,
}

impl RecordSigner {
    /// Generates the key on the first start.
    pub fn load(data_directory: &Path) -> anyhow::Result<Self> {
        let key = SigningKey::from_bytes(&load_or_generate_key(data_directory, KEY_FILE_NAME)?);
        let public_key_pem = key.verifying_key().to_public_key_pem(LineEnding::LF)?;
        Ok(Self {
            key,
            public_key_pem,
        })
    }

    pub fn public_key_pem(&self) -> &str {
        &self.public_key_pem
    }

    pub(super) fn sign(&self, message: &[u8]) -> [u8; SIGNATURE_LENGTH] {
        self.key.sign(message).to_bytes()
    }

    pub(super) fn verify(&self, message: &[u8], signature: &[u8]) -> bool {
        Signature::from_slice(signature)
            .is_ok_and(|signature| self.key.verify_strict(message, &signature).is_ok())
    }
}
