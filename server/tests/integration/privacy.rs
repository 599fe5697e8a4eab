use std::future::ready;

use axum::Json;
use axum::http::StatusCode;
use serde_json::json;
use sqlx::PgPool;
use sward_fakes::{WeatherScenario, create_completion};

use crate::support::{ServerProcess, TestApp, TestForm, create_jpeg, wait_until};

const PRIVATE_TEXT: &str = "rosemarylane";
const CLIENT_IP: &str = "203.0.113.77";
const PRECISE_LAT: &str = "45.523417";
const PRECISE_LON: &str = "-122.676519";

fn build_forms() -> Vec<TestForm> {
    let scan = json!({ "type": "weed", "name": PRIVATE_TEXT });
    let build_chat = || {
        TestForm::chat()
            .with_text("text", PRIVATE_TEXT)
            .with_text("previousMessages", json!([{ "role": "user", "text": PRIVATE_TEXT }]))
            .with_text("scan", &scan)
            .with_image(create_jpeg(320, 240))
    };
    let plan = TestForm::plan().with_text("notes", PRIVATE_TEXT).with_text("scans", json!([scan]));
    let mut forms =
        Vec::from(["grass", "weed", "health", "soil", PRIVATE_TEXT].map(TestForm::scan));
    forms.extend([
        build_chat(),
        build_chat().with_profile(json!({ "grassType": PRIVATE_TEXT })),
        plan.with_images([create_jpeg(320, 240)]),
    ]);
    forms
}

async fn call_every_route(server: &ServerProcess) {
    let streamed_chat =
        server.create_stream_request(TestForm::chat().with_text("text", PRIVATE_TEXT));
    let requests = build_forms().into_iter().map(|form| server.create_request(form));
    for request in requests.chain([streamed_chat]) {
        request.header("x-forwarded-for", CLIENT_IP).send().await.unwrap().bytes().await.unwrap();
    }
    for path in [
        format!("/weather?lat={PRECISE_LAT}&lon={PRECISE_LON}"),
        format!("/weather?lat={PRECISE_LAT}&lon={PRIVATE_TEXT}"),
        format!("/locations?query={PRIVATE_TEXT}"),
        format!("/{PRIVATE_TEXT}"),
        "/health".to_owned(),
        "/openapi.json".to_owned(),
    ] {
        server.get(&path).await;
    }
}

async fn dump_database(pool: &PgPool) -> String {
    sqlx::query_scalar("SELECT schema_to_xml('public', true, false, '')::text")
        .fetch_one(pool)
        .await
        .unwrap()
}

#[sqlx::test]
async fn neither_the_log_nor_the_database_holds_user_data(pool: PgPool) {
    let server = ServerProcess::spawn(&pool, "x-forwarded-for").await;

    server.weather.set_scenario(WeatherScenario::Unavailable);
    call_every_route(&server).await;
    server.weather.set_scenario(WeatherScenario::Alert);
    // Upstream errors and invalid answers can quote the request.
    server.model.set_handler(|| ready((StatusCode::BAD_REQUEST, PRIVATE_TEXT)));
    call_every_route(&server).await;
    let invalid_answer =
        json!({ "isSubjectVisible": PRIVATE_TEXT, "tasks": PRIVATE_TEXT }).to_string();
    server.model.set_handler(move || ready(Json(create_completion(&invalid_answer, "stop"))));
    // The binary skips a write that takes over a second, as it can on a busy machine.
    wait_until(async || {
        call_every_route(&server).await;
        let dump = dump_database(&pool).await;
        dump.contains("<request_count>") && dump.contains("<lat_tenths>455")
    })
    .await;

    let log = server.read_log().replace(&format!("listening on {}", server.address), "");
    let dump = dump_database(&pool).await;
    assert!(log.contains("DEBUG") && log.contains("/scan"), "{log}");
    // The last four are the start of a JPEG: raw, base64, hexadecimal and debug-printed.
    let private_values = [
        PRIVATE_TEXT,
        CLIENT_IP,
        "127.0.0.1",
        PRECISE_LAT,
        PRECISE_LON,
        "JFIF",
        "/9j/4",
        "ffd8ff",
        "255, 216",
    ];
    for value in private_values {
        assert!(!log.contains(value), "the log holds {value}:\n{log}");
        assert!(!dump.contains(value), "the database holds {value}");
    }
}

#[sqlx::test]
async fn no_response_may_be_stored_in_a_cache(pool: PgPool) {
    let app = TestApp::spawn(pool).await;

    for request in [
        app.create_get_request("/weather?lat=1&lon=1"),
        app.create_get_request("/locations?query=salem"),
        app.create_get_request("/unknown"),
        app.create_request(TestForm::scan("weed")),
        app.create_stream_request(TestForm::chat()),
    ] {
        assert_eq!(request.send().await.unwrap().headers()["cache-control"], "no-store");
    }
}
