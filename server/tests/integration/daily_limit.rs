use chrono::{DateTime, TimeDelta, Utc};
use futures_util::future::join_all;
use sqlx::PgPool;
use sward_server::config::ClientIpSource;
use sward_server::database;

use crate::support::{ApiResponse, TestApp, TestForm, create_jpeg, get_test_time};

async fn spawn_limited_app(pool: PgPool, limit: u32, source: ClientIpSource) -> TestApp {
    TestApp::spawn_with(pool, |config| {
        config.daily_request_limit = limit;
        config.client_ip_source = source;
    })
    .await
}

fn get_next_midnight() -> DateTime<Utc> {
    get_test_time() + TimeDelta::minutes(1)
}

async fn post_forwarded(app: &TestApp, forwarded_for: &str) -> ApiResponse {
    ApiResponse::fetch(
        app.create_request(TestForm::chat()).header("x-forwarded-for", forwarded_for),
    )
    .await
}

#[sqlx::test]
async fn scans_chat_and_plans_share_the_limit(pool: PgPool) {
    let app = spawn_limited_app(pool, 3, ClientIpSource::Peer).await;
    let build_forms = || [TestForm::scan("weed"), TestForm::chat(), TestForm::plan()];

    for form in build_forms() {
        app.post(form).await.expect_ok();
    }
    for form in build_forms() {
        app.post(form).await.expect_error(429, "dailyLimitReached");
    }
}

#[sqlx::test]
async fn a_request_that_never_reaches_the_model_is_not_counted(pool: PgPool) {
    let app = spawn_limited_app(pool, 1, ClientIpSource::Peer).await;

    app.post(TestForm::scan("weed").with_image(create_jpeg(8, 8)))
        .await
        .expect_error(422, "imageTooSmall");
    app.get("/weather?lat=1&lon=1").await.expect_ok();

    app.post(TestForm::chat()).await.expect_ok();
}

#[sqlx::test]
async fn two_replicas_share_one_limit_under_concurrent_requests(pool: PgPool) {
    let replicas = [
        spawn_limited_app(pool.clone(), 5, ClientIpSource::Peer).await,
        spawn_limited_app(pool, 5, ClientIpSource::Peer).await,
    ];

    let responses = join_all((0..20).map(|index| replicas[index % 2].post(TestForm::chat()))).await;

    assert_eq!(responses.iter().filter(|response| response.status == 200).count(), 5);
}

#[sqlx::test]
async fn a_forwarding_header_is_ignored_when_the_source_is_the_peer(pool: PgPool) {
    let app = spawn_limited_app(pool, 1, ClientIpSource::Peer).await;

    post_forwarded(&app, "192.0.2.1").await.expect_ok();

    post_forwarded(&app, "192.0.2.2").await.expect_error(429, "dailyLimitReached");
}

#[sqlx::test]
async fn forged_entries_before_the_proxys_own_are_ignored(pool: PgPool) {
    let app = spawn_limited_app(pool, 1, ClientIpSource::XForwardedFor).await;

    post_forwarded(&app, "198.51.100.1, 192.0.2.1").await.expect_ok();

    post_forwarded(&app, "198.51.100.2, 192.0.2.1").await.expect_error(429, "dailyLimitReached");
}

#[sqlx::test]
async fn each_client_behind_a_proxy_has_its_own_limit(pool: PgPool) {
    let app = spawn_limited_app(pool, 1, ClientIpSource::XForwardedFor).await;

    post_forwarded(&app, "192.0.2.1").await.expect_ok();

    post_forwarded(&app, "2001:db8::1").await.expect_ok();
}

#[sqlx::test]
async fn a_request_that_bypassed_the_proxy_is_refused(pool: PgPool) {
    let app = spawn_limited_app(pool, 1, ClientIpSource::XForwardedFor).await;

    app.post(TestForm::chat()).await.expect_error(400, "invalidRequest");
}

#[sqlx::test]
async fn the_limit_resets_at_midnight_utc(pool: PgPool) {
    let app = spawn_limited_app(pool.clone(), 1, ClientIpSource::Peer).await;
    app.post(TestForm::chat()).await.expect_ok();

    let next_day_app = TestApp::spawn_with(pool, |config| {
        config.daily_request_limit = 1;
        config.clock = get_next_midnight;
    })
    .await;

    next_day_app.post(TestForm::chat()).await.expect_ok();
}

#[sqlx::test]
async fn a_counter_is_deleted_when_its_day_ends(pool: PgPool) {
    spawn_limited_app(pool.clone(), 1, ClientIpSource::Peer)
        .await
        .post(TestForm::chat())
        .await
        .expect_ok();
    let count_counters = async || -> i64 {
        sqlx::query_scalar("SELECT count(*) FROM request_counters").fetch_one(&pool).await.unwrap()
    };

    database::delete_expired_rows(&pool, get_test_time()).await.unwrap();
    assert_eq!(count_counters().await, 1);
    database::delete_expired_rows(&pool, get_next_midnight()).await.unwrap();
    assert_eq!(count_counters().await, 0);
}
