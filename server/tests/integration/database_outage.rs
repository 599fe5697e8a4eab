use sqlx::PgPool;
use sward_server::config::Timeouts;
use sward_server::database;
use tokio::net::TcpListener;

use crate::support::{TcpProxy, TestApp, TestForm, wait_until};

async fn spawn_app_on_port(pool: &PgPool, port: u16) -> TestApp {
    let options = pool.connect_options().as_ref().clone().host("127.0.0.1").port(port);
    TestApp::spawn_with(database::create_pool(options), |config| {
        config.daily_request_limit = 1;
        config.timeouts.optional_query = Timeouts::default().optional_query;
        config.timeouts.location_search = Timeouts::default().location_search;
    })
    .await
}

/// The app holds a pooled connection when the database goes down.
async fn spawn_app_in_outage(pool: &PgPool) -> (TestApp, TcpProxy) {
    let options = pool.connect_options();
    let proxy = TcpProxy::spawn(options.get_host(), options.get_port()).await;
    let app = spawn_app_on_port(pool, proxy.port).await;
    wait_until(async || app.get("/locations?query=a").await.status == 200).await;
    proxy.set_open(false);
    (app, proxy)
}

#[sqlx::test]
async fn scans_chat_and_weather_go_on_without_the_database(pool: PgPool) {
    let (app, _proxy) = spawn_app_in_outage(&pool).await;

    app.post(TestForm::scan("weed")).await.expect_ok();
    app.post(TestForm::chat()).await.expect_ok();
    app.get("/weather?lat=1&lon=1").await.expect_ok();
    app.get("/health").await.expect_ok();
}

#[sqlx::test]
async fn location_search_reports_the_outage(pool: PgPool) {
    let (app, _proxy) = spawn_app_in_outage(&pool).await;

    app.get("/locations?query=a").await.expect_error(503, "upstreamUnavailable");
}

#[sqlx::test]
async fn the_limit_applies_again_once_the_database_is_back(pool: PgPool) {
    let (app, proxy) = spawn_app_in_outage(&pool).await;
    app.post(TestForm::chat()).await.expect_ok();

    proxy.set_open(true);

    wait_until(async || app.post(TestForm::chat()).await.status == 429).await;
    // The test's database cannot be dropped while the app is connected to it.
    proxy.set_open(false);
}

#[sqlx::test]
async fn a_database_that_never_answers_does_not_block_a_scan(pool: PgPool) {
    let silent_listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let app = spawn_app_on_port(&pool, silent_listener.local_addr().unwrap().port()).await;

    app.post(TestForm::scan("weed")).await.expect_ok();
}
