mod app;
mod client;
mod geonames;
mod images;
mod process;
mod tcp_proxy;

use std::time::Duration;

pub use app::TestApp;
pub use client::{ApiClient, ApiResponse, TestForm};
pub use geonames::{build_city_row, build_postcode_row, import_rows, write_dump};
pub use images::{GREEN, create_jpeg, create_split_jpeg, encode_jpeg, insert_exif_orientation};
pub use process::{ServerProcess, create_command, get_database_url};
pub use tcp_proxy::TcpProxy;

/// For a test that waits for a timeout to expire.
pub const SHORT_TIMEOUT: Duration = Duration::from_millis(300);
/// Turns a hang into a failure. No passing test comes near it.
pub const LONG_TIMEOUT: Duration = Duration::from_secs(60);

pub async fn wait_until(mut is_satisfied: impl AsyncFnMut() -> bool) {
    let polling = async {
        while !is_satisfied().await {
            tokio::time::sleep(Duration::from_millis(10)).await;
        }
    };
    tokio::time::timeout(LONG_TIMEOUT, polling).await.expect("the condition never held");
}
