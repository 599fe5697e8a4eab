//! Uploaded photos: checked from their headers, and decoded only where pixels are needed.

mod green_cover;
mod headers;

use std::io::Cursor;

use bytes::Bytes;
use futures_util::FutureExt;
use image::codecs::jpeg::{JpegDecoder, JpegEncoder};
use image::metadata::Orientation;
use image::{DynamicImage, ImageError};
use tokio::sync::{Semaphore, oneshot};

use crate::error::ApiError;

pub const MAX_BYTES: usize = 4 * 1024 * 1024;
const REENCODE_QUALITY: u8 = 85;

/// Bounds the memory for pixels, which is 50 MB for the largest photo.
static DECODE_PERMITS: Semaphore = Semaphore::const_new(2);

/// An upright JPEG within the limits.
pub struct Photo {
    jpeg: Bytes,
}

impl Photo {
    pub async fn from_jpeg(jpeg: Bytes) -> Result<Self, ApiError> {
        let orientation = headers::check_headers(&jpeg)?;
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

    /// Returns a photo that shares these bytes, and a future that resolves once it is dropped.
    pub fn share_bytes(&self) -> (Self, impl Future<Output = ()> + use<>) {
        let (sender, receiver) = oneshot::channel();
        let jpeg = Bytes::from_owner(WatchedBytes { bytes: self.jpeg.clone(), _sender: sender });
        (Self { jpeg }, receiver.map(drop))
    }

    pub async fn measure_green_cover_pct(self) -> Result<u8, ApiError> {
        process_pixels(self.jpeg, |image| Ok(green_cover::measure_pct(&image.into_rgb8()))).await
    }
}

struct WatchedBytes {
    bytes: Bytes,
    _sender: oneshot::Sender<()>,
}

impl AsRef<[u8]> for WatchedBytes {
    fn as_ref(&self) -> &[u8] {
        &self.bytes
    }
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
