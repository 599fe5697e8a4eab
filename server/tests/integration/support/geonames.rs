use indicatif::ProgressBar;
use sqlx::PgPool;
use sward_server::locations;
use tempfile::NamedTempFile;

/// `names` is the name, then any alternate names, separated by commas. `region` is as "US.OR".
/// The latitude is `id`, so that each city has its own.
pub fn build_city_row(id: u8, names: &str, region: &str, population: u32) -> String {
    let (name, alternate_names) = names.split_once(',').unwrap_or((names, ""));
    let (country_code, region_code) = region.split_once('.').unwrap();
    format!(
        "{id}\t{name}\t\t{alternate_names}\t{id}\t-10\tP\tPPL\t{country_code}\t\t{region_code}\
         \t\t\t\t{population}\t\t0\tUTC\t2026-01-01"
    )
}

pub fn build_postcode_row(country_code: &str, code: &str) -> String {
    format!("{country_code}\t{code}\tTown\t\t\t\t\t\t\t51.5\t-0.1\t")
}

pub fn write_dump(rows: &[String]) -> NamedTempFile {
    let file = NamedTempFile::new().unwrap();
    std::fs::write(&file, rows.join("\n")).unwrap();
    file
}

pub async fn import_rows(pool: &PgPool, rows: &[String]) -> anyhow::Result<usize> {
    locations::import_file(pool, write_dump(rows).path(), &ProgressBar::hidden()).await
}
