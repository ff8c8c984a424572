//! Sends a text whose start is constant as gzip, without compressing that start for each request.
//!
//! A gzip stream is a header, deflate blocks and a checksum (RFC 1952). Blocks that end on a byte
//! boundary can be followed by those of another compressor.

use std::io::Write;

use actix_web::http::header::{self, AcceptEncoding, ContentEncoding, Encoding};
use actix_web::{HttpMessage, HttpRequest, HttpResponse, HttpResponseBuilder};
use flate2::write::DeflateEncoder;
use flate2::{Compression, Crc};

/// Compressing a shorter suffix would take longer than rendering it, and save little time in transit.
const MIN_COMPRESSED_SUFFIX_BYTES: u16 = 12 * 1024;
/// Deflate, with no flags, modification time or operating system.
const GZIP_HEADER: [u8; 10] = [0x1f, 0x8b, 8, 0, 0, 0, 0, 0, 0, 0xff];
/// Starts the last block of a stream, whose content is not compressed (RFC 1951, 3.2.4).
const FINAL_STORED_BLOCK_HEADER: u8 = 1;
const VEC_WRITE_EXPECTATION: &str = "writing to a Vec cannot fail";

pub struct PrecompressedPrefix {
    text: String,
    /// The gzip header and the blocks of `text`, none of which is final.
    gzip_start: Vec<u8>,
    checksum: Crc,
}

impl PrecompressedPrefix {
    pub fn new(text: String) -> Self {
        let mut encoder = DeflateEncoder::new(GZIP_HEADER.to_vec(), Compression::best());
        // Flushing ends the last block on a byte boundary, and leaves the stream unfinished.
        let result = encoder.write_all(text.as_bytes());
        result
            .and_then(|()| encoder.flush())
            .expect(VEC_WRITE_EXPECTATION);
        Self {
            gzip_start: encoder.get_ref().clone(),
            checksum: compute_checksum(&text),
            text,
        }
    }

    /// Finishes `response` with this prefix and `suffix` as its body, in gzip if `request` accepts it.
    pub fn build_response(
        &self,
        request: &HttpRequest,
        mut response: HttpResponseBuilder,
        suffix: &str,
    ) -> HttpResponse {
        response.insert_header((header::VARY, "accept-encoding"));
        if accepts_gzip(request) {
            response.insert_header(ContentEncoding::Gzip);
            response.body(self.encode_gzip(suffix))
        } else {
            response.body([&self.text, suffix].concat())
        }
    }

    fn encode_gzip(&self, suffix: &str) -> Vec<u8> {
        let mut checksum = Crc::new();
        checksum.combine(&self.checksum);
        checksum.update(suffix.as_bytes());
        [
            &self.gzip_start[..],
            &encode_final_blocks(suffix.as_bytes()),
            &checksum.sum().to_le_bytes(),
            &checksum.amount().to_le_bytes(),
        ]
        .concat()
    }
}

fn accepts_gzip(request: &HttpRequest) -> bool {
    let encoding = request
        .get_header::<AcceptEncoding>()
        .and_then(|accepted| accepted.negotiate([Encoding::gzip(), Encoding::identity()].iter()));
    encoding == Some(Encoding::gzip())
}

fn compute_checksum(text: &str) -> Crc {
    let mut checksum = Crc::new();
    checksum.update(text.as_bytes());
    checksum
}

fn encode_final_blocks(bytes: &[u8]) -> Vec<u8> {
    match u16::try_from(bytes.len()) {
        // An encoder at level 0 writes the same, but first has to initialize 300 KB of state.
        Ok(length) if length < MIN_COMPRESSED_SUFFIX_BYTES => [
            &[FINAL_STORED_BLOCK_HEADER][..],
            &length.to_le_bytes(),
            &(!length).to_le_bytes(),
            bytes,
        ]
        .concat(),
        _ => {
            let mut encoder = DeflateEncoder::new(Vec::new(), Compression::fast());
            let result = encoder.write_all(bytes).and_then(|()| encoder.finish());
            result.expect(VEC_WRITE_EXPECTATION)
        }
    }
}

#[cfg(test)]
mod tests {
    use std::io::read_to_string;

    use actix_web::body::MessageBody;
    use actix_web::test::TestRequest;
    use flate2::read::GzDecoder;
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    const MIN_LENGTH: usize = MIN_COMPRESSED_SUFFIX_BYTES as usize;

    fn encode_gzip(prefix: &str, suffix: &str) -> Vec<u8> {
        PrecompressedPrefix::new(prefix.to_owned()).encode_gzip(suffix)
    }

    #[test]
    fn suffix_is_compressed_from_the_minimum_size() {
        assert!(encode_gzip("", &"a".repeat(MIN_LENGTH - 1)).len() > MIN_LENGTH);
        assert!(encode_gzip("", &"a".repeat(MIN_LENGTH)).len() < MIN_LENGTH / 10);
    }

    #[test]
    fn client_that_refuses_gzip_gets_plain_text() {
        let request = TestRequest::get().insert_header((header::ACCEPT_ENCODING, "br, gzip;q=0"));
        let prefix = PrecompressedPrefix::new("prefix ".to_owned());

        let response =
            prefix.build_response(&request.to_http_request(), HttpResponse::Ok(), "suffix");

        assert!(!response.headers().contains_key(header::CONTENT_ENCODING));
        let body = response.into_body().try_into_bytes().unwrap();
        assert_eq!(body, "prefix suffix");
    }

    proptest! {
        #![proptest_config(ProptestConfig { cases: 64, rng_seed: RngSeed::Fixed(1), ..ProptestConfig::default() })]

        #[test]
        fn gzip_decodes_to_the_prefix_and_the_suffix(
            prefix in ".{0,200}",
            fragment in ".{0,200}",
            repeat_count in prop_oneof![0..3_usize, 0..400_usize],
        ) {
            let suffix = fragment.repeat(repeat_count);

            let gzip = encode_gzip(&prefix, &suffix);

            prop_assert_eq!(read_to_string(GzDecoder::new(&gzip[..])).unwrap(), prefix + &suffix);
        }
    }
}
