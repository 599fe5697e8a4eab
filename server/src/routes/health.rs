use axum::Json;
use serde::Serialize;
use utoipa::ToSchema;

#[derive(Serialize, ToSchema)]
pub struct HealthResponse {
    #[schema(example = "ok")]
    status: &'static str,
}

/// Reports that the server is running.
///
/// It checks no dependency, since most routes work without the database.
#[utoipa::path(get, path = "/health", responses(
    (status = OK, description = "The server is running", body = HealthResponse),
))]
pub async fn get_health() -> Json<HealthResponse> {
    Json(HealthResponse { status: "ok" })
}
