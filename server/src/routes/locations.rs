use std::sync::Arc;

use axum::Json;
use axum::extract::rejection::QueryRejection;
use axum::extract::{Query, State};
use garde::Validate;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use crate::database::try_query;
use crate::error::{ApiError, ErrorResponse};
use crate::locations::{Location, find_locations};
use crate::state::AppState;

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct LocationsQuery {
    /// A city or postcode, optionally followed by a region or country.
    #[garde(length(chars, min = 1, max = 100))]
    #[param(min_length = 1, max_length = 100)]
    query: String,
    /// ISO 3166-1 alpha-2. Ranks this country's locations higher, and excludes none.
    #[garde(pattern(r"^([A-Za-z]{2})?$"))]
    country_code: Option<String>,
}

#[derive(Serialize, ToSchema)]
pub struct LocationsResponse {
    /// The best match first.
    #[schema(max_items = 10)]
    locations: Vec<Location>,
}

/// Searches cities and postcodes.
#[utoipa::path(get, path = "/locations", params(LocationsQuery), responses(
    (status = OK, description = "The matches, possibly none", body = LocationsResponse),
    (status = "default", description = "An error", body = ErrorResponse),
))]
pub async fn search_locations(
    State(state): State<Arc<AppState>>,
    query: Result<Query<LocationsQuery>, QueryRejection>,
) -> Result<Json<LocationsResponse>, ApiError> {
    let Query(query) = query?;
    query.validate()?;
    let preferred_country = query.country_code.unwrap_or_default().to_uppercase();
    let search = find_locations(&state.pool, &query.query, &preferred_country);
    let locations = try_query("search locations", state.timeouts.location_search, search)
        .await
        .ok_or(ApiError::UpstreamUnavailable("database"))?;
    Ok(Json(LocationsResponse { locations }))
}
