use chrono::{DateTime, Utc};
use reqwest::{Client, StatusCode, Url};

use super::Cell;
use super::alerts::{Alert, parse_alert_feed};
use super::open_meteo::{self, FORECAST_UNAVAILABLE};
use super::report::Forecast;
use crate::config::{Config, Timeouts};
use crate::error::ApiError;
use crate::upstream::{Upstream, append_path, create_client_builder};

const FEED_UNAVAILABLE: ApiError = ApiError::UpstreamUnavailable("alert feed");

static FORECAST_SERVER: Upstream = Upstream {
    name: "forecast server",
    max_body_bytes: 1024 * 1024,
    oversized_body_error: FORECAST_UNAVAILABLE,
};
static ALERT_FEED: Upstream = Upstream {
    name: "alert feed",
    max_body_bytes: 2 * 1024 * 1024,
    oversized_body_error: FEED_UNAVAILABLE,
};

/// The HTTP clients of the forecast server and the alert feed.
pub struct Sources {
    http: Client,
    forecast_url: Option<Url>,
    feed_url_template: Option<String>,
    timeouts: Timeouts,
}

impl Sources {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        Ok(Self {
            http: create_client_builder().build()?,
            forecast_url: config
                .weather_base_url
                .as_ref()
                .map(|url| append_path(url, "v1/forecast")),
            feed_url_template: config.alert_feed_url.clone(),
            timeouts: config.timeouts,
        })
    }

    pub async fn fetch_forecast(
        &self,
        cell: Cell,
        now: DateTime<Utc>,
    ) -> Result<Forecast, ApiError> {
        let url = self.forecast_url.clone().ok_or(ApiError::LocationNotCovered)?;
        let request = self.http.get(url).query(&open_meteo::create_query(cell));
        let response =
            FORECAST_SERVER.send_request(request.timeout(self.timeouts.forecast)).await?;
        if response.status() == StatusCode::BAD_REQUEST {
            return Err(open_meteo::parse_refusal(&FORECAST_SERVER.read_body(response).await?));
        }
        let body = FORECAST_SERVER.read_body(FORECAST_SERVER.require_success(response)?).await?;
        open_meteo::parse_forecast(&body, now)
    }

    pub async fn fetch_alerts(&self, cell: Cell) -> Result<Vec<Alert>, ApiError> {
        let Some(template) = &self.feed_url_template else {
            return Ok(Vec::new());
        };
        let url =
            template.replace("{lat}", &cell.format_lat()).replace("{lon}", &cell.format_lon());
        let request = self.http.get(url).header("accept", "application/atom+xml");
        let response = ALERT_FEED.send_request(request.timeout(self.timeouts.alert_feed)).await?;
        let body = ALERT_FEED.read_body(ALERT_FEED.require_success(response)?).await?;
        str::from_utf8(&body).ok().and_then(parse_alert_feed).ok_or(FEED_UNAVAILABLE)
    }
}
