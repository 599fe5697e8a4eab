//! The development entry: the real router, with fakes for every upstream that has no address.

mod scenarios;
mod seed;

use std::env;
use std::path::PathBuf;
use std::process::ExitCode;

use chrono::Utc;
use clap::{Command, CommandFactory, FromArgMatches, Parser};
use scenarios::Fakes;
use sward_fakes::{FakeModel, FakeWeather};
use sward_server::config::Config;
use sward_server::state::AppState;
use sward_server::{database, http, logging, routes};
use tower_http::cors::CorsLayer;

#[derive(Parser)]
struct DevArgs {
    #[command(flatten)]
    config: Config,

    /// GeoNames dumps to import if the database has no cities yet
    #[arg(value_name = "LOCATION_FILE")]
    location_files: Vec<PathBuf>,
}

#[tokio::main]
async fn main() -> ExitCode {
    match serve_with_fakes().await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn serve_with_fakes() -> anyhow::Result<()> {
    let fakes = Fakes {
        model: FakeModel::spawn().await,
        weather: FakeWeather::spawn(Utc::now).await,
        is_model_fake: env::var_os("MODEL_BASE_URL").is_none(),
        is_weather_fake: env::var_os("WEATHER_BASE_URL").is_none(),
    };
    let DevArgs { config, location_files } =
        DevArgs::from_arg_matches(&create_command(&fakes).get_matches())?;
    logging::init(config.log_level);

    seed::create_database_if_missing(&config.database).await?;
    let pool = database::connect(&config.database).await?;
    scenarios::clear_weather_cache(&pool).await?;
    tokio::spawn(database::delete_expired_rows_periodically(pool.clone()));

    let router = routes::create_router(AppState::new(&config, pool.clone())?)
        .merge(scenarios::create_router(fakes, pool.clone()));
    let router = seed::seed_locations_in_background(router, pool, location_files);
    http::serve_until_signal(&config, router.layer(CorsLayer::permissive())).await
}

/// The production options, with a default for each required one.
fn create_command(fakes: &Fakes) -> Command {
    let mut defaults = vec![
        ("database_url", "postgres://localhost/sward_dev".to_owned()),
        ("client_ip_source", "peer".to_owned()),
        ("daily_request_limit", u32::MAX.to_string()),
    ];
    if fakes.is_model_fake {
        defaults.push(("model_base_url", fakes.model.base_url.clone()));
        defaults.push(("model_name", "fake".to_owned()));
    }
    if fakes.is_weather_fake {
        defaults.push(("weather_base_url", fakes.weather.base_url.clone()));
        defaults.push(("alert_feed_url", fakes.weather.get_alert_feed_url()));
    }
    defaults.into_iter().fold(DevArgs::command(), |command, (id, value)| {
        command.mut_arg(id, |argument| argument.required(false).default_value(value))
    })
}
