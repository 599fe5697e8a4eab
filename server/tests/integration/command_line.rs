use sqlx::PgPool;
use tokio::net::{TcpListener, TcpSocket};
use tokio::process::Command;

use crate::support::{TestApp, build_city_row, create_command, get_database_url, write_dump};

/// Valid enough to parse. No test lets it connect to these addresses.
fn create_serve_command() -> Command {
    let mut command = create_command();
    command.envs([
        ("DATABASE_URL", "postgres://user:secret@127.0.0.1:0/sward"),
        ("CLIENT_IP_SOURCE", "peer"),
        ("MODEL_BASE_URL", "http://127.0.0.1:0/v1"),
        ("MODEL_NAME", "vision"),
        ("MODEL_API_KEY", "secret"),
    ]);
    command
}

async fn read_failure(command: &mut Command) -> String {
    let output = command.output().await.unwrap();
    assert!(!output.status.success());
    String::from_utf8(output.stderr).unwrap()
}

#[tokio::test]
async fn help_lists_the_variables_and_hides_secrets() {
    let output = create_serve_command().arg("--help").output().await.unwrap();

    let help = String::from_utf8(output.stdout).unwrap();
    assert!(help.contains("MODEL_API_KEY") && help.contains("import-locations"));
    assert!(!help.contains("secret"));
}

#[tokio::test]
async fn a_missing_variable_is_named() {
    for name in ["DATABASE_URL", "CLIENT_IP_SOURCE", "MODEL_BASE_URL", "MODEL_NAME"] {
        assert!(read_failure(create_serve_command().env_remove(name)).await.contains(name));
    }
}

#[tokio::test]
async fn an_invalid_variable_is_named() {
    for (name, value) in [
        ("DATABASE_URL", "sward"),
        ("BIND_ADDRESS", "8080"),
        ("CLIENT_IP_SOURCE", "header"),
        ("MODEL_BASE_URL", "localhost:11434"),
        ("ALERT_FEED_URL", "https://alerts.example/feed"),
        ("DAILY_REQUEST_LIMIT", "0"),
    ] {
        let message = read_failure(create_serve_command().env(name, value)).await;
        assert!(message.lines().next().unwrap().contains(name), "{message}");
    }
}

#[tokio::test]
async fn an_unreachable_database_is_reported_in_one_line_without_its_password() {
    // Bound but not listening, so it refuses connections.
    let socket = TcpSocket::new_v4().unwrap();
    socket.bind(([127, 0, 0, 1], 0).into()).unwrap();
    let address = socket.local_addr().unwrap();

    let database_url = format!("postgres://user:secret@{address}/sward");
    let message = read_failure(create_serve_command().env("DATABASE_URL", database_url)).await;

    assert!(message.starts_with(&format!("error: cannot connect to PostgreSQL at {address}")));
    assert!(message.lines().count() == 1 && !message.contains("secret"));
}

#[sqlx::test]
async fn an_occupied_bind_address_is_reported(pool: PgPool) {
    let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
    let mut command = create_serve_command();
    command.env("DATABASE_URL", get_database_url(&pool));
    command.env("BIND_ADDRESS", listener.local_addr().unwrap().to_string());

    assert!(read_failure(&mut command).await.contains("(BIND_ADDRESS)"));
}

#[sqlx::test(migrations = false)]
async fn import_locations_needs_only_an_empty_database(pool: PgPool) {
    let dump = write_dump(&[build_city_row(1, "Salem", "US.OR", 1000)]);
    let mut command = create_command();
    command.env("DATABASE_URL", get_database_url(&pool)).arg("import-locations").arg(dump.path());

    assert!(command.output().await.unwrap().status.success());

    assert_eq!(
        TestApp::spawn(pool).await.search_labels(&[("query", "salem")]).await,
        ["Salem, OR, United States"]
    );
}
