use std::sync::Arc;

use sqlx::PgPool;
use tokio::sync::Semaphore;

use crate::config::{ClientIpSource, Config, Timeouts};
use crate::daily_limit::DailyLimit;
use crate::inference::ModelClient;
use crate::weather::WeatherService;

/// What the routes share.
pub struct AppState {
    pub(crate) pool: PgPool,
    pub(crate) model: ModelClient,
    pub(crate) model_permits: Arc<Semaphore>,
    pub(crate) daily_limit: DailyLimit,
    pub(crate) weather: Arc<WeatherService>,
    pub(crate) client_ip_source: ClientIpSource,
    pub(crate) timeouts: Timeouts,
}

impl AppState {
    pub fn new(config: &Config, pool: PgPool) -> anyhow::Result<Self> {
        Ok(Self {
            model: ModelClient::new(config)?,
            model_permits: Arc::new(Semaphore::new(config.max_concurrent_model_requests.into())),
            daily_limit: DailyLimit::new(config, pool.clone()),
            weather: Arc::new(WeatherService::new(config, pool.clone())?),
            client_ip_source: config.client_ip_source,
            timeouts: config.timeouts,
            pool,
        })
    }
}
