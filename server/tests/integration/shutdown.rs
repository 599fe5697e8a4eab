use std::sync::Arc;

use axum::Json;
use sqlx::PgPool;
use sward_fakes::create_completion;
use tokio::net::TcpStream;
use tokio::process::Command;
use tokio::sync::Notify;

use crate::support::{ApiResponse, ServerProcess, TestForm, wait_until};

#[sqlx::test]
async fn sigterm_stops_accepting_and_finishes_the_requests_in_flight(pool: PgPool) {
    let mut server = ServerProcess::spawn(&pool, "peer").await;
    let answer_signal = Arc::new(Notify::new());
    let model_signal = Arc::clone(&answer_signal);
    server.model.set_handler(move || {
        let signal = Arc::clone(&model_signal);
        async move {
            signal.notified().await;
            Json(create_completion("Mow.", "stop"))
        }
    });
    let chat = tokio::spawn(ApiResponse::fetch(server.create_request(TestForm::chat())));
    wait_until(async || server.model.get_request_count() == 1).await;

    let kill_script = format!("kill -TERM {}", server.child.id().unwrap());
    assert!(Command::new("sh").args(["-c", &kill_script]).status().await.unwrap().success());
    wait_until(async || server.read_log().contains("shutting down")).await;
    assert!(TcpStream::connect(server.address).await.is_err());
    answer_signal.notify_one();

    assert_eq!(chat.await.unwrap().expect_ok()["text"], "Mow.");
    assert!(server.child.wait().await.unwrap().success());
}
