use std::fs::File;
use std::path::Path;

use anyhow::{Context, anyhow, ensure};
use csv::{ErrorKind, StringRecord, Trim};
use indicatif::ProgressBar;
use sqlx::{PgConnection, PgPool};

use super::geonames::{Region, Row, SourceLocation, parse_row};
use super::search_key::create_search_key;

const BATCH_SIZE: usize = 2000;
/// From this size on, a city is also found by the start of its other names, as in "Münch".
const MIN_POPULATION_FOR_ALTERNATE_PREFIXES: i64 = 100_000;

/// Imports one dump in one transaction, replacing the locations that it holds.
/// Returns the number of imported rows.
pub async fn import_file(
    pool: &PgPool,
    path: &Path,
    progress: &ProgressBar,
) -> anyhow::Result<usize> {
    let import = import_rows(pool, path, progress);
    import.await.with_context(|| format!("cannot import {}", path.display()))
}

async fn import_rows(pool: &PgPool, path: &Path, progress: &ProgressBar) -> anyhow::Result<usize> {
    let file = File::open(path)?;
    progress.set_length(file.metadata()?.len());
    let reader = csv::ReaderBuilder::new()
        .delimiter(b'\t')
        .has_headers(false)
        .trim(Trim::Fields)
        // Names hold unbalanced quotes.
        .quoting(false)
        .from_reader(progress.wrap_read(file));

    let mut transaction = pool.begin().await?;
    // Concurrent imports would deadlock on each other's rows. Searches are not blocked.
    sqlx::query("LOCK TABLE location_names IN EXCLUSIVE MODE").execute(&mut *transaction).await?;
    let mut batch = Vec::new();
    let mut row_count = 0;
    for (index, record) in reader.into_records().enumerate() {
        match read_row(record).with_context(|| format!("row {}", index + 1))? {
            Row::Location(location) => batch.push(location),
            Row::Region(region) => write_region(&mut transaction, region).await?,
            Row::Skipped => continue,
        }
        row_count += 1;
        if batch.len() == BATCH_SIZE {
            write_locations(&mut transaction, &batch).await?;
            batch.clear();
        }
    }
    ensure!(row_count > 0, "the file holds no city, postal code or admin1 code");
    write_locations(&mut transaction, &batch).await?;
    sqlx::query("ANALYZE location_names, regions").execute(&mut *transaction).await?;
    transaction.commit().await?;
    Ok(row_count)
}

fn read_row(record: csv::Result<StringRecord>) -> anyhow::Result<Row> {
    let record = record.map_err(|error| match error.kind() {
        ErrorKind::Utf8 { .. } => anyhow!("expected UTF-8 text; unzip or convert the file first"),
        ErrorKind::UnequalLengths { expected_len, len, .. } => {
            anyhow!("found {len} tab-separated columns; the first row has {expected_len}")
        }
        _ => error.into(),
    })?;
    parse_row(&record)
}

async fn write_locations(
    connection: &mut PgConnection,
    locations: &[SourceLocation],
) -> sqlx::Result<()> {
    // Planned anew each time: a plan cached while the table was empty would scan all of it.
    sqlx::query("DELETE FROM location_names WHERE location_id = ANY($1)")
        .persistent(false)
        .bind(locations.iter().map(|location| location.id.as_str()).collect::<Vec<_>>())
        .execute(&mut *connection)
        .await?;

    let names: Vec<_> = locations
        .iter()
        .flat_map(|location| location.search_keys.iter().map(move |key| NameRow { location, key }))
        .collect();
    sqlx::query(
        "INSERT INTO location_names (
             location_id, search_key, is_primary_name, is_prefix_indexed, name,
             region_code, region_name, country_code, population, lat, lon
         )
         SELECT * FROM unnest($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
         ON CONFLICT DO NOTHING",
    )
    .bind(collect_column(&names, |row| row.location.id.as_str()))
    .bind(collect_column(&names, |row| row.key))
    .bind(collect_column(&names, NameRow::is_primary_name))
    .bind(collect_column(&names, NameRow::is_prefix_indexed))
    .bind(collect_column(&names, |row| row.location.name.as_str()))
    .bind(collect_column(&names, |row| row.location.region_code.as_str()))
    .bind(collect_column(&names, |row| row.location.region_name.as_deref()))
    .bind(collect_column(&names, |row| row.location.country_code.as_str()))
    .bind(collect_column(&names, |row| row.location.population))
    .bind(collect_column(&names, |row| row.location.lat))
    .bind(collect_column(&names, |row| row.location.lon))
    .execute(connection)
    .await?;
    Ok(())
}

async fn write_region(connection: &mut PgConnection, region: Region) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO regions (country_code, region_code, name, search_key) VALUES ($1, $2, $3, $4)
         ON CONFLICT (country_code, region_code)
         DO UPDATE SET name = excluded.name, search_key = excluded.search_key",
    )
    .bind(&region.country_code)
    .bind(&region.region_code)
    .bind(&region.name)
    .bind(create_search_key(&region.name))
    .execute(connection)
    .await?;
    Ok(())
}

struct NameRow<'a> {
    location: &'a SourceLocation,
    key: &'a str,
}

impl NameRow<'_> {
    fn is_primary_name(&self) -> bool {
        self.location.is_postcode || self.key == self.location.primary_key
    }

    fn is_prefix_indexed(&self) -> bool {
        let is_large = self.location.population >= MIN_POPULATION_FOR_ALTERNATE_PREFIXES;
        // Main names are in Latin script, so a name in another script may be the local one.
        let is_other_script = !self.key.is_ascii();
        !self.location.is_postcode && (self.is_primary_name() || is_large || is_other_script)
    }
}

fn collect_column<R, T>(rows: &[R], get_value: impl Fn(&R) -> T) -> Vec<T> {
    rows.iter().map(get_value).collect()
}
