//! The two comment lines that end an issued PDF: what it is, and a signature of every byte before
//! the last line. The file thus proves itself, and issuing one stores nothing.

use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::RecordSigner;

const SEAL_PREFIX: &str = "%Consta-Seal-1 ";
const SIGNATURE_PREFIX: &str = "%";

#[derive(Debug, PartialEq, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct Seal {
    pub agreement_id: Uuid,
    pub version: i64,
    pub issued_at: DateTime<Utc>,
}

pub fn append_seal(
    signer: &RecordSigner,
    mut pdf: Vec<u8>,
    seal: &Seal,
) -> anyhow::Result<Vec<u8>> {
    pdf.extend(format!("\n{SEAL_PREFIX}{}\n", serde_json::to_string(seal)?).bytes());
    let signature = STANDARD.encode(signer.sign(&pdf));
    pdf.extend(format!("{SIGNATURE_PREFIX}{signature}\n").bytes());
    Ok(pdf)
}

/// Returns `None` unless `signer` sealed exactly these bytes.
pub fn read_seal(signer: &RecordSigner, pdf: &[u8]) -> Option<Seal> {
    let (signed_bytes, signature) = split_last_line(pdf, SIGNATURE_PREFIX)?;
    if !signer.verify(signed_bytes, &STANDARD.decode(signature).ok()?) {
        return None;
    }
    let (_, seal) = split_last_line(signed_bytes, SEAL_PREFIX)?;
    serde_json::from_slice(seal).ok()
}

/// Returns all the lines before the last, and the last without `prefix` and its line feed.
fn split_last_line<'a>(bytes: &'a [u8], prefix: &str) -> Option<(&'a [u8], &'a [u8])> {
    let bytes = bytes.strip_suffix(b"\n")?;
    let (head, line) = bytes.split_at(bytes.iter().rposition(|byte| *byte == b'\n')? + 1);
    Some((head, line.strip_prefix(prefix.as_bytes())?))
}

#[cfg(test)]
mod tests {
    use super::*;

    const SEAL: Seal = Seal {
        agreement_id: Uuid::max(),
        version: 2,
        issued_at: DateTime::UNIX_EPOCH,
    };

    fn create_sealed_pdf() -> (RecordSigner, Vec<u8>) {
        let signer = RecordSigner::load(tempfile::tempdir().unwrap().path()).unwrap();
        let pdf = append_seal(&signer, b"%PDF-1.7\n%%EOF".to_vec(), &SEAL).unwrap();
        (signer, pdf)
    }

    #[test]
    fn unmodified_file_yields_its_seal() {
        let (signer, pdf) = create_sealed_pdf();
        assert_eq!(read_seal(&signer, &pdf), Some(SEAL));
    }

    #[test]
    fn one_changed_byte_at_any_index_invalidates_the_seal() {
        let (signer, pdf) = create_sealed_pdf();
        for index in 0..pdf.len() {
            let mut changed = pdf.clone();
            changed[index] ^= 1;
            assert_eq!(read_seal(&signer, &changed), None, "byte {index}");
        }
    }

    #[test]
    fn added_or_removed_bytes_invalidate_the_seal() {
        let (signer, pdf) = create_sealed_pdf();
        for changed in [
            &[&pdf[..], b"\n"].concat()[..],
            &pdf[..pdf.len() - 1],
            &pdf[1..],
            b"",
        ] {
            assert_eq!(read_seal(&signer, changed), None);
        }
    }

    #[test]
    fn file_of_another_server_has_no_seal() {
        let (signer, _) = create_sealed_pdf();
        let (_, other_pdf) = create_sealed_pdf();
        assert_eq!(read_seal(&signer, &other_pdf), None);
    }
}
