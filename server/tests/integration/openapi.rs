use std::{env, fs};

use sqlx::PgPool;

use crate::support::TestApp;

const DOCUMENT_PATH: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/openapi.json");

#[sqlx::test]
async fn the_committed_document_matches_the_routes(pool: PgPool) {
    let document = TestApp::spawn(pool).await.get("/openapi.json").await.expect_ok();

    if env::var_os("UPDATE_OPENAPI").is_some() {
        fs::write(DOCUMENT_PATH, format!("{document:#}\n")).unwrap();
    }
    let committed: serde_json::Value =
        serde_json::from_slice(&fs::read(DOCUMENT_PATH).unwrap()).unwrap();
    assert!(
        document == committed,
        "openapi.json is stale: run `UPDATE_OPENAPI=1 cargo test openapi`"
    );
}

#[sqlx::test]
async fn an_unknown_path_gets_the_documented_error_body(pool: PgPool) {
    TestApp::spawn(pool).await.get("/unknown").await.expect_error(404, "invalidRequest");
}

#[sqlx::test]
async fn a_wrong_method_gets_the_documented_error_body(pool: PgPool) {
    TestApp::spawn(pool).await.get("/scan").await.expect_error(405, "invalidRequest");
}
