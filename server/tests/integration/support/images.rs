use image::codecs::jpeg::JpegEncoder;
use image::{DynamicImage, Rgb, RgbImage};

pub const GREEN: Rgb<u8> = Rgb([60, 140, 50]);
const BROWN: Rgb<u8> = Rgb([140, 100, 60]);

pub fn encode_jpeg(image: impl Into<DynamicImage>) -> Vec<u8> {
    let mut jpeg = Vec::new();
    image.into().write_with_encoder(JpegEncoder::new(&mut jpeg)).unwrap();
    jpeg
}

pub fn create_jpeg(width: u32, height: u32) -> Vec<u8> {
    encode_jpeg(RgbImage::from_pixel(width, height, GREEN))
}

/// 320 by 160 px, with a green left quarter and the rest brown.
pub fn create_split_jpeg() -> Vec<u8> {
    encode_jpeg(RgbImage::from_fn(320, 160, |x, _| if x < 80 { GREEN } else { BROWN }))
}

pub fn insert_exif_orientation(jpeg: &[u8], orientation: u8) -> Vec<u8> {
    let segment_header = b"\xFF\xE1\0\x22Exif\0\0";
    let tiff_header = b"MM\0\x2A\0\0\0\x08";
    let directory = [0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0];
    [&jpeg[..2], segment_header, tiff_header, &directory, &jpeg[2..]].concat()
}
