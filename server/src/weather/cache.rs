use chrono::{DateTime, Utc};
use sqlx::PgPool;
use sqlx::types::Json;

use super::{Cell, Report};

pub async fn read_report(
    pool: &PgPool,
    cell: Cell,
    now: DateTime<Utc>,
) -> sqlx::Result<Option<Report>> {
    let report: Option<Json<Report>> = sqlx::query_scalar(
        "SELECT report FROM weather_cache
         WHERE lat_tenths = $1 AND lon_tenths = $2 AND expires_at > $3",
    )
    .bind(cell.lat_tenths)
    .bind(cell.lon_tenths)
    .bind(now)
    .fetch_optional(pool)
    .await?;
    Ok(report.map(|Json(report)| report))
}

pub async fn write_report(
    pool: &PgPool,
    cell: Cell,
    report: &Report,
    expires_at: DateTime<Utc>,
) -> sqlx::Result<()> {
    sqlx::query(
        "INSERT INTO weather_cache (lat_tenths, lon_tenths, report, expires_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (lat_tenths, lon_tenths)
         DO UPDATE SET report = excluded.report, expires_at = excluded.expires_at",
    )
    .bind(cell.lat_tenths)
    .bind(cell.lon_tenths)
    .bind(Json(report))
    .bind(expires_at)
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_expired_reports(pool: &PgPool, now: DateTime<Utc>) -> sqlx::Result<()> {
    sqlx::query("DELETE FROM weather_cache WHERE expires_at <= $1").bind(now).execute(pool).await?;
    Ok(())
}
