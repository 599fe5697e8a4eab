use std::net::SocketAddr;
use std::time::Duration;

use chrono::{DateTime, Utc};
use clap::{Args, ValueEnum, value_parser};
use reqwest::Url;

/// API server of Sward. Serves HTTP unless a command is given
#[derive(Args, Clone)]
pub struct Config {
    #[command(flatten)]
    pub database: DatabaseConfig,

    /// IP address and port to listen on
    #[arg(long, env, default_value = "127.0.0.1:8080")]
    pub bind_address: SocketAddr,

    /// Source of the client address that the daily limit counts by
    #[arg(long, env)]
    pub client_ip_source: ClientIpSource,

    /// Chat-completions server with vision, such as http://127.0.0.1:11434/v1
    #[arg(long, env, hide_env_values = true, value_parser = parse_http_url)]
    pub model_base_url: Url,

    /// Model to request from that server
    #[arg(long, env, value_parser = clap::builder::NonEmptyStringValueParser::new())]
    pub model_name: String,

    /// Bearer token for the model server
    #[arg(long, env, hide_env_values = true)]
    pub model_api_key: Option<String>,

    /// Sent as `reasoning_effort`; `none` turns a reasoning model's thinking off
    #[arg(long, env)]
    pub model_reasoning_effort: Option<String>,

    /// Open-Meteo instance. Without it, no location is covered
    #[arg(long, env, hide_env_values = true, value_parser = parse_http_url)]
    pub weather_base_url: Option<Url>,

    /// CAP Atom feed that filters by point, with {lat} and {lon} in its address
    #[arg(long, env, hide_env_values = true, value_parser = parse_feed_url_template)]
    pub alert_feed_url: Option<String>,

    /// Model requests per client address per UTC day
    #[arg(long, env, default_value_t = 1000, value_parser = value_parser!(u32).range(1..))]
    pub daily_request_limit: u32,

    /// Model requests in flight, uploads included, above which the answer is 503
    #[arg(long, env, default_value_t = 256, value_parser = value_parser!(u16).range(1..))]
    pub max_concurrent_model_requests: u16,

    /// Log verbosity. No level logs user content or addresses
    #[arg(long, env, default_value = "info", ignore_case = true)]
    pub log_level: LogLevel,

    #[arg(skip)]
    pub timeouts: Timeouts,

    #[arg(skip = Utc::now as Clock)]
    pub clock: Clock,
}

/// Returns the current time. Tests fix it, so that no day ends while they run.
pub type Clock = fn() -> DateTime<Utc>;

#[derive(Args, Clone)]
pub struct DatabaseConfig {
    /// PostgreSQL address, such as postgres://user:password@host/sward
    #[arg(long, env, hide_env_values = true)]
    pub database_url: String,
}

#[derive(Clone, Copy, ValueEnum)]
pub enum ClientIpSource {
    /// The TCP peer, when clients connect directly
    Peer,
    /// The last entry of X-Forwarded-For, behind a reverse proxy
    XForwardedFor,
}

#[derive(Clone, Copy, ValueEnum)]
pub enum LogLevel {
    Error,
    Warn,
    Info,
    Debug,
}

/// Not operator settings, since they follow from the app's own 45 s timeout.
#[derive(Clone, Copy)]
pub struct Timeouts {
    pub request_headers: Duration,
    pub upload: Duration,
    /// For a whole answer, or for the next text of a streamed one.
    pub model: Duration,
    pub model_stream: Duration,
    pub forecast: Duration,
    pub alert_feed: Duration,
    /// For the counter and the cache, which a request can do without.
    pub optional_query: Duration,
    pub location_search: Duration,
    pub shutdown: Duration,
}

impl Default for Timeouts {
    fn default() -> Self {
        Self {
            // Also closes idle connections, so it exceeds a reverse proxy's usual 60 s keep-alive.
            request_headers: Duration::from_secs(75),
            upload: Duration::from_secs(45),
            model: Duration::from_secs(40),
            model_stream: Duration::from_secs(120),
            forecast: Duration::from_secs(10),
            alert_feed: Duration::from_secs(3),
            optional_query: Duration::from_secs(1),
            location_search: Duration::from_secs(3),
            shutdown: Duration::from_secs(45),
        }
    }
}

fn parse_http_url(value: &str) -> Result<Url, String> {
    Url::parse(value)
        .ok()
        .filter(|url| matches!(url.scheme(), "http" | "https"))
        .ok_or_else(|| "expected a URL that starts with http:// or https://".to_owned())
}

fn parse_feed_url_template(value: &str) -> Result<String, String> {
    parse_http_url(value)?;
    if !value.contains("{lat}") || !value.contains("{lon}") {
        return Err("expected the placeholders {lat} and {lon} in the URL".to_owned());
    }
    Ok(value.to_owned())
}
