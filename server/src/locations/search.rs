use sqlx::PgPool;

use super::label::{Location, LocationRow, label_locations};
use super::query::{SearchTerm, parse_query};

const MAX_RESULT_COUNT: i64 = 10;

/// Returns the matches for the first reading of `query` that has any.
pub async fn find_locations(
    pool: &PgPool,
    query: &str,
    preferred_country: &str,
) -> sqlx::Result<Vec<Location>> {
    for term in parse_query(query) {
        let rows = find_rows(pool, term, preferred_country).await?;
        if !rows.is_empty() {
            return Ok(label_locations(rows));
        }
    }
    Ok(Vec::new())
}

async fn find_rows(
    pool: &PgPool,
    term: SearchTerm,
    preferred_country: &str,
) -> sqlx::Result<Vec<LocationRow>> {
    let SearchTerm { search_key, is_prefix, area } = term;
    let prefix_end =
        if is_prefix { format!("{search_key}{}", char::MAX) } else { search_key.clone() };
    sqlx::query_as(include_str!("search.sql"))
        .bind(search_key)
        .bind(prefix_end)
        .bind(area.as_ref().map(|area| &area.country_codes))
        .bind(area.as_ref().map(|area| &area.region_key))
        .bind(area.as_ref().map(|area| &area.region_ids))
        .bind(preferred_country)
        .bind(MAX_RESULT_COUNT)
        .fetch_all(pool)
        .await
}
