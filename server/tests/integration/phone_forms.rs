//! Multipart bodies laid out as React Native's native senders write them.

use std::io;

use futures_util::stream;
use reqwest::Body;
use sqlx::PgPool;

use crate::support::{ApiResponse, TestApp, create_jpeg};

const QUESTION: &str = "芝生の水やりは？\n-- 🌱";
const PROFILE: &str = r#"{"grassType":null,"units":"metric","language":"ja","climateZone":null,
    "soilType":"unknown","areaM2":92.90304,"hemisphere":"north","countryCode":null,
    "localDate":"2026-05-01","avoidHerbicides":false}"#;

fn build_body(boundary: &str, create_extra_headers: fn(&[u8]) -> String) -> Vec<u8> {
    let jpeg = create_jpeg(320, 240);
    let parts = [
        (r#"name="text""#, QUESTION.as_bytes()),
        (r#"name="previousMessages""#, b"[]"),
        (r#"name="profile""#, PROFILE.as_bytes()),
        ("name=\"image\"; filename=\"my%20photo.jpg\"\r\ncontent-type: image/jpeg", &jpeg),
    ];
    let mut body = Vec::new();
    for (disposition, content) in parts {
        let extra_headers = create_extra_headers(content);
        let head = format!(
            "--{boundary}\r\ncontent-disposition: form-data; {disposition}\r\n{extra_headers}\r\n"
        );
        body.extend([head.as_bytes(), content, b"\r\n"].concat());
    }
    body.extend(format!("--{boundary}--\r\n").bytes());
    body
}

async fn assert_form_reaches_model(pool: PgPool, boundary: &str, body: Body) {
    let app = TestApp::spawn(pool).await;
    let content_type = format!("multipart/form-data; boundary={boundary}");

    let request = app.create_empty_request("/chat").header("content-type", content_type);
    ApiResponse::fetch(request.body(body)).await.expect_ok();

    assert_eq!(app.get_user_content()[1]["text"], QUESTION);
    assert_eq!(app.get_model_images(), [create_jpeg(320, 240)]);
}

#[sqlx::test]
async fn an_ios_form_with_a_boundary_of_70_characters_is_read(pool: PgPool) {
    let boundary = "-_.aZ09".repeat(10);
    let body = build_body(&boundary, |_| String::new());

    assert_form_reaches_model(pool, &boundary, body.into()).await;
}

#[sqlx::test]
async fn a_chunked_android_form_with_a_length_in_each_part_is_read(pool: PgPool) {
    let boundary = "0b6c1d0e-5f0a-4c56-9a3e-7d2f8b1c4e90";
    let body = build_body(boundary, |content| format!("Content-Length: {}\r\n", content.len()));
    let chunks: Vec<_> = body.chunks(7).map(|chunk| io::Result::Ok(chunk.to_vec())).collect();

    assert_form_reaches_model(pool, boundary, Body::wrap_stream(stream::iter(chunks))).await;
}
