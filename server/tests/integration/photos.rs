use image::GrayImage;
use sqlx::PgPool;

use crate::support::{
    GREEN, TestApp, TestForm, create_jpeg, create_split_jpeg, encode_jpeg, insert_exif_orientation,
};

fn build_scan(jpeg: Vec<u8>) -> TestForm {
    TestForm::scan("weed").with_image(jpeg)
}

#[sqlx::test]
async fn an_upright_photo_reaches_the_model_unchanged(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    // Several base64 chunks long.
    let jpeg = encode_jpeg(GrayImage::from_fn(700, 700, |x, y| [(x * y % 251) as u8].into()));

    app.post(build_scan(jpeg.clone())).await.expect_ok();

    assert!(jpeg.len() > 100_000 && app.get_model_images() == [jpeg]);
}

#[sqlx::test]
async fn a_photo_with_an_exif_rotation_reaches_the_model_upright(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let rotate_clockwise = 6;

    app.post(build_scan(insert_exif_orientation(&create_split_jpeg(), rotate_clockwise)))
        .await
        .expect_ok();

    let image = image::load_from_memory(&app.get_model_images()[0]).unwrap().into_rgb8();
    assert_eq!(image.dimensions(), (160, 320));
    assert!(image.get_pixel(150, 10)[0].abs_diff(GREEN[0]) < 10, "the green edge is at the top");
}

#[sqlx::test]
async fn a_grayscale_photo_has_no_green_cover(pool: PgPool) {
    let app = TestApp::spawn(pool).await;

    let form = TestForm::scan("grass").with_image(encode_jpeg(GrayImage::new(320, 240)));

    assert_eq!(app.post(form).await.expect_ok()["coveragePct"], 0);
}

#[sqlx::test]
async fn the_long_edge_must_be_at_least_300_px(pool: PgPool) {
    let app = TestApp::spawn(pool).await;

    app.post(build_scan(create_jpeg(20, 300))).await.expect_ok();
    app.post(build_scan(create_jpeg(299, 299))).await.expect_error(422, "imageTooSmall");
}

#[sqlx::test]
async fn the_long_edge_must_be_at_most_4096_px(pool: PgPool) {
    let app = TestApp::spawn(pool).await;

    app.post(build_scan(create_jpeg(4096, 8))).await.expect_ok();
    app.post(build_scan(create_jpeg(4097, 8))).await.expect_error(413, "payloadTooLarge");
}

#[sqlx::test]
async fn a_small_jpeg_that_declares_huge_dimensions_is_refused(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let mut jpeg = create_jpeg(320, 240);
    let frame_header = jpeg.windows(2).position(|marker| marker == [0xFF, 0xC0]).unwrap();
    jpeg[frame_header + 5..frame_header + 9].fill(0xF0);

    let response = app.post(TestForm::scan("grass").with_image(jpeg)).await;

    assert!(response.expect_error(413, "payloadTooLarge").contains("61680x61680"));
}

#[sqlx::test]
async fn an_image_must_be_at_most_4_mib(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let mut jpeg = create_jpeg(320, 240);
    jpeg.resize(4 * 1024 * 1024, 0);

    app.post(build_scan(jpeg.clone())).await.expect_ok();
    jpeg.push(0);
    app.post(build_scan(jpeg)).await.expect_error(413, "payloadTooLarge");
}

#[sqlx::test]
async fn a_file_that_is_not_a_complete_jpeg_is_unsupported(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let jpeg = create_jpeg(320, 240);

    for file in [Vec::new(), b"\x89PNG\r\n\x1A\n".to_vec(), jpeg[..jpeg.len() - 100].to_vec()] {
        app.post(build_scan(file)).await.expect_error(415, "unsupportedImage");
    }
}
