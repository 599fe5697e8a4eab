use std::io::Cursor;

use image::ImageDecoder;
use image::codecs::jpeg::JpegDecoder;
use image::metadata::Orientation;

use crate::error::ApiError;

const MAX_EDGE_PX: u32 = 4096;
const MIN_LONG_EDGE_PX: u32 = 300;
const START_OF_SCAN: u8 = 0xDA;
const END_OF_IMAGE: u8 = 0xD9;

/// Checks the format and dimensions without decoding pixels, and returns the EXIF orientation.
pub fn check_headers(jpeg: &[u8]) -> Result<Orientation, ApiError> {
    let (headers, scan_data) = split_at_scan_data(jpeg).ok_or(ApiError::UnsupportedImage)?;
    let mut decoder = JpegDecoder::new(Cursor::new(headers))?;
    let (width, height) = decoder.dimensions();
    let long_edge_px = width.max(height);
    if long_edge_px > MAX_EDGE_PX {
        let message = format!("the image is {width}x{height} px; the limit is {MAX_EDGE_PX} px");
        return Err(ApiError::PayloadTooLarge(message));
    }
    // Decoders fill a truncated image with grey. Cameras may append data after the end marker.
    if !scan_data.windows(2).rev().any(|pair| pair == [0xFF, END_OF_IMAGE]) {
        return Err(ApiError::UnsupportedImage);
    }
    if long_edge_px < MIN_LONG_EDGE_PX {
        return Err(ApiError::ImageTooSmall { minimum_px: MIN_LONG_EDGE_PX });
    }
    Ok(decoder.orientation()?)
}

/// Splits after the first scan's header. Each segment is a marker, a length and its content.
fn split_at_scan_data(jpeg: &[u8]) -> Option<(&[u8], &[u8])> {
    let mut offset = 2;
    loop {
        match *jpeg.get(offset..)? {
            // Padding before a marker, or stray bytes, both of which decoders skip.
            [0xFF, 0xFF | 0, ..] | [0..=0xFE, ..] => offset += 1,
            [0xFF, marker, length_high, length_low, ..] => {
                offset += 2 + usize::from(u16::from_be_bytes([length_high, length_low]));
                if marker == START_OF_SCAN {
                    return jpeg.split_at_checked(offset);
                }
            }
            _ => return None,
        }
    }
}

#[cfg(test)]
mod tests {
    use image::RgbImage;
    use image::codecs::jpeg::JpegEncoder;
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
