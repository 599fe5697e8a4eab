use std::path::PathBuf;
use std::process::ExitCode;

use clap::{ArgMatches, Args, FromArgMatches};
use indicatif::{ProgressBar, ProgressStyle};
use sward_server::config::{Config, DatabaseConfig};
use sward_server::state::AppState;
use sward_server::{database, http, locations, logging, routes};

const IMPORT_COMMAND: &str = "import-locations";

/// Import GeoNames dumps for location search. Safe to run again
#[derive(Args)]
struct ImportArgs {
    #[command(flatten)]
    database: DatabaseConfig,

    /// Unzipped city dumps, postal code dumps and admin1CodesASCII.txt, in any order
    #[arg(required = true, value_name = "FILE")]
    files: Vec<PathBuf>,
}

#[tokio::main]
async fn main() -> ExitCode {
    let matches = Config::augment_args(clap::command!())
        .subcommand(ImportArgs::augment_args(clap::Command::new(IMPORT_COMMAND)))
        .subcommand_negates_reqs(true)
        .get_matches();

    match run_command(&matches).await {
        Ok(()) => ExitCode::SUCCESS,
        Err(error) => {
            eprintln!("error: {error:#}");
            ExitCode::FAILURE
        }
    }
}

async fn run_command(matches: &ArgMatches) -> anyhow::Result<()> {
    match matches.subcommand_matches(IMPORT_COMMAND) {
        Some(matches) => import_locations(ImportArgs::from_arg_matches(matches)?).await,
        None => serve_api(Config::from_arg_matches(matches)?).await,
    }
}

async fn serve_api(config: Config) -> anyhow::Result<()> {
    logging::init(config.log_level);
    let pool = database::connect(&config.database).await?;
    let router = routes::create_router(AppState::new(&config, pool.clone())?);
    tokio::spawn(database::delete_expired_rows_periodically(pool));
    http::serve_until_signal(&config, router).await
}

async fn import_locations(args: ImportArgs) -> anyhow::Result<()> {
    let pool = database::connect(&args.database).await?;
    let style = ProgressStyle::with_template("{wide_bar} {percent}% ({eta} left)")?;
    for path in &args.files {
        println!("Importing {}", path.display());
        let progress = ProgressBar::no_length().with_style(style.clone());
        let row_count = locations::import_file(&pool, path, &progress).await?;
        progress.finish_and_clear();
        println!("Imported {row_count} rows");
    }
    Ok(())
}
