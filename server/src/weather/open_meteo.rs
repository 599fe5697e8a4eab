//! Open-Meteo's `/v1/forecast` format.

use std::collections::HashMap;

use chrono::{DateTime, NaiveDate, Utc};
use serde::Deserialize;

use super::Cell;
use super::report::{DAY_COUNT, Forecast, WeatherDay, WeatherSummary};
use crate::error::ApiError;

pub const FORECAST_UNAVAILABLE: ApiError = ApiError::UpstreamUnavailable("forecast server");
const HOURS_PER_DAY: usize = 24;
const MAX_UTC_OFFSET_SECONDS: u32 = 24 * 3600;

/// `names` holds the current name, then the one that older versions answer with.
struct Variable {
    names: &'static [&'static str],
    unit: &'static str,
}

const MIN_TEMPERATURE: Variable = Variable { names: &["temperature_2m_min"], unit: "°C" };
const MAX_TEMPERATURE: Variable = Variable { names: &["temperature_2m_max"], unit: "°C" };
const RAIN: Variable = Variable { names: &["precipitation_sum"], unit: "mm" };
const CODE: Variable = Variable { names: &["weather_code", "weathercode"], unit: "wmo code" };
const ET0: Variable = Variable { names: &["et0_fao_evapotranspiration"], unit: "mm" };
const WIND: Variable =
    Variable { names: &["wind_speed_10m_max", "windspeed_10m_max"], unit: "km/h" };
/// Hourly, because most models have no daily soil variable.
const SOIL_TEMPERATURE: Variable = Variable { names: &["soil_temperature_6cm"], unit: "°C" };

#[derive(Deserialize)]
struct ForecastBody {
    utc_offset_seconds: i32,
    #[serde(default)]
    daily: Table,
    #[serde(default)]
    daily_units: HashMap<String, String>,
    #[serde(default)]
    hourly: Table,
    #[serde(default)]
    hourly_units: HashMap<String, String>,
}

/// Parallel columns.
#[derive(Default, Deserialize)]
struct Table {
    time: Vec<String>,
    #[serde(flatten)]
    columns: HashMap<String, Vec<serde_json::Value>>,
}

impl Table {
    /// Returns `None` for a null, a missing column or an unexpected unit.
    fn get_value(
        &self,
        units: &HashMap<String, String>,
        variable: &Variable,
        index: usize,
    ) -> Option<f64> {
        let has_expected_unit =
            |name: &&&str| units.get(**name).is_some_and(|unit| unit == variable.unit);
        let name = variable.names.iter().find(has_expected_unit)?;
        // Adding zero turns -0 into 0.
        Some(self.columns.get(*name)?.get(index)?.as_f64()? + 0.0)
    }
}

pub fn create_query(cell: Cell) -> [(&'static str, String); 7] {
    let daily_variables = [MIN_TEMPERATURE, MAX_TEMPERATURE, RAIN, CODE, ET0, WIND];
    [
        ("latitude", cell.format_lat()),
        ("longitude", cell.format_lon()),
        ("timezone", "auto".to_owned()),
        ("past_days", DAY_COUNT.to_string()),
        ("forecast_days", DAY_COUNT.to_string()),
        ("daily", daily_variables.map(|variable| variable.names[0]).join(",")),
        ("hourly", SOIL_TEMPERATURE.names[0].to_owned()),
    ]
}

/// Interprets the body of a 400 response.
pub fn parse_refusal(body: &[u8]) -> ApiError {
    if String::from_utf8_lossy(body).contains("No data is available for this location") {
        return ApiError::LocationNotCovered;
    }
    reject_response("status 400")
}

pub fn parse_forecast(body: &[u8], now: DateTime<Utc>) -> Result<Forecast, ApiError> {
    let Ok(body) = serde_json::from_slice::<ForecastBody>(body) else {
        // Older versions answer an uncovered point with this invalid JSON.
        if String::from_utf8_lossy(body).contains(r#""latitude":nan"#) {
            return Err(ApiError::LocationNotCovered);
        }
        return Err(reject_response("not a forecast"));
    };
    if body.daily.columns.values().flatten().all(serde_json::Value::is_null) {
        return Err(ApiError::LocationNotCovered);
    }
    if body.utc_offset_seconds.unsigned_abs() > MAX_UTC_OFFSET_SECONDS {
        return Err(reject_response("utc_offset_seconds is out of range"));
    }

    let days = (0..body.daily.time.len()).map(|index| body.read_day(index)).collect::<Option<_>>();
    let days = days.ok_or_else(|| reject_response("invalid date"))?;
    let forecast = Forecast { utc_offset_seconds: body.utc_offset_seconds, days };
    let today = forecast.get_local_date(now);
    let has_values = |day: &WeatherDay| day.min_c.or(day.max_c).or(day.rain_mm).is_some();
    if !forecast.days.iter().any(|day| day.date >= today && has_values(day)) {
        return Err(reject_response("no metric temperature or rain from today on"));
    }
    Ok(forecast)
}

fn reject_response(reason: &'static str) -> ApiError {
    tracing::warn!(reason, "unusable forecast response");
    FORECAST_UNAVAILABLE
}

impl ForecastBody {
    fn read_day(&self, index: usize) -> Option<WeatherDay> {
        let date_text = &self.daily.time[index];
        let get_value = |variable| self.daily.get_value(&self.daily_units, variable, index);
        Some(WeatherDay {
            date: date_text.parse::<NaiveDate>().ok()?,
            min_c: get_value(&MIN_TEMPERATURE),
            max_c: get_value(&MAX_TEMPERATURE),
            rain_mm: get_value(&RAIN),
            summary: get_value(&CODE).and_then(summarize_wmo_code),
            et0_mm: get_value(&ET0),
            wind_max_kmh: get_value(&WIND),
            soil_temperature_c: self.average_soil_temperature(date_text),
        })
    }

    /// Needs all 24 hours: a partial day's mean leans to day or night.
    fn average_soil_temperature(&self, date_text: &str) -> Option<f64> {
        let hours = self.hourly.time.iter().enumerate();
        let values: Vec<f64> = hours
            .filter(|(_, time)| time.starts_with(date_text))
            .filter_map(|(index, _)| {
                self.hourly.get_value(&self.hourly_units, &SOIL_TEMPERATURE, index)
            })
            .collect();
        let mean = values.iter().sum::<f64>() / HOURS_PER_DAY as f64;
        (values.len() == HOURS_PER_DAY).then(|| (mean * 10.0).round() / 10.0 + 0.0)
    }
}

fn summarize_wmo_code(code: f64) -> Option<WeatherSummary> {
    Some(match code as i64 {
        0 | 1 => WeatherSummary::Clear,
        2 => WeatherSummary::PartlyCloudy,
        3 => WeatherSummary::Overcast,
        45 | 48 => WeatherSummary::Fog,
        51 | 53 | 55 => WeatherSummary::Drizzle,
        56 | 57 | 66 | 67 => WeatherSummary::FreezingRain,
        61 | 63 | 65 => WeatherSummary::Rain,
        71 | 73 | 75 | 77 | 85 | 86 => WeatherSummary::Snow,
        80..=82 => WeatherSummary::Showers,
        95 | 96 | 99 => WeatherSummary::Thunderstorm,
        _ => return None,
    })
}

#[cfg(test)]
mod tests;
