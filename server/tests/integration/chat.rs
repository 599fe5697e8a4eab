use serde_json::{Value, json};
use sqlx::PgPool;
use sward_fakes::ModelScenario;
use sward_fakes::answers::CHAT_REPLY;

use crate::support::{ApiResponse, TestApp, TestForm, create_jpeg};

fn build_history(messages: &[(&str, &str)]) -> Value {
    messages.iter().map(|(role, text)| json!({ "role": role, "text": text })).collect()
}

#[sqlx::test]
async fn the_answer_is_returned_as_text(pool: PgPool) {
    let body = TestApp::spawn(pool).await.post(TestForm::chat()).await.expect_ok();

    assert_eq!(body, json!({ "text": CHAT_REPLY }));
}

#[sqlx::test]
async fn a_stream_is_the_answer_in_deltas_and_then_done(pool: PgPool) {
    let mut events = TestApp::spawn(pool).await.stream_events(TestForm::chat()).await;

    assert_eq!(events.pop(), Some(("done".to_owned(), json!({}))));
    let text: String = events.iter().map(|(_, data)| data["text"].as_str().unwrap()).collect();
    assert_eq!(text, CHAT_REPLY);
}

#[sqlx::test]
async fn the_first_word_arrives_while_the_model_is_still_writing(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.make_model_stall();

    let mut response = app.create_stream_request(TestForm::chat()).send().await.unwrap();

    assert_eq!(
        response.chunk().await.unwrap().unwrap(),
        "event: delta\ndata: {\"text\":\"Water\"}\n\n"
    );
}

#[sqlx::test]
async fn a_stream_holds_its_permit_until_it_ends(pool: PgPool) {
    let app = TestApp::spawn_with(pool, |config| config.max_concurrent_model_requests = 1).await;
    app.make_model_stall();

    let _response = app.create_stream_request(TestForm::chat()).send().await.unwrap();

    app.post(TestForm::chat()).await.expect_error(503, "serverOverloaded");
}

#[sqlx::test]
async fn a_broken_stream_ends_in_an_error_event(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.model.set_scenario(ModelScenario::BrokenStream);

    let (name, data) = app.stream_events(TestForm::chat()).await.pop().unwrap();

    assert_eq!((name.as_str(), &data["code"]), ("error", &json!("invalidModelOutput")));
}

#[sqlx::test]
async fn a_failure_before_the_first_word_is_an_ordinary_error(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.model.set_scenario(ModelScenario::Unavailable);

    let response = ApiResponse::fetch(app.create_stream_request(TestForm::chat())).await;

    response.expect_error(503, "upstreamUnavailable");
}

#[sqlx::test]
async fn history_is_sent_as_alternating_turns_that_start_and_end_with_the_user(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let history = build_history(&[
        ("assistant", "Hello"),
        ("user", "A"),
        ("user", "B"),
        ("assistant", "C"),
        ("user", "D"),
    ]);

    let form = TestForm::chat().with_text("text", "E").with_text("previousMessages", history);
    app.post(form).await.expect_ok();

    let expected_messages = [
        json!({ "role": "user", "content": "A\n\nB" }),
        json!({ "role": "assistant", "content": "C" }),
        json!({ "role": "user", "content": "D\n\nE" }),
    ];
    assert_eq!(app.get_model_request()["messages"].as_array().unwrap()[1..], expected_messages);
}

#[sqlx::test]
async fn only_the_newest_messages_of_a_long_history_are_sent(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let reply = "芝".repeat(4000);
    let history: Vec<_> = ["1", "2", "3", "4", "5", "6"]
        .iter()
        .flat_map(|text| [("user", *text), ("assistant", &reply)])
        .collect();

    app.post(TestForm::chat().with_text("previousMessages", build_history(&history)))
        .await
        .expect_ok();

    assert_eq!(app.get_model_request()["messages"][1]["content"], "5");
}

#[sqlx::test]
async fn a_scan_reaches_the_model_as_user_text(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let scan = app.post(TestForm::scan("soil")).await.expect_ok();

    app.post(TestForm::chat().with_text("scan", &scan)).await.expect_ok();

    assert!(app.get_user_content().as_str().unwrap().contains(&scan.to_string()));
}

#[sqlx::test]
async fn text_may_be_blank_only_with_an_image(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let build_form = || TestForm::chat().with_text("text", " ");

    app.post(build_form().with_image(create_jpeg(320, 240))).await.expect_ok();
    app.post(build_form()).await.expect_error(400, "invalidRequest");
}

#[sqlx::test]
async fn the_text_limit_counts_characters_and_each_line_break_once(pool: PgPool) {
    let text = format!("{}\r\n🌱", "🌱".repeat(1998));

    TestApp::spawn(pool).await.post(TestForm::chat().with_text("text", text)).await.expect_ok();
}

#[sqlx::test]
async fn a_field_over_its_limit_is_refused_by_name(pool: PgPool) {
    let app = TestApp::spawn(pool).await;

    for (name, value) in [
        ("text", "a".repeat(2001)),
        ("previousMessages", build_history(&[("user", "a"); 13]).to_string()),
        ("previousMessages", build_history(&[("user", &"a".repeat(4001))]).to_string()),
        ("previousMessages", build_history(&[("system", "a")]).to_string()),
        ("scan", json!({ "type": "weed", "name": "a".repeat(16_384) }).to_string()),
        ("scan", json!({ "name": "no type" }).to_string()),
    ] {
        let response = app.post(TestForm::chat().with_text(name, value)).await;
        assert!(
            response.expect_error(400, "invalidRequest").starts_with(&format!("field `{name}`"))
        );
    }
}
