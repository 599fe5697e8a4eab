use std::env;
use std::ops::Deref;
use std::process::Stdio;

use chrono::Utc;
use sqlx::{ConnectOptions, PgPool};
use sward_fakes::{FakeModel, FakeWeather};
use tempfile::NamedTempFile;
use tokio::process::{Child, Command};

use super::{ApiClient, wait_until};

/// The production binary, outside the checkout and with no inherited configuration.
pub fn create_command() -> Command {
    let mut command = Command::new(env!("CARGO_BIN_EXE_sward-server"));
    command.env_clear().current_dir(env::temp_dir()).stdin(Stdio::null()).kill_on_drop(true);
    command
}

pub fn get_database_url(pool: &PgPool) -> String {
    pool.connect_options().to_url_lossy().into()
}

/// The production binary at its most verbose log level, against fakes.
pub struct ServerProcess {
    pub child: Child,
    pub model: FakeModel,
    pub weather: FakeWeather,
    client: ApiClient,
    log_file: NamedTempFile,
}

impl ServerProcess {
    pub async fn spawn(pool: &PgPool, client_ip_source: &str) -> Self {
        let (model, weather) = (FakeModel::spawn().await, FakeWeather::spawn(Utc::now).await);
        let log_file = NamedTempFile::new().unwrap();
        let child = create_command()
            .env("DATABASE_URL", get_database_url(pool))
            .env("BIND_ADDRESS", "127.0.0.1:0")
            .env("CLIENT_IP_SOURCE", client_ip_source)
            .env("MODEL_BASE_URL", &model.base_url)
            .env("MODEL_NAME", "vision")
            .env("WEATHER_BASE_URL", &weather.base_url)
            .env("ALERT_FEED_URL", weather.get_alert_feed_url())
            .env("LOG_LEVEL", "debug")
            .stdout(log_file.as_file().try_clone().unwrap())
            .stderr(log_file.as_file().try_clone().unwrap())
            .spawn()
            .unwrap();

        let read_address = || {
            let log = std::fs::read_to_string(&log_file).unwrap();
            log.split_once("listening on ")?.1.split_once('\n')?.0.parse().ok()
        };
        wait_until(async || read_address().is_some()).await;
        let client = ApiClient::new(read_address().unwrap());
        Self { child, model, weather, client, log_file }
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }
}

impl Deref for ServerProcess {
    type Target = ApiClient;

    fn deref(&self) -> &ApiClient {
        &self.client
    }
}
