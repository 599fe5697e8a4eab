use std::time::Duration;

use anyhow::{Context, anyhow};
use chrono::{DateTime, Utc};
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool};
use tokio::time::timeout;

use crate::config::DatabaseConfig;
use crate::{daily_limit, weather};

const CONNECT_TIMEOUT: Duration = Duration::from_secs(10);
const CLEANUP_INTERVAL: Duration = Duration::from_secs(60);
const MAX_CONNECTION_COUNT: u32 = 8;
const MAX_UNTESTED_IDLE_TIME: Duration = Duration::from_millis(100);

pub fn parse_url(config: &DatabaseConfig) -> anyhow::Result<PgConnectOptions> {
    let url = &config.database_url;
    let has_scheme = url.starts_with("postgres://") || url.starts_with("postgresql://");
    url.parse()
        .ok()
        .filter(|_| has_scheme)
        .context("DATABASE_URL is not of the form postgres://user:password@host/database")
}

/// Opens one connection. Unlike a pool, which retries, it fails at once and with the cause.
pub async fn open_connection(options: &PgConnectOptions) -> anyhow::Result<PgConnection> {
    let cause = match timeout(CONNECT_TIMEOUT, PgConnection::connect_with(options)).await {
        Ok(Ok(connection)) => return Ok(connection),
        Ok(Err(error)) => error.to_string(),
        Err(elapsed) => elapsed.to_string(),
    };
    let (host, port) = (options.get_host(), options.get_port());
    Err(anyhow!("cannot connect to PostgreSQL at {host}:{port} (DATABASE_URL): {cause}"))
}

/// Runs the migrations and returns a pool.
pub async fn connect(config: &DatabaseConfig) -> anyhow::Result<PgPool> {
    let options = parse_url(config)?;
    let mut connection = open_connection(&options).await?;
    sqlx::migrate!().run(&mut connection).await.context("cannot migrate the database")?;
    connection.close().await?;
    Ok(create_pool(options))
}

/// Connects on demand, and replaces connections that the database has closed.
pub fn create_pool(options: PgConnectOptions) -> PgPool {
    PgPoolOptions::new()
        .max_connections(MAX_CONNECTION_COUNT)
        // By default every query pays for a ping, even on a connection that was just in use.
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for > MAX_UNTESTED_IDLE_TIME {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_lazy_with(options)
}

/// Returns `None` and logs the cause if `query` fails or exceeds `query_timeout`.
pub(crate) async fn try_query<T>(
    operation: &'static str,
    query_timeout: Duration,
    query: impl Future<Output = sqlx::Result<T>>,
) -> Option<T> {
    match timeout(query_timeout, query).await {
        Ok(Ok(value)) => return Some(value),
        Ok(Err(error)) => tracing::warn!(operation, %error, "database query failed"),
        Err(_) => tracing::warn!(operation, "database query timed out"),
    }
    None
}

/// Deletes the counters of past days and the expired forecasts.
pub async fn delete_expired_rows(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    daily_limit::delete_counters_before(pool, now.date_naive()).await?;
    weather::delete_expired_reports(pool, now).await
}

pub async fn delete_expired_rows_periodically(pool: PgPool) {
    let mut interval = tokio::time::interval(CLEANUP_INTERVAL);
    loop {
        interval.tick().await;
        let deletion = delete_expired_rows(&pool, Utc::now());
        try_query("delete expired rows", CLEANUP_INTERVAL, deletion).await;
    }
}
