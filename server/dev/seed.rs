//! Creates and fills the development database.

use std::io::Write;
use std::path::PathBuf;

use anyhow::Context;
use axum::Router;
use axum::extract::Request;
use axum::middleware::map_request;
use futures_util::FutureExt;
use indicatif::ProgressBar;
use sqlx::{AssertSqlSafe, PgPool};
use sward_server::config::DatabaseConfig;
use sward_server::{database, locations};
use tempfile::NamedTempFile;

const SAMPLE_POSTCODES: &str = include_str!("postcodes.tsv");

pub async fn create_database_if_missing(config: &DatabaseConfig) -> anyhow::Result<()> {
    let options = database::parse_url(config)?;
    let name = options.get_database().context("DATABASE_URL names no database")?;
    let mut connection = database::open_connection(&options.clone().database("postgres")).await?;
    let statement: Option<String> = sqlx::query_scalar(
        "SELECT format('CREATE DATABASE %I', $1::text)
         WHERE NOT EXISTS (SELECT FROM pg_database WHERE datname = $1)",
    )
    .bind(name)
    .fetch_optional(&mut connection)
    .await?;
    if let Some(statement) = statement {
        sqlx::raw_sql(AssertSqlSafe(statement)).execute(&mut connection).await?;
    }
    Ok(())
}

/// Every route serves at once, except that `/locations` waits for the import to end.
pub fn seed_locations_in_background(router: Router, pool: PgPool, files: Vec<PathBuf>) -> Router {
    let task = tokio::spawn(async move {
        if let Err(error) = seed_locations(&pool, &files).await {
            eprintln!("error: {error:#}");
        }
    });
    let seeding = task.map(drop).shared();
    router.layer(map_request(move |request: Request| {
        let seeding = seeding.clone();
        async move {
            if request.uri().path() == "/locations" {
                seeding.await;
            }
            request
        }
    }))
}

async fn seed_locations(pool: &PgPool, files: &[PathBuf]) -> anyhow::Result<()> {
    let has_cities: bool =
        sqlx::query_scalar("SELECT EXISTS (SELECT FROM location_names WHERE is_prefix_indexed)")
            .fetch_one(pool)
            .await?;
    if has_cities {
        return Ok(());
    }
    let mut postcode_file = NamedTempFile::new()?;
    postcode_file.write_all(SAMPLE_POSTCODES.as_bytes())?;
    locations::import_file(pool, postcode_file.path(), &ProgressBar::hidden()).await?;
    for path in files {
        eprintln!("Importing {} once; location search waits for it", path.display());
        let row_count = locations::import_file(pool, path, &ProgressBar::hidden()).await?;
        eprintln!("Imported {row_count} locations");
    }
    Ok(())
}
