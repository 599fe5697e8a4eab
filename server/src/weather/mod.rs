//! Forecasts and official alerts, cached per 0.1° cell.

mod alerts;
mod cache;
mod cell;
mod open_meteo;
mod report;
mod sources;

use std::collections::HashMap;
use std::panic::AssertUnwindSafe;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::time::Duration;

use chrono::TimeDelta;
use futures_util::FutureExt;
use futures_util::future::{BoxFuture, Shared};
use sqlx::PgPool;

pub use cache::delete_expired_reports;
pub use cell::Cell;
use report::Report;
pub use report::WeatherResponse;
use sources::Sources;

use crate::config::{Clock, Config};
use crate::database::try_query;
use crate::error::ApiError;

/// Short enough that a new alert arrives while it matters.
const CACHE_TTL: TimeDelta = TimeDelta::minutes(15);
const CACHE_TTL_AFTER_FEED_FAILURE: TimeDelta = TimeDelta::minutes(1);

type PendingReport = Shared<BoxFuture<'static, Result<Arc<Report>, ApiError>>>;

pub struct WeatherService {
    sources: Sources,
    pool: PgPool,
    query_timeout: Duration,
    clock: Clock,
    pending_reports: Mutex<HashMap<Cell, PendingReport>>,
}

impl WeatherService {
    pub fn new(config: &Config, pool: PgPool) -> anyhow::Result<Self> {
        Ok(Self {
            sources: Sources::new(config)?,
            pool,
            query_timeout: config.timeouts.optional_query,
            clock: config.clock,
            pending_reports: Mutex::default(),
        })
    }

    /// Concurrent calls for one cell share one cache lookup and one upstream call.
    pub async fn get_weather(self: &Arc<Self>, cell: Cell) -> Result<WeatherResponse, ApiError> {
        let pending_report = self
            .lock_pending_reports()
            .entry(cell)
            .or_insert_with(|| self.spawn_load(cell))
            .clone();
        Ok(pending_report.await?.create_response((self.clock)()))
    }

    /// A task of its own, so that it outlives a caller that disconnects.
    fn spawn_load(self: &Arc<Self>, cell: Cell) -> PendingReport {
        let service = Arc::clone(self);
        let task = tokio::spawn(async move {
            let result = AssertUnwindSafe(service.load_report(cell)).catch_unwind().await;
            service.lock_pending_reports().remove(&cell);
            result.map_err(|_| ApiError::Internal)?.map(Arc::new)
        });
        task.map(|result| result.map_err(|_| ApiError::Internal)?).boxed().shared()
    }

    async fn load_report(&self, cell: Cell) -> Result<Report, ApiError> {
        let now = (self.clock)();
        let lookup = cache::read_report(&self.pool, cell, now);
        let cached_report = try_query("read weather cache", self.query_timeout, lookup).await;
        let is_cache_available = cached_report.is_some();
        if let Some(report) = cached_report.flatten() {
            return Ok(report);
        }

        // A forecast error ends both requests. A feed error ends neither.
        let (forecast, alerts) = tokio::try_join!(
            biased;
            self.sources.fetch_forecast(cell, now),
            self.sources.fetch_alerts(cell).map(Ok),
        )?;
        let ttl = if alerts.is_ok() { CACHE_TTL } else { CACHE_TTL_AFTER_FEED_FAILURE };
        let alerts = alerts.inspect_err(|error| tracing::warn!("{error}")).unwrap_or_default();
        let report = Report { forecast, alerts };

        if is_cache_available {
            // After local midnight the cached forecast would be a day short.
            let expires_at = (now + ttl).min(report.forecast.get_next_local_midnight(now));
            let write = cache::write_report(&self.pool, cell, &report, expires_at);
            try_query("write weather cache", self.query_timeout, write).await;
        }
        Ok(report)
    }

    fn lock_pending_reports(&self) -> MutexGuard<'_, HashMap<Cell, PendingReport>> {
        self.pending_reports.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
