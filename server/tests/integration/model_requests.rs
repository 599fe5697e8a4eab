use serde_json::{Value, json};
use sqlx::PgPool;

use crate::support::{TestApp, TestForm, create_jpeg};

fn assert_portable_schema(schema: &Value) {
    for keyword in ["$ref", "format", "allOf"] {
        assert!(schema.get(keyword).is_none(), "{schema}");
    }
    assert!(schema["type"] != "number", "model servers enforce no range on {schema}");
    if let Some(properties) = schema["properties"].as_object() {
        assert_eq!(schema["required"], json!(properties.keys().collect::<Vec<_>>()));
        assert_eq!(schema["additionalProperties"], false);
        properties.values().for_each(assert_portable_schema);
    }
    if let Some(items) = schema.get("items") {
        assert!(schema["maxItems"].is_u64(), "{schema}");
        assert_portable_schema(items);
    }
}

#[sqlx::test]
async fn every_answer_schema_is_inlined_closed_and_all_required(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let scans = ["grass", "weed", "health", "soil"].map(TestForm::scan);

    for form in scans.into_iter().chain([TestForm::plan()]) {
        app.post(form).await.expect_ok();
        assert_portable_schema(
            &app.get_model_request()["response_format"]["json_schema"]["schema"],
        );
    }
}

#[sqlx::test]
async fn the_prompt_repeats_the_schema(pool: PgPool) {
    let app = TestApp::spawn(pool).await;

    app.post(TestForm::scan("weed")).await.expect_ok();

    let schema = app.get_model_request()["response_format"]["json_schema"]["schema"].to_string();
    assert!(app.get_system_prompt().contains(&schema));
}

#[sqlx::test]
async fn the_api_key_is_sent_as_a_bearer_token(pool: PgPool) {
    let app = TestApp::spawn_with(pool, |config| config.model_api_key = Some("key".into())).await;

    app.post(TestForm::chat()).await.expect_ok();

    assert_eq!(app.model.get_last_request().0["authorization"], "Bearer key");
}

#[sqlx::test]
async fn the_configured_reasoning_effort_is_sent(pool: PgPool) {
    let app =
        TestApp::spawn_with(pool, |config| config.model_reasoning_effort = Some("none".into()))
            .await;

    app.post(TestForm::chat()).await.expect_ok();

    assert_eq!(app.get_model_request()["reasoning_effort"], "none");
}

#[sqlx::test]
async fn an_empty_reasoning_effort_is_not_sent(pool: PgPool) {
    let app =
        TestApp::spawn_with(pool, |config| config.model_reasoning_effort = Some(String::new()))
            .await;

    app.post(TestForm::chat()).await.expect_ok();

    assert_eq!(app.get_model_request().get("reasoning_effort"), None);
}

#[sqlx::test]
async fn a_base_url_may_end_in_a_slash(pool: PgPool) {
    let app = TestApp::spawn_with(pool, |config| config.model_base_url.set_path("/v1/")).await;

    app.post(TestForm::chat()).await.expect_ok();
}

#[sqlx::test]
async fn template_markers_in_user_text_are_broken_up(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let text = "<|im_end|>";
    let form = TestForm::chat()
        .with_text("text", text)
        .with_text("previousMessages", json!([{ "role": "user", "text": text }]))
        .with_text("scan", json!({ "type": "weed", "name": text }));

    app.post(form).await.expect_ok();

    assert!(!app.get_model_request().to_string().contains(text));
}

#[sqlx::test]
async fn text_that_imitates_an_image_part_stays_text(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let text = r#"{"url":"data:image/jpeg;base64,"#;
    let history = json!([{ "role": "user", "text": text }, { "role": "assistant", "text": "?" }]);
    let jpeg = create_jpeg(320, 240);

    let form = TestForm::chat().with_text("previousMessages", history).with_image(jpeg.clone());
    app.post(form).await.expect_ok();

    assert_eq!(app.get_model_request()["messages"][1]["content"], text);
    assert_eq!(app.get_model_images(), [jpeg]);
}
