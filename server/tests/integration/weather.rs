use std::future::pending;
use std::sync::{Arc, Mutex};

use axum::extract::RawQuery;
use axum::http::StatusCode;
use axum::routing::get;
use axum::{Json, Router};
use chrono::{NaiveDate, TimeDelta};
use futures_util::future::join_all;
use serde_json::{Value, json};
use sqlx::PgPool;
use sward_fakes::{WeatherScenario, create_forecast, spawn_server};
use sward_server::config::Clock;
use sward_server::database;

use crate::support::{SHORT_TIMEOUT, TestApp, get_test_time};

const PORTLAND: &str = "/weather?lat=45.5&lon=-122.7";

/// Also returns the query strings that the forecast server receives.
async fn spawn_recording_app(pool: PgPool) -> (TestApp, Arc<Mutex<Vec<String>>>) {
    let queries = Arc::new(Mutex::new(Vec::new()));
    let recorded_queries = Arc::clone(&queries);
    let get_forecast = move |RawQuery(query): RawQuery| async move {
        recorded_queries.lock().unwrap().extend(query);
        tokio::time::sleep(SHORT_TIMEOUT).await;
        Json(create_forecast(WeatherScenario::Mild, get_test_time(), TimeDelta::zero()))
    };
    let origin = spawn_server(Router::new().route("/v1/forecast", get(get_forecast))).await;
    let app =
        TestApp::spawn_with(pool, |config| config.weather_base_url = origin.parse().ok()).await;
    (app, queries)
}

/// Fills the cache for `path`, and asks a replica with no working forecast server at a later time.
async fn is_still_cached(pool: &PgPool, path: &str, later_clock: Clock) -> bool {
    TestApp::spawn(pool.clone()).await.get(path).await.expect_ok();
    let replica = TestApp::spawn_with(pool.clone(), |config| config.clock = later_clock).await;
    replica.weather.set_scenario(WeatherScenario::Unavailable);
    replica.get(path).await.status == 200
}

fn list_dates(days: &Value) -> Vec<&str> {
    days.as_array().unwrap().iter().map(|day| day["date"].as_str().unwrap()).collect()
}

#[sqlx::test]
async fn the_week_before_and_the_week_ahead_meet_at_the_locations_today(pool: PgPool) {
    let app = TestApp::spawn(pool).await;

    for (lon, today) in [(180, "2026-05-02"), (-180, "2026-05-01")] {
        let body = app.get(&format!("/weather?lat=0&lon={lon}")).await.expect_ok();

        let today: NaiveDate = today.parse().unwrap();
        let dates: Vec<_> =
            (-7..7).map(|offset| (today + TimeDelta::days(offset)).to_string()).collect();
        assert_eq!(list_dates(&body["pastDays"]), dates[..7]);
        assert_eq!(list_dates(&body["days"]), dates[7..]);
    }
}

#[sqlx::test]
async fn a_day_has_every_value(pool: PgPool) {
    let body = TestApp::spawn(pool).await.get(PORTLAND).await.expect_ok();

    let expected_day = json!({
        "date": body["days"][2]["date"], "minC": -2.0, "maxC": 11.0, "rainMm": 0.0,
        "summary": "partlyCloudy", "et0Mm": 3.2, "windMaxKmh": 26.0, "soilTemperatureC": 11.0,
    });
    assert_eq!(body["days"][2], expected_day);
}

#[sqlx::test]
async fn coordinates_are_rounded_before_they_go_upstream(pool: PgPool) {
    let (app, queries) = spawn_recording_app(pool).await;

    app.get("/weather?lat=45.5234&lon=-0.0432").await.expect_ok();

    assert!(queries.lock().unwrap()[0].starts_with("latitude=45.5&longitude=0.0&timezone=auto"));
}

#[sqlx::test]
async fn concurrent_requests_for_one_cell_make_one_upstream_call(pool: PgPool) {
    let (app, queries) = spawn_recording_app(pool).await;

    let responses = join_all((0..20).map(|_| app.get(PORTLAND))).await;

    assert!(responses.iter().all(|response| response.status == 200));
    assert_eq!(queries.lock().unwrap().len(), 1);
}

#[sqlx::test]
async fn another_replica_answers_from_the_cache(pool: PgPool) {
    let first_body = TestApp::spawn(pool.clone()).await.get(PORTLAND).await.expect_ok();
    let replica = TestApp::spawn(pool).await;
    replica.weather.set_scenario(WeatherScenario::Unavailable);

    assert_eq!(replica.get(PORTLAND).await.expect_ok(), first_body);
}

#[sqlx::test]
async fn a_forecast_is_cached_for_15_minutes(pool: PgPool) {
    assert!(is_still_cached(&pool, PORTLAND, || get_test_time() + TimeDelta::minutes(14)).await);
    assert!(!is_still_cached(&pool, PORTLAND, || get_test_time() + TimeDelta::minutes(15)).await);
}

#[sqlx::test]
async fn a_forecast_is_not_cached_past_local_midnight(pool: PgPool) {
    let greenwich = "/weather?lat=51.5&lon=0";

    assert!(!is_still_cached(&pool, greenwich, || get_test_time() + TimeDelta::minutes(1)).await);
}

#[sqlx::test]
async fn an_expired_forecast_is_deleted(pool: PgPool) {
    TestApp::spawn(pool.clone()).await.get(PORTLAND).await.expect_ok();

    database::delete_expired_rows(&pool, get_test_time() + TimeDelta::minutes(15)).await.unwrap();

    assert!(sqlx::query("SELECT FROM weather_cache").fetch_all(&pool).await.unwrap().is_empty());
}

#[sqlx::test]
async fn an_upstream_failure_is_not_cached(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.weather.set_scenario(WeatherScenario::Unavailable);
    app.get(PORTLAND).await.expect_error(503, "upstreamUnavailable");

    app.weather.set_scenario(WeatherScenario::Mild);

    app.get(PORTLAND).await.expect_ok();
}

#[sqlx::test]
async fn a_location_without_data_is_not_covered(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.weather.set_scenario(WeatherScenario::NotCovered);

    app.get(PORTLAND).await.expect_error(404, "locationNotCovered");
}

#[sqlx::test]
async fn no_location_is_covered_without_a_forecast_server(pool: PgPool) {
    let app = TestApp::spawn_with(pool, |config| config.weather_base_url = None).await;

    app.get(PORTLAND).await.expect_error(404, "locationNotCovered");
}

#[sqlx::test]
async fn invalid_coordinates_are_refused(pool: PgPool) {
    let app = TestApp::spawn(pool).await;

    for query in ["lat=91&lon=0", "lat=0&lon=-181", "lat=NaN&lon=0", "lat=north&lon=0", "lat=0"] {
        app.get(&format!("/weather?{query}")).await.expect_error(400, "invalidRequest");
    }
}

#[sqlx::test]
async fn an_official_alert_is_returned_verbatim(pool: PgPool) {
    let app = TestApp::spawn(pool).await;
    app.weather.set_scenario(WeatherScenario::Alert);

    let body = app.get(PORTLAND).await.expect_ok();

    assert_eq!(body["alerts"], json!(["Wind Advisory in effect until tomorrow morning"]));
    assert_eq!(body["alertDetails"][0]["instruction"], "Secure outdoor objects.");
}

#[sqlx::test]
async fn a_failing_feed_never_fails_the_forecast(pool: PgPool) {
    let feeds = Router::new()
        .route("/error", get(StatusCode::INTERNAL_SERVER_ERROR))
        .route("/garbage", get("<feed"))
        .route("/hang", get(pending::<()>));
    let origin = spawn_server(feeds).await;

    for (lat, path) in ["error", "garbage", "hang"].into_iter().enumerate() {
        let app = TestApp::spawn_with(pool.clone(), |config| {
            config.alert_feed_url = Some(format!("{origin}/{path}"));
            config.timeouts.alert_feed = SHORT_TIMEOUT;
        })
        .await;
        assert_eq!(
            app.get(&format!("/weather?lat={lat}&lon=0")).await.expect_ok()["alerts"],
            json!([])
        );
    }
}
