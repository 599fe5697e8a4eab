//! Uploaded photos: checked from their headers, and decoded only where pixels are needed.

mod green_cover;

use std::io::Cursor;

use bytes::Bytes;
use image::codecs::jpeg::{JpegDecoder, JpegEncoder};
use image::metadata::Orientation;
use image::{DynamicImage, ImageDecoder, ImageError};
use tokio::sync::Semaphore;

use crate::error::ApiError;

pub const MAX_BYTES: usize = 4 * 1024 * 1024;
const MAX_EDGE_PX: u32 = 4096;
const MIN_LONG_EDGE_PX: u32 = 300;
const REENCODE_QUALITY: u8 = 85;
const START_OF_SCAN: u8 = 0xDA;
const END_OF_IMAGE: u8 = 0xD9;

/// Bounds the memory for pixels, which is 50 MB for the largest photo.
static DECODE_PERMITS: Semaphore = Semaphore::const_new(2);

/// An upright JPEG within the limits. Clones share the bytes.
#[derive(Clone)]
pub struct Photo {
    jpeg: Bytes,
}

impl Photo {
    pub async fn from_jpeg(jpeg: Bytes) -> Result<Self, ApiError> {
        let orientation = check_headers(&jpeg)?;
        if orientation == Orientation::NoTransforms {
            return Ok(Self { jpeg });
        }
        // Model servers ignore the EXIF orientation.
        let jpeg = process_pixels(jpeg, move |mut image| {
            image.apply_orientation(orientation);
            let mut upright = Vec::new();
            image.write_with_encoder(JpegEncoder::new_with_quality(
                &mut upright,
                REENCODE_QUALITY,
            ))?;
            Ok(upright.into())
        })
        .await?;
        Ok(Self { jpeg })
    }

    pub fn into_jpeg(self) -> Bytes {
        self.jpeg
    }

    pub async fn measure_green_cover_pct(self) -> Result<u8, ApiError> {
        process_pixels(self.jpeg, |image| Ok(green_cover::measure_pct(&image.into_rgb8()))).await
    }
}

fn check_headers(jpeg: &[u8]) -> Result<Orientation, ApiError> {
    let mut decoder = JpegDecoder::new(Cursor::new(jpeg))?;
    let (width, height) = decoder.dimensions();
    let long_edge_px = width.max(height);
    if long_edge_px > MAX_EDGE_PX {
        let message = format!("the image is {width}x{height} px; the limit is {MAX_EDGE_PX} px");
        return Err(ApiError::PayloadTooLarge(message));
    }
    if is_truncated(jpeg) {
        return Err(ApiError::UnsupportedImage);
    }
    if long_edge_px < MIN_LONG_EDGE_PX {
        return Err(ApiError::ImageTooSmall { minimum_px: MIN_LONG_EDGE_PX });
    }
    Ok(decoder.orientation()?)
}

/// Decoders fill a missing part with grey. The end marker need not be last, since cameras append
/// data, and an embedded thumbnail has one too: what counts is one after the header segments.
fn is_truncated(jpeg: &[u8]) -> bool {
    let mut rest = jpeg.get(2..).unwrap_or_default();
    while let [0xFF, marker, length_high, length_low, ..] = *rest
        && marker != START_OF_SCAN
    {
        let segment_length = 2 + usize::from(u16::from_be_bytes([length_high, length_low]));
        // Any number of 0xFF bytes may precede a marker.
        rest = rest.get(if marker == 0xFF { 1 } else { segment_length }..).unwrap_or_default();
    }
    !rest.windows(2).rev().any(|pair| pair == [0xFF, END_OF_IMAGE])
}

async fn process_pixels<T: Send + 'static>(
    jpeg: Bytes,
    process: impl FnOnce(DynamicImage) -> Result<T, ImageError> + Send + 'static,
) -> Result<T, ApiError> {
    let permit = DECODE_PERMITS.acquire().await.map_err(|_| ApiError::Internal)?;
    let task = tokio::task::spawn_blocking(move || {
        // Held by the thread, which runs on when the request is cancelled.
        let _permit = permit;
        process(DynamicImage::from_decoder(JpegDecoder::new(Cursor::new(jpeg))?)?)
    });
    Ok(task.await.map_err(|_| ApiError::UnsupportedImage)??)
}

impl From<ImageError> for ApiError {
    fn from(_: ImageError) -> Self {
        Self::UnsupportedImage
    }
}

#[cfg(test)]
mod tests {
    use image::RgbImage;
    use proptest::prelude::*;

    use super::*;
    use crate::test_support::create_proptest_config;

    fn create_jpeg() -> Vec<u8> {
        let mut jpeg = Vec::new();
        RgbImage::new(300, 16).write_with_encoder(JpegEncoder::new(&mut jpeg)).unwrap();
        jpeg
    }

    #[test]
    fn an_end_marker_inside_a_header_segment_does_not_hide_truncation() {
        let jpeg = create_jpeg();
        let comment_segment = [0xFF, 0xFE, 0, 4, 0xFF, END_OF_IMAGE];
        let truncated = [&jpeg[..2], &comment_segment, &jpeg[2..jpeg.len() - 4]].concat();
        assert_eq!(check_headers(&truncated), Err(ApiError::UnsupportedImage));
    }

    proptest! {
        #![proptest_config(create_proptest_config())]

        #[test]
        fn a_jpeg_cut_anywhere_is_unsupported(cut in any::<prop::sample::Index>()) {
            let jpeg = create_jpeg();
            let result = check_headers(&jpeg[..cut.index(jpeg.len())]);
            prop_assert_eq!(result, Err(ApiError::UnsupportedImage));
        }

        #[test]
        fn data_after_the_end_marker_is_accepted(trailer in any::<Vec<u8>>()) {
            prop_assert!(check_headers(&[create_jpeg(), trailer].concat()).is_ok());
        }
    }
}
