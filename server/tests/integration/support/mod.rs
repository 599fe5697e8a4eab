mod app;
mod client;
mod geonames;
mod images;
mod process;
mod tcp_proxy;

use std::time::Duration;

use chrono::{DateTime, Utc};

pub use app::TestApp;
pub use client::{ApiClient, ApiResponse, TestForm, read_events};
pub use geonames::{build_city_row, build_postcode_row, import_rows, write_dump};
pub use images::{GREEN, create_jpeg, create_split_jpeg, encode_jpeg, insert_exif_orientation};
pub use process::{ServerProcess, create_command, get_database_url};
pub use tcp_proxy::TcpProxy;

/// For a test in which nothing has to happen before the timeout expires.
pub const SHORT_TIMEOUT: Duration = Duration::from_millis(300);
/// Turns a hang into a failure. No passing test comes near it.
pub const LONG_TIMEOUT: Duration = Duration::from_secs(60);
/// Expires only through `advance_timers`, since a test fails after `LONG_TIMEOUT`.
pub const UNREACHABLE_TIMEOUT: Duration = Duration::from_secs(3600);

/// What the clock of a `TestApp` and its fakes always reads.
pub fn get_test_time() -> DateTime<Utc> {
    "2026-05-01T23:59:00Z".parse().unwrap()
}

/// Moves the timers of the test's runtime forward, without waiting.
pub async fn advance_timers(duration: Duration) {
    tokio::time::pause();
    tokio::time::advance(duration).await;
    tokio::time::resume();
}

pub async fn wait_until(mut is_satisfied: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !is_satisfied().await {
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
    };
    tokio::time::timeout(LONG_TIMEOUT, polling).await.expect("the condition never held");
}
