use std::sync::Arc;

use axum::Json;
use axum::extract::rejection::QueryRejection;
use axum::extract::{Query, State};
use serde::Deserialize;
use utoipa::IntoParams;

use crate::error::{ApiError, ErrorResponse};
use crate::state::AppState;
use crate::weather::{Cell, WeatherResponse};

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct WeatherQuery {
    /// Rounded to 0.1°.
    #[param(minimum = -90, maximum = 90)]
    lat: f64,
    /// Rounded to 0.1°.
    #[param(minimum = -180, maximum = 180)]
    lon: f64,
}

/// Returns the forecast, the past week and the official alerts for a location.
#[utoipa::path(get, path = "/weather", params(WeatherQuery), responses(
    (status = OK, description = "The weather", body = WeatherResponse),
    (status = "default", description = "An error", body = ErrorResponse),
))]
pub async fn get_weather(
    State(state): State<Arc<AppState>>,
    query: Result<Query<WeatherQuery>, QueryRejection>,
) -> Result<Json<WeatherResponse>, ApiError> {
    let Query(WeatherQuery { lat, lon }) = query?;
    Ok(Json(state.weather.get_weather(Cell::from_degrees(lat, lon)?).await?))
}
