use chrono::{DateTime, NaiveDate, NaiveTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::alerts::{Alert, AlertDetail};

/// Days from today on, and days before it.
pub const DAY_COUNT: i64 = 7;

/// What the cache holds for a cell.
#[derive(Deserialize, Serialize)]
pub struct Report {
    pub forecast: Forecast,
    pub alerts: Vec<Alert>,
}

#[derive(Debug, Deserialize, Serialize)]
pub struct Forecast {
    pub utc_offset_seconds: i32,
    pub days: Vec<WeatherDay>,
}

/// A null value is unknown, not zero.
#[derive(Clone, Debug, Deserialize, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeatherDay {
    /// In the location's time zone.
    pub date: NaiveDate,
    #[schema(required)]
    pub min_c: Option<f64>,
    #[schema(required)]
    pub max_c: Option<f64>,
    /// Includes the water in snow.
    #[schema(required)]
    pub rain_mm: Option<f64>,
    #[schema(required)]
    pub summary: Option<WeatherSummary>,
    /// FAO-56 reference evapotranspiration.
    #[schema(required)]
    pub et0_mm: Option<f64>,
    #[schema(required)]
    pub wind_max_kmh: Option<f64>,
    /// The day's mean at a depth of 6 cm.
    #[schema(required)]
    pub soil_temperature_c: Option<f64>,
}

#[derive(Clone, Copy, Debug, Deserialize, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub enum WeatherSummary {
    Clear,
    PartlyCloudy,
    Overcast,
    Fog,
    Drizzle,
    Rain,
    FreezingRain,
    Snow,
    Showers,
    Thunderstorm,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct WeatherResponse {
    /// Up to 7 days, from the location's today.
    days: Vec<WeatherDay>,
    /// Up to 7 days before today, oldest first.
    past_days: Vec<WeatherDay>,
    /// The headlines of `alertDetails`, in the same order.
    alerts: Vec<String>,
    alert_details: Vec<AlertDetail>,
    utc_offset_seconds: i32,
}

impl Forecast {
    pub fn get_local_date(&self, now: DateTime<Utc>) -> NaiveDate {
        (now + self.get_utc_offset()).date_naive()
    }

    pub fn get_next_local_midnight(&self, now: DateTime<Utc>) -> DateTime<Utc> {
        let local_midnight = self.get_local_date(now).and_time(NaiveTime::MIN);
        local_midnight.and_utc() + TimeDelta::days(1) - self.get_utc_offset()
    }

    fn get_utc_offset(&self) -> TimeDelta {
        TimeDelta::seconds(self.utc_offset_seconds.into())
    }
}

impl Report {
    pub fn create_response(&self, now: DateTime<Utc>) -> WeatherResponse {
        let today = self.forecast.get_local_date(now);
        let select_days = |offsets: std::ops::Range<i64>| {
            let days = self.forecast.days.iter();
            days.filter(|day| offsets.contains(&(day.date - today).num_days())).cloned().collect()
        };
        let current_alerts = self.alerts.iter().filter(|alert| alert.is_current(now));
        let alert_details: Vec<_> = current_alerts.map(|alert| alert.detail.clone()).collect();
        WeatherResponse {
            days: select_days(0..DAY_COUNT),
            past_days: select_days(-DAY_COUNT..0),
            alerts: alert_details.iter().map(|detail| detail.headline.clone()).collect(),
            alert_details,
            utc_offset_seconds: self.forecast.utc_offset_seconds,
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn get_next_midnight(utc_offset_hours: i32, now: &str) -> String {
        let forecast = Forecast { utc_offset_seconds: utc_offset_hours * 3600, days: Vec::new() };
        forecast.get_next_local_midnight(now.parse().unwrap()).to_rfc3339()
    }

    #[test]
    fn the_local_day_ends_before_utc_in_auckland() {
        assert_eq!(get_next_midnight(12, "2026-05-01T11:59:00Z"), "2026-05-01T12:00:00+00:00");
    }

    #[test]
    fn the_local_day_ends_after_utc_in_los_angeles() {
        assert_eq!(get_next_midnight(-7, "2026-05-02T00:01:00Z"), "2026-05-02T07:00:00+00:00");
    }
}
