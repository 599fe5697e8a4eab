use proptest::prelude::*;
use serde_json::{Value, json};

use super::*;
use crate::test_support::create_proptest_config;

/// One day, 1 May 2026.
fn build_body() -> Value {
    let hours: Vec<_> = (0..24).map(|hour| format!("2026-05-01T{hour:02}:00")).collect();
    json!({
        "utc_offset_seconds": 7200,
        "daily_units": {
            "temperature_2m_min": "°C", "temperature_2m_max": "°C", "precipitation_sum": "mm",
        },
        "daily": {
            "time": ["2026-05-01"],
            "temperature_2m_min": [-1.5], "temperature_2m_max": [12], "precipitation_sum": [3.2],
        },
        "hourly_units": { "soil_temperature_6cm": "°C" },
        "hourly": { "time": hours, "soil_temperature_6cm": (0..24).collect::<Vec<_>>() },
    })
}

fn parse_text(body: &str) -> Result<WeatherDay, ApiError> {
    let forecast = parse_forecast(body.as_bytes(), "2026-05-01T12:00:00Z".parse().unwrap())?;
    Ok(forecast.days[0].clone())
}

fn parse_day(body: &Value) -> Result<WeatherDay, ApiError> {
    parse_text(&body.to_string())
}

#[test]
fn null_rain_stays_null() {
    let mut body = build_body();
    body["daily"]["precipitation_sum"] = json!([null]);
    assert_eq!(parse_day(&body).unwrap().rain_mm, None);
}

#[test]
fn a_column_in_another_unit_is_null() {
    let mut body = build_body();
    body["daily_units"]["precipitation_sum"] = json!("inch");
    let day = parse_day(&body).unwrap();
    assert_eq!((day.rain_mm, day.max_c), (None, Some(12.0)));
}

#[test]
fn a_forecast_with_no_metric_column_is_unavailable() {
    let body = build_body().to_string().replace("°C", "°F").replace("\"mm\"", "\"inch\"");
    assert_eq!(parse_text(&body).unwrap_err(), FORECAST_UNAVAILABLE);
}

#[test]
fn legacy_column_names_are_read() {
    let mut body = build_body();
    body["daily_units"]["weathercode"] = json!("wmo code");
    body["daily"]["weathercode"] = json!([95]);
    assert_eq!(parse_day(&body).unwrap().summary, Some(WeatherSummary::Thunderstorm));
}

#[test]
fn negative_zero_becomes_zero() {
    let mut body = build_body();
    body["daily"]["temperature_2m_min"] = json!([-0.0]);
    assert!(parse_day(&body).unwrap().min_c.unwrap().is_sign_positive());
}

#[test]
fn soil_temperature_is_the_mean_of_24_hours() {
    assert_eq!(parse_day(&build_body()).unwrap().soil_temperature_c, Some(11.5));
}

#[test]
fn soil_temperature_is_null_when_an_hour_is_missing() {
    let mut body = build_body();
    body["hourly"]["soil_temperature_6cm"][5] = Value::Null;
    assert_eq!(parse_day(&body).unwrap().soil_temperature_c, None);
}

#[test]
fn all_null_columns_mean_no_coverage() {
    let mut body = build_body();
    body["daily"] = json!({ "time": ["2026-05-01"], "temperature_2m_min": [null] });
    assert_eq!(parse_day(&body).unwrap_err(), ApiError::LocationNotCovered);
}

#[test]
fn a_nan_latitude_means_no_coverage() {
    let error = parse_text(r#"{"latitude":nan,"longitude":nan}"#).unwrap_err();
    assert_eq!(error, ApiError::LocationNotCovered);
}

#[test]
fn a_forecast_that_ended_before_today_is_unavailable() {
    let mut body = build_body();
    body["daily"]["time"] = json!(["2026-04-30"]);
    assert_eq!(parse_day(&body).unwrap_err(), FORECAST_UNAVAILABLE);
}

#[test]
fn a_refusal_for_another_reason_is_not_missing_coverage() {
    assert_eq!(parse_refusal(br#"{"error":true,"reason":"Bad variable"}"#), FORECAST_UNAVAILABLE);
}

proptest! {
    #![proptest_config(create_proptest_config())]

    #[test]
    fn rain_is_passed_on_only_in_millimetres(
        rain in proptest::option::of(0..500_u16),
        unit in "mm|inch|cm|undefined|",
        column_length in 0..3_usize,
    ) {
        let mut body = build_body();
        body["daily"]["precipitation_sum"] = json!(vec![rain; column_length]);
        body["daily_units"]["precipitation_sum"] = json!(unit);

        let expected_mm = rain.map(f64::from).filter(|_| unit == "mm" && column_length > 0);
        prop_assert_eq!(parse_day(&body).unwrap().rain_mm, expected_mm);
    }

    #[test]
    fn a_truncated_body_is_unavailable(cut in any::<prop::sample::Index>()) {
        let body = build_body().to_string().into_bytes();
        let result = parse_forecast(&body[..cut.index(body.len())], Utc::now());
        prop_assert_eq!(result.unwrap_err(), FORECAST_UNAVAILABLE);
    }
}
