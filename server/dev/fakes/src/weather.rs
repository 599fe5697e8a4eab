use std::sync::{Arc, Mutex};

use axum::extract::{Query, State};
use axum::http::StatusCode;
use axum::response::{IntoResponse, Response};
use axum::routing::get;
use axum::{Json, Router};
use chrono::{DateTime, TimeDelta, Utc};
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};
use strum::VariantArray;

use crate::spawn_server;

const PAST_DAY_COUNT: usize = 7;

#[derive(Clone, Copy, Default, Deserialize, PartialEq, Serialize, VariantArray)]
#[serde(rename_all = "camelCase")]
pub enum WeatherScenario {
    #[default]
    FrostAndDry,
    Mild,
    Heat,
    HeavyRain,
    Alert,
    NotCovered,
    Unavailable,
}

/// An Open-Meteo instance and a CAP Atom feed.
#[derive(Clone)]
pub struct FakeWeather {
    pub base_url: String,
    state: Arc<WeatherState>,
}

struct WeatherState {
    scenario: Mutex<WeatherScenario>,
    clock: fn() -> DateTime<Utc>,
}

impl FakeWeather {
    pub async fn spawn(clock: fn() -> DateTime<Utc>) -> Self {
        let state = Arc::new(WeatherState { scenario: Mutex::default(), clock });
        let router = Router::new()
            .route("/v1/forecast", get(get_forecast))
            .route("/alerts", get(get_alerts))
            .with_state(Arc::clone(&state));
        Self { base_url: spawn_server(router).await, state }
    }

    pub fn get_alert_feed_url(&self) -> String {
        format!("{}/alerts?point={{lat}},{{lon}}", self.base_url)
    }

    pub fn get_scenario(&self) -> WeatherScenario {
        *self.state.scenario.lock().unwrap()
    }

    pub fn set_scenario(&self, scenario: WeatherScenario) {
        *self.state.scenario.lock().unwrap() = scenario;
    }
}

#[derive(Deserialize)]
struct ForecastQuery {
    longitude: f64,
}

async fn get_forecast(
    State(state): State<Arc<WeatherState>>,
    Query(query): Query<ForecastQuery>,
) -> Response {
    let refuse = |status, reason| (status, Json(json!({ "error": true, "reason": reason })));
    match *state.scenario.lock().unwrap() {
        WeatherScenario::NotCovered => {
            refuse(StatusCode::BAD_REQUEST, "No data is available for this location")
                .into_response()
        }
        WeatherScenario::Unavailable => {
            refuse(StatusCode::SERVICE_UNAVAILABLE, "The service is overloaded").into_response()
        }
        scenario => {
            let solar_offset_hours = (query.longitude / 15.0).round() as i64;
            let utc_offset = TimeDelta::hours(solar_offset_hours);
            Json(create_forecast(scenario, (state.clock)(), utc_offset)).into_response()
        }
    }
}

/// Returns Open-Meteo's body for 7 past days and 7 days from today.
pub fn create_forecast(
    scenario: WeatherScenario,
    now: DateTime<Utc>,
    utc_offset: TimeDelta,
) -> Value {
    let mut min_c = [9, 10, 11, 10, 9, 10, 11, 11, 10, 9, 10, 12, 11, 10];
    let mut max_c = [19, 20, 21, 20, 18, 19, 21, 21, 20, 18, 19, 22, 21, 20];
    let mut rain_mm = [0, 0, 4, 0, 0, 0, 0, 0, 0, 6, 3, 0, 0, 0];
    let (mut et0_mm, mut soil_temperature_c) = (3.2, 14);
    match scenario {
        WeatherScenario::FrostAndDry => {
            min_c = [7, 8, 8, 7, 6, 7, 8, 6, 3, -2, 2, 5, 7, 8];
            max_c = [18, 19, 19, 18, 17, 18, 19, 17, 14, 11, 13, 16, 18, 19];
            rain_mm = [0, 0, 2, 0, 0, 0, 0, 0, 0, 0, 0, 1, 0, 0];
            soil_temperature_c = 11;
        }
        WeatherScenario::Heat => {
            min_c = min_c.map(|value| value + 10);
            max_c = max_c.map(|value| value + 13);
            (et0_mm, soil_temperature_c) = (6.4, 25);
        }
        WeatherScenario::HeavyRain => rain_mm[PAST_DAY_COUNT + 2] = 32,
        _ => {}
    }
    let weather_codes = (0..rain_mm.len()).map(|index| match rain_mm[index] {
        0 => [0, 2, 1, 3][index % 4],
        1..=2 => 51,
        3..=19 => 61,
        _ => 65,
    });

    let first_date = (now + utc_offset).date_naive() - TimeDelta::days(PAST_DAY_COUNT as i64);
    let dates: Vec<_> = first_date.iter_days().take(min_c.len()).collect();
    let hours: Vec<_> = dates
        .iter()
        .flat_map(|date| (0..24).map(move |hour| format!("{date}T{hour:02}:00")))
        .collect();
    json!({
        "utc_offset_seconds": utc_offset.num_seconds(),
        "daily_units": {
            "time": "iso8601",
            "temperature_2m_min": "°C",
            "temperature_2m_max": "°C",
            "precipitation_sum": "mm",
            "weather_code": "wmo code",
            "et0_fao_evapotranspiration": "mm",
            "wind_speed_10m_max": "km/h",
        },
        "daily": {
            "time": dates,
            "temperature_2m_min": min_c,
            "temperature_2m_max": max_c,
            "precipitation_sum": rain_mm,
            "weather_code": weather_codes.collect::<Vec<_>>(),
            "et0_fao_evapotranspiration": vec![et0_mm; dates.len()],
            "wind_speed_10m_max": [12, 9, 18, 14, 10, 8, 11, 10, 13, 26, 17, 9, 8, 12],
        },
        "hourly_units": { "time": "iso8601", "soil_temperature_6cm": "°C" },
        "hourly": { "time": hours, "soil_temperature_6cm": vec![soil_temperature_c; hours.len()] },
    })
}

async fn get_alerts(State(state): State<Arc<WeatherState>>) -> impl IntoResponse {
    let mut entry = String::new();
    if *state.scenario.lock().unwrap() == WeatherScenario::Alert {
        let expires_at = ((state.clock)() + TimeDelta::hours(12)).format("%FT%T+00:00");
        entry = format!(
            "<entry>
               <title>Wind Advisory in effect until tomorrow morning</title>
               <summary>Strong southwest winds with gusts are expected.</summary>
               <cap:event>Wind Advisory</cap:event>
               <cap:status>Actual</cap:status>
               <cap:msgType>Alert</cap:msgType>
               <cap:instruction>Secure outdoor objects.</cap:instruction>
               <cap:expires>{expires_at}</cap:expires>
             </entry>"
        );
    }
    let feed = format!(
        r#"<feed xmlns="http://www.w3.org/2005/Atom"
                 xmlns:cap="urn:oasis:names:tc:emergency:cap:1.2">{entry}</feed>"#
    );
    ([("content-type", "application/atom+xml")], feed)
}
