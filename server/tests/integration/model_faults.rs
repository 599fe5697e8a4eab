use std::future::ready;
use std::io;
use std::sync::Arc;
use std::time::Duration;

use axum::body::Body;
use axum::http::StatusCode;
use futures_util::{StreamExt, stream};
use serde_json::Value;
use sqlx::PgPool;
use sward_fakes::{ModelScenario, create_chunk};

use crate::support::{
    ApiResponse, LONG_TIMEOUT, SHORT_TIMEOUT, TestApp, TestForm, UNREACHABLE_TIMEOUT,
    advance_timers, read_events, wait_until,
};

/// Streams `word` without end, and returns a counter of the streams still connected.
fn make_model_repeat(app: &TestApp, word: &str, interval: Duration) -> impl Fn() -> usize + use<> {
    let event = Arc::new(format!("data: {}\n\n", create_chunk(Some(word), None)));
    let weak_event = Arc::downgrade(&event);
    app.model.set_handler(move || {
        let event = Arc::clone(&event);
        let events = stream::repeat_with(move || io::Result::Ok(event.to_string()));
        ready(Body::from_stream(events.then(move |event| async move {
            tokio::time::sleep(interval).await;
            event
        })))
    });
    move || weak_event.strong_count() - 1
}

/// Returns the code of the last event of a stream that stays open for `elapsed_time`.
async fn read_last_code_after(app: &TestApp, elapsed_time: Duration) -> Value {
    let request = app.create_stream_request(TestForm::chat()).timeout(elapsed_time + LONG_TIMEOUT);
    let response = request.send().await.unwrap();
    advance_timers(elapsed_time).await;
    let (_, last_data) = read_events(response).await.pop().unwrap();
    last_data["code"].clone()
}

#[sqlx::test]
async fn a_model_that_hangs_times_out(pool: PgPool) {
    let app = TestApp::spawn_with(pool, |config| config.timeouts.model = SHORT_TIMEOUT).await;
    let _ = app.make_model_hang();

    app.post(TestForm::scan("weed")).await.expect_error(504, "upstreamTimeout");
}

#[sqlx::test]
async fn a_stream_that_never_starts_times_out(pool: PgPool) {
    let app = TestApp::spawn_with(pool, |config| config.timeouts.model = SHORT_TIMEOUT).await;
    let _ = app.make_model_hang();

    let response = ApiResponse::fetch(app.create_stream_request(TestForm::chat())).await;

    response.expect_error(504, "upstreamTimeout");
}

#[sqlx::test]
async fn a_model_that_drops_the_connection_is_unavailable(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.model.set_handler(|| {
        let chunks = [Ok(r#"{"choices":["#), Err(io::Error::from(io::ErrorKind::BrokenPipe))];
        ready(Body::from_stream(stream::iter(chunks)))
    });

    app.post(TestForm::scan("weed")).await.expect_error(503, "upstreamUnavailable");
}

#[sqlx::test]
async fn every_upstream_error_status_is_unavailable(pool: PgPool) {
    let app = TestApp::spawn(pool).await;

    for status in [307, 400, 401, 404, 429, 500] {
        app.model.set_handler(move || ready(StatusCode::from_u16(status).unwrap()));
        app.post(TestForm::chat()).await.expect_error(503, "upstreamUnavailable");
    }
}

#[sqlx::test]
async fn garbage_is_invalid_output(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.model.set_handler(|| ready("<html>It works!</html>"));

    app.post(TestForm::plan()).await.expect_error(502, "invalidModelOutput");
}

#[sqlx::test]
async fn garbage_in_place_of_a_stream_is_invalid_output(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.model.set_handler(|| ready("<html>It works!</html>"));

    let response = ApiResponse::fetch(app.create_stream_request(TestForm::chat())).await;

    response.expect_error(502, "invalidModelOutput");
}

#[sqlx::test]
async fn invalid_output_is_not_retried(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.model.set_scenario(ModelScenario::Malformed);

    app.post(TestForm::scan("grass")).await.expect_error(502, "invalidModelOutput");

    assert_eq!(app.model.get_request_count(), 1);
}

#[sqlx::test]
async fn an_answer_without_end_is_cut_off(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let _ = make_model_repeat(&app, &"a".repeat(20_000), Duration::ZERO);

    app.post(TestForm::scan("weed")).await.expect_error(502, "invalidModelOutput");
}

#[sqlx::test]
async fn a_stream_without_end_is_cut_off(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let _ = make_model_repeat(&app, &"a".repeat(20_000), Duration::ZERO);

    let (_, last_data) = app.stream_events(TestForm::chat()).await.pop().unwrap();

    assert_eq!(last_data["code"], "invalidModelOutput");
}

#[sqlx::test]
async fn a_stalled_stream_times_out(pool: PgPool) {
    let app = TestApp::spawn_with(pool, |config| config.timeouts.model_stream *= 2).await;
    app.make_model_stall();

    assert_eq!(read_last_code_after(&app, UNREACHABLE_TIMEOUT).await, "upstreamTimeout");
}

#[sqlx::test]
async fn a_slow_stream_without_end_times_out(pool: PgPool) {
    let app = TestApp::spawn_with(pool, |config| config.timeouts.model *= 2).await;
    let _ = make_model_repeat(&app, "a", Duration::from_millis(20));

    assert_eq!(read_last_code_after(&app, UNREACHABLE_TIMEOUT).await, "upstreamTimeout");
}

#[sqlx::test]
async fn a_client_disconnect_cancels_the_model_call(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let count_open_calls = app.make_model_hang();
    let scan = tokio::spawn(app.create_request(TestForm::scan("grass")).send());
    wait_until(async || count_open_calls() == 1).await;

    scan.abort();

    wait_until(async || count_open_calls() == 0).await;
}

#[sqlx::test]
async fn a_client_disconnect_cancels_the_model_stream(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    let count_open_streams = make_model_repeat(&app, "a", Duration::from_millis(20));
    let response = app.create_stream_request(TestForm::chat()).send().await.unwrap();
    assert_eq!(count_open_streams(), 1);

    drop(response);

    wait_until(async || count_open_streams() == 0).await;
}
