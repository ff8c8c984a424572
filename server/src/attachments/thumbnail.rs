//! Small JPEG previews, made on the first request and kept beside the original.

use std::fs::{self, File};
use std::io::{BufRead, BufReader, Seek, Write};
use std::path::PathBuf;

use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, ImageDecoder, ImageReader, ImageResult, Limits, Rgb, RgbImage};
use tempfile::NamedTempFile;
use uuid::Uuid;

use super::AttachmentStore;
use crate::error::Result;

const MAX_THUMBNAIL_PIXELS: u32 = 480;
const JPEG_QUALITY: u8 = 78;
/// Fits a photo of 20 megapixels.
const MAX_DECODED_BYTES: u64 = 64 * 1024 * 1024;

/// Returns `None` for an image that is damaged or too large to decode, and while no thumbnail can
/// be stored, as on a full disk.
pub async fn prepare_thumbnail(
    store: &AttachmentStore,
    agreement_id: Uuid,
    attachment_id: Uuid,
) -> Result<Option<PathBuf>> {
    let path = store.get_thumbnail_path(agreement_id, attachment_id);
    if !tokio::fs::try_exists(&path).await? {
        let source_path = store.get_file_path(agreement_id, attachment_id);
        let temporary_directory = store.temporary_directory.clone();
        let path = path.clone();
        let write_thumbnail = move || {
            // An earlier request in the queue may have made it.
            if fs::exists(&path)? {
                return Ok(());
            }
            // An empty file records a failure, so that the image is decoded only once.
            let jpeg =
                encode_thumbnail(BufReader::new(File::open(source_path)?)).unwrap_or_default();
            let mut file = NamedTempFile::new_in(temporary_directory)?;
            file.write_all(&jpeg)?;
            file.as_file().sync_all()?;
            file.persist(path).map_err(|failure| failure.error)?;
            Ok(())
        };
        if let Err(error) = store.thumbnail_queue.run(write_thumbnail).await {
            tracing::warn!(%error, "failed to store a thumbnail");
            return Ok(None);
        }
    }
    let is_usable = tokio::fs::metadata(&path).await?.len() > 0;
    Ok(is_usable.then_some(path))
}

fn encode_thumbnail(source: impl BufRead + Seek) -> ImageResult<Vec<u8>> {
    let mut limits = Limits::default();
    limits.max_alloc = Some(MAX_DECODED_BYTES);
    let mut reader = ImageReader::new(source).with_guessed_format()?;
    reader.limits(limits.clone());
    let mut decoder = reader.into_decoder()?;
    // The decoder's own limit does not cover the output buffer.
    limits.reserve(decoder.total_bytes())?;
    let orientation = decoder.orientation()?;

    let mut image = DynamicImage::from_decoder(decoder)?;
    if image.width().max(image.height()) > MAX_THUMBNAIL_PIXELS {
        image = image.thumbnail(MAX_THUMBNAIL_PIXELS, MAX_THUMBNAIL_PIXELS);
    }
    image.apply_orientation(orientation);

    let mut jpeg = Vec::new();
    JpegEncoder::new_with_quality(&mut jpeg, JPEG_QUALITY)
        .encode_image(&flatten_on_white(image))?;
    Ok(jpeg)
}

/// JPEG has no transparency, and dropping the alpha channel would turn it black.
fn flatten_on_white(image: DynamicImage) -> RgbImage {
    let image = image.into_rgba8();
    RgbImage::from_fn(image.width(), image.height(), |x, y| {
        let [red, green, blue, alpha] = image.get_pixel(x, y).0.map(u16::from);
        Rgb([red, green, blue].map(|channel| (255 - (255 - channel) * alpha / 255) as u8))
    })
}

#[cfg(test)]
mod tests {
    use std::io::Cursor;

    use image::{ImageEncoder, ImageError, ImageFormat};

    use super::*;

    /// A big-endian TIFF block with the single tag Orientation = 6.
    const ROTATED_EXIF: &[u8] =
        b"MM\0\x2a\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0";

    fn build_thumbnail(source: Vec<u8>) -> RgbImage {
        let jpeg = encode_thumbnail(Cursor::new(source)).unwrap();
        image::load_from_memory(&jpeg).unwrap().into_rgb8()
    }

    fn encode_image(image: &DynamicImage, format: ImageFormat) -> Vec<u8> {
        let mut output = Cursor::new(Vec::new());
        image.write_to(&mut output, format).unwrap();
        output.into_inner()
    }

    #[test]
    fn rotated_photo_is_turned_upright() {
        let mut source = Vec::new();
        let mut encoder = JpegEncoder::new(&mut source);
        encoder.set_exif_metadata(ROTATED_EXIF.to_vec()).unwrap();
        encoder.encode_image(&RgbImage::new(40, 20)).unwrap();

        assert_eq!(build_thumbnail(source).dimensions(), (20, 40));
    }

    #[test]
    fn transparency_becomes_white() {
        let source = encode_image(&DynamicImage::new_rgba8(8, 8), ImageFormat::WebP);
        assert_eq!(
            build_thumbnail(source).get_pixel(0, 0),
            &Rgb([255, 255, 255])
        );
    }

    #[test]
    fn image_beyond_the_memory_limit_is_not_decoded() {
        let mut source = encode_image(&DynamicImage::new_rgb8(8, 8), ImageFormat::Jpeg);
        let frame_index = source
            .windows(2)
            .position(|marker| marker == b"\xff\xc0")
            .unwrap();
        // Declares 16,000 by 16,000 pixels.
        source[frame_index + 5..frame_index + 9].copy_from_slice(b"\x3e\x80\x3e\x80");

        assert!(matches!(
            encode_thumbnail(Cursor::new(source)),
            Err(ImageError::Limits(_))
        ));
    }
}
